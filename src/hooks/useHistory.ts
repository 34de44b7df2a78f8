import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ServerSession } from '@/models/connection/ServerSession';
import type { RangeChoice } from '@/models/history/historyRange';
import type { NodeChoice } from '@/models/nodes/NodeChoice';
import { HistoryReader } from '@/services/history/HistoryReader';
import { type HistoryState, INITIAL_HISTORY_STATE } from '@/stores/historyStore';

/**
 * Reads whenever `variable` or `rangeChoice` is a new object. A result outlives its session, and a
 * read that has no result starts again in the next session.
 */
export function useHistory(
  session: ServerSession | null,
  variable: NodeChoice | null,
  rangeChoice: RangeChoice,
): { state: HistoryState; cancelRead(): void } {
  const [reader] = useState(() => new HistoryReader());
  const request = useMemo(() => variable && { variable, rangeChoice }, [variable, rangeChoice]);

  useEffect(() => {
    if (!session || !request || reader.hasResult(request)) return undefined;
    void reader.readHistory(session, request);
    return () => reader.cancelRead();
  }, [reader, session, request]);

  const state = useStore(reader.store, (current) =>
    current.request === request ? current.state : INITIAL_HISTORY_STATE,
  );
  return { state, cancelRead: () => reader.cancelRead() };
}
