import { distributeFrames, getBounds, getGridMetrics } from './gridMetrics';

it.each([
  ['a small phone', 288, [['a', 'b', 'c']]],
  ['a turned phone', 812, [['a', 'c'], ['b']]],
  ['a turned tablet', 1_148, [['a'], ['b'], ['c']]],
])('distributes frames over the width of %s', (_device, width, expectedColumns) => {
  expect(distributeFrames(['a', 'b', 'c'], width).columns).toEqual(expectedColumns);
});

it('gives a single frame the whole width', () => {
  expect(distributeFrames(['a'], 812).frameWidth).toBe(812);
});

it('ends the last column at the edge of the frame', () => {
  const { left, width } = getBounds({ x: 3, y: 0, w: 3, h: 3 }, getGridMetrics(358, 1));

  expect(left + width).toBeCloseTo(358);
});

it('makes rows taller with the system text size', () => {
  expect(getGridMetrics(358, 2).rowPitch).toBe(2 * getGridMetrics(358, 1).rowPitch);
});
