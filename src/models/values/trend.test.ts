import {
  appendTrendSample,
  EMPTY_TREND,
  listTrendSamples,
  MAX_TREND_SAMPLE_COUNT,
  resumeTrend,
} from './trend';

function createTrend(values) {
  return values.reduce(appendTrendSample, EMPTY_TREND);
}

function createRamp(length) {
  return Array.from({ length }, (_, index) => index);
}

it('keeps only the latest samples', () => {
  const values = createRamp(1_000);

  expect(listTrendSamples(createTrend(values))).toEqual(values.slice(-MAX_TREND_SAMPLE_COUNT));
});

it('does not grow its buffer without bound', () => {
  const { buffer } = createTrend(createRamp(1_000));

  expect(buffer.length).toBeLessThanOrEqual(2 * MAX_TREND_SAMPLE_COUNT);
});

it('returns the same trend for a constant value', () => {
  const trend = createTrend([5]);

  expect(appendTrendSample(trend, 5)).toBe(trend);
});

it('keeps a change until it is older than the sample limit', () => {
  const values = [1, ...Array(MAX_TREND_SAMPLE_COUNT - 1).fill(2)];

  expect(listTrendSamples(createTrend(values))).toEqual(values);
});

it('has one sample once the last change is older than the sample limit', () => {
  const trend = createTrend([1, ...Array(MAX_TREND_SAMPLE_COUNT).fill(2)]);

  expect(listTrendSamples(trend)).toEqual([2]);
});

it('is empty once it contains only gaps', () => {
  expect(createTrend([1, ...Array(MAX_TREND_SAMPLE_COUNT).fill(NaN)])).toBe(EMPTY_TREND);
});

it('does not start with a gap', () => {
  expect(appendTrendSample(EMPTY_TREND, Infinity)).toBe(EMPTY_TREND);
});

it('adds no gap when a constant resumes with the same value', () => {
  const trend = createTrend([5]);

  expect(resumeTrend(trend, 5)).toBe(trend);
});

it('adds a gap when a constant resumes with another value', () => {
  expect(listTrendSamples(resumeTrend(createTrend([5]), 7))).toEqual([5, NaN, 7]);
});

it('omits the sample of a discarded trend', () => {
  const trend = createTrend([1, 2]);
  appendTrendSample(trend, 3);

  expect(listTrendSamples(appendTrendSample(trend, 4))).toEqual([1, 2, 4]);
});

it('never changes the samples of an earlier trend', () => {
  const values = createRamp(5 * MAX_TREND_SAMPLE_COUNT);
  const trends = [EMPTY_TREND];

  for (const value of values) trends.push(appendTrendSample(trends.at(-1), value));

  expect(trends.map(listTrendSamples)).toEqual(
    trends.map((_, index) => values.slice(0, index).slice(-MAX_TREND_SAMPLE_COUNT)),
  );
});
