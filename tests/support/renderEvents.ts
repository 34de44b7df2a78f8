import { act } from '@testing-library/react-native';

import { EVENT_FLUSH_DELAY_MS } from '@/services/events/EventMonitor';

import { createSeededPlatform } from './createSeededPlatform';
import { advanceTime, renderApp } from './renderApp';
import { createTestServer, createTestWorkspace } from './workspaceFixtures';
import { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';
import type { AlarmName } from '../../dev/simulator/model/alarms';

/** Runs `changeServer`, and waits until the screen shows the resulting events. */
export async function receiveEvents(changeServer = () => {}) {
  await act(async () => changeServer());
  await advanceTime(EVENT_FLUSH_DELAY_MS);
}

/** Starts the app on the Events tab, with the alarms with `alarmNames` already active. */
export async function renderEvents(
  alarmNames: AlarmName[],
  { url = '/events', servers = [createTestServer()], opcUaServer = new FakeOpcUaServer() } = {},
) {
  alarmNames.forEach((alarmName) => opcUaServer.raiseAlarm(alarmName));
  const workspace = createTestWorkspace({ servers });
  const platform = createSeededPlatform([workspace], { securityMode: 'development' });
  const app = await renderApp({ url, platform, opcUaServer });
  await receiveEvents();
  return app;
}
