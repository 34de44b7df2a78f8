import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { createJsonMetadata } from '../../../dev/simulator/pubsub/pasteurizer';
import { createMqttSource } from '../../../tests/support/pubSubFixtures';
import { startFakeReceiver } from '../../../tests/support/startPubSubReceiver';

const totalMessage = {
  PublisherId: '2234',
  DataSetWriterId: 1,
  Payload: { Total: '9007199254740993' },
};
let harness;

beforeEach(async () => {
  harness = await startFakeReceiver({ source: createMqttSource() });
});

function publishTotalMetadata(origin = 'metadata-topic') {
  const fields = [{ name: 'Total', builtInType: BuiltInType.Int64 }];
  const text = createJsonMetadata({
    dataSetWriterId: 1,
    name: 'Counters',
    majorVersion: 1,
    fields,
  });
  harness.transport.publishJson(JSON.parse(text), { origin, isRetained: true });
}

it('keeps apart publishers without an id by their topics', () => {
  harness.transport.publishJson({ Temp: 1 }, { origin: 'oven/1' });
  harness.transport.publishJson({ Temp: 2 }, { origin: 'oven/2' });
  jest.advanceTimersByTime(100);

  expect(harness.getWriters().map(({ title }) => title)).toEqual([
    'Publisher oven/1',
    'Publisher oven/2',
  ]);
});

it('keeps apart writers without an id by their names', () => {
  harness.publishMessages(
    { DataSetWriterName: 'Oven1', Payload: { Temp: 1 } },
    { DataSetWriterName: 'Oven2', Payload: { Temp: 2 } },
  );

  expect(harness.getWriters()).toHaveLength(2);
});

it('keeps apart writers without an id or name by their topics', () => {
  const message = { MessageType: 'ua-data', PublisherId: '2234', Messages: { Temp: 1 } };

  harness.transport.publishJson(message, { origin: 'oven/1' });
  harness.transport.publishJson(message, { origin: 'oven/2' });
  jest.advanceTimersByTime(100);

  expect(harness.getWriters()).toHaveLength(2);
});

it('keeps apart DataSetMessages without a header by their indexes', () => {
  harness.publishMessages({ MessageType: 'ua-data', Messages: [{ Temp: 1 }, { Temp: 2 }] });

  expect(harness.getWriters()).toHaveLength(2);
});

it.each([
  ['opcua/json/data/2234/Line/Counters', totalMessage.Payload],
  ['opcua/json/data/2234/Line', { ...totalMessage, PublisherId: undefined }],
])('finds the metadata of a message without a PublisherId by the topic %s', (origin, message) => {
  publishTotalMetadata('opcua/json/metadata/2234/Line/Counters');

  harness.transport.publishJson(message, { origin });
  jest.advanceTimersByTime(100);

  expect(harness.getLiveField('Total').dataValue.builtInType).toBe(BuiltInType.Int64);
});

it('types a bare value by retained metadata', () => {
  publishTotalMetadata();

  harness.publishMessages(totalMessage);

  expect(harness.getLiveField('Total').dataValue.value).toBe(9007199254740993n);
});

it('drops metadata when an empty payload clears its topic', () => {
  publishTotalMetadata();
  harness.transport.publishBytes(new Uint8Array(), { origin: 'metadata-topic' });

  harness.publishMessages(totalMessage);

  expect(harness.getLiveField('Total').dataValue.builtInType).toBe(BuiltInType.String);
});

it('applies a Bad header status to the fields', () => {
  harness.publishMessages({ Status: StatusCodes.BadNoCommunication, Payload: { Temp: 0 } });

  expect(harness.getLiveField('Temp').dataValue.statusCode).toBe(StatusCodes.BadNoCommunication);
});

it('stores no record for a discovered field', () => {
  harness.publishMessages({ Temp: 85 });

  expect(harness.getDocument().fields).toEqual([]);
});

it('creates one record for a field that is saved twice', () => {
  harness.publishMessages({ Temp: 85 });
  const fields = harness.listFields();

  const firstRecords = harness.receiver.saveFields(fields);
  harness.receiver.saveFields(fields);

  expect(harness.getDocument().fields).toEqual(firstRecords);
});

it('does not refresh other fields by a delta frame with a Bad header status', () => {
  harness.publishMessages({ MessageType: 'ua-keyframe', SequenceNumber: 1, Payload: { Temp: 70 } });
  jest.advanceTimersByTime(6_000);

  harness.publishMessages({
    MessageType: 'ua-deltaframe',
    SequenceNumber: 2,
    Status: StatusCodes.BadNoCommunication,
  });
  jest.advanceTimersByTime(6_000);

  expect(harness.getLiveField('Temp').isStale).toBe(true);
});
