import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RangeChoice } from '@/models/history/historyRange';
import type { HistoryResult } from '@/models/history/historyResult';
import type { NodeChoice } from '@/models/nodes/NodeChoice';

export interface HistoryRequest {
  variable: NodeChoice;
  rangeChoice: RangeChoice;
}

export type HistoryState =
  | { phase: 'reading'; valueCount: number; isCancelling: boolean }
  | { phase: 'finished'; result: HistoryResult }
  /** `cause` is text for users. */
  | { phase: 'failed'; cause: string };

export const INITIAL_HISTORY_STATE: HistoryState = {
  phase: 'reading',
  valueCount: 0,
  isCancelling: false,
};

interface LatestRead {
  request: HistoryRequest | null;
  state: HistoryState;
}

export function createHistoryStore(): StoreApi<LatestRead> {
  return createStore<LatestRead>(() => ({ request: null, state: INITIAL_HISTORY_STATE }));
}
