import { createPubSubTransport } from '@/pubsub/createPubSubTransport';
import { PubSubReceiver } from '@/services/pubsub/PubSubReceiver';

import { createSeededPlatform } from './createSeededPlatform';
import { createUdpSource } from './pubSubFixtures';
import { startConnectionServices } from './startConnectionServices';
import { createTestWorkspace } from './workspaceFixtures';
import { FakeNetwork, LOOPBACK_INTERFACE } from '../../dev/fakes/FakeNetwork';
import { FakePubSubTransport } from '../../dev/fakes/FakePubSubTransport';
import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { nodeTcp } from '../../dev/node/nodeTcp';
import { nodeUdp } from '../../dev/node/nodeUdp';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Starts a receiver and requests its one source, without screens. It stops when the test ends. */
async function startPubSubReceiver({
  source = createUdpSource(),
  fields = [],
  settings = {},
  secrets = {},
  transport = new FakePubSubTransport(),
  network = new FakeNetwork(),
} = {}) {
  const platform = createSeededPlatform(
    [createTestWorkspace({ sources: [source], fields })],
    settings,
    { network },
  );
  Object.entries(secrets).forEach(([secretRef, secret]) =>
    platform.secrets.entries.set(secretRef, secret),
  );
  const services = await startConnectionServices(platform);
  const { workspaceRepository, promptQueue } = services;
  const receiver = new PubSubReceiver({ ...services, transport });
  stopFunctions.push(() => receiver.stop(), services.stop);
  receiver.requestSources([source.id]);

  const { getState } = receiver.store;
  const getWriters = () => getState().writers.get(source.id);
  const listFields = () => getWriters().flatMap((writer) => writer.fields);
  return {
    ...services,
    receiver,
    transport,
    getWriters,
    listFields,
    getStatus: () => getState().statuses.get(source.id),
    getStatistics: () => getState().statistics.get(source.id),
    getLiveField: (name) =>
      getState().liveFields.get(listFields().find((field) => field.name === name)?.key),
    getPrompt: () => promptQueue.store.getState().prompts[0],
    getDocument: () => workspaceRepository.store.getState().activeDocument,
    updateDocument: (changes) =>
      workspaceRepository.updateWorkspace('workspace-1', (document) => ({
        ...document,
        ...changes,
      })),
  };
}

/** Like `startPubSubReceiver`, under fake timers and with the source's first attempt finished. */
export async function startFakeReceiver(options = {}) {
  jest.useFakeTimers();
  const harness = await startPubSubReceiver(options);
  await jest.advanceTimersByTimeAsync(0);

  /** Delivers bytes or JSON, then advances to the next store update. */
  function publishMessages(...messages) {
    for (const message of messages) {
      if (ArrayBuffer.isView(message)) harness.transport.publishBytes(message);
      else harness.transport.publishJson(message);
    }
    jest.advanceTimersByTime(100);
  }
  return { ...harness, publishMessages };
}

/** Like `startPubSubReceiver`, with the real transport on loopback sockets. */
export function startSocketReceiver({ tcp = nodeTcp, ...options }) {
  const transport = createPubSubTransport({ tcp, udp: nodeUdp, crypto: nodeCrypto });
  return startPubSubReceiver({
    ...options,
    transport,
    network: new FakeNetwork([LOOPBACK_INTERFACE]),
  });
}
