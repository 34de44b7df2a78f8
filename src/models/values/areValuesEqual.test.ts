import { areValuesEqual } from './areValuesEqual';

it.each([
  [NaN, NaN],
  [
    [1, NaN],
    [1, NaN],
  ],
  [
    { typeId: 'i=1', body: Uint8Array.of(1) },
    { typeId: 'i=1', body: Uint8Array.of(1) },
  ],
])('treats %p and %p as equal', (left, right) => {
  expect(areValuesEqual(left, right)).toBe(true);
});

it.each([
  [null, []],
  [[1], [1, 2]],
  [
    { typeId: 'i=1', body: Uint8Array.of(1) },
    { typeId: 'i=1', body: Uint8Array.of(2) },
  ],
])('treats %p and %p as different', (left, right) => {
  expect(areValuesEqual(left, right)).toBe(false);
});
