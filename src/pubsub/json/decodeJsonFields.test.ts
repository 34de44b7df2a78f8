import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { decodeJsonField, decodeJsonFields } from './decodeJsonFields';

const { BadDecodingError, BadNoCommunication } = StatusCodes;

function decodeField(json) {
  return decodeJsonField(json, null);
}

it.each([
  ['a type name', { Type: 'Int16', Body: 5 }, 'Int16', 5],
  ['a Body without a type', { Body: 5 }, 'Double', 5],
  ['a bare NaN', 'NaN', 'Double', NaN],
  ['a Float', { UaType: 10, Value: 0.1 }, 'Float', Math.fround(0.1)],
  ['an enumeration', { UaType: 6, Value: 'Execute_6' }, 'Int32', 6],
  ['a null String', { UaType: 12 }, 'String', null],
  ['a null DateTime', { UaType: 13 }, 'DateTime', Date.UTC(1601)],
  ['a null NodeId in an array', { UaType: 17, Value: [null] }, 'NodeId', ['i=0']],
  ['a Double without a value', { UaType: 11 }, 'Null', null],
  [
    'a QualifiedName with a null name',
    { Type: 20, Body: { Name: null } },
    'QualifiedName',
    { name: '' },
  ],
  ['a time before 1601', { UaType: 13, Value: '0001-01-01T00:00:00Z' }, 'DateTime', Date.UTC(1601)],
  [
    'a 1.04 NodeId',
    { Type: 17, Body: { IdType: 1, Id: 'T1', Namespace: 2 } },
    'NodeId',
    'ns=2;s=T1',
  ],
  [
    'a 1.04 ExpandedNodeId',
    { Type: 18, Body: { Id: 4, Namespace: 'urn:a', ServerUri: 2 } },
    'ExpandedNodeId',
    'svr=2;nsu=urn:a;i=4',
  ],
  [
    'a 1.04 QualifiedName',
    { Type: 20, Body: { Name: 'T', Uri: 2 } },
    'QualifiedName',
    { namespaceIndex: 2, name: 'T' },
  ],
  [
    'a 1.05 QualifiedName',
    { UaType: 20, Value: '2:T' },
    'QualifiedName',
    { namespaceIndex: 2, name: 'T' },
  ],
  [
    'a binary structure',
    { UaType: 22, Value: { UaTypeId: 'i=9', UaEncoding: 1, UaBody: 'AQI=' } },
    'ExtensionObject',
    { typeId: 'i=9', body: Uint8Array.of(1, 2) },
  ],
  [
    'a JSON structure',
    { Type: 22, Body: { TypeId: { Id: 9 }, Body: { Low: 1 } } },
    'ExtensionObject',
    { typeId: 'i=9', body: '{"Low":1}' },
  ],
  ['a mixed array', [1, 'a'], 'Variant', [{ value: 1 }, { value: 'a' }]],
])('decodes %s', (_title, json, expectedTypeName, expectedValue) => {
  expect(decodeField(json)).toMatchObject({
    builtInType: BuiltInType[expectedTypeName],
    value: expectedValue,
  });
});

it.each([
  { StatusCode: { Symbol: 'BadNoCommunication', Code: BadNoCommunication } },
  { Status: 'BadNoCommunication' },
  { Type: 19, Body: BadNoCommunication },
  { Code: BadNoCommunication },
])('decodes %j as a Bad field without a value', (json) => {
  expect(decodeField(json)).toMatchObject({ value: null, statusCode: BadNoCommunication });
});

it.each(['Value', 'Array'])('keeps the dimensions of an untyped matrix in %s', (key) => {
  expect(decodeField({ [key]: [1, 2], Dimensions: [1, 2] }).arrayDimensions).toEqual([1, 2]);
});

it.each([
  ['StatusCode', {}, 0],
  ['StatusCode', { Value: {} }, 0],
  ['String', { Value: null }, null],
])('decodes a declared %s from %j', (typeName, json, expectedValue) => {
  expect(decodeJsonField(json, BuiltInType[typeName])).toMatchObject({
    builtInType: BuiltInType[typeName],
    value: expectedValue,
  });
});

it('confines a malformed value to its field', () => {
  const fields = decodeJsonFields({ Temp: { UaType: 11, Value: 'hot' }, Flow: 4 }, null);

  expect(fields.map(({ dataValue }) => dataValue.statusCode)).toEqual([BadDecodingError, 0]);
});
