import { type Simulator, startSimulator } from './startSimulator';
import { createConnectOptions, createTestClient } from './testClient';
import type { SimulatorOptions } from '../../dev/simulator/simulatorTypes';

/** One simulator and one connected client for all tests of a file. */
export function setUpConnectedSimulator(options?: SimulatorOptions) {
  const client = createTestClient();
  let simulator: Simulator;

  beforeAll(async () => {
    simulator = await startSimulator(options);
    await client.connect(createConnectOptions(simulator.endpointUrl));
  });

  afterAll(async () => {
    await client.disconnect();
    await simulator?.stop();
  });

  return { client, getSimulator: () => simulator };
}
