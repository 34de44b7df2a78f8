/** Formats a poll interval, such as `250 ms` or `1.5 s`. */
export function formatInterval(intervalMs: number): string {
  return intervalMs < 1_000 ? `${intervalMs} ms` : `${intervalMs / 1_000} s`;
}
