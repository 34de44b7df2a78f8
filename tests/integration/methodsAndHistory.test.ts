import { describeMissingHistory, getUnreadRange } from '@/models/history/describeHistory';
import { BuiltInType } from '@/opcua/builtInTypes';
import { HistoryReader } from '@/services/history/HistoryReader';
import { executeCall } from '@/services/methods/executeCall';
import { readMethodSignature } from '@/services/methods/readMethodSignature';
import { locateNodeChoice } from '@/services/nodes/nodeChoices';

import { LONG_HISTORY_RANGE } from '../../dev/simulator/model/history';
import { LineNodeIds, TestNodeIds } from '../../dev/simulator/model/nodeIds';
import { openSession } from '../support/fakeSession';
import { FaultProxy } from '../support/FaultProxy';
import { type Simulator, startSimulator } from '../support/startSimulator';
import { createTestClient } from '../support/testClient';

const client = createTestClient();
let simulator: Simulator;
let proxy: FaultProxy;
let session: Awaited<ReturnType<typeof openSession>>;

beforeAll(async () => {
  simulator = await startSimulator({ testNodes: ['longHistory'] });
  proxy = await FaultProxy.start(simulator.port);
});
beforeEach(async () => {
  session = await openSession(client, proxy.endpointUrl);
});
afterEach(() => client.disconnect());
afterAll(async () => {
  await proxy.stop();
  await simulator.stop();
});

async function readHistory(nodeId: string, rangeChoice = LONG_HISTORY_RANGE) {
  const reader = new HistoryReader();
  const variable = await locateNodeChoice(session, nodeId);
  await reader.readHistory(session, { variable, rangeChoice });
  const { state } = reader.store.getState();
  if (state.phase !== 'finished') throw new Error(`state is ${JSON.stringify(state)}`);
  return state.result;
}

async function createNozzleRequest() {
  const method = await locateNodeChoice(session, LineNodeIds.testNozzle);
  const inputValues = [
    { builtInType: BuiltInType.UInt16, value: 2 },
    { builtInType: BuiltInType.Float, value: 0.5 },
  ];
  return { signature: await readMethodSignature(session, method), inputValues };
}

it('stops 25,000 values at 10,000 and releases the continuation point', async () => {
  const { values, completion } = await readHistory(TestNodeIds.longHistory);

  expect([values.length, completion]).toEqual([10_000, 'limitReached']);
  expect(await simulator.getHistoryContinuationPointCount()).toBe(0);
});

it('continues a truncated read without skipping a value', async () => {
  const unreadRange = getUnreadRange(await readHistory(TestNodeIds.longHistory))!;

  const { values } = await readHistory(TestNodeIds.longHistory, unreadRange);

  expect(values.slice(0, 2).map(({ value }) => value)).toEqual([9_999, 10_000]);
});

it.each([
  ['empty', LineNodeIds.tankLevel],
  ['unsupported', LineNodeIds.speedSetpoint],
])('recognises %s history of %s', async (expectedKind, nodeId) => {
  expect(describeMissingHistory(await readHistory(nodeId)).kind).toBe(expectedKind);
});

it('calls a method by the signature that the server states', async () => {
  const { outcome, response } = await executeCall(await createNozzleRequest());

  expect(outcome.kind).toBe('accepted');
  expect(response?.outputArguments).toMatchObject([{ value: 125 }, { value: 'Nozzle 2 passed' }]);
});

it('reports an unknown outcome when the link is reset before the answer to a call', async () => {
  const request = await createNozzleRequest();
  const initialCallCount = await simulator.getRequestCount('Call');
  const stall = proxy.stallResponses(({ name }) => name === 'Call');
  const pendingResult = executeCall(request);
  await stall;

  proxy.clearFaults();
  proxy.resetConnections();

  expect((await pendingResult).outcome.kind).toBe('unknown');
  await openSession(client, proxy.endpointUrl);
  expect(await simulator.getRequestCount('Call')).toBe(initialCallCount + 1);
});
