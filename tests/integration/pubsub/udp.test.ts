import { startPublishers } from '../../../dev/simulator/pubsub/startPublishers';
import { createFieldRecord, createUdpSource, encodeDoubles } from '../../support/pubSubFixtures';
import { findFreeUdpPort, sendLoopbackDatagram } from '../../support/socketFixtures';
import { startSocketReceiver } from '../../support/startPubSubReceiver';
import { waitUntil } from '../../support/waitUntil';

async function startListening(sourceOverrides = {}, fields = []) {
  const port = await findFreeUdpPort();
  const harness = await startSocketReceiver({
    source: createUdpSource({ port, ...sourceOverrides }),
    fields,
  });
  await waitUntil(() => harness.getStatus().state === 'listening');
  return { ...harness, port };
}

it('raises an alarm from a unicast datagram', async () => {
  const { port, getLiveField } = await startListening({}, [createFieldRecord({ highAlarm: 80 })]);

  await sendLoopbackDatagram(encodeDoubles([85]), port);
  await waitUntil(() => getLiveField('Temp').dataValue);

  expect(getLiveField('Temp')).toMatchObject({ alarmState: 'high', dataValue: { value: 85 } });
});

it("names the simulator's fields from its repeated metadata", async () => {
  const { port, listFields, getLiveField } = await startListening();
  const publishers = await startPublishers({ host: '127.0.0.1', mqttPort: 0, udpPort: port });

  await waitUntil(() => getLiveField('OutletOpen')).finally(() => publishers.stop());

  expect(listFields().map(({ name }) => name)).toEqual([
    'Temp',
    'Pressure',
    'Flow',
    'Level',
    'Agitator',
    'pH',
    'OutletOpen',
  ]);
});

it('identifies a publisher without an id by its address', async () => {
  const { port, getWriters } = await startListening({ encoding: 'json' });

  await sendLoopbackDatagram(Buffer.from('{"Temp":85}'), port);
  await waitUntil(() => getWriters().length > 0);

  expect(getWriters()[0].title).toBe('Publisher 127.0.0.1');
});

it('reports a port that another source holds', async () => {
  const { port } = await startListening();

  const { getStatus } = await startSocketReceiver({ source: createUdpSource({ port }) });
  await waitUntil(() => getStatus().failure);

  expect(getStatus()).toMatchObject({
    state: 'reconnecting',
    failure: { reason: 'portUnavailable' },
  });
});

it('releases the port when the source stops', async () => {
  const { port, receiver } = await startListening();

  receiver.stopSource('source-1');
  const { getStatus } = await startSocketReceiver({ source: createUdpSource({ port }) });
  await waitUntil(() => getStatus().state !== 'connecting');

  expect(getStatus().state).toBe('listening');
});
