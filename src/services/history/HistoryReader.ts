import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import { resolveRange } from '@/models/history/historyRange';
import { type HistoryResult, MAX_HISTORY_VALUE_COUNT } from '@/models/history/historyResult';
import type { VariableDetails } from '@/models/nodes/variableDetails';
import { ServiceError } from '@/opcua/errors';
import type { HistoryOutcome, HistoryQuery } from '@/opcua/serviceTypes';
import { resolveNodeChoice } from '@/services/nodes/nodeChoices';
import { readVariableDetails } from '@/services/nodes/readVariableDetails';
import { createHistoryStore, type HistoryRequest, type HistoryState } from '@/stores/historyStore';

/** A server without the HistoryRead service refuses the request instead of the node. */
function convertServiceError(error: unknown): HistoryOutcome {
  if (!(error instanceof ServiceError)) throw error;
  return { statusCode: error.statusCode, values: [], completion: 'complete' };
}

async function readResult(
  session: ServerSession,
  { variable, rangeChoice }: HistoryRequest,
  controls: Pick<HistoryQuery, 'onProgress' | 'signal'>,
): Promise<HistoryResult> {
  const range = resolveRange(rangeChoice, session.info.clockOffsetMs);
  const nodeId = await resolveNodeChoice(session, variable);
  const [details] = await readVariableDetails(session, [nodeId]);
  const outcome = await session.client
    .readHistory({ nodeId, maxValueCount: MAX_HISTORY_VALUE_COUNT, ...range, ...controls })
    .catch(convertServiceError);
  const variableName = variable.node.displayName;
  return { ...outcome, variableName, details: details as VariableDetails, range };
}

/** Reads the history for one screen. A new read cancels the previous one and discards its result. */
export class HistoryReader {
  readonly store = createHistoryStore();
  private controller = new AbortController();

  /** Never rejects. */
  async readHistory(session: ServerSession, request: HistoryRequest): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    const setState = (state: HistoryState): void => {
      if (signal === this.controller.signal) this.store.setState({ request, state });
    };
    const onProgress = (valueCount: number): void =>
      setState({ phase: 'reading', valueCount, isCancelling: signal.aborted });

    onProgress(0);
    try {
      const result = await readResult(session, request, { signal, onProgress });
      setState({ phase: 'finished', result });
    } catch (error) {
      setState({ phase: 'failed', cause: describeRequestError(error) });
    }
  }

  hasResult(request: HistoryRequest): boolean {
    const current = this.store.getState();
    return current.request === request && current.state.phase === 'finished';
  }

  /** Ends the read after the current page, and keeps the values that have arrived. */
  cancelRead(): void {
    this.controller.abort();
    const { state } = this.store.getState();
    if (state.phase === 'reading') this.store.setState({ state: { ...state, isCancelling: true } });
  }
}
