import { BuiltInType } from '@/opcua/builtInTypes';

import { formatMeasurement, getColumnDecimalCount } from './formatMeasurement';
import { createDataValue } from '../../../tests/support/dashboardFixtures';

it.each([
  [83, 1, '83.0'],
  [-4.7, 2, '-4.70'],
  [4.735, 2, '4.735'],
  [1e-7, 2, '1e-7'],
  [NaN, 2, 'NaN'],
  [184_302, 1, '184302'],
])('formats the Double %p with minDecimalCount %d as %s', (value, decimalCount, expectedText) => {
  expect(formatMeasurement(createDataValue(value), null, decimalCount)).toBe(expectedText);
});

it('does not pad an integer type', () => {
  expect(formatMeasurement(createDataValue(83, { builtInType: BuiltInType.Int16 }))).toBe('83');
});

it.each([
  [[83, 84], 1],
  [[4.7, 4.73, 5], 2],
  [[0.123456], 3],
])('aligns the column %j with %d decimals', (values, expectedCount) => {
  expect(getColumnDecimalCount(values.map((value) => createDataValue(value)))).toBe(expectedCount);
});
