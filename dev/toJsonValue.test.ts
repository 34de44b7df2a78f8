import { BuiltInType } from '@/opcua/builtInTypes';

import { toJsonValue } from './toJsonValue';

it.each([
  ['Null', null, null],
  ['Boolean', false, false],
  ['Int16', -5, -5],
  ['Float', Math.fround(0.1), 0.1],
  ['Double', NaN, 'NaN'],
  ['Float', -Infinity, '-Infinity'],
  ['UInt64', 18_446_744_073_709_551_615n, '18446744073709551615'],
  ['String', '', ''],
  ['DateTime', 1_000, '1970-01-01T00:00:01.000Z'],
  ['ByteString', Uint8Array.of(1, 2, 3), 'AQID'],
  ['LocalizedText', { locale: 'de', text: 'Füller' }, 'Füller'],
] as const)('converts %s %p to %p', (typeName, value, expectedValue) => {
  const builtInType = BuiltInType[typeName];

  expect(toJsonValue({ kind: 'scalar', builtInType, value, enumName: null })).toBe(expectedValue);
});
