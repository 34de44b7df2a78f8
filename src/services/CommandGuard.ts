import { createStore } from 'zustand/vanilla';

export type CommandState<Result> =
  { phase: 'idle' } | { phase: 'pending' } | { phase: 'finished'; result: Result };

/**
 * Guards the command of one sheet. After a command it accepts no other until `reset`, so the second
 * tap of a double tap is ignored even when the server has already answered the first.
 */
export class CommandGuard<Result> {
  readonly store = createStore<CommandState<Result>>(() => ({ phase: 'idle' }));

  /** Resolves to `null` when the command is ignored. `sendCommand` must not reject. */
  async sendOnce(sendCommand: () => Promise<Result>): Promise<Result | null> {
    if (this.store.getState().phase !== 'idle') return null;
    this.store.setState({ phase: 'pending' }, true);
    const result = await sendCommand();
    this.store.setState({ phase: 'finished', result }, true);
    return result;
  }

  /** Has no effect while a command is pending. */
  reset(): void {
    if (this.store.getState().phase === 'finished') this.store.setState({ phase: 'idle' }, true);
  }
}
