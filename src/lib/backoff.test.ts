import { getReconnectDelayMs } from './backoff';

it('doubles the delay from 1 s to 16 s', () => {
  expect([0, 1, 2, 3, 4].map(getReconnectDelayMs)).toEqual([1_000, 2_000, 4_000, 8_000, 16_000]);
});

it('stays at 30 s from the sixth attempt', () => {
  expect([5, 6, 1_000].map(getReconnectDelayMs)).toEqual([30_000, 30_000, 30_000]);
});
