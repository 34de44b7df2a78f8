import fc from 'fast-check';

import { formatFloat } from './formatFloat';

it.each([
  '0.1',
  '72.4',
  '-500.1',
  '0',
  '16777216',
  '0.33333334',
  '3.4028235e+38',
  '1e-45',
  'NaN',
  '-Infinity',
])('formats the Float nearest to %s as that text', (text) => {
  expect(formatFloat(Math.fround(Number(text)))).toBe(text);
});

it('formats every Float as a text that parses to the same Float', () => {
  fc.assert(
    fc.property(
      fc.float({ noNaN: true }),
      (value) => Math.fround(Number(formatFloat(value))) === value,
    ),
    { seed: 1, numRuns: 5_000 },
  );
});
