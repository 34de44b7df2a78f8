import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { createNumberedEvents, LINE_ALARMS } from '../../../dev/simulator/model/alarms';
import { connectClient } from '../../support/clientFixtures';
import { createConditionAction } from '../../support/eventFixtures';
import { startSimulator } from '../../support/startSimulator';
import { waitUntil } from '../../support/waitUntil';

let simulator;
let client;
let reconnect;

beforeAll(async () => {
  simulator = await startSimulator();
});

afterAll(() => simulator.stop());

describe('an event subscription', () => {
  beforeEach(async () => {
    ({ client, connect: reconnect } = await connectClient(simulator));
  });

  afterEach(() => client.disconnect());

  /** Resolves once the initial refresh has ended. */
  async function subscribe(notifierId = NodeIds.Server) {
    const events = [];
    const listener = {
      onEvents: (batch) => events.push(...batch),
      onRefreshStart: jest.fn(),
      onRefreshEnd: jest.fn(),
      onError: jest.fn(),
    };
    const subscription = await client.subscribeToEvents(notifierId, listener);
    await waitUntil(() => listener.onRefreshEnd.mock.calls.length > 0);
    return { events, listener, subscription };
  }

  function getLatestEvent(events, alarmName) {
    const { conditionId } = LINE_ALARMS[alarmName];
    return events.findLast(({ condition }) => condition?.conditionId === conditionId);
  }

  it('reports an alarm that was raised before connecting', async () => {
    const { conditionId, sourceName, message, severity } = LINE_ALARMS.capHopperLow;
    await client.disconnect();
    await simulator.raiseAlarm('capHopperLow');
    await reconnect();

    const { events } = await subscribe();

    expect(getLatestEvent(events, 'capHopperLow')).toMatchObject({
      eventTypeId: NodeIds.AlarmConditionType,
      sourceName,
      message,
      severity,
      condition: {
        conditionId,
        branchId: null,
        retain: true,
        active: true,
        acked: false,
        confirmed: null,
      },
    });
  });

  it('reports the acknowledgement of an alarm with its comment', async () => {
    await simulator.raiseAlarm('tankLevelHigh');
    const { events } = await subscribe();
    const getAlarm = () => getLatestEvent(events, 'tankLevelHigh');

    const statusCode = await client.acknowledgeCondition(
      createConditionAction(getAlarm(), 'Ventil geprüft'),
    );

    expect(statusCode).toBe(StatusCodes.Good);
    await waitUntil(() => getAlarm().condition.acked);
    expect(getAlarm().condition).toMatchObject({ confirmed: false, comment: 'Ventil geprüft' });
  });

  it('reports the confirmation of an acknowledged alarm', async () => {
    await simulator.raiseAlarm('guardDoorOpen');
    const { events } = await subscribe();
    const getAlarm = () => getLatestEvent(events, 'guardDoorOpen');
    await client.acknowledgeCondition(createConditionAction(getAlarm()));
    await waitUntil(() => getAlarm().condition.acked);

    const statusCode = await client.confirmCondition(createConditionAction(getAlarm()));

    expect(statusCode).toBe(StatusCodes.Good);
    await waitUntil(() => getAlarm().condition.confirmed);
  });

  it('delivers a burst of 2,000 events in order', async () => {
    const { events } = await subscribe();
    const getBurst = () => events.filter(({ sourceName }) => sourceName === 'Palletizer');

    await simulator.emitEvents(2_000);

    await waitUntil(() => getBurst().length >= 2_000);
    expect(getBurst()).toMatchObject(
      createNumberedEvents(2_000).map((event) => ({ ...event, condition: null })),
    );
  });

  it('is created again when the server loses it while the session stays alive', async () => {
    const { events, listener } = await subscribe();

    await simulator.deleteSubscriptions();
    await simulator.raiseAlarm('motorTemperatureHigh');

    await waitUntil(() => getLatestEvent(events, 'motorTemperatureHigh'));
    expect(listener.onError).not.toHaveBeenCalled();
  });

  it('replaces that of a reactivated session without TransferSubscriptions', async () => {
    await subscribe();
    client.suspend();
    await simulator.raiseAlarm('tankLevelHigh');
    await reconnect();

    const { events } = await subscribe();

    expect(getLatestEvent(events, 'tankLevelHigh').condition.acked).toBe(false);
    await waitUntil(async () => (await simulator.getSubscriptionCount()) === 1);
    expect(await simulator.getRequestCount('TransferSubscriptions')).toBe(0);
  });

  it('is deleted on the server when it is closed', async () => {
    const { subscription } = await subscribe();

    await subscription.close();

    expect(await simulator.getSubscriptionCount()).toBe(0);
  });

  it('is refused for an unknown notifier and leaves nothing on the server', async () => {
    await expect(subscribe('ns=3;s=Missing')).rejects.toMatchObject({
      statusCode: StatusCodes.BadNodeIdUnknown,
    });

    expect(await simulator.getSubscriptionCount()).toBe(0);
  });
});
