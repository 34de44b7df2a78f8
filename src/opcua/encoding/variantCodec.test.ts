import { BuiltInType } from '../builtInTypes';
import { BinaryReader } from './BinaryReader';
import { DecodingError } from './DecodingError';
import { decodeDataValue, decodeVariant, encodeVariant } from './variantCodec';
import { encodeToBytes } from '../../../tests/support/encodeToBytes';
import { parseHex } from '../../../tests/support/parseHex';

function createReader(fields) {
  return new BinaryReader(parseHex(...Object.values(fields)));
}

describe.each([
  ['Null', null, { mask: '00' }],
  ['Boolean', true, { mask: '01', value: '01' }],
  ['SByte', -128, { mask: '02', value: '80' }],
  ['Byte', 255, { mask: '03', value: 'ff' }],
  ['Int16', -2, { mask: '04', value: 'feff' }],
  ['UInt16', 65534, { mask: '05', value: 'feff' }],
  ['Int32', 1_000_000_000, { mask: '06', value: '00ca9a3b' }],
  ['UInt32', 4_294_967_294, { mask: '07', value: 'feffffff' }],
  ['Int64', -9007199254740993n, { mask: '08', value: 'ffffffffffffdfff' }],
  ['UInt64', 18446744073709551614n, { mask: '09', value: 'feffffffffffffff' }],
  ['Float', -6.5, { mask: '0a', value: '0000d0c0' }],
  ['Double', -6.5, { mask: '0b', value: '0000000000001ac0' }],
  ['String', '水Boy', { mask: '0c', length: '06000000', text: 'e6b0b4426f79' }],
  ['DateTime', 1, { mask: '0d', ticks: '10a73ed5deb19d01' }],
  [
    'Guid',
    '72962b91-fa75-4ae6-8d28-b404dc7daf63',
    { mask: '0e', data1: '912b9672', data2: '75fa', data3: 'e64a', data4: '8d28b404dc7daf63' },
  ],
  ['ByteString', Uint8Array.of(1, 2), { mask: '0f', length: '02000000', bytes: '0102' }],
  ['XmlElement', '<A/>', { mask: '10', length: '04000000', text: '3c412f3e' }],
  ['NodeId', 'i=72', { mask: '11', format: '00', identifier: '48' }],
  ['ExpandedNodeId', 'svr=1;i=72', { mask: '12', nodeId: '4048', serverIndex: '01000000' }],
  ['StatusCode', 0x808c0000, { mask: '13', value: '00008c80' }],
  [
    'QualifiedName',
    { namespaceIndex: 3, name: 'A' },
    { mask: '14', namespaceIndex: '0300', name: '01000000 41' },
  ],
  [
    'LocalizedText',
    { locale: 'de', text: 'A' },
    { mask: '15', fieldMask: '03', locale: '02000000 6465', text: '01000000 41' },
  ],
  [
    'ExtensionObject',
    { typeId: 'i=72', body: Uint8Array.of(7) },
    { mask: '16', typeId: '0048', encoding: '01', body: '01000000 07' },
  ],
  [
    'DataValue',
    {
      builtInType: BuiltInType.Byte,
      value: 7,
      statusCode: 0x40000000,
      sourceTimestampMs: null,
      serverTimestampMs: null,
    },
    { mask: '17', fieldMask: '03', variant: '03 07', statusCode: '00000040' },
  ],
  [
    'Variant',
    [{ builtInType: BuiltInType.Byte, value: 7 }],
    { mask: '98', length: '01000000', element: '03 07' },
  ],
  [
    'DiagnosticInfo',
    { locale: 1, localizedText: 2, innerDiagnosticInfo: {} },
    { mask: '19', fieldMask: '4c', locale: '01000000', localizedText: '02000000', inner: '00' },
  ],
])('a Variant of type %s', (typeName, value, fields) => {
  const variant = { builtInType: BuiltInType[typeName], value };

  it('is encoded', () => {
    expect(encodeToBytes(encodeVariant, variant)).toEqual(parseHex(...Object.values(fields)));
  });

  it('is decoded', () => {
    expect(decodeVariant(createReader(fields))).toEqual(variant);
  });
});

describe('a matrix', () => {
  const matrix = {
    builtInType: BuiltInType.Byte,
    value: [1, 2, 3, 4, 5, 6],
    arrayDimensions: [2, 3],
  };
  const fields = {
    mask: 'c3',
    length: '06000000',
    elements: '010203040506',
    dimensionCount: '02000000',
    dimensions: '02000000 03000000',
  };

  it('is encoded', () => {
    expect(encodeToBytes(encodeVariant, matrix)).toEqual(parseHex(...Object.values(fields)));
  });

  it('is decoded', () => {
    expect(decodeVariant(createReader(fields))).toEqual(matrix);
  });

  it('is a plain array when it has one dimension', () => {
    const reader = createReader({ ...fields, dimensionCount: '01000000', dimensions: '06000000' });

    expect(decodeVariant(reader)).not.toHaveProperty('arrayDimensions');
  });

  it('is not decoded when the dimensions contradict the length', () => {
    const reader = createReader({ ...fields, dimensions: '02000000 04000000' });

    expect(() => decodeVariant(reader)).toThrow(DecodingError);
  });

  it('is not encoded when the dimensions contradict the length', () => {
    expect(() => encodeToBytes(encodeVariant, { ...matrix, value: [1] })).toThrow(RangeError);
  });
});

it.each([
  ['Boolean', 'false'],
  ['SByte', 128],
  ['Byte', -1],
  ['Int16', 40_000],
  ['Int16', 1.5],
  ['Int16', '1'],
  ['UInt16', 65_536],
  ['Int32', 2 ** 31],
  ['Int32', NaN],
  ['Int32', null],
  ['UInt32', -1],
  ['Float', 3.5e38],
  ['Double', null],
  ['String', 1],
  ['DateTime', Date.UTC(1600, 0)],
  ['DateTime', NaN],
  ['Guid', '72962b91'],
  ['ByteString', '0102'],
])('refuses to encode the %s %p', (typeName, value) => {
  const variant = { builtInType: BuiltInType[typeName], value };

  expect(() => encodeToBytes(encodeVariant, variant)).toThrow(`is not a valid ${typeName}`);
});

it.each([
  ['Int64', '9223372036854775808'],
  ['UInt64', '-1'],
])('refuses to encode the %s %s', (typeName, digits) => {
  const variant = { builtInType: BuiltInType[typeName], value: BigInt(digits) };

  expect(() => encodeToBytes(encodeVariant, variant)).toThrow(`is not a valid ${typeName}`);
});

it('decodes a reserved type id as a ByteString', () => {
  const reader = createReader({ mask: '1f', length: '01000000', bytes: '07' });

  expect(decodeVariant(reader)).toEqual({
    builtInType: BuiltInType.ByteString,
    value: Uint8Array.of(7),
  });
});

it('rejects a type id above the reserved ones', () => {
  expect(() => decodeVariant(createReader({ mask: '20', rest: '00000000' }))).toThrow(
    DecodingError,
  );
});

it('rejects an array of Null, whose elements would take no bytes', () => {
  const reader = createReader({ mask: '80', length: '02000000', rest: '0000' });

  expect(() => decodeVariant(reader)).toThrow(DecodingError);
});

it.each([
  ['Variants', { levels: '98 01000000'.repeat(10_000) }],
  ['DataValues', { levels: '17 01'.repeat(10_000) }],
  ['DiagnosticInfos', { mask: '19', levels: '40'.repeat(10_000) }],
])('limits the nesting of %s', (_typeName, fields) => {
  expect(() => decodeVariant(createReader(fields))).toThrow('nesting depth exceeds 100');
});

it('skips the picoseconds that follow each timestamp of a DataValue', () => {
  const reader = createReader({
    mask: '3c',
    sourceTimestamp: '00803ed5deb19d01',
    sourcePicoseconds: 'ffff',
    serverTimestamp: '10a73ed5deb19d01',
    serverPicoseconds: 'ffff',
  });

  expect(decodeDataValue(reader)).toMatchObject({ sourceTimestampMs: 0, serverTimestampMs: 1 });
  expect(reader.remainingByteCount).toBe(0);
});

it('decodes a zero timestamp of a DataValue as absent', () => {
  const reader = createReader({ mask: '04', sourceTimestamp: '0000000000000000' });

  expect(decodeDataValue(reader).sourceTimestampMs).toBeNull();
});
