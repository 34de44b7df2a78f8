import { useState } from 'react';
import { useStore } from 'zustand';

import { CommandGuard, type CommandState } from '@/services/CommandGuard';

import { useShowToast } from './useShowToast';

interface GuardedCommand<Result> {
  guard: CommandGuard<Result>;
  state: CommandState<Result>;
  /** Keeps the sheet open while its command is pending, so that the outcome is always seen. */
  leaveUnlessPending(leaveSheet: () => void): void;
}

export function useCommandGuard<Result>(): GuardedCommand<Result> {
  const showToast = useShowToast();
  const [guard] = useState(() => new CommandGuard<Result>());

  function leaveUnlessPending(leaveSheet: () => void): void {
    if (guard.store.getState().phase !== 'pending') leaveSheet();
    else showToast({ message: 'This can no longer be cancelled. Waiting for the server…' });
  }

  return { guard, state: useStore(guard.store), leaveUnlessPending };
}
