import { MAX_PREPARATION_MS } from '@/models/commandOutcome';
import { BuiltInType } from '@/opcua/builtInTypes';
import { ResponseMissingError, ServiceError } from '@/opcua/errors';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { linkTags } from './linkTags';
import { writeTag } from './writeTag';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import { openFakeSession, reassignSpeedSetpointId } from '../../../tests/support/fakeSession';
import { createLineTag, LINE_NAMESPACE_URIS } from '../../../tests/support/tagFixtures';

let server;
let request;

async function createRequest(nodeId, value, elementIndex = undefined) {
  const storedNode = createLineTag(nodeId);
  const namespaceUris = LINE_NAMESPACE_URIS;
  const [link] = await linkTags(await openFakeSession(server), namespaceUris, [storedNode]);
  const variant = { builtInType: BuiltInType.Int16, value };
  return { link, storedNode, namespaceUris, value: variant, elementIndex };
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeOpcUaServer();
});

afterEach(() => jest.useRealTimers());

describe('a scalar write', () => {
  beforeEach(async () => {
    request = await createRequest(LineNodeIds.speedSetpoint, 1300);
  });

  it('reads the written value back', async () => {
    expect(await writeTag(request)).toMatchObject({
      kind: 'written',
      readBack: { value: 1300 },
    });
  });

  it('still counts as written when the read-back fails', async () => {
    server.failNextRequest('read', new ResponseMissingError('timeout', 'request timed out'));

    expect(await writeTag(request)).toMatchObject({ kind: 'written', readBack: null });
  });

  it('reports a service fault as a refusal', async () => {
    const statusCode = StatusCodes.BadUserAccessDenied;
    server.failNextRequest('write', new ServiceError(statusCode, 'service fault'));

    expect(await writeTag(request)).toEqual({ kind: 'refused', statusCode });
  });

  it('has an unknown outcome after a timeout, and is not repeated', async () => {
    server.holdNextRequest('write');
    const outcome = writeTag(request);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(await outcome).toMatchObject({ kind: 'unknown' });
    expect(server.requests.write).toHaveLength(1);
  });

  it('has an unknown outcome when a gateway reports a timeout for the value', async () => {
    server.refuseNextRequest('write', StatusCodes.BadTimeout);

    expect(await writeTag(request)).toEqual({
      kind: 'unknown',
      cause: 'The server answered BadTimeout.',
    });
  });

  it('is not sent after the session has ended', async () => {
    server.dropConnections();

    expect(await writeTag(request)).toMatchObject({ kind: 'notSent' });
    expect(server.requests.write).toEqual([]);
  });

  it('is not sent to a NodeId that was reassigned during the session', async () => {
    reassignSpeedSetpointId(server);

    expect(await writeTag(request)).toEqual({ kind: 'nodeChanged' });
    expect(server.requests.write).toEqual([]);
  });

  it('is not sent late after a stalled link recovers', async () => {
    const releaseRequest = server.holdNextRequest('translateBrowsePaths');
    const outcome = writeTag(request);

    await jest.advanceTimersByTimeAsync(MAX_PREPARATION_MS + 1);
    releaseRequest();

    expect(await outcome).toMatchObject({ kind: 'notSent' });
    expect(server.requests.write).toEqual([]);
  });
});

describe('an element write', () => {
  beforeEach(async () => {
    request = await createRequest(LineNodeIds.nozzleOffsets, 9, 1);
  });

  it('sends a one-element array with an IndexRange', async () => {
    await writeTag(request);

    expect(server.requests.write).toMatchObject([{ indexRange: '1', value: { value: [9] } }]);
  });

  it('does not rewrite the array by itself when IndexRange is refused', async () => {
    server.refuseNextRequest('write', StatusCodes.BadWriteNotSupported);

    expect(await writeTag(request)).toMatchObject({ kind: 'elementRefused' });
    expect(server.requests.write).toHaveLength(1);
  });

  it('rewrites the array from a fresh read, on request', async () => {
    server.setValue(LineNodeIds.nozzleOffsets, [7, 7, 7]);

    await writeTag({ ...request, rewritesArray: true });

    expect(server.getValue(LineNodeIds.nozzleOffsets)).toEqual([7, 9, 7]);
  });

  it('does not write back elements whose status is not Good', async () => {
    server.setValue(LineNodeIds.nozzleOffsets, [7, 7, 7], StatusCodes.UncertainLastUsableValue);

    expect(await writeTag({ ...request, rewritesArray: true })).toMatchObject({ kind: 'notSent' });
  });

  it('does not write back a text that was not valid UTF-8', async () => {
    const { nodeId } = server.addressSpace.addTag(
      { parentId: LineNodeIds.filler, browseName: 'Products' },
      { typeName: 'String', value: ['Gr\ufffdn', 'Rot'], isWritable: true },
    );
    const value = { builtInType: BuiltInType.String, value: 'Blau' };
    request = { ...(await createRequest(nodeId, null, 1)), value, rewritesArray: true };

    expect(await writeTag(request)).toMatchObject({ kind: 'notSent' });
  });

  it('offers no rewrite when access is denied', async () => {
    server.refuseNextRequest('write', StatusCodes.BadUserAccessDenied);

    expect(await writeTag(request)).toMatchObject({ kind: 'refused' });
  });
});
