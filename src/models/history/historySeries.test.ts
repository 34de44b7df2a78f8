import { createHistorySeries, findNearestIndex, formatMean } from './historySeries';
import { createHistoryResult, HISTORY_START_MS } from '../../../tests/support/historyFixtures';

function createSeries(values, overrides = {}) {
  return createHistorySeries(createHistoryResult('Double', values, overrides))!;
}

it('excludes Bad and non-finite values from the statistics', () => {
  expect(createSeries([4, null, NaN, Infinity, 8])).toMatchObject({
    minPoint: { value: 4 },
    maxPoint: { value: 8 },
    mean: 6,
  });
});

it('has no series for text', () => {
  expect(createHistorySeries(createHistoryResult('String', ['12']))).toBeNull();
});

it('ends the range of a truncated read at its last value', () => {
  const { range } = createSeries([1, 2], { completion: 'limitReached' });

  expect(range.endTimeMs).toBe(HISTORY_START_MS + 1_000);
});

it.each([
  [[34.2, 65.13, 85.8], '61.7'],
  [[1_234_567_890, 1_234_567_891], '1234567890.5'],
  [[0.001, 0.002, 0.002], '0.00167'],
])('rounds the mean of %j to %s', (values, expectedText) => {
  expect(formatMean(createSeries(values))).toBe(expectedText);
});

it.each([
  [-5_000, 0],
  [1_499, 1],
  [1_501, 2],
  [99_000, 3],
])('finds the point nearest to the offset %d ms at index %d', (offsetMs, expectedIndex) => {
  const { points } = createSeries([1, 2, 3, 4]);

  expect(findNearestIndex(points, HISTORY_START_MS + offsetMs)).toBe(expectedIndex);
});
