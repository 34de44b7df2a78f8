import { act, screen } from '@testing-library/react-native';

import { FAKE_ETHERNET_INTERFACE } from '../../dev/fakes/FakeNetwork';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { WIFI_INTERFACE } from '../support/connectionFixtures';
import { createSeededPlatform } from '../support/createSeededPlatform';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createLineTag, createTableWorkspace } from '../support/tagFixtures';

/** Shows a live table over the adapter while Wi-Fi is up, then unplugs the adapter. */
async function renderUnpluggedTable() {
  const workspace = createTableWorkspace([createLineTag(LineNodeIds.speedSetpoint)]);
  const platform = createSeededPlatform([workspace], { securityMode: 'development' });
  platform.network.setInterfaces([WIFI_INTERFACE, FAKE_ETHERNET_INTERFACE]);
  const app = await renderApp({ url: '/table/table-1', platform });
  await screen.findByText('1200');
  await act(async () => platform.network.unplugInterface());
  return app;
}

it('acceptance 11: values go stale when the adapter is unplugged', async () => {
  await renderUnpluggedTable();

  expect(screen.getByText('Stale · rpm')).toBeVisible();
  expect(screen.getByText('Network link lost')).toBeVisible();
});

it('acceptance 11: the state is reconnecting while the adapter is unplugged', async () => {
  await renderUnpluggedTable();

  await pressControl('Details');

  expect(screen.getByText('Reconnecting')).toBeVisible();
});

it('acceptance 11: the session resumes when the adapter is plugged in again', async () => {
  const { platform, opcUaServer } = await renderUnpluggedTable();
  await advanceTime(35_000);
  opcUaServer.setValue(LineNodeIds.speedSetpoint, 900);

  await act(async () => platform.network.replugInterface());
  await advanceTime(1_000);

  expect(screen.getByText('900')).toBeVisible();
  expect(screen.queryByText(/Stale/)).toBeNull();
});
