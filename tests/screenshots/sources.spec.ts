import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { encodeUadpData } from '../../dev/simulator/pubsub/encodeUadp';
import { startBroker } from '../../dev/simulator/pubsub/startBroker';
import { startPublishers } from '../../dev/simulator/pubsub/startPublishers';
import { createTestCredentials } from '../../dev/simulator/testCredentials';
import { captureScreenshots } from '../e2e/support/captureScreenshots';
import { expect, test } from '../e2e/support/fixtures';
import { seedWorkspace } from '../e2e/support/pubSub';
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

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function captureState(page, name, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, `sources/${name}`);
}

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
  await captureState(page, 'list-empty', 'Listen to a publisher');

  await pressButton(page, 'Add source');
  await page.getByRole('textbox', { name: 'Multicast address' }).fill('239.0.0.1');
  await pressButton(page, 'Save and start');
  await captureState(page, 'form-udp-errors', 'Enter a name');

  await page.getByRole('radio', { name: 'MQTT' }).click();
  await page.getByRole('switch', { name: 'TLS' }).click();
  await page.getByRole('textbox', { name: 'Username' }).fill('maintenance');
  await captureState(page, 'form-mqtt', 'Certificate check');

  await page.getByRole('switch', { name: 'Signed or encrypted' }).click();
  await page.getByLabel('Key nonce').fill('c02ff98d');
  await captureState(page, 'form-keys', 'Signing key');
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
  await captureState(page, 'list', '1 alarm');

  await pressButton(page, 'Menu for Pasteurizer');
  await captureState(page, 'menu', 'Add RawData layout');
  await pressButton(page, 'Delete');
  await captureState(page, 'delete', 'Delete Pasteurizer?');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Pasteurizer/);
  await captureState(page, 'detail', 'Flow');

  await pressButton(page, /^Temp/);
  await captureState(page, 'field-sheet', 'Field settings');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'New dashboard');
  await page.getByRole('checkbox', { name: /Temp/ }).click();
  await captureState(page, 'selection', '1 field selected');
  await pressButton(page, 'Cancel');

  await preview.unplugNetwork();
  await captureState(page, 'offline', 'resumes by itself');
  await publishers.stop();
});

test('sources without fields', async ({ page, preview }) => {
  const sendDatagram = await openUdpSource(page, preview);
  await captureState(page, 'waiting', 'No fields yet');

  await sendDatagram(findRecording('signed-aes128-ctr').messages[0]);
  await captureState(page, 'unreadable', '1 unreadable message');

  await page.reload();
  await pressButton(page, 'Stop receiving');
  await captureState(page, 'stopped', 'This source is stopped');
});

test('RawData layout', async ({ page, preview }) => {
  const sendDatagram = await openUdpSource(page, preview);
  await sendDatagram(findRecording('raw-data-fixed-layout').messages[0]);
  await captureState(page, 'layout-needed', 'Layout needed');

  await pressButton(page, 'Enter layout');
  for (const name of ['Temp', LONG_NAME]) {
    await pressButton(page, 'Add field');
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await pressButton(page, 'Add');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
  }
  await captureState(page, 'layout', 'Reorder');

  await pressButton(page, /1\. Temp/);
  await captureState(page, 'layout-field', 'Remove field');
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
  await captureState(page, 'stale-bad-missing', /Stale \d+ s/);

  await sendDatagram(encodeDoubles(Array(5_000).fill(1.5), { dataSetWriterId: 0 }));
  await captureState(page, 'field-limit', 'Limit of 5,000 fields reached');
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
  await captureState(page, 'rejected', 'Presented now');
  await broker.stop();
});
