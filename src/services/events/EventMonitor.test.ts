import { ServiceError } from '@/opcua/errors';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { EVENT_FLUSH_DELAY_MS, EventMonitor } from './EventMonitor';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import { SERVER_ID, setUpConnectionTests } from '../../../tests/support/setUpConnectionTests';
import { LINE_NAMESPACE_URIS } from '../../../tests/support/tagFixtures';

const startServices = setUpConnectionTests();

const CAPPER_SOURCE = {
  namespaceUris: LINE_NAMESPACE_URIS,
  eventNotifier: {
    nodeId: LineNodeIds.capper,
    browsePath: ['3:Line1', '3:Capper'],
    label: 'Capper',
  },
};

function flushEvents(delayMs = 0) {
  return jest.advanceTimersByTimeAsync(delayMs + EVENT_FLUSH_DELAY_MS);
}

async function startMonitor(server = {}) {
  const services = await startServices(server);
  const monitor = new EventMonitor(services);
  return {
    ...services,
    monitor,
    getStatus: () => monitor.store.getState().feedStatuses[SERVER_ID],
    getAlarms: () => monitor.store.getState().retainedConditions,
    async connectServer() {
      await services.requestConnection();
      await flushEvents();
    },
  };
}

async function startWithAlarm() {
  const app = await startMonitor();
  app.opcUaServer.raiseAlarm('tankLevelHigh');
  await app.connectServer();
  return app;
}

it('connects no server by itself', async () => {
  const app = await startMonitor();

  await flushEvents();

  expect(app.getConnectCount()).toBe(0);
});

it('subscribes to the Server object of a server that connects', async () => {
  const app = await startWithAlarm();

  expect(app.opcUaServer.requests.subscribeToEvents).toEqual([NodeIds.Server]);
  expect(app.getAlarms()).toMatchObject([{ message: 'Level above high limit' }]);
});

it('updates the store once for a burst of 5,000 single events', async () => {
  const { monitor, opcUaServer } = await startWithAlarm();
  const listener = jest.fn();
  monitor.store.subscribe(listener);

  for (let index = 0; index < 5_000; index++) opcUaServer.emitEvents(1);
  await flushEvents();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(monitor.store.getState().pastEvents).toHaveLength(1_000);
});

it('keeps the identity of an unchanged record', async () => {
  const app = await startWithAlarm();
  const [alarm] = app.getAlarms();

  app.opcUaServer.emitEvents(1);
  await flushEvents();

  expect(app.getAlarms()[0]).toBe(alarm);
});

it('marks alarms as stale as soon as the link is lost', async () => {
  const app = await startWithAlarm();

  app.opcUaServer.dropConnections();

  expect(app.getAlarms()).toMatchObject([{ session: null }]);
});

it('removes the records of a server whose address changes', async () => {
  const app = await startWithAlarm();
  app.opcUaServer.reachability = 'portRefused';

  await app.updateServer({ endpointUrl: 'opc.tcp://192.168.0.2:4840' });

  expect(app.getAlarms()).toEqual([]);
});

it('removes the records of a deleted server', async () => {
  const app = await startWithAlarm();

  app.workspaceRepository.updateWorkspace('workspace-1', (document) => ({
    ...document,
    servers: [],
    categories: [],
    tables: [],
    tags: [],
  }));

  expect(app.getAlarms()).toEqual([]);
});

it('keeps the subscription when the server is renamed', async () => {
  const app = await startWithAlarm();

  await app.updateServer({ name: 'Filler' });

  expect(app.opcUaServer.requests.subscribeToEvents).toHaveLength(1);
});

describe('notifier', () => {
  it('replaces the subscription and its alarms when the user chooses an object', async () => {
    const app = await startWithAlarm();
    app.opcUaServer.raiseAlarm('capHopperLow');

    await app.updateServer(CAPPER_SOURCE);
    await flushEvents();

    expect(app.getAlarms()).toMatchObject([{ message: 'Cap hopper low' }]);
    expect(app.opcUaServer.getSubscriptionCount()).toBe(1);
  });

  it('closes a subscription that the server creates after the choice has changed', async () => {
    const app = await startMonitor();
    app.opcUaServer.raiseAlarm('tankLevelHigh');
    const releaseRequest = app.opcUaServer.holdNextRequest('subscribeToEvents');
    await app.connectServer();
    await app.updateServer(CAPPER_SOURCE);

    releaseRequest();
    await flushEvents();

    expect(app.getAlarms()).toEqual([]);
    expect(app.opcUaServer.getSubscriptionCount()).toBe(1);
  });

  it('follows a changed namespace index', async () => {
    const app = await startMonitor(CAPPER_SOURCE);
    app.opcUaServer.insertNamespace();

    await app.connectServer();

    expect(app.opcUaServer.requests.subscribeToEvents).toEqual(['ns=4;s="Capper"']);
  });

  it('reports an object that the server no longer has', async () => {
    const app = await startMonitor(CAPPER_SOURCE);
    app.opcUaServer.addressSpace.removeNode(LineNodeIds.capper);

    await app.connectServer();

    expect(app.getStatus()).toEqual({ state: 'notifierMissing' });
  });

  it('subscribes to an object that the server creates during the session', async () => {
    const app = await startMonitor(CAPPER_SOURCE);
    const { addressSpace } = app.opcUaServer;
    addressSpace.removeNode(LineNodeIds.capper);
    await app.connectServer();

    const capper = addressSpace.addObject({
      nodeId: LineNodeIds.capper,
      parentId: LineNodeIds.line,
      browseName: 'Capper',
    });
    capper.isNotifier = true;
    await flushEvents(1_000);

    expect(app.getStatus()).toEqual({ state: 'subscribed' });
  });
});

describe('failures', () => {
  it('reports a server without subscriptions, and does not retry', async () => {
    const app = await startMonitor();
    app.opcUaServer.refuseNextRequest('subscribeToEvents', StatusCodes.BadServiceUnsupported);

    await app.connectServer();
    await flushEvents(60_000);

    expect(app.getStatus()).toEqual({ state: 'unsupported' });
  });

  it('retries a refused subscription after a delay', async () => {
    const app = await startMonitor();
    app.opcUaServer.refuseNextRequest('subscribeToEvents', StatusCodes.BadTooManySubscriptions);
    await app.connectServer();
    expect(app.getStatus()).toMatchObject({ state: 'failed' });

    await flushEvents(1_000);

    expect(app.getStatus()).toEqual({ state: 'subscribed' });
  });

  it('marks alarms as stale when the server ends the subscription', async () => {
    const app = await startWithAlarm();
    const [{ listener }] = app.opcUaServer.eventSource.subscriptions;

    listener.onError(new ServiceError(StatusCodes.BadNoSubscription, 'subscription is lost'));
    await flushEvents();

    expect(app.getAlarms()).toMatchObject([{ session: null }]);
  });

  it('restarts the backoff after a subscription has worked', async () => {
    const app = await startWithAlarm();

    for (let lossIndex = 0; lossIndex < 2; lossIndex++) {
      const { listener } = [...app.opcUaServer.eventSource.subscriptions].at(-1);
      listener.onError(new ServiceError(StatusCodes.BadNoSubscription, 'subscription is lost'));
      await flushEvents(1_000);
    }

    expect(app.getStatus()).toEqual({ state: 'subscribed' });
  });

  it('leaves no retry timer after stop', async () => {
    const app = await startMonitor();
    app.opcUaServer.refuseNextRequest('subscribeToEvents', StatusCodes.BadTooManySubscriptions);
    await app.connectServer();

    app.monitor.stop();
    app.stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});
