import { MAX_PREPARATION_MS } from '@/models/commandOutcome';
import { BuiltInType } from '@/opcua/builtInTypes';
import { ResponseMissingError, ServiceError } from '@/opcua/errors';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { locateNodeChoice } from '@/services/nodes/nodeChoices';

import { executeCall } from './executeCall';
import { readMethodSignature } from './readMethodSignature';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { LINE_METHODS } from '../../../dev/simulator/model/methods';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import { openFakeSession } from '../../../tests/support/fakeSession';

const { filler, capper, testNozzle } = LineNodeIds;
const TEST_NOZZLE = LINE_METHODS[testNozzle];

let server: FakeOpcUaServer;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeOpcUaServer();
});
afterEach(() => jest.useRealTimers());

async function createRequest(objectId: string = filler) {
  const session = await openFakeSession(server);
  const method = await locateNodeChoice(session, testNozzle, objectId);
  const inputValues = [
    { builtInType: BuiltInType.UInt16, value: 3 },
    { builtInType: BuiltInType.Float, value: 2 },
  ];
  return { signature: await readMethodSignature(session, method), inputValues };
}

function replaceMethod(browseName: string, definition = TEST_NOZZLE) {
  server.addressSpace.removeNode(testNozzle);
  server.addressSpace.addMethod({ nodeId: testNozzle, parentId: filler, browseName }, definition);
}

async function expectNotSent(pendingResult) {
  expect((await pendingResult).outcome.kind).toBe('notSent');
  expect(server.requests.call).toEqual([]);
}

it('calls a method that two objects share on the chosen object', async () => {
  server.addressSpace.addReference(capper, NodeIds.HasComponent, testNozzle);

  await executeCall(await createRequest(capper));

  expect(server.requests.call).toMatchObject([{ objectId: capper, methodId: testNozzle }]);
});

it.each([
  ['unknown', new ResponseMissingError('timeout', 'Call timed out')],
  ['unknown', new ServiceError(StatusCodes.BadCommunicationError, 'device did not answer')],
  ['unknown', new ServiceError(StatusCodes.BadInternalError, 'handler threw')],
  ['refused', new ServiceError(StatusCodes.BadUserAccessDenied, 'Call is refused')],
])('reports %s and sends no second call after %p', async (expectedKind, error) => {
  server.failNextRequest('call', error);

  const { outcome } = await executeCall(await createRequest());

  expect(outcome.kind).toBe(expectedKind);
  expect(server.requests.call).toHaveLength(1);
});

it('sends nothing when the NodeId now names another method', async () => {
  const request = await createRequest();
  replaceMethod('DrainTank');

  await expectNotSent(executeCall(request));
});

it('sends nothing when the arguments have been reordered', async () => {
  const request = await createRequest();
  const inputArguments = [...TEST_NOZZLE.inputArguments].reverse();
  replaceMethod('TestNozzle', { ...TEST_NOZZLE, inputArguments });

  await expectNotSent(executeCall(request));
});

it('sends nothing after its session has ended', async () => {
  const request = await createRequest();
  server.dropConnections();

  await expectNotSent(executeCall(request));
});

it('sends nothing long after the confirmation', async () => {
  const request = await createRequest();
  const releaseRequest = server.holdNextRequest('browse');
  const pendingResult = executeCall(request);

  await jest.advanceTimersByTimeAsync(MAX_PREPARATION_MS + 1);
  releaseRequest();

  await expectNotSent(pendingResult);
});
