import { listTrendSamples } from '@/models/values/trend';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { RELINK_INTERVAL_MS } from '@/services/tags/TagPoller';

import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { getLineNodeId, LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import { createNodeBinding } from '../../../tests/support/dashboardFixtures';
import { openFakeSession } from '../../../tests/support/fakeSession';
import { setUpWidgetMonitors } from '../../../tests/support/setUpWidgetMonitors';

const POLL_MS = 1_000;
const EXECUTE_STATE_PATH = ['Filler', 'BaseStateMachine', 'MachineState', 'ExecuteState'];
const STATE_TEXT_ID = getLineNodeId(...EXECUTE_STATE_PATH, 'CurrentState');
const STATE_ID_PROPERTY_ID = getLineNodeId(...EXECUTE_STATE_PATH, 'CurrentState', 'Id');

jest.useFakeTimers();
const startMonitor = setUpWidgetMonitors();
let server;

beforeEach(() => {
  server = new FakeOpcUaServer();
  server.setValue(LineNodeIds.tankLevel, 50);
});

function createWidget(type, nodeId, bindingOverrides) {
  return { id: 'widget-1', type, binding: createNodeBinding(nodeId, bindingOverrides) };
}

async function monitorWidget(...parameters) {
  const monitor = startMonitor(await openFakeSession(server), [createWidget(...parameters)]);
  await jest.advanceTimersByTimeAsync(0);
  return monitor;
}

async function pollLevel(level) {
  server.setValue(LineNodeIds.tankLevel, level);
  await jest.advanceTimersByTimeAsync(POLL_MS);
}

describe('a variable', () => {
  const monitorLevel = () => monitorWidget('gauge', LineNodeIds.tankLevel, { highAlarm: 80 });

  it('logs each change of the alarm state, with hysteresis', async () => {
    const { store } = await monitorLevel();
    for (const level of [85, 79.5, 70]) await pollLevel(level);

    expect(store.getState().alarmLog).toMatchObject([
      { alarmState: 'normal', value: 70 },
      { alarmState: 'high', value: 85, threshold: 80 },
    ]);
  });

  it('plays one haptic for an alarm', async () => {
    const { platform } = await monitorLevel();
    for (const level of [85, 86, 70]) await pollLevel(level);

    expect(platform.device.playedHaptics).toEqual(['warning']);
  });

  it('keeps the identity of an unchanged reading', async () => {
    const { getReading } = await monitorLevel();
    const firstReading = getReading();
    await pollLevel(50);

    expect(firstReading.dataValue.value).toBe(50);
    expect(getReading()).toBe(firstReading);
  });

  it('records one trend sample for each poll', async () => {
    const { store } = await monitorLevel();
    for (const level of [51, 52]) await pollLevel(level);

    expect(listTrendSamples(store.getState().trends.get('widget-1'))).toEqual([50, 51, 52]);
  });

  it('is stale as soon as the session is lost', async () => {
    const { configure, getReading } = await monitorLevel();
    configure({ session: null });

    expect(getReading()).toMatchObject({ isStale: true, dataValue: { value: 50 } });
  });

  it('is stale while a poll is overdue', async () => {
    const { getReading } = await monitorLevel();
    server.holdNextRequest('read');
    await jest.advanceTimersByTimeAsync(4_000);

    expect(getReading().isStale).toBe(true);
  });

  it('drops the value of the previous node when the binding changes', async () => {
    const { configure, getReading } = await monitorLevel();
    server.holdNextRequest('read');
    configure({ widgets: [createWidget('gauge', LineNodeIds.fillVolume)] });
    await jest.advanceTimersByTimeAsync(0);

    expect(getReading()).toBeUndefined();
  });

  it('names an enumeration value', async () => {
    const { getReading } = await monitorWidget('number', LineNodeIds.fillMode);

    expect(getReading().valueName).toBe('Automatic');
  });

  it('selects an array element', async () => {
    const { getReading } = await monitorWidget('number', LineNodeIds.nozzleOffsets, {
      valuePath: [2],
    });

    expect(getReading().dataValue.value).toBe(-3);
  });

  it('is missing when the array lacks the element', async () => {
    const { getReading } = await monitorWidget('number', LineNodeIds.nozzleOffsets, {
      valuePath: [6],
    });

    expect(getReading().isMissing).toBe(true);
  });

  it('is missing when the NodeId and the browse path name different nodes', async () => {
    const browsePath = ['3:Line1', '3:Filler', '3:FillVolume'];
    const { getReading } = await monitorWidget('number', LineNodeIds.tankLevel, { browsePath });

    expect(getReading()).toMatchObject({ isMissing: true, dataValue: null });
  });
});

describe('a PackML badge', () => {
  const monitorBadge = () => monitorWidget('packmlBadge', LineNodeIds.filler);

  it('reads all nested states with one request for each poll', async () => {
    await monitorBadge();
    server.requests.read.length = 0;
    await jest.advanceTimersByTimeAsync(3 * POLL_MS);

    expect(server.requests.read).toHaveLength(3);
  });

  it('follows changed namespace indexes', async () => {
    server.insertNamespace();
    const { getReading } = await monitorBadge();

    expect(getReading()).toMatchObject({ valueName: 'Execute', details: { mode: 'Produce' } });
  });

  it('prefers the Id to a localized text', async () => {
    server.setValue(STATE_TEXT_ID, { locale: 'de', text: 'Produktion' });
    const { getReading } = await monitorBadge();

    expect(getReading().valueName).toBe('Execute');
  });

  it("names a vendor's state node by its BrowseName", async () => {
    const { nodeId } = server.addressSpace.addObject({
      parentId: LineNodeIds.line,
      browseName: 'Held',
    });
    server.setValue(STATE_ID_PROPERTY_ID, nodeId);
    const { getReading } = await monitorBadge();

    expect(getReading().valueName).toBe('Held');
  });

  it('is stale while polls succeed but the name of a state is still being read', async () => {
    const { getReading } = await monitorBadge();
    server.setValue(STATE_ID_PROPERTY_ID, LineNodeIds.capper);

    for (let pollIndex = 0; pollIndex < 2; pollIndex++) {
      const releaseValueRead = server.holdNextRequest('read');
      server.holdNextRequest('read');
      releaseValueRead();
      await jest.advanceTimersByTimeAsync(POLL_MS);
    }

    expect(getReading().isStale).toBe(true);
  });

  it('uses the text when the Id is null', async () => {
    server.setValue(STATE_ID_PROPERTY_ID, 'i=0');
    server.setValue(STATE_TEXT_ID, { locale: null, text: 'SUSPENDED' });
    const { getReading } = await monitorBadge();

    expect(getReading().valueName).toBe('Suspended');
  });

  it('has no state when an active level is unreadable', async () => {
    server.setValue(STATE_TEXT_ID, null, StatusCodes.BadUserAccessDenied);
    const { getReading } = await monitorBadge();

    expect(getReading().valueName).toBeUndefined();
    expect(getReading().dataValue.statusCode).toBe(StatusCodes.BadUserAccessDenied);
  });

  it('has a start time only for a state change that it observed', async () => {
    const { getReading } = await monitorBadge();
    expect(getReading().nameChangeTimeMs).toBeUndefined();

    server.setPackMlState('Held');
    await jest.advanceTimersByTimeAsync(POLL_MS);
    expect(getReading().nameChangeTimeMs).toBe(Date.now());
  });

  it('follows a variable whose NodeId is reassigned during the session', async () => {
    const { getReading } = await monitorBadge();
    server.addressSpace.removeNode(STATE_TEXT_ID);
    server.addressSpace.addTag(
      {
        nodeId: 'ns=3;i=9001',
        parentId: getLineNodeId(...EXECUTE_STATE_PATH),
        browseName: { namespaceIndex: 0, name: 'CurrentState' },
      },
      { typeName: 'LocalizedText', value: { locale: null, text: 'Held' } },
    );
    await jest.advanceTimersByTimeAsync(RELINK_INTERVAL_MS + POLL_MS);

    expect(getReading().valueName).toBe('Held');
  });

  it('searches for its variables again after a failed request', async () => {
    server.failNextRequest('translateBrowsePaths', new Error('simulated failure'));
    const { getReading } = await monitorBadge();
    await jest.advanceTimersByTimeAsync(POLL_MS);

    expect(getReading().valueName).toBe('Execute');
  });
});
