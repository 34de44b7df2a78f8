import { screen } from '@testing-library/react-native';

import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { pressControl } from '../support/renderApp';
import { receiveEvents, renderEvents } from '../support/renderEvents';
import { readStoredWorkspace } from '../support/storedRecords';
import { createTestServer } from '../support/workspaceFixtures';

const SECOND_SERVER = createTestServer({ id: 'server-2', name: 'Capper PLC', sortIndex: 1 });

async function chooseCapperAsSource() {
  await pressControl('Event options');
  await pressControl(/Whole server/);
  await pressControl('Choose an object…');
  await pressControl('Expand Line1');
  await pressControl('Choose Capper');
  await receiveEvents();
}

it('counts unacknowledged alarms in the header of another tab', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  await pressControl('Dashboards', 'tab');

  await receiveEvents(() => opcUaServer.raiseAlarm('capHopperLow'));

  expect(screen.getByRole('tab', { name: 'Events, 2 unacknowledged' })).toBeVisible();
});

it('filters by unacknowledged alarms', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  await receiveEvents(() => opcUaServer.emitEvents(1));
  expect(screen.getByText('Pallet 1 completed')).toBeVisible();

  await pressControl('Unacked');

  expect(screen.queryByText('Pallet 1 completed')).toBeNull();
  expect(screen.getByText('Level above high limit')).toBeVisible();
});

it('names the event type in the details', async () => {
  const { opcUaServer } = await renderEvents([]);
  opcUaServer.addressSpace.addObject({
    nodeId: 'i=2130',
    parentId: null,
    browseName: 'SystemEventType',
  });
  await receiveEvents(() => opcUaServer.emitEvents(1));

  await pressControl(/Pallet 1 completed/);

  expect(screen.getByText('SystemEventType')).toBeVisible();
});

it('filters by severity', async () => {
  await renderEvents(['tankLevelHigh', 'capHopperLow']);

  await pressControl('Severity');
  await pressControl('High', 'radio');

  expect(screen.queryByText('Cap hopper low')).toBeNull();
  expect(screen.getByText('Level above high limit')).toBeVisible();
});

it('offers to clear filters that hide every event', async () => {
  const { opcUaServer } = await renderEvents([]);
  await receiveEvents(() => opcUaServer.emitEvents(1));
  await pressControl('Unacked');

  await pressControl('Clear filters');

  expect(screen.getByText('Pallet 1 completed')).toBeOnTheScreen();
});

it('opens filtered to one server, until the user chooses all servers', async () => {
  const servers = [createTestServer(), SECOND_SERVER];
  await renderEvents(['tankLevelHigh'], { url: '/events?serverId=server-2', servers });
  expect(screen.getByText('Level above high limit')).toBeVisible();
  expect(screen.queryByText('Filler PLC')).toBeNull();

  await pressControl('Capper PLC');
  await pressControl('All servers', 'radio');

  expect(screen.getByText('Filler PLC')).toBeVisible();
});

it('shows every server again when the user opens the tab from the header', async () => {
  const servers = [createTestServer(), SECOND_SERVER];
  await renderEvents(['tankLevelHigh'], { url: '/events?serverId=server-2', servers });
  await pressControl('Dashboards', 'tab');

  await pressControl('Events, 2 unacknowledged', 'tab');

  expect(screen.getByText('2 active · 2 unacknowledged')).toBeOnTheScreen();
});

it('names a server that is not connected', async () => {
  const servers = [createTestServer(), { ...SECOND_SERVER, requiresManualConnect: true }];

  await renderEvents([], { servers });

  expect(screen.getByText('Capper PLC: Not connected')).toBeVisible();
});

it('shows the alarms of a lost link as stale, without an action', async () => {
  const { platform } = await renderEvents(['tankLevelHigh']);

  await receiveEvents(() => platform.network.unplugInterface());

  expect(screen.getByText('Stale · Active · Unacknowledged')).toBeVisible();
  expect(screen.getByText('Not receiving events · 1 stale')).toBeVisible();
  expect(screen.queryByText('Acknowledge')).toBeNull();
});

it('says that a server does not report events', async () => {
  const opcUaServer = new FakeOpcUaServer();
  opcUaServer.addressSpace.getNode(NodeIds.Server).isNotifier = false;

  await renderEvents([], { opcUaServer });

  expect(screen.getByText('This server does not report events.')).toBeVisible();
});

it('names the status of a failed subscription, and retries on request', async () => {
  const opcUaServer = new FakeOpcUaServer();
  opcUaServer.refuseNextRequest('subscribeToEvents', StatusCodes.BadTooManySubscriptions);
  await renderEvents(['tankLevelHigh'], { opcUaServer });
  expect(screen.getByText(/BadTooManySubscriptions/)).toBeVisible();

  await pressControl('Try again');
  await receiveEvents();

  expect(screen.getByText('Level above high limit')).toBeOnTheScreen();
});

it('warns of missing alarms from a refused refresh until a refresh succeeds', async () => {
  const { opcUaServer } = await renderEvents([]);
  const [{ listener }] = opcUaServer.eventSource.subscriptions;

  await receiveEvents(() => listener.onRefreshRefused(StatusCodes.BadUserAccessDenied));
  expect(screen.getByText(/Earlier alarms may be missing.*BadUserAccessDenied/)).toBeVisible();

  await receiveEvents(() => listener.onRefreshEnd());
  expect(screen.queryByText(/Earlier alarms may be missing/)).toBeNull();
});

it('saves an object as the event source and shows only its alarms', async () => {
  const { platform } = await renderEvents(['tankLevelHigh', 'capHopperLow']);

  await chooseCapperAsSource();

  expect(screen.getByText('1 active · 1 unacknowledged · source limited to Capper')).toBeVisible();
  expect(readStoredWorkspace(platform).servers[0].eventNotifier).toMatchObject({ label: 'Capper' });
});

it('refuses an object that reports no events as the event source', async () => {
  const { platform, opcUaServer } = await renderEvents([]);
  opcUaServer.addressSpace.getNode(LineNodeIds.capper).isNotifier = false;

  await chooseCapperAsSource();

  expect(screen.getByText(/Capper does not report events/)).toBeOnTheScreen();
  expect(readStoredWorkspace(platform).servers[0].eventNotifier).toBeUndefined();
});

it('clears past events and keeps current alarms', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  await receiveEvents(() => opcUaServer.emitEvents(1));

  await pressControl('Event options');
  await pressControl('Clear past events');
  await pressControl('Clear');

  expect(screen.queryByText('Pallet 1 completed')).toBeNull();
  expect(screen.getByText('Level above high limit')).toBeVisible();
});
