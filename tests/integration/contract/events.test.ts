import { ServiceError } from '@/opcua/errors';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { getStatusName } from '@/opcua/statusCodes';

import { describeContract } from './describeContract';
import { LINE_ALARMS } from '../../../dev/simulator/model/alarms';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import { createConditionAction } from '../../support/eventFixtures';
import { waitUntil } from '../../support/waitUntil';

const MARKER_EVENT = { sourceName: 'Test', message: 'Marker', severity: 1 };

describeContract({}, (context) => {
  let receivedEvents;

  beforeEach(() => {
    receivedEvents = [];
    return context.connect();
  });

  function subscribeToEvents(notifierId, onRefreshEnd = jest.fn()) {
    return context.client.subscribeToEvents(notifierId, {
      onEvents: (events) => receivedEvents.push(...events),
      onRefreshStart: jest.fn(),
      onRefreshEnd,
      onError: jest.fn(),
    });
  }

  /** Resolves after the condition refresh, whose end node-opcua reports only to the Server object. */
  async function subscribeToServerEvents() {
    const onRefreshEnd = jest.fn();
    const subscription = await subscribeToEvents(NodeIds.Server, onRefreshEnd);
    await waitUntil(() => onRefreshEnd.mock.calls.length > 0);
    return subscription;
  }

  /** Events arrive in order, so all earlier ones have arrived once the marker has. */
  async function takeEvents() {
    await context.server.emitEvent(MARKER_EVENT);
    await waitUntil(() => receivedEvents.at(-1)?.message === MARKER_EVENT.message);
    return receivedEvents.splice(0).slice(0, -1);
  }

  async function takeLastAlarmEvent() {
    return (await takeEvents()).findLast(({ condition }) => condition !== null);
  }

  async function raiseAlarm(alarmName) {
    await context.server.raiseAlarm(alarmName);
    return takeLastAlarmEvent();
  }

  it('delivers plain events in order', async () => {
    await subscribeToServerEvents();
    await takeEvents();

    await context.server.emitEvents(2);

    expect(await takeEvents()).toMatchObject([
      { sourceName: 'Palletizer', message: 'Pallet 1 completed', severity: 100, condition: null },
      { sourceName: 'Palletizer', message: 'Pallet 2 completed', severity: 100, condition: null },
    ]);
  });

  it('repeats an alarm that was raised before the subscription', async () => {
    await context.server.raiseAlarm('tankLevelHigh');

    await subscribeToServerEvents();

    expect(receivedEvents.find(({ sourceName }) => sourceName === 'Tank 1')).toMatchObject({
      eventTypeId: NodeIds.AlarmConditionType,
      message: 'Level above high limit',
      severity: 900,
      condition: {
        conditionId: LINE_ALARMS.tankLevelHigh.conditionId,
        conditionName: 'TankLevelHigh',
        branchId: null,
        retain: true,
        active: true,
        acked: false,
        confirmed: false,
        comment: null,
      },
    });
  });

  it("reports only a machine's own alarms to its notifier", async () => {
    await context.server.raiseAlarm('tankLevelHigh');
    await context.server.raiseAlarm('guardDoorOpen');

    await subscribeToEvents(LineNodeIds.capper);

    await waitUntil(() => receivedEvents.some(({ sourceName }) => sourceName === 'Guard'));
    expect(receivedEvents.map(({ sourceName }) => sourceName)).not.toContain('Tank 1');
  });

  it('has no confirmed state for an alarm without ConfirmedState', async () => {
    await subscribeToServerEvents();

    expect((await raiseAlarm('capHopperLow')).condition.confirmed).toBeNull();
  });

  it('retains an active alarm after its acknowledgement', async () => {
    await subscribeToServerEvents();
    const action = createConditionAction(await raiseAlarm('capHopperLow'), 'Refilling');

    expect(getStatusName(await context.client.acknowledgeCondition(action))).toBe('Good');

    expect(await takeLastAlarmEvent()).toMatchObject({
      message: 'Cap hopper low',
      condition: { acked: true, active: true, retain: true, comment: 'Refilling' },
    });
  });

  it('stops retaining an alarm that is cleared, acknowledged and confirmed', async () => {
    await subscribeToServerEvents();
    await raiseAlarm('motorTemperatureHigh');

    await context.server.clearAlarm('motorTemperatureHigh');
    await context.client.acknowledgeCondition(createConditionAction(await takeLastAlarmEvent()));
    await context.client.confirmCondition(createConditionAction(await takeLastAlarmEvent()));

    expect(await takeLastAlarmEvent()).toMatchObject({
      condition: { active: false, acked: true, confirmed: true, retain: false },
    });
  });

  it('refuses to acknowledge with an unknown eventId', async () => {
    await subscribeToServerEvents();
    const action = { ...createConditionAction(await raiseAlarm('guardDoorOpen')), eventId: 'AAAA' };

    const statusCode = await context.client.acknowledgeCondition(action);

    expect(getStatusName(statusCode)).toBe('BadEventIdUnknown');
  });

  it('deletes the subscription on close', async () => {
    const subscription = await subscribeToServerEvents();

    await subscription.close();

    expect(await context.server.getSubscriptionCount()).toBe(0);
  });

  it('refuses an unknown notifier', async () => {
    await expect(subscribeToEvents('ns=3;s=Unknown')).rejects.toBeInstanceOf(ServiceError);
  });
});
