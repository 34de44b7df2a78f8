import fc from 'fast-check';

import { BUILT_IN_TYPE_NAMES, BuiltInType } from '@/opcua/builtInTypes';
import { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { BinaryWriter } from '@/opcua/encoding/BinaryWriter';
import { decodeVariant, encodeVariant } from '@/opcua/encoding/variantCodec';

import { formatValue } from './formatValue';
import { formatInputValue, isEditableType, parseValue } from './parseValue';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const MODES = [{ value: 1, name: 'Automatic' }];

function createType(name, enumValues = null) {
  return { name, builtInType: BuiltInType[name], enumValues };
}

function parseText(typeName, text) {
  return parseValue(text, createType(typeName), ',');
}

function createResult(typeName, value) {
  return { isValid: true, value: { builtInType: BuiltInType[typeName], value } };
}

it.each([
  ['Boolean', 'false', false],
  ['UInt64', '9007199254740993', 9007199254740993n],
  ['Float', '0,1', Math.fround(0.1)],
  ['String', ' Still 500 ', ' Still 500 '],
  ['DateTime', '2026-11-12 05:30', new Date(2026, 10, 12, 5, 30).getTime()],
  ['DateTime', '2026-11-12T05:30:01.001Z', Date.UTC(2026, 10, 12, 5, 30, 1, 1)],
  ['DateTime', '2026-11-12 05:30:00,5+02:00', Date.UTC(2026, 10, 12, 3, 30, 0, 500)],
  ['ByteString', ' 0x0A, ff10 ', Uint8Array.of(0x0a, 0xff, 0x10)],
  ['Guid', '{09087E75-8E5E-499B-954F-F2A9603DB28A}', '09087e75-8e5e-499b-954f-f2a9603db28a'],
  ['NodeId', 'NS=3; s="DB"."Tag"', 'ns=3;s="DB"."Tag"'],
  ['LocalizedText', 'Füller', { locale: null, text: 'Füller' }],
])('parses the %s %j', (typeName, text, value) => {
  expect(parseText(typeName, text)).toEqual(createResult(typeName, value));
});

it.each([
  ['Boolean', ''],
  ['SByte', '128'],
  ['Byte', '-1'],
  ['UInt16', '65536'],
  ['Int32', '2147483648'],
  ['UInt32', '4294967296'],
  ['Int64', '9223372036854775808'],
  ['UInt64', '18446744073709551616'],
  ['DateTime', '2026-02-30 10:00'],
  ['DateTime', '01/02/2026 10:00'],
  ['DateTime', '1500-01-01 10:00'],
  ['ByteString', '1 2'],
  ['ByteString', 'GG'],
  ['Guid', '1234'],
  ['NodeId', 'Speed'],
  ['NodeId', 'nsu=urn:line;i=1'],
  ['ExtensionObject', '1'],
])('rejects the %s %j', (typeName, text) => {
  expect(parseText(typeName, text).isValid).toBe(false);
});

it('rejects a number that the enumeration does not define', () => {
  expect(parseValue('2', createType('Int32', MODES), ',').isValid).toBe(false);
});

it('has no input for a type without a built-in type', () => {
  expect(isEditableType({ name: 'UDT', builtInType: null, enumValues: null })).toBe(false);
});

it('quotes a String for confirmation', () => {
  expect(formatInputValue({ builtInType: BuiltInType.String, value: 'A ' })).toBe('“A ”');
});

it('confirms an enumeration by name and number', () => {
  const value = { builtInType: BuiltInType.Int32, value: 1 };

  expect(formatInputValue(value, MODES)).toBe('Automatic (1)');
});

const FINITE = { noNaN: true, noDefaultInfinity: true };
const isNotNegativeZero = (value) => !Object.is(value, -0);

it.each([
  ['Int16', fc.integer({ min: -32768, max: 32767 })],
  ['Int64', fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n)],
  ['UInt64', fc.bigInt(0n, 2n ** 64n - 1n)],
  ['Float', fc.float(FINITE).filter(isNotNegativeZero)],
  ['Double', fc.double(FINITE).filter(isNotNegativeZero)],
  ['ByteString', fc.uint8Array()],
  ['String', fc.string({ unit: 'grapheme' })],
])('parses every formatted %s to the same value', (typeName, arbitrary) => {
  fc.assert(
    fc.property(arbitrary, (value) => {
      const text = formatValue({ builtInType: BuiltInType[typeName], value });
      expect(parseText(typeName, text)).toEqual(createResult(typeName, value));
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(BUILT_IN_TYPE_NAMES)(
  'accepts as a %s only what the codec transmits unchanged',
  (typeName) => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789019.,-−+e ') });
    fc.assert(
      fc.property(fc.oneof(numberLikeText, fc.string({ unit: 'grapheme' })), (text) => {
        const result = parseText(typeName, text);
        if (!result.isValid) return;
        const writer = new BinaryWriter();
        encodeVariant(writer, result.value);
        expect(decodeVariant(new BinaryReader(writer.toBytes()))).toEqual(result.value);
      }),
      PROPERTY_OPTIONS,
    );
  },
);
