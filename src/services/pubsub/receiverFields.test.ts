import { keepFieldOrder } from '@/models/pubsub/fieldEdits';

import {
  createFieldRecord,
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

  it('checks the thresholds of a record that is remapped to a field with a newer record', () => {
    harness.publishMessages(newData);
    harness.receiver.saveFields(harness.listFields().filter(({ name }) => name === 'Field 2'));

    harness.publishMessages(
      encodeFieldNames(['Flow', 'Temp'], 2),
      encodeDoubles([412, 85], { majorVersion: 2 }),
    );

    expect(harness.receiver.store.getState().liveFields.get('field-1').alarmState).toBe('high');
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
