import { ServiceError } from '@/opcua/errors';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { locateNodeChoice } from '@/services/nodes/nodeChoices';

import { HistoryReader } from './HistoryReader';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import { openFakeSession, reassignSpeedSetpointId } from '../../../tests/support/fakeSession';

async function createReader(nodeId: string = LineNodeIds.tankLevel) {
  const server = new FakeOpcUaServer();
  const session = await openFakeSession(server);
  const reader = new HistoryReader();
  const variable = await locateNodeChoice(session, nodeId);
  const request = { variable, rangeChoice: { durationMs: 86_400_000 } };
  return { server, session, reader, request, getState: () => reader.store.getState().state };
}

it('discards the result of a read that a newer one has replaced', async () => {
  const { server, session, reader, request } = await createReader();
  const releaseRequest = server.holdNextRequest('readHistory');
  const firstRead = reader.readHistory(session, request);
  const newerRequest = { ...request, rangeChoice: { durationMs: 60_000 } };
  await reader.readHistory(session, newerRequest);

  releaseRequest();
  await firstRead;

  expect(reader.hasResult(newerRequest)).toBe(true);
});

it('turns the refusal of the whole service into the status of the result', async () => {
  const { server, session, reader, request, getState } = await createReader();
  const statusCode = StatusCodes.BadServiceUnsupported;
  server.failNextRequest('readHistory', new ServiceError(statusCode, 'HistoryRead is refused'));

  await reader.readHistory(session, request);

  expect(getState()).toMatchObject({ result: { statusCode, values: [] } });
});

it('reads the same variable in a session with other namespace indexes', async () => {
  const { server, reader, request } = await createReader();
  server.insertNamespace();

  await reader.readHistory(await openFakeSession(server), request);

  expect(server.requests.readHistory).toMatchObject([{ nodeId: 'ns=4;s="Filler"."TankLevel"' }]);
});

it('does not read a NodeId that now names another variable', async () => {
  const { server, session, reader, request, getState } = await createReader(
    LineNodeIds.speedSetpoint,
  );
  reassignSpeedSetpointId(server);

  await reader.readHistory(session, request);

  expect(getState()).toMatchObject({
    cause: 'SpeedSP has changed on the server. Choose it again.',
  });
  expect(server.requests.readHistory).toEqual([]);
});
