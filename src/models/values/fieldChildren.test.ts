import { formatElementIndex } from './fieldChildren';

it.each([
  [4, undefined, '[4]'],
  [4, [2, 3], '[1, 1]'],
  [23, [2, 3, 4], '[1, 2, 3]'],
])('names element %d of the dimensions %j as %s', (elementIndex, arrayDimensions, expectedName) => {
  expect(formatElementIndex(elementIndex, arrayDimensions)).toBe(expectedName);
});
