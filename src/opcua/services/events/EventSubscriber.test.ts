import {
  createEventList,
  createResultResponse,
  ScriptedEventServer,
} from '../../../../tests/support/ScriptedEventServer';
import { createFault } from '../../../../tests/support/ScriptedSender';
import { NodeIds } from '../../generated/NodeIds';
import { StatusCodes } from '../../generated/StatusCodes';

const ALARM = NodeIds.AlarmConditionType;
const REFRESH_START = NodeIds.RefreshStartEventType;
const REFRESH_END = NodeIds.RefreshEndEventType;
const OVERFLOW = NodeIds.EventQueueOverflowEventType;

jest.useFakeTimers();

let server;

beforeEach(() => {
  server = new ScriptedEventServer();
});

afterEach(() => server.sender.endConnection());

function refuseOnce(serviceName, statusCode) {
  const { handlers } = server.sender;
  handlers[serviceName] = jest
    .fn(handlers[serviceName])
    .mockReturnValueOnce(createResultResponse(statusCode));
}

describe('subscribing', () => {
  it('calls ConditionRefresh on ConditionType', async () => {
    await server.subscribe();

    expect(server.sender.getRequests('Call')).toMatchObject([
      {
        methodsToCall: [{ objectId: 'i=2782', methodId: 'i=3875', inputArguments: [{ value: 1 }] }],
      },
    ]);
  });

  it('rejects and deletes the subscription when the monitored item is refused', async () => {
    const statusCode = StatusCodes.BadTooManyMonitoredItems;
    refuseOnce('CreateMonitoredItems', statusCode);

    await expect(server.subscribe()).rejects.toMatchObject({ statusCode });
    expect(server.getDeletedSubscriptionIds()).toEqual([1]);
  });

  it('selects only the base fields when the server refuses the condition fields', async () => {
    refuseOnce('CreateMonitoredItems', StatusCodes.BadEventFilterInvalid);

    await server.subscribe();

    const selectClauseCounts = server.sender
      .getRequests('CreateMonitoredItems')
      .map(({ itemsToCreate }) => itemsToCreate[0].requestedParameters.filter.body[0]);
    expect(selectClauseCounts).toEqual([14, 6]);
  });

  it('delivers the events of a server without ConditionRefresh', async () => {
    refuseOnce('Call', StatusCodes.BadMethodInvalid);
    await server.subscribe();

    await server.publish(1, [createEventList(NodeIds.BaseEventType)]);

    expect(server.log.at(-1)).toEqual([NodeIds.BaseEventType]);
  });
});

describe('a refresh', () => {
  it('is reported in order with the events around it', async () => {
    await server.subscribe();

    await server.publish(1, [
      createEventList(ALARM, REFRESH_START, ALARM, ALARM, REFRESH_END, ALARM),
    ]);

    expect(server.log).toEqual([[ALARM], 'refreshStart', [ALARM, ALARM], 'refreshEnd', [ALARM]]);
  });

  it.each([
    ['RefreshRequired', createEventList(NodeIds.RefreshRequiredEventType)],
    ['a queue overflow', createEventList(OVERFLOW, OVERFLOW)],
    ['a malformed notification', { ...createEventList(), body: Uint8Array.of(1) }],
  ])('is requested once after %s', async (_cause, notification) => {
    await server.subscribe();

    await server.publish(1, [notification]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(server.getRefreshedSubscriptionIds()).toEqual([1, 1]);
  });

  it('is requested again after BadRefreshInProgress', async () => {
    refuseOnce('Call', StatusCodes.BadRefreshInProgress);
    await server.subscribe();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(server.getRefreshedSubscriptionIds()).toEqual([1, 1]);
  });

  it.each([
    ['is requested again', 'BadOutOfMemory', [1, 1]],
    ['is not requested again', 'BadServiceUnsupported', [1]],
  ])('%s after the fault %s', async (_behaviour, statusName, expectedIds) => {
    server.sender.handlers.Call = () => Promise.reject(createFault(StatusCodes[statusName]));
    await server.subscribe();

    await jest.advanceTimersByTimeAsync(1_000);

    expect(server.getRefreshedSubscriptionIds()).toEqual(expectedIds);
  });

  it.each([
    ['result', createResultResponse],
    ['fault', (statusCode) => Promise.reject(createFault(statusCode))],
  ])('is reported as refused after a Bad %s', async (_kind, createResponse) => {
    const statusCode = StatusCodes.BadUserAccessDenied;
    server.sender.handlers.Call = () => createResponse(statusCode);

    await server.subscribe();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.log).toEqual([{ refreshRefused: statusCode }]);
  });

  it('is not reported as ended when the queue overflowed during it', async () => {
    await server.subscribe();

    await server.publish(1, [createEventList(REFRESH_START, OVERFLOW, ALARM, REFRESH_END)]);

    expect(server.log).toEqual(['refreshStart', [ALARM]]);
  });

  it('is delayed longer each time that it overflows the queue again', async () => {
    await server.subscribe();
    await server.publish(1, [createEventList(OVERFLOW, REFRESH_END)]);
    await jest.advanceTimersByTimeAsync(1_000);

    await server.publish(2, [createEventList(OVERFLOW, REFRESH_END)]);
    await jest.advanceTimersByTimeAsync(1_999);
    expect(server.getRefreshedSubscriptionIds()).toHaveLength(2);

    await jest.advanceTimersByTimeAsync(1);
    expect(server.getRefreshedSubscriptionIds()).toHaveLength(3);
  });
});

describe.each([
  ['close', (subscription) => subscription.close()],
  ['the end of the connection', () => server.sender.endConnection()],
])('after %s', (_description, endSubscription) => {
  it('no timer is left', async () => {
    const subscription = await server.subscribe();
    await server.publish(1, [createEventList(OVERFLOW)]);
    await server.refusePublish(StatusCodes.BadTooManyPublishRequests);

    await endSubscription(subscription);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('the listener is not called and no Publish request is sent', async () => {
    await endSubscription(await server.subscribe());

    await server.publish(1, [createEventList(ALARM)]);

    expect(server.log).toEqual([]);
    expect(server.pendingPublishes).toEqual([]);
  });
});

it('deletes a replacement subscription that is created after close', async () => {
  const subscription = await server.subscribe();
  let finishCreation;
  server.sender.handlers.CreateSubscription = () =>
    new Promise((resolve) => (finishCreation = resolve));
  await server.refusePublish(StatusCodes.BadNoSubscription);

  await subscription.close();
  finishCreation({ subscriptionId: 2 });
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getDeletedSubscriptionIds()).toEqual([1, 2]);
});
