import { ResponseMissingError, ServiceError } from '@/opcua/errors';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { resolveStoredNodes } from './resolveStoredNodes';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import {
  addBulkFolder,
  countRequests,
  openFakeSession,
  reassignSpeedSetpointId,
} from '../../../tests/support/fakeSession';
import { createLineTag, LINE_NAMESPACE_URIS } from '../../../tests/support/tagFixtures';

const SPEED_TAG = createLineTag(LineNodeIds.speedSetpoint);
const RESOLVED = { state: 'resolved', nodeId: LineNodeIds.speedSetpoint };

let server;

beforeEach(() => {
  server = new FakeOpcUaServer();
});

async function resolveTag(tag = SPEED_TAG, storedUris = LINE_NAMESPACE_URIS) {
  const [resolution] = await resolveStoredNodes(await openFakeSession(server), storedUris, [tag]);
  return resolution;
}

it('follows a namespace to its new index', async () => {
  server.insertNamespace();

  expect(await resolveTag()).toEqual({ state: 'resolved', nodeId: 'ns=4;s="Filler"."SpeedSP"' });
});

it('reports a conflict when the NodeId has been given to another variable', async () => {
  const pathNodeId = reassignSpeedSetpointId(server);

  expect(await resolveTag()).toEqual({ state: 'conflict', pathNodeId });
});

it('reports a conflict when the path is gone and the NodeId is still in use', async () => {
  server.addressSpace.removeNode(reassignSpeedSetpointId(server));

  expect(await resolveTag()).toEqual({ state: 'conflict', pathNodeId: null });
});

it('reports a deleted variable as missing', async () => {
  server.addressSpace.removeNode(LineNodeIds.speedSetpoint);

  expect(await resolveTag()).toEqual({ state: 'missing' });
});

it('never resolves a NodeId in another namespace at the stored index', async () => {
  const storedUris = ['ua', 'application', 'test', 'urn:another-plc'];

  expect(await resolveTag({ ...SPEED_TAG, browsePath: null }, storedUris)).toEqual({
    state: 'missing',
  });
});

it('resolves a node without a stored path by its NodeId', async () => {
  expect(await resolveTag({ ...SPEED_TAG, browsePath: null })).toEqual(RESOLVED);
});

it('browses the path on a server without TranslateBrowsePathsToNodeIds', async () => {
  const error = new ServiceError(StatusCodes.BadServiceUnsupported, 'service fault');
  server.failNextRequest('translateBrowsePaths', error);

  expect(await resolveTag()).toEqual(RESOLVED);
});

it('browses a path that the server wrongly answers with BadNoMatch', async () => {
  server.refuseNextRequest('translateBrowsePaths', StatusCodes.BadNoMatch);

  expect(await resolveTag()).toEqual(RESOLVED);
});

it('decides nothing when a request times out', async () => {
  const error = new ResponseMissingError('timeout', 'request timed out');
  server.failNextRequest('translateBrowsePaths', error);

  await expect(resolveTag()).rejects.toBe(error);
});

it('resolves 1,000 tags with one call', async () => {
  const tags = addBulkFolder(server, 1_000).map((nodeId) => createLineTag(nodeId));

  await resolveStoredNodes(await openFakeSession(server), LINE_NAMESPACE_URIS, tags);

  expect(countRequests(server)).toBe(1);
});
