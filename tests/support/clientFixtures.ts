/** Clients, proxies and scripted servers that are released after each Jest test. */
import type { ConnectOptions } from '@/opcua/connectionTypes';
import { ConnectError } from '@/opcua/errors';
import type { OpcUaClient } from '@/opcua/OpcUaClient';

import { FaultProxy } from './FaultProxy';
import { ScriptedServer } from './scriptedServer/ScriptedServer';
import type { ServerScript } from './scriptedServer/ServerScript';
import { createConnectOptions, createTestClient } from './testClient';

interface Target {
  endpointUrl: string;
}

const clients: OpcUaClient[] = [];
const listeners: (FaultProxy | ScriptedServer)[] = [];

afterEach(async () => {
  clients.splice(0).forEach((client) => client.suspend());
  jest.useRealTimers();
  await Promise.all(listeners.splice(0).map((listener) => listener.stop()));
});

/** Fakes only timeouts and intervals: sockets keep working, and nothing times out by itself. */
export function enableFakeTimeouts() {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'performance',
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  });
}

export async function startProxy(server: { port: number }) {
  const proxy = await FaultProxy.start(server.port);
  listeners.push(proxy);
  return proxy;
}

export async function startScriptedServer(script?: Partial<ServerScript>) {
  const server = await ScriptedServer.start(script);
  listeners.push(server);
  return server;
}

/** Returns a client that is not connected yet. `connect` may be called repeatedly. */
export function prepareClient(target: Target, overrides?: Partial<ConnectOptions>) {
  const client = createTestClient();
  clients.push(client);
  const onConnectionLost = jest.fn<void, [Error]>();
  const options = createConnectOptions(target.endpointUrl, { onConnectionLost, ...overrides });
  return {
    client,
    onConnectionLost,
    connect: (changedOptions?: Partial<ConnectOptions>) =>
      client.connect({ ...options, ...changedOptions }),
  };
}

export async function connectClient(target: Target, overrides?: Partial<ConnectOptions>) {
  const fixture = prepareClient(target, overrides);
  return { ...fixture, sessionInfo: await fixture.connect() };
}

/** Returns the details of the `ConnectError` with which `connecting` must reject. */
export async function getFailureDetails(connecting: Promise<unknown>) {
  const error = await connecting.catch((rejection) => rejection);
  expect(error).toBeInstanceOf(ConnectError);
  return (error as ConnectError).details;
}

export function getConnectFailure(target: Target, overrides?: Partial<ConnectOptions>) {
  return getFailureDetails(prepareClient(target, overrides).connect());
}
