type Harmonic = [amplitude: number, periodSeconds: number];

/** Returns a function of time: `mean` plus sine waves, rounded to `decimalCount` decimals. */
export function createSignal(
  mean: number,
  decimalCount: number,
  ...harmonics: Harmonic[]
): (timeMs: number) => number {
  return (timeMs) => {
    let value = mean;
    for (const [amplitude, periodSeconds] of harmonics) {
      value += amplitude * Math.sin((2 * Math.PI * timeMs) / (periodSeconds * 1_000));
    }
    return Number(value.toFixed(decimalCount));
  };
}

const BOTTLE_INTERVAL_MS = 200;
const COUNTER_RESET_INTERVAL_MS = 24 * 60 * 60 * 1_000;

/** Returns the number of bottles filled since midnight UTC. */
export function getBottleCount(timeMs: number): number {
  return Math.floor((timeMs % COUNTER_RESET_INTERVAL_MS) / BOTTLE_INTERVAL_MS);
}
