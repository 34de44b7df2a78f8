import { BuiltInType } from '@/opcua/builtInTypes';
import { MIN_DATE_TIME_MS } from '@/opcua/encoding/dateTime';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { formatValue, summarizeDataValue, summarizeValue } from './formatValue';

const MODES = [{ value: 1, name: 'Automatic' }];

function createValue(typeName, value, statusCode = 0) {
  const timestamps = { sourceTimestampMs: null, serverTimestampMs: null };
  return { builtInType: BuiltInType[typeName], value, statusCode, ...timestamps };
}

it.each([
  ['Null', null, '—'],
  ['Boolean', false, 'false'],
  ['SByte', -128, '-128'],
  ['Byte', 255, '255'],
  ['Int16', -32768, '-32768'],
  ['UInt16', 65535, '65535'],
  ['Int32', -2147483648, '-2147483648'],
  ['UInt32', 4294967295, '4294967295'],
  ['Int64', -9223372036854775808n, '-9223372036854775808'],
  ['UInt64', 18446744073709551615n, '18446744073709551615'],
  ['Float', Math.fround(0.1), '0.1'],
  ['Double', 0.1 + 0.2, '0.30000000000000004'],
  ['String', 'Still 500', 'Still 500'],
  ['DateTime', new Date(2026, 10, 12, 5, 30, 0, 250).getTime(), '2026-11-12 05:30:00.250'],
  ['Guid', '09087e75-8e5e-499b-954f-f2a9603db28a', '09087e75-8e5e-499b-954f-f2a9603db28a'],
  ['ByteString', Uint8Array.of(0x0a, 0xff), '0A FF'],
  ['XmlElement', '<a/>', '<a/>'],
  ['NodeId', 'ns=3;s="DB"."Tag"', 'ns=3;s="DB"."Tag"'],
  ['ExpandedNodeId', 'svr=1;i=85', 'svr=1;i=85'],
  ['StatusCode', StatusCodes.BadSensorFailure, 'BadSensorFailure'],
  ['QualifiedName', { namespaceIndex: 3, name: 'Filler' }, '3:Filler'],
  ['LocalizedText', { locale: 'de', text: 'Füller' }, 'Füller'],
  ['ExtensionObject', { typeId: 'i=886', body: Uint8Array.of(1) }, '{…}'],
  ['DataValue', createValue('Int16', 7), '7'],
  ['Variant', createValue('Float', Math.fround(2.31)), '2.31'],
  ['DiagnosticInfo', { additionalInfo: 'Fuse 3' }, 'Fuse 3'],
])('formats a %s', (typeName, value, expectedText) => {
  expect(formatValue(createValue(typeName, value))).toBe(expectedText);
});

it('shows no date for the DateTime that means "no time"', () => {
  expect(formatValue(createValue('DateTime', MIN_DATE_TIME_MS))).toBe('—');
});

it('names the enumeration values that have a name', () => {
  expect(formatValue(createValue('Int32', [1, 9]), MODES)).toBe('[Automatic, 9]');
});

it('summarises a long array by its first elements', () => {
  const elements = Array.from({ length: 100_000 }, (_, index) => index);

  expect(summarizeValue(createValue('Int32', elements))).toBe('[0, 1, 2, 3, 4, 5, 6, 7, …]');
});

it('marks a truncated ByteString', () => {
  const summary = summarizeValue(createValue('ByteString', new Uint8Array(1024 * 1024)));

  expect(summary).toMatch(/^(00 ){26}00…$/);
});

it('does not split a surrogate pair when it truncates', () => {
  expect(summarizeValue(createValue('String', `a${'🍾'.repeat(50)}`))).toMatch(/🍾…$/);
});

it('distinguishes an empty String from a missing value', () => {
  expect(summarizeValue(createValue('String', ''))).toBe('""');
});

it('hides a value that has a Bad status', () => {
  expect(summarizeDataValue(createValue('Int16', 7, StatusCodes.BadSensorFailure))).toBe('—');
});

it.each([
  [[2, 3], '[0, 1, 2; 3, 4, 5]'],
  [[2, 6], '[0, 1, 2, 3, 4, 5; 6, 7, …]'],
  [[2, 0], '[]'],
])('separates the rows of a matrix with dimensions %j', (arrayDimensions, expectedText) => {
  const length = arrayDimensions.reduce((product, dimension) => product * dimension);
  const elements = Array.from({ length }, (_, index) => index);

  expect(summarizeValue({ ...createValue('Int32', elements), arrayDimensions })).toBe(expectedText);
});
