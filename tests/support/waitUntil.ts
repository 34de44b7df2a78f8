import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `predicate` until it returns a truthy value, and rejects after `timeoutMs`. */
export async function waitUntil(predicate: () => unknown, timeoutMs = 20_000): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await predicate())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`predicate ${predicate} is still false after timeoutMs ${timeoutMs}`);
    }
    await sleep(10);
  }
}
