import { getAvailableAction } from '@/models/events/eventRecord';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { EventMonitor } from '@/services/events/EventMonitor';
import { sendAlarmAction } from '@/services/events/sendAlarmAction';

import { setUpRealConnections } from './connection/setUpRealConnections';
import { type AlarmName, LINE_ALARMS } from '../../dev/simulator/model/alarms';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { LINE_NAMESPACE_URIS } from '../support/tagFixtures';
import { waitUntil } from '../support/waitUntil';

const startServices = setUpRealConnections();
let monitor: EventMonitor;

afterEach(() => monitor.stop());

function findAlarm(alarmName: AlarmName) {
  const { retainedConditions } = monitor.store.getState();
  return retainedConditions.find(({ message }) => message === LINE_ALARMS[alarmName].message)!;
}

async function waitForAlarm(alarmName: AlarmName, expectedAction: string | null = 'acknowledge') {
  await waitUntil(() => {
    const record = findAlarm(alarmName);
    return record?.session && getAvailableAction(record) === expectedAction;
  });
  return findAlarm(alarmName);
}

/** Raises the alarm, then connects and waits for it. */
async function connectWithAlarm(alarmName: AlarmName, serverOverrides = {}) {
  const app = await startServices(serverOverrides);
  monitor = new EventMonitor(app);
  await app.simulator.raiseAlarm(alarmName);
  await app.connectUntil('connected');
  return { ...app, alarm: await waitForAlarm(alarmName) };
}

it('shows an alarm that was raised before connecting', async () => {
  const { alarm } = await connectWithAlarm('tankLevelHigh');

  expect(alarm).toMatchObject({
    sourceName: 'Tank 1',
    severity: 900,
    condition: { active: true, acked: false },
  });
});

it('acknowledges and confirms an alarm with comments', async () => {
  const { alarm } = await connectWithAlarm('tankLevelHigh');

  await sendAlarmAction('acknowledge', alarm, 'Inlet closed');
  await sendAlarmAction(
    'confirm',
    await waitForAlarm('tankLevelHigh', 'confirm'),
    'Füllstand 正常',
  );

  const { condition } = await waitForAlarm('tankLevelHigh', null);
  expect(condition).toMatchObject({ acked: true, confirmed: true, comment: 'Füllstand 正常' });
});

it('reports the refusal of an event that a newer one has replaced', async () => {
  const { alarm, simulator } = await connectWithAlarm('tankLevelHigh');
  await simulator.raiseAlarm('tankLevelHigh');

  const outcome = await sendAlarmAction('acknowledge', alarm, '');

  expect(outcome).toEqual({ kind: 'refused', statusCode: StatusCodes.BadEventIdUnknown });
});

it('shows an alarm that was raised during a lost link after reconnecting', async () => {
  const { simulator, proxy } = await connectWithAlarm('tankLevelHigh');
  proxy.dropTraffic();
  await simulator.raiseAlarm('guardDoorOpen');
  expect(findAlarm('guardDoorOpen')).toBeUndefined();

  proxy.clearFaults();
  proxy.resetConnections();

  const { session } = await waitForAlarm('guardDoorOpen');
  expect((await waitForAlarm('tankLevelHigh')).session).toBe(session);
});

it('keeps a retained condition through 2,000 other events', async () => {
  const { simulator, alarm } = await connectWithAlarm('tankLevelHigh');

  await simulator.emitEvents(2_000);
  await waitUntil(
    () => monitor.store.getState().pastEvents[0]?.message === 'Pallet 2000 completed',
  );

  expect(monitor.store.getState().pastEvents).toHaveLength(1_000);
  expect(findAlarm('tankLevelHigh')).toBe(alarm);
});

it('receives only the alarms of the chosen notifier', async () => {
  const eventNotifier = { nodeId: LineNodeIds.capper, browsePath: null, label: 'Capper' };
  const serverOverrides = { namespaceUris: LINE_NAMESPACE_URIS, eventNotifier };
  const { simulator } = await connectWithAlarm('capHopperLow', serverOverrides);

  await simulator.raiseAlarm('motorTemperatureHigh');
  await simulator.clearAlarm('capHopperLow');
  await waitUntil(() => findAlarm('capHopperLow').condition?.active === false);

  expect(findAlarm('motorTemperatureHigh')).toBeUndefined();
});
