import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Smaller offsets cannot be told from the network delay. */
const MIN_CLOCK_OFFSET_MS = 2_000;
const LARGE_CLOCK_OFFSET_MS = 60_000;

/** Whether the offset makes timestamps misleading and can make certificates look invalid. */
export function isClockOffsetLarge(clockOffsetMs: number): boolean {
  return Math.abs(clockOffsetMs) >= LARGE_CLOCK_OFFSET_MS;
}

/** Formats the server's clock minus the phone's, such as `3 hours behind this phone`. */
export function formatClockOffset(clockOffsetMs: number): string {
  if (Math.abs(clockOffsetMs) < MIN_CLOCK_OFFSET_MS) return 'Matches this phone';
  const direction = clockOffsetMs > 0 ? 'ahead of' : 'behind';
  return `${formatDistanceStrict(clockOffsetMs, 0)} ${direction} this phone`;
}
