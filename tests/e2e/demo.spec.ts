import { expect, test } from './support/fixtures';
import { clickButtons } from './support/pageActions';
import { getTagRow } from './support/tags';
import { startPublishers } from '../../dev/simulator/pubsub/startPublishers';
import { findFreeUdpPort } from '../support/socketFixtures';

test.use({ simulatorOptions: { hasCompanionMachines: true } });

let publishers;

test.beforeEach(async ({ page, simulator: { endpointUrl } }) => {
  const udpPort = await findFreeUdpPort();
  publishers = await startPublishers({ host: '127.0.0.1', mqttPort: 0, udpPort });
  const brokerUrl = `mqtt://127.0.0.1:${publishers.broker.port}`;
  const demoAddresses = { endpointUrl, udpPort, brokerUrl };
  await page.addInitScript((addresses) => (window.demoAddresses = addresses), demoAddresses);
  await page.goto('/?demo');
  await clickButtons(page, /^Bottling line/);
});

test.afterEach(() => publishers.stop());

async function openDashboard(page, namePattern) {
  await page.getByRole('tab', { name: 'Dashboards' }).click();
  await clickButtons(page, namePattern);
}

test('shows live tags once the server is trusted', async ({ page }) => {
  await clickButtons(page, /^Tank and valves/, 'Trust');

  await expect(getTagRow(page, 'Speed setpoint')).toContainText('1200');
});

test('shows values of both sources on the Pub/Sub dashboard', async ({ page }) => {
  await openDashboard(page, /^Pasteurizer/);

  await expect(page.getByTestId('widget-Flow')).toContainText(/\d\sl\/min/);
  await expect(page.getByTestId('widget-Agitator')).toContainText(/\d\srpm/);
});

test('shows the safety state on the robot dashboard', async ({ page }) => {
  await openDashboard(page, /^Palletizer/);
  await clickButtons(page, 'Trust');

  await expect(page.getByTestId('widget-Emergency stop')).toContainText('No');
  await expect(page.getByTestId('widget-Operating mode')).toContainText('Automatic');
});
