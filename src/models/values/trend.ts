export const MAX_TREND_SAMPLE_COUNT = 60;
const MAX_BUFFER_LENGTH = 2 * MAX_TREND_SAMPLE_COUNT;

/**
 * The samples of the latest polls, as an immutable value. Successive trends share an append-only
 * buffer, so that a poll does not copy the samples of every tag.
 */
export interface Trend {
  readonly buffer: number[];
  /** The samples from this index on belong to later trends. */
  readonly endIndex: number;
  /** How many of the latest samples are equal. */
  readonly repeatCount: number;
}

export const EMPTY_TREND: Trend = { buffer: [], endIndex: 0, repeatCount: 0 };

/** Returns the samples, oldest first. NaN is a gap, and a constant value has one sample. */
export function listTrendSamples({ buffer, endIndex }: Trend): number[] {
  return buffer.slice(Math.max(0, endIndex - MAX_TREND_SAMPLE_COUNT), endIndex);
}

function createConstantTrend(sample: number): Trend {
  return Number.isNaN(sample) ? EMPTY_TREND : { buffer: [sample], endIndex: 1, repeatCount: 1 };
}

/** Returns `trend` itself when `value` does not change it. A non-finite `value` is a gap. */
export function appendTrendSample(trend: Trend, value: number): Trend {
  const { endIndex } = trend;
  const sample = Number.isFinite(value) ? value : NaN;
  if (endIndex === 0) return createConstantTrend(sample);

  const isRepeated = Object.is(sample, trend.buffer[endIndex - 1]);
  if (isRepeated && endIndex === 1) return trend;
  const repeatCount = isRepeated ? trend.repeatCount + 1 : 1;
  if (repeatCount === MAX_TREND_SAMPLE_COUNT) return createConstantTrend(sample);

  // The buffer is longer than `endIndex` when the result of an earlier call was discarded.
  const canShareBuffer = trend.buffer.length === endIndex && endIndex < MAX_BUFFER_LENGTH;
  const buffer = canShareBuffer ? trend.buffer : listTrendSamples(trend);
  buffer.push(sample);
  return { buffer, endIndex: buffer.length, repeatCount };
}

/** Appends a gap and then `value`, after an interruption. An unchanged constant gets no gap. */
export function resumeTrend(trend: Trend, value: number): Trend {
  const isUnchanged = appendTrendSample(trend, value) === trend;
  return isUnchanged ? trend : appendTrendSample(appendTrendSample(trend, NaN), value);
}
