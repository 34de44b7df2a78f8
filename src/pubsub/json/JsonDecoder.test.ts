import { gzipSync } from 'node:zlib';

import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { createDecoder } from '../../../tests/support/pubSubRecordings';
import { MAX_JSON_DEPTH, MAX_MESSAGE_BYTE_LENGTH } from '../limits';

const { BadNoCommunication } = StatusCodes;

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
    { MessageType: 'ua-action-request', MessageId: '1', Messages: [dataSetMessage] },
    { Name: 'Oven', Fields: [], ConfigurationVersion: {} },
  ])('ignores %j', (json) => {
    expect(decodePayload(JSON.stringify(json))).toEqual([]);
  });

  it('decodes a NetworkMessage without DataSetMessages', () => {
    expect(decodePayload('{"MessageType":"ua-data","PublisherId":"a"}')).toMatchObject([
      { publisherId: 'a', dataSetMessages: [] },
    ]);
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
