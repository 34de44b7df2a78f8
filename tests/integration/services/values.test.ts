import { BuiltInType } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { getStatusName } from '@/opcua/statusCodes';

import {
  getArrayNodeId,
  getScalarNodeId,
  LARGE_BYTE_STRING_LENGTH,
  LineNodeIds,
  TestNodeIds,
} from '../../../dev/simulator/model/nodeIds';
import { parseHex } from '../../support/parseHex';
import { setUpConnectedSimulator } from '../../support/setUpConnectedSimulator';
import { readValue } from '../../support/testClient';

const { client, getSimulator } = setUpConnectedSimulator({
  testNodes: ['builtInTypes', 'largeByteString'],
});

function createInt32(value) {
  return { builtInType: BuiltInType.Int32, value };
}

function createDataValue(value) {
  return { ...createInt32(value), statusCode: 0, sourceTimestampMs: null, serverTimestampMs: null };
}

function createRange(highHex) {
  return {
    typeId: NodeIds.Range_Encoding_DefaultBinary,
    body: parseHex('0000000000000000', highHex),
  };
}

/** Type name, the simulator's initial value, and another value. */
const BUILT_IN_VALUES = [
  ['Boolean', true, false],
  ['SByte', -128, 127],
  ['Byte', 255, 0],
  ['Int16', -32768, 32767],
  ['UInt16', 65535, 1],
  ['Int32', -2147483648, 2147483647],
  ['UInt32', 4294967295, 2147483648],
  ['Int64', -9223372036854775808n, 9007199254740993n],
  ['UInt64', 18446744073709551615n, 9223372036854775809n],
  ['Float', Math.fround(0.1), -Infinity],
  ['Double', Math.PI, Number.MIN_VALUE],
  ['String', 'Füller 灌装机', 'خط 🍾'],
  ['DateTime', Date.UTC(2025, 0, 2, 3, 4, 5, 678), Date.UTC(1969, 11, 31, 23, 59, 59, 999)],
  ['Guid', '72962b91-fa75-4ae6-8d28-b404dc7daf63', '09087e75-8e5e-499b-954f-f2a9603db28a'],
  ['ByteString', Uint8Array.of(1, 2, 3), Uint8Array.of(0, 255)],
  ['XmlElement', '<Recipe/>', '<Name>Süß</Name>'],
  ['NodeId', 'ns=3;s="DB"."Tag"', 'ns=300;b=AQI='],
  // node-opcua drops the server index and namespace URI when it stores a scalar.
  ['ExpandedNodeId', 'ns=2;i=70000', 'ns=1;s=a;b'],
  ['StatusCode', StatusCodes.BadSensorFailure, StatusCodes.UncertainLastUsableValue],
  ['QualifiedName', { namespaceIndex: 3, name: 'Filler' }, { namespaceIndex: 1, name: 'a:b' }],
  ['LocalizedText', { locale: 'de', text: 'Füller' }, { locale: null, text: 'Filler' }],
  ['ExtensionObject', createRange('0000000000005940'), createRange('000000000000f03f')],
  ['DataValue', createDataValue(7), createDataValue(8)],
  ['Variant', createInt32(7), { builtInType: BuiltInType.String, value: 'text' }],
  ['DiagnosticInfo', { additionalInfo: 'detail' }, { symbolicId: 1, locale: 2, localizedText: 3 }],
];

async function writeValue(nodeId, value, indexRange) {
  return getStatusName(await client.write({ nodeId, value, indexRange }));
}

// A Variant cannot hold a scalar Variant.
describe.each(BUILT_IN_VALUES.filter(([typeName]) => typeName !== 'Variant'))(
  'a scalar %s',
  (typeName, initialValue, writtenValue) => {
    const nodeId = getScalarNodeId(typeName);
    const builtInType = BuiltInType[typeName];

    it('is read, written and read back', async () => {
      const variant = { builtInType, value: writtenValue };
      expect(await readValue(client, nodeId)).toMatchObject({ builtInType, value: initialValue });

      expect(await writeValue(nodeId, variant)).toBe('Good');

      expect(await readValue(client, nodeId)).toMatchObject(variant);
    });
  },
);

describe.each(BUILT_IN_VALUES)('an array of %s', (typeName, initialValue, writtenValue) => {
  const nodeId = getArrayNodeId(typeName);

  it('is read, written and read back', async () => {
    const variant = { builtInType: BuiltInType[typeName], value: [writtenValue, initialValue] };
    expect((await readValue(client, nodeId)).value).toEqual([initialValue, initialValue]);

    expect(await writeValue(nodeId, variant)).toBe('Good');

    expect(await readValue(client, nodeId)).toMatchObject(variant);
  });
});

it('writes and reads a matrix', async () => {
  const matrix = { ...createInt32([6, 5, 4, 3, 2, 1]), arrayDimensions: [2, 3] };

  expect(await writeValue(TestNodeIds.matrix, matrix)).toBe('Good');

  expect(await readValue(client, TestNodeIds.matrix)).toMatchObject(matrix);
});

it('writes one element of an array', async () => {
  const element = { builtInType: BuiltInType.Int16, value: [99] };

  expect(await writeValue(LineNodeIds.nozzleOffsets, element, '2')).toBe('Good');

  expect(await getSimulator().getValue(LineNodeIds.nozzleOffsets)).toEqual([0, 4, 99, 2, 0, -1]);
});

it('writes and reads a value of 1 MB', async () => {
  const bytes = Uint8Array.from({ length: LARGE_BYTE_STRING_LENGTH }, (_, index) => index % 241);
  const variant = { builtInType: BuiltInType.ByteString, value: bytes };

  expect(await writeValue(TestNodeIds.largeByteString, variant)).toBe('Good');

  const { value } = await readValue(client, TestNodeIds.largeByteString);
  expect(Buffer.compare(value, bytes)).toBe(0);
});

it('returns the status of a refused write', async () => {
  expect(await writeValue(LineNodeIds.speedSetpoint, createInt32(1))).toBe('BadTypeMismatch');
});

it('returns the status of an unknown node', async () => {
  const { statusCode } = await readValue(client, 'ns=3;s="Missing";i=1');

  expect(statusCode).toBe(StatusCodes.BadNodeIdUnknown);
});
