import fc from 'fast-check';

import { createChartLayout } from './createChartLayout';
import { createHistorySeries } from './historySeries';
import { createHistoryResult } from '../../../tests/support/historyFixtures';

const WIDTH = 330;

function createLayout(values, typeName: 'Double' | 'Boolean' = 'Double') {
  const series = createHistorySeries(createHistoryResult(typeName, values))!;
  return createChartLayout(series, WIDTH, 200);
}

function listVertices(path: string) {
  return [...path.matchAll(/[ML]([\d.]+),([\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
}

function createNoise(): (number | null)[] {
  return Array.from({ length: 10_000 }, (_, index) => Math.sin(index));
}

it('draws 10,000 values with at most four vertices for each pixel column', () => {
  expect(listVertices(createLayout(createNoise()).path).length).toBeLessThan(4 * WIDTH);
});

it.each([90, -90])('keeps a spike to %d of one value among 10,000', (spikeValue) => {
  const { path, scaleY } = createLayout(createNoise().with(4_321, spikeValue));

  expect(listVertices(path).map(({ y }) => y)).toContainEqual(
    expect.closeTo(scaleY(spikeValue), 0),
  );
});

it('breaks the line at one Bad value among 10,000', () => {
  expect(createLayout(createNoise().with(4_321, null)).path.match(/M/g)).toHaveLength(2);
});

it('draws a value between two Bad values as a line of length 0', () => {
  expect(createLayout([null, 5, null]).path).toMatch(/^M[\d.]+,[\d.]+h0$/);
});

it('holds a Boolean until its next value', () => {
  const [start, corner, end] = listVertices(createLayout([false, true], 'Boolean').path);

  expect(corner).toEqual({ x: end.x, y: start.y });
});

it('labels the axis of a large counter with distinct values', () => {
  const labels = createLayout([1_234_567_890, 1_234_567_894]).valueTicks.map(({ label }) => label);

  expect(labels).toEqual(['1234567890', '1234567891', '1234567892', '1234567893', '1234567894']);
});

it('has finite coordinates for any Double', () => {
  const firstValue = fc.double({ min: -1e300, max: 1e300, noNaN: true });
  const property = fc.property(firstValue, fc.array(fc.double()), (value, otherValues) => {
    const { path, valueTicks } = createLayout([value, ...otherValues]);

    expect(`${path} ${valueTicks.map(({ position }) => position)}`).not.toMatch(/NaN|Infinity/);
  });

  fc.assert(property, { seed: 1, numRuns: 1_000 });
});
