import { expect, test } from './support/fixtures';
import { clickButtons } from './support/pageActions';
import { seedWorkspace } from './support/seedRecords';
import { startPublishers } from '../../dev/simulator/pubsub/startPublishers';
import { findFreeUdpPort } from '../support/socketFixtures';

let publishers;
let udpPort;

test.beforeEach(async ({ page, preview }) => {
  udpPort = await findFreeUdpPort();
  publishers = await startPublishers({ host: '127.0.0.1', mqttPort: 0, udpPort });
  await seedWorkspace(preview, {});
  await page.goto('/sources');
  await clickButtons(page, 'Add source');
  await page.getByRole('textbox', { name: 'Name' }).fill('Pasteurizer');
});

test.afterEach(() => publishers.stop());

test('builds a dashboard from the fields of a new UDP source', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Port' }).fill(String(udpPort));
  await clickButtons(page, 'Save and start');
  await expect(page.getByRole('button', { name: /Pressure/ })).toBeVisible();

  await clickButtons(page, 'New dashboard');
  await clickButtons(page, 'Select all');
  await clickButtons(page, 'Build dashboard');

  await expect(page).toHaveURL(/\/dashboard\//);
  await expect(page.getByText('Pressure').filter({ visible: true })).toBeVisible();
});

test('receives JSON from a new MQTT source, also after a reload', async ({ page }) => {
  await page.getByRole('radio', { name: 'MQTT' }).click();
  await page.getByRole('radio', { name: 'JSON' }).click();
  await page
    .getByRole('textbox', { name: 'Broker URL' })
    .fill(`127.0.0.1:${publishers.broker.port}`);
  await page.getByRole('textbox', { name: 'Topic' }).fill('opcua/json/data/#');
  await clickButtons(page, 'Save and start');
  await expect(page.getByRole('button', { name: /Agitator/ })).toContainText('Int32');

  await page.reload();

  await expect(page.getByRole('button', { name: /Agitator/ })).toContainText('Int32');
});
