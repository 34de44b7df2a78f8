import { gzipSync } from 'node:zlib';

import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { createDecoder } from '../../../tests/support/pubSubRecordings';
import { MAX_JSON_DEPTH, MAX_MESSAGE_BYTE_LENGTH } from '../limits';

const { BadDecodingError, BadNoCommunication } = StatusCodes;

function decodePayload(payload) {
  return createDecoder({ encoding: 'json' }).decodeMessage(Buffer.from(payload), 'topic');
}

function decodeDataSetMessages(json) {
  return decodePayload(JSON.stringify(json)).flatMap(({ dataSetMessages }) => dataSetMessages);
}

function decodeValuesByName(payload) {
  const { fields } = decodePayload(payload)[0].dataSetMessages[0];
  return Object.fromEntries(fields.map(({ name, dataValue }) => [name, dataValue.value]));
}

function decodeField(json) {
  return decodeDataSetMessages({ Field: json })[0].fields[0].dataValue;
}

describe('message forms', () => {
  const dataSetMessage = { DataSetWriterId: 7, Payload: { Temp: 85 } };

  it.each([
    ['an array', [dataSetMessage]],
    ['an object', dataSetMessage],
  ])('accepts Messages as %s without any other header member', (_title, messages) => {
    expect(decodeDataSetMessages({ Messages: messages })).toMatchObject([{ dataSetWriterId: 7 }]);
  });

  it.each([
    [7, 7],
    ['7', 7],
    ['Oven writer', 'Oven writer'],
  ])('accepts the DataSetWriterId %j', (writerId, expectedId) => {
    const [message] = decodeDataSetMessages({ ...dataSetMessage, DataSetWriterId: writerId });

    expect(message.dataSetWriterId).toBe(expectedId);
  });

  it('decodes a batch of NetworkMessages from different publishers', () => {
    const batch = ['a', 2].map((PublisherId) => ({
      MessageType: 'ua-data',
      PublisherId,
      Messages: [dataSetMessage],
    }));

    expect(decodePayload(JSON.stringify(batch))).toMatchObject([
      { publisherId: 'a' },
      { publisherId: '2' },
    ]);
  });

  it.each([BadNoCommunication, { Code: BadNoCommunication }])(
    'reads the header Status %j',
    (status) => {
      const [message] = decodeDataSetMessages({ ...dataSetMessage, Status: status });

      expect(message.statusCode).toBe(BadNoCommunication);
    },
  );

  it('identifies an OPC Publisher sample by its server and NodeId', () => {
    const sample = {
      NodeId: 'ns=2;s=T1',
      EndpointUrl: 'opc.tcp://oven',
      DisplayName: 'Temp',
      Value: { Value: 85 },
    };

    expect(decodeDataSetMessages([sample])).toMatchObject([
      {
        dataSetWriterId: 'opc.tcp://oven',
        fields: [{ name: 'ns=2;s=T1', displayName: 'Temp', dataValue: { value: 85 } }],
      },
    ]);
  });

  it.each([
    { MessageType: 'ua-status', PublisherId: 'a', Status: 2 },
    { MessageType: 'ua-connection', PublisherId: 'a', Connection: {} },
    { Name: 'Oven', Fields: [], ConfigurationVersion: {} },
  ])('ignores %j', (json) => {
    expect(decodePayload(JSON.stringify(json))).toEqual([]);
  });

  it('decompresses gzip', () => {
    expect(decodeValuesByName(gzipSync('{"Temp":85}'))).toEqual({ Temp: 85 });
  });

  it('decompresses gzip of several kilobytes', () => {
    const samples = Array.from({ length: 20_000 }, (_, index) => index);

    expect(decodeValuesByName(gzipSync(JSON.stringify({ samples })))).toEqual({ samples });
  });

  it('skips a byte-order mark', () => {
    expect(decodeValuesByName('\ufeff{"Temp":85}')).toEqual({ Temp: 85 });
  });
});

describe('plain objects', () => {
  it('keeps fields that are named like header members', () => {
    expect(decodeValuesByName('{"Messages":3,"Payload":12.5}')).toEqual({
      Messages: 3,
      Payload: 12.5,
    });
  });

  it('makes a field of each member of a nested object', () => {
    const values = decodeValuesByName('{"Motor":{"Type":"servo","Load":{"Amps":3}}}');

    expect(values).toEqual({ 'Motor.Type': 'servo', 'Motor.Load.Amps': 3 });
  });

  it('keeps an unquoted 64-bit integer exact', () => {
    const values = decodeValuesByName('{"Total":18446744073709551615,"Temp":85.5}');

    expect(values).toEqual({ Total: 18446744073709551615n, Temp: 85.5 });
  });
});

describe('field forms', () => {
  it.each([
    ['a type name', { Type: 'Int16', Body: 5 }, 'Int16', 5],
    ['a Body without a type', { Body: 5 }, 'Double', 5],
    ['a bare NaN', 'NaN', 'Double', NaN],
    ['a Float', { UaType: 10, Value: 0.1 }, 'Float', Math.fround(0.1)],
    ['an enumeration', { UaType: 6, Value: 'Execute_6' }, 'Int32', 6],
    ['a null String', { UaType: 12 }, 'String', null],
    [
      'a time before 1601',
      { UaType: 13, Value: '0001-01-01T00:00:00Z' },
      'DateTime',
      Date.UTC(1601),
    ],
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

  it('confines a malformed value to its field', () => {
    const [{ fields }] = decodeDataSetMessages({ Temp: { UaType: 11, Value: 'hot' }, Flow: 4 });

    expect(fields.map(({ dataValue }) => dataValue.statusCode)).toEqual([BadDecodingError, 0]);
  });
});

describe('unreadable payloads', () => {
  const oversizedText = `{"Text":"${'a'.repeat(MAX_MESSAGE_BYTE_LENGTH)}"}`;

  it.each([
    ['truncated JSON', 'notJson', '{"Temp":8'],
    ['a bare number', 'notJson', '85'],
    ['an oversized message', 'tooLarge', oversizedText],
    ['gzip that expands past the limit', 'tooLarge', gzipSync(oversizedText)],
    [
      'gzip that understates its size',
      'tooLarge',
      gzipSync(oversizedText).fill(0, gzipSync(oversizedText).length - 3),
    ],
    ['deep nesting', 'tooDeep', `{"A":${'['.repeat(MAX_JSON_DEPTH)}${']'.repeat(MAX_JSON_DEPTH)}}`],
  ])('refuses %s with reason %s', (_title, expectedReason, payload) => {
    expect(() => decodePayload(payload)).toThrow(
      expect.objectContaining({ reason: expectedReason }),
    );
  });
});
