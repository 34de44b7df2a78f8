import {
  formatLimit,
  formatNormalRange,
  getFillFractions,
  getMarkFractions,
  getScale,
  getTrendScale,
  getVariableSettings,
  suggestScale,
} from './widgetScale';

it.each([
  ['inside the scale', 25, { min: 0, max: 100 }, [0, 0.25]],
  ['above the scale', Infinity, { min: 0, max: 100 }, [0, 1]],
  ['below the scale', 10, { min: 50, max: 100 }, [0, 0]],
  ['that is negative', -50, { min: -100, max: 100 }, [0.25, 0.5]],
  ['on a negative scale', -30, { min: -40, max: -20 }, [0, 0.5]],
  ['that is NaN', NaN, { min: 0, max: 100 }, [0, 0]],
  ['on the widest scale', 1e308, { min: -1e308, max: 1e308 }, [0.5, 1]],
])('fills the scale for a value %s', (_description, value, scale, expectedFractions) => {
  expect(getFillFractions(value, scale)).toEqual(expectedFractions);
});

it('marks only the thresholds that are on the scale', () => {
  expect(getMarkFractions({ lowAlarm: -5, highAlarm: 80 }, { min: 0, max: 100 })).toEqual([0.8]);
});

it('replaces an inverted scale from an imported file', () => {
  expect(getScale({ min: 10, max: 5 })).toEqual({ min: 0, max: 100 });
});

it.each([
  [72, { highAlarm: 80 }, { min: 0, max: 100 }],
  [2.46, { highAlarm: 4.8 }, { min: 0, max: 6 }],
  [-18, {}, { min: -25, max: 0 }],
  [NaN, {}, { min: 0, max: 100 }],
])('suggests a round scale for %p with the thresholds %j', (value, thresholds, expectedScale) => {
  expect(suggestScale(value, thresholds)).toEqual(expectedScale);
});

it.each([
  [0.25, '0.25'],
  [27_648, '27648'],
  [-32_768, '-32768'],
  [-1_234.56, '-1235'],
  [2_500_000, '2.5e6'],
  [-1e12, '-1e12'],
])('formats the limit %p as %s', (limit, expectedText) => {
  expect(formatLimit(limit)).toBe(expectedText);
});

it('ignores an empty EURange', () => {
  expect(getVariableSettings({ unit: '°', range: { low: 0, high: 0 } })).toEqual({ unit: '°' });
});

it('keeps the scale of a sparkline upright when all values are below its minimum', () => {
  expect(getTrendScale([1, NaN, 2], { min: 5 })).toEqual({ min: 5, max: 5 });
});

it.each([
  [{}, ''],
  [{ highAlarm: 80 }, '≤ 80'],
  [{ highAlarm: 1013.25 }, '≤ 1013.25'],
  [{ lowAlarm: 0 }, '≥ 0'],
  [{ lowAlarm: -20, highAlarm: -5 }, '-20 to -5'],
])('formats the normal range of %j', (thresholds, expectedText) => {
  expect(formatNormalRange(thresholds)).toBe(expectedText);
});
