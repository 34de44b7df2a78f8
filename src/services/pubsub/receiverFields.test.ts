import { keepFieldOrder } from '@/models/pubsub/fieldEdits';
import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { createJsonMetadata } from '../../../dev/simulator/pubsub/pasteurizer';
import {
  createFieldRecord,
  createMqttSource,
  createUdpSource,
  encodeDoubles,
  encodeFieldNames,
} from '../../../tests/support/pubSubFixtures';
import { findRecording } from '../../../tests/support/pubSubRecordings';
import { startFakeReceiver } from '../../../tests/support/startPubSubReceiver';

function listNames({ listFields }) {
  return listFields().map(({ name }) => name);
}

describe('names of UADP fields', () => {
  it('labels fields by index while there is no metadata', async () => {
    const harness = await startFakeReceiver();

    harness.publishMessages(encodeDoubles([85, 2]));

    expect(listNames(harness)).toEqual(['Field 1', 'Field 2']);
  });

  it('takes the names from metadata that arrives after the data', async () => {
    const harness = await startFakeReceiver({ fields: [createFieldRecord({ name: 'Field 1' })] });

    harness.publishMessages(
      encodeDoubles([85, 2]),
      encodeFieldNames(['Temp', 'Flow']),
      encodeDoubles([85, 2]),
    );

    expect(listNames(harness)).toEqual(['Temp', 'Flow']);
  });

  it("prefers the user's name to the metadata", async () => {
    const harness = await startFakeReceiver({ fields: [createFieldRecord({ name: 'Outlet' })] });

    harness.publishMessages(encodeFieldNames(['Temp']), encodeDoubles([85]));

    expect(listNames(harness)).toEqual(['Outlet']);
  });

  it('ignores metadata of another MajorVersion', async () => {
    const harness = await startFakeReceiver();

    harness.publishMessages(
      encodeFieldNames(['Temp'], 1),
      encodeDoubles([85], { majorVersion: 2 }),
    );

    expect(listNames(harness)).toEqual(['Field 1']);
  });
});

describe('when the MajorVersion changes', () => {
  const newData = encodeDoubles([412, 70], { majorVersion: 2 });
  let harness;

  beforeEach(async () => {
    harness = await startFakeReceiver({ fields: [createFieldRecord({ highAlarm: 80 })] });
    harness.publishMessages(
      encodeFieldNames(['Temp'], 1),
      encodeDoubles([70], { majorVersion: 1 }),
    );
  });

  it('remaps a record by its metadata name before any threshold is checked', () => {
    harness.publishMessages(encodeFieldNames(['Flow', 'Temp'], 2), newData);

    const { liveFields, alarmLog } = harness.receiver.store.getState();
    expect([liveFields.get('field-1').dataValue.value, alarmLog]).toEqual([70, []]);
  });

  it('saves the new index', () => {
    harness.publishMessages(encodeFieldNames(['Flow', 'Temp'], 2), newData);

    expect(harness.getDocument().fields).toMatchObject([{ payloadKey: 1, majorVersion: 2 }]);
  });

  it('shows a record as missing without new metadata', () => {
    harness.publishMessages(newData);

    expect(harness.getLiveField('Temp')).toMatchObject({ isMissing: true, dataValue: null });
  });

  it('shows a record as missing when the new metadata lacks its name', () => {
    harness.publishMessages(encodeFieldNames(['Flow', 'Level'], 2), newData);

    expect(harness.getLiveField('Temp').isMissing).toBe(true);
  });

  it('links a record by its old index once the user confirms the order', () => {
    harness.publishMessages(newData);

    harness.updateDocument(
      keepFieldOrder(harness.getDocument(), harness.getWriters()[0].address, 2),
    );

    expect(harness.getLiveField('Temp').dataValue.value).toBe(412);
  });
});

describe('RawData layouts', () => {
  const [message] = findRecording('raw-data-fixed-layout').messages;
  const layout = {
    publisherId: '2234',
    writerGroupId: 100,
    dataSetWriterId: 1,
    fields: [{ name: 'Temp', builtInType: 'Float' }],
  };

  it('decodes a fixed layout without a payload header by the configured layout', async () => {
    const harness = await startFakeReceiver({ source: createUdpSource({ layouts: [layout] }) });

    harness.publishMessages(message);

    expect(harness.getLiveField('Temp').dataValue.value).toBe(85);
  });

  it.each([
    { publisherId: '7' },
    { writerGroupId: 7 },
    { networkMessageNumber: 2 },
    { majorVersion: 7 },
  ])('does not apply the layout of %j', async (difference) => {
    const harness = await startFakeReceiver({
      source: createUdpSource({ layouts: [{ ...layout, ...difference }] }),
    });

    harness.publishMessages(message);

    expect(harness.getWriters()).toMatchObject([{ isLayoutMissing: true, fields: [] }]);
  });
});

describe('JSON fields', () => {
  const totalMessage = {
    PublisherId: '2234',
    DataSetWriterId: 1,
    Payload: { Total: '9007199254740993' },
  };
  let harness;

  beforeEach(async () => {
    harness = await startFakeReceiver({ source: createMqttSource() });
  });

  function publishTotalMetadata() {
    const fields = [{ name: 'Total', builtInType: BuiltInType.Int64 }];
    const text = createJsonMetadata({
      dataSetWriterId: 1,
      name: 'Counters',
      majorVersion: 1,
      fields,
    });
    harness.transport.publishJson(JSON.parse(text), { origin: 'metadata-topic', isRetained: true });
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
});
