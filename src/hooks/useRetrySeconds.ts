import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts down the seconds until `retryAtMs`, a `performance.now()` time. Never less than 1. */
export function useRetrySeconds(retryAtMs: number | null): number | null {
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = retryAtMs === null ? undefined : setInterval(onTick, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [retryAtMs],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    retryAtMs === null ? null : Math.max(1, Math.ceil((retryAtMs - performance.now()) / 1_000)),
  );
}
