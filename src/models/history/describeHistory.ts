import { formatCount } from '@/lib/formatCount';
import type { StatusCode } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { getStatusName, isBadStatus } from '@/opcua/statusCodes';

import type { TimeRange } from './historyRange';
import { getSampleTimeMs, type HistoryResult, MAX_HISTORY_VALUE_COUNT } from './historyResult';

/** How servers refuse the history of a variable that they do not record, or of any variable. */
const UNSUPPORTED_STATUS_CODES: readonly StatusCode[] = [
  StatusCodes.BadServiceUnsupported,
  StatusCodes.BadHistoryOperationUnsupported,
  StatusCodes.BadHistoryOperationInvalid,
  StatusCodes.BadNotSupported,
  StatusCodes.BadNotImplemented,
  StatusCodes.BadNotReadable,
];

export interface MissingHistory {
  kind: 'empty' | 'unsupported' | 'denied' | 'failed';
  title: string;
  message: string;
}

/** Returns text for users that says why the read ended before the end of the range, or `null`. */
export function getTruncationCause({ completion, statusCode }: HistoryResult): string | null {
  switch (completion) {
    case 'limitReached':
      return `The app reads at most ${formatCount(MAX_HISTORY_VALUE_COUNT, 'value')} at a time.`;
    case 'cancelled':
      return 'You stopped the read.';
    case 'stalled':
      return 'The server kept answering without sending values.';
    case 'complete':
      return isBadStatus(statusCode) && statusCode !== StatusCodes.BadNoData
        ? `The server answered ${getStatusName(statusCode)}.`
        : null;
  }
}

/** Returns the part of the range from the last value on, if the read ended early. */
export function getUnreadRange(result: HistoryResult): TimeRange | null {
  const { endTimeMs } = result.range;
  const startTimeMs = getSampleTimeMs(result.values.at(-1));
  if (getTruncationCause(result) === null || startTimeMs === null) return null;
  return startTimeMs < endTimeMs ? { startTimeMs, endTimeMs } : null;
}

export function describeFailedRead(cause: string): MissingHistory {
  return { kind: 'failed', title: 'History could not be read', message: cause };
}

/** Says why `result` has no values. */
export function describeMissingHistory(result: HistoryResult): MissingHistory {
  const { statusCode, variableName } = result;
  const statusName = getStatusName(statusCode);
  if (UNSUPPORTED_STATUS_CODES.includes(statusCode)) {
    return {
      kind: 'unsupported',
      title: 'History not available on this server',
      message: `The server answered ${statusName} for ${variableName}. Some servers record only selected variables.`,
    };
  }
  if (statusCode === StatusCodes.BadUserAccessDenied) {
    return {
      kind: 'denied',
      title: 'No access to this history',
      message: `The server answered ${statusName}. Log in as a user who may read history.`,
    };
  }
  const cause = getTruncationCause(result);
  if (cause !== null) return describeFailedRead(cause);
  return {
    kind: 'empty',
    title: 'No history stored for this range',
    message: 'Try a longer range. Many servers store a value only when it changes.',
  };
}
