import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { encodeUadpData } from '../../dev/simulator/pubsub/encodeUadp';
import { startBroker } from '../../dev/simulator/pubsub/startBroker';
import { startPublishers } from '../../dev/simulator/pubsub/startPublishers';
import { createTestCredentials } from '../../dev/simulator/testCredentials';
import { captureState } from '../e2e/support/captureScreenshots';
import { expect, test } from '../e2e/support/fixtures';
import { clickButtons } from '../e2e/support/pageActions';
import { seedWorkspace } from '../e2e/support/seedRecords';
import {
  createFieldRecord,
  createMqttSource,
  createMulticastSource,
  createUdpSource,
  encodeDoubles,
} from '../support/pubSubFixtures';
import { findRecording } from '../support/pubSubRecordings';
import { findFreeUdpPort, sendLoopbackDatagram } from '../support/socketFixtures';

const LONG_NAME = 'Flash pasteurizer regeneration section outlet, hall 2 north';

async function openUdpSource(page, preview, fields = []) {
  const port = await findFreeUdpPort();
  await seedWorkspace(preview, { sources: [createUdpSource({ port })], fields });
  await page.goto('/source/source-1');
  await expect(page.getByText('Waiting for data')).toBeVisible();
  return (bytes) => sendLoopbackDatagram(bytes, port);
}

test('source forms', async ({ page, preview }) => {
  await seedWorkspace(preview, {});
  await page.goto('/sources');
  await captureState(page, 'sources/list-empty', 'Listen to a publisher');

  await clickButtons(page, 'Add source');
  await page.getByRole('textbox', { name: 'Multicast address' }).fill('239.0.0.1');
  await clickButtons(page, 'Save and start');
  await captureState(page, 'sources/form-udp-errors', 'Enter a name');

  await page.getByRole('radio', { name: 'MQTT' }).click();
  await page.getByRole('switch', { name: 'TLS' }).click();
  await page.getByRole('textbox', { name: 'Username' }).fill('maintenance');
  await captureState(page, 'sources/form-mqtt', 'Certificate check');

  await page.getByRole('switch', { name: 'Signed or encrypted' }).click();
  await page.getByLabel('Key nonce').fill('c02ff98d');
  await captureState(page, 'sources/form-keys', 'Signing key');
});

test('receiving sources', async ({ page, preview }) => {
  const port = await findFreeUdpPort();
  const publishers = await startPublishers({ host: '127.0.0.1', mqttPort: 0, udpPort: port });
  await seedWorkspace(preview, {
    sources: [
      createUdpSource({ port }),
      createMqttSource({ id: 'source-2', brokerUrl: `mqtt://127.0.0.1:${publishers.broker.port}` }),
      createMulticastSource({ id: 'source-3', interface: { name: 'wlan0', type: 'wifi' } }),
      createMulticastSource({ id: 'source-4', name: LONG_NAME, requiresManualConnect: true }),
    ],
    fields: [
      createFieldRecord({ highAlarm: 60 }),
      createFieldRecord({ id: 'field-2', payloadKey: 1, name: 'Pressure', highAlarm: 4.8 }),
    ],
  });
  await page.goto('/sources');
  await captureState(page, 'sources/list', '1 alarm');

  await clickButtons(page, 'Menu for Pasteurizer');
  await captureState(page, 'sources/menu', 'Add RawData layout');
  await clickButtons(page, 'Delete');
  await captureState(page, 'sources/delete', 'Delete Pasteurizer?');
  await clickButtons(page, 'Cancel');

  await clickButtons(page, /^Pasteurizer/);
  await captureState(page, 'sources/detail', 'Flow');

  await clickButtons(page, /^Temp/);
  await captureState(page, 'sources/field-sheet', 'Field settings');
  await clickButtons(page, 'Cancel');

  await clickButtons(page, 'New dashboard');
  await page.getByRole('checkbox', { name: /Temp/ }).click();
  await captureState(page, 'sources/selection', '1 field selected');
  await clickButtons(page, 'Cancel');

  await preview.unplugNetwork();
  await captureState(page, 'sources/offline', 'resumes by itself');
  await publishers.stop();
});

test('sources without fields', async ({ page, preview }) => {
  const sendDatagram = await openUdpSource(page, preview);
  await captureState(page, 'sources/waiting', 'No fields yet');

  await sendDatagram(findRecording('signed-aes128-ctr').messages[0]);
  await captureState(page, 'sources/unreadable', '1 unreadable message');

  await page.reload();
  await clickButtons(page, 'Stop receiving');
  await captureState(page, 'sources/stopped', 'This source is stopped');
});

test('RawData layout', async ({ page, preview }) => {
  const sendDatagram = await openUdpSource(page, preview);
  await sendDatagram(findRecording('raw-data-fixed-layout').messages[0]);
  await captureState(page, 'sources/layout-needed', 'Layout needed');

  await clickButtons(page, 'Enter layout');
  for (const name of ['Temp', LONG_NAME]) {
    await clickButtons(page, 'Add field');
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await clickButtons(page, 'Add');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
  }
  await captureState(page, 'sources/layout', 'Reorder');

  await clickButtons(page, /1\. Temp/);
  await captureState(page, 'sources/layout-field', 'Remove field');
});

test('unusual fields', async ({ page, preview }) => {
  const sendDatagram = await openUdpSource(page, preview, [
    createFieldRecord({ name: LONG_NAME, lowAlarm: 0 }),
    createFieldRecord({ id: 'field-2', dataSetWriterId: 2, majorVersion: 1 }),
  ]);
  const values = [
    { builtInType: BuiltInType.Double, value: -1234.56789012345 },
    { builtInType: BuiltInType.StatusCode, value: StatusCodes.BadSensorFailure },
    { builtInType: BuiltInType.Int16, value: [180, -5, 215] },
  ];
  await sendDatagram(encodeUadpData({ dataSetWriterId: 1, values }));
  await sendDatagram(encodeDoubles([7], { dataSetWriterId: 2, majorVersion: 2 }));
  await captureState(page, 'sources/stale-bad-missing', /Stale \d+ s/);

  await sendDatagram(encodeDoubles(Array(5_000).fill(1.5), { dataSetWriterId: 0 }));
  await captureState(page, 'sources/field-limit', 'Limit of 5,000 fields reached');
});

test('changed broker certificate', async ({ page, preview }) => {
  const broker = await startBroker({
    credentials: createTestCredentials({ commonName: 'Broker' }),
  });
  const brokerUrl = `mqtts://127.0.0.1:${broker.port}`;
  const trustedServer = {
    endpointUrl: brokerUrl,
    applicationUri: '',
    thumbprintSha1: '3F9A'.repeat(10),
    firstSeen: '2026-03-14T09:00:00.000Z',
  };
  const source = createMqttSource({ brokerUrl, tls: true, pinCertificate: true });
  await seedWorkspace(preview, { sources: [source] }, { trustedServers: [trustedServer] });

  await page.goto('/source/source-1');
  await captureState(page, 'sources/rejected', 'Presented now');
  await broker.stop();
});
