import type { ConnectOptions, SessionInfo } from '@/opcua/connectionTypes';
import type { OpcUaClient } from '@/opcua/OpcUaClient';

import { FakeOpcUaClient } from '../../../dev/fakes/FakeOpcUaClient';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import type { SimulatorOptions } from '../../../dev/simulator/simulatorTypes';
import { FaultProxy } from '../../support/FaultProxy';
import { type Simulator, startSimulator } from '../../support/startSimulator';
import { createConnectOptions, createTestClient } from '../../support/testClient';

type ContractOptions = Pick<
  SimulatorOptions,
  'hasCompanionMachines' | 'hasExtraNamespace' | 'rejectsClientCertificates'
>;

interface Implementation {
  client: OpcUaClient;
  server: Simulator | FakeOpcUaServer;
  endpointUrl: string;
  dropConnections(): void;
  stop(): Promise<void>;
}

interface ContractContext extends Implementation {
  connect(overrides?: Partial<ConnectOptions>): Promise<SessionInfo>;
}

async function startFakeImplementation(options: ContractOptions): Promise<Implementation> {
  const server = new FakeOpcUaServer();
  if (options.hasExtraNamespace) server.insertNamespace();
  server.rejectsClientCertificates = options.rejectsClientCertificates ?? false;
  return {
    client: new FakeOpcUaClient(server),
    server,
    endpointUrl: 'opc.tcp://192.168.0.1:4840',
    dropConnections: () => server.dropConnections(),
    stop: async () => {},
  };
}

async function startRealImplementation(options: ContractOptions): Promise<Implementation> {
  const server = await startSimulator(options);
  const proxy = await FaultProxy.start(server.port);
  return {
    client: createTestClient(),
    server,
    endpointUrl: proxy.endpointUrl,
    dropConnections: () => proxy.resetConnections(),
    async stop() {
      await proxy.stop();
      await server.stop();
    },
  };
}

/**
 * Defines the same tests for the fake client and for the real client with the simulator.
 * `context` is filled before the first test, and each test starts with a disconnected client.
 */
export function describeContract(
  options: ContractOptions,
  defineTests: (context: ContractContext) => void,
): void {
  describe.each([
    ['fake client', startFakeImplementation],
    ['real client', startRealImplementation],
  ])('%s', (_name, startImplementation) => {
    const context = {
      connect: (overrides) =>
        context.client.connect(createConnectOptions(context.endpointUrl, overrides)),
    } as ContractContext;

    beforeAll(async () => {
      Object.assign(context, await startImplementation(options));
    });
    afterEach(() => context.client.disconnect());
    afterAll(() => context.stop());

    defineTests(context);
  });
}
