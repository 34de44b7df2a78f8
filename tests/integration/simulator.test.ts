import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { BuiltInType } from '@/opcua/builtInTypes';

import { LONG_HISTORY_RANGE } from '../../dev/simulator/model/history';
import { getScalarNodeId, LineNodeIds, TestNodeIds } from '../../dev/simulator/model/nodeIds';
import { type Simulator, startSimulator } from '../support/startSimulator';
import { createConnectOptions, createTestClient, readValue } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';

const client = createTestClient();

// Other tests expect these counts to be zero, which proves something only if they can rise.
describe('controls', () => {
  let simulator: Simulator;

  beforeAll(async () => {
    simulator = await startSimulator({ testNodes: ['builtInTypes', 'longHistory'] });
    await client.connect(createConnectOptions(simulator.endpointUrl));
  });

  afterAll(async () => {
    await client.disconnect();
    await simulator.stop();
  });

  it('counts the requests of a service', async () => {
    const value = { builtInType: BuiltInType.Int16, value: 900 };

    await client.write({ nodeId: LineNodeIds.speedSetpoint, value });

    expect(await simulator.getRequestCount('Write')).toBe(1);
  });

  it('counts a history continuation point that the client abandons', async () => {
    const reading = client.readHistory({
      ...LONG_HISTORY_RANGE,
      nodeId: TestNodeIds.longHistory,
      maxValueCount: 10_000,
      onProgress: () => client.suspend(),
    });
    await expect(reading).rejects.toThrow();
    await client.connect(createConnectOptions(simulator.endpointUrl));

    expect(await simulator.getHistoryContinuationPointCount()).toBe(1);
  });

  it('sets and gets a negative 64-bit integer exactly', async () => {
    const nodeId = getScalarNodeId('Int64');

    await simulator.setValue(nodeId, -9007199254740993n);

    expect(await simulator.getValue(nodeId)).toBe(-9007199254740993n);
    expect(await readValue(client, nodeId)).toMatchObject({ value: -9007199254740993n });
  });

  it('rejects a control that names an unknown node', async () => {
    await expect(simulator.getValue('ns=3;s=Unknown')).rejects.toMatchObject({
      message: 'nodeId ns=3;s=Unknown is not in the address space',
    });
  });
});

it('exits when its parent process is killed', async () => {
  const script = `require('./tests/support/startSimulator')
    .startSimulator()
    .then(({ endpointUrl }) => process.stdout.write(endpointUrl))`;
  const parent = spawn(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: path.join(__dirname, '../..'),
  });
  const endpointUrl = String(await once(parent.stdout, 'data'));
  const getEndpoints = () => client.getEndpoints({ endpointUrl, networkInterface: null });
  await expect(getEndpoints()).resolves.not.toHaveLength(0);

  parent.kill('SIGKILL');

  await waitUntil(() =>
    getEndpoints().then(
      () => false,
      (error) => error.details.reason === 'portRefused',
    ),
  );
});
