import {
  createEventList,
  KEEP_ALIVE_TIMEOUT_MS,
  ScriptedEventServer,
} from '../../../../tests/support/ScriptedEventServer';
import { createFault } from '../../../../tests/support/ScriptedSender';
import { NodeIds } from '../../generated/NodeIds';
import { StatusCodes } from '../../generated/StatusCodes';

jest.useFakeTimers();

let server;

beforeEach(() => {
  server = new ScriptedEventServer();
});

afterEach(() => server.sender.endConnection());

function getAcknowledgedNumbers() {
  return server.sender
    .getRequests('Publish')
    .flatMap(({ subscriptionAcknowledgements }) => subscriptionAcknowledgements)
    .map(({ sequenceNumber }) => sequenceNumber);
}

describe('the Publish loop', () => {
  it('acknowledges each notification once and never a keep-alive', async () => {
    await server.subscribe();

    await server.publish(1);
    await server.publish(1, [createEventList('ns=2;i=1')]);
    await server.publish(2);

    expect(getAcknowledgedNumbers()).toEqual([1]);
  });

  it('keeps one request outstanding for all subscriptions', async () => {
    await Promise.all([server.subscribe(), server.subscribe()]);

    await server.publish(1, [createEventList('ns=2;i=1')], { subscriptionId: 2 });

    expect(server.log).toEqual([['ns=2;i=1']]);
    expect(server.pendingPublishes).toHaveLength(1);
  });

  it('waits before the next request after BadTooManyPublishRequests', async () => {
    await server.subscribe();

    await server.refusePublish(StatusCodes.BadTooManyPublishRequests);
    expect(server.pendingPublishes).toHaveLength(0);

    await jest.advanceTimersByTimeAsync(1_000);
    expect(server.pendingPublishes).toHaveLength(1);
  });

  it('republishes skipped messages and delivers all in order', async () => {
    server.sender.handlers.Republish = ({ retransmitSequenceNumber: sequenceNumber }) => ({
      notificationMessage: {
        sequenceNumber,
        notificationData: [createEventList(`ns=2;i=${sequenceNumber}`)],
      },
    });
    await server.subscribe();

    await server.publish(3, [createEventList('ns=2;i=3')], { availableSequenceNumbers: [1, 2, 3] });

    expect(server.log).toEqual([['ns=2;i=1'], ['ns=2;i=2'], ['ns=2;i=3']]);
    expect(getAcknowledgedNumbers()).toEqual([1, 2, 3]);
  });

  it('refreshes the conditions when a skipped message cannot be republished', async () => {
    server.sender.handlers.Republish = () =>
      Promise.reject(createFault(StatusCodes.BadMessageNotAvailable));
    await server.subscribe();

    await server.publish(2, [], { availableSequenceNumbers: [1] });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(server.getRefreshedSubscriptionIds()).toEqual([1, 1]);
  });
});

describe('a subscription', () => {
  const statusChange = {
    typeId: NodeIds.StatusChangeNotification_Encoding_DefaultBinary,
    body: null,
  };

  it.each([
    ['BadNoSubscription', () => server.refusePublish(StatusCodes.BadNoSubscription)],
    ['a StatusChangeNotification', () => server.publish(1, [statusChange])],
    ['missing keep-alives', () => jest.advanceTimersByTimeAsync(KEEP_ALIVE_TIMEOUT_MS)],
  ])('is created and refreshed again after %s', async (_cause, loseSubscription) => {
    await server.subscribe();
    await server.publish(1);

    await loseSubscription();

    expect(server.getDeletedSubscriptionIds()).toEqual([1]);
    expect(server.getRefreshedSubscriptionIds()).toEqual([1, 2]);
    expect(server.log).toEqual([]);
  });

  it('is created again when it is lost before its first message', async () => {
    await server.subscribe();

    await server.refusePublish(StatusCodes.BadNoSubscription);

    expect(server.getRefreshedSubscriptionIds()).toEqual([1, 2]);
  });

  it('reports an error when its replacement never publishes', async () => {
    await server.subscribe();

    await jest.advanceTimersByTimeAsync(10 * KEEP_ALIVE_TIMEOUT_MS);

    expect(server.log).toMatchObject([{ statusCode: StatusCodes.BadNoSubscription }]);
    expect(server.getDeletedSubscriptionIds()).toEqual([1, 2]);
  });

  it('reports an error when the server refuses to create it again', async () => {
    const fault = createFault(StatusCodes.BadOutOfMemory);
    await server.subscribe();
    server.sender.handlers.CreateSubscription = () => Promise.reject(fault);

    await server.refusePublish(StatusCodes.BadNoSubscription);

    expect(server.log).toEqual([fault]);
  });

  it('is kept while keep-alives arrive', async () => {
    await server.subscribe();

    await jest.advanceTimersByTimeAsync(KEEP_ALIVE_TIMEOUT_MS - 1);
    await server.publish(1);
    await jest.advanceTimersByTimeAsync(KEEP_ALIVE_TIMEOUT_MS - 1);

    expect(server.getDeletedSubscriptionIds()).toEqual([]);
  });

  it('is kept when BadNoSubscription answers a request from before its creation', async () => {
    await (await server.subscribe()).close();
    await server.subscribe();

    await server.refusePublish(StatusCodes.BadNoSubscription);

    expect(server.getDeletedSubscriptionIds()).toEqual([1]);
  });
});

describe('a subscription left from the previous connection', () => {
  it('is deleted, and its events are not delivered', async () => {
    await server.subscribe();

    await server.publish(8, [createEventList('ns=2;i=1')], { subscriptionId: 99 });

    expect(server.getDeletedSubscriptionIds()).toEqual([99]);
    expect(server.log).toEqual([]);
  });

  it('is deleted first when the server allows only one subscription', async () => {
    const { handlers } = server.sender;
    handlers.CreateSubscription = jest
      .fn(handlers.CreateSubscription)
      .mockRejectedValueOnce(createFault(StatusCodes.BadTooManySubscriptions));
    const subscribing = server.subscribe();
    await jest.advanceTimersByTimeAsync(0);

    await server.publish(8, [], { subscriptionId: 99 });
    await subscribing;

    expect(server.getDeletedSubscriptionIds()).toEqual([99]);
    expect(server.getRefreshedSubscriptionIds()).toEqual([1]);
  });
});
