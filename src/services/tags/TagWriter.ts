import { createStore } from 'zustand/vanilla';

import type { WriteOutcome, WriteRequest } from '@/models/tags/writeOutcome';

import { writeTag } from './writeTag';

export type WriteState =
  | { phase: 'idle' }
  | { phase: 'pending' }
  | { phase: 'finished'; request: WriteRequest; outcome: WriteOutcome };

/**
 * Guards the writes of one sheet. After a write it accepts no other until `reset`, so the second
 * tap of a double tap is ignored even when the server has already answered the first.
 */
export class TagWriter {
  readonly store = createStore<WriteState>(() => ({ phase: 'idle' }));

  /** Resolves to `null` when the request is ignored. */
  async sendWrite(request: WriteRequest): Promise<WriteOutcome | null> {
    if (this.store.getState().phase !== 'idle') return null;
    this.store.setState({ phase: 'pending' }, true);
    const outcome = await writeTag(request);
    this.store.setState({ phase: 'finished', request, outcome }, true);
    return outcome;
  }

  /** Writes the whole array in place of an element write that the server has refused. */
  async rewriteArray(): Promise<WriteOutcome | null> {
    const state = this.store.getState();
    if (state.phase !== 'finished' || state.outcome.kind !== 'elementRefused') return null;
    this.reset();
    return this.sendWrite({ ...state.request, rewritesArray: true });
  }

  /** Has no effect while a write is pending. */
  reset(): void {
    if (this.store.getState().phase === 'finished') this.store.setState({ phase: 'idle' }, true);
  }
}
