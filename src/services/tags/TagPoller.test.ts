import { ResponseMissingError } from '@/opcua/errors';

import { OVERDUE_TIMEOUT_MS, RELINK_INTERVAL_MS, TagPoller } from './TagPoller';
import { FakeAppState } from '../../../dev/fakes/FakeAppState';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import {
  addBulkFolder,
  countRequests,
  countValueReads,
  openFakeSession,
  reassignSpeedSetpointId,
} from '../../../tests/support/fakeSession';
import { createLineTag, LINE_NAMESPACE_URIS } from '../../../tests/support/tagFixtures';

const POLL_MS = 1_000;
const SPEED_TAG = createLineTag(LineNodeIds.speedSetpoint);
const CONFLICT_READING = { link: { state: 'conflict' }, dataValue: null };

let server;
let appState;
let poller;
let options;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeOpcUaServer();
  appState = new FakeAppState();
  poller = new TagPoller(appState);
  options = {
    session: await openFakeSession(server),
    namespaceUris: LINE_NAMESPACE_URIS,
    tags: [SPEED_TAG],
    pollMs: POLL_MS,
    isCyclic: true,
  };
  poller.start();
});

afterEach(() => jest.useRealTimers());

async function configurePoller(changes = {}) {
  options = { ...options, ...changes };
  poller.configure(options);
  await jest.advanceTimersByTimeAsync(0);
}

const getState = () => poller.store.getState();
const getValue = (tagId = SPEED_TAG.id) => getState().readings.get(tagId)?.dataValue?.value;
const countSpeedReads = () => countValueReads(server, LineNodeIds.speedSetpoint);

describe('with cyclic refresh', () => {
  beforeEach(() => configurePoller());

  it('shows a changed value after one interval', async () => {
    server.setValue(LineNodeIds.speedSetpoint, 1300);

    await jest.advanceTimersByTimeAsync(POLL_MS);

    expect(getValue()).toBe(1300);
    expect(getState().isLive).toBe(true);
  });

  it('polls all tags with one call', async () => {
    await configurePoller({ tags: addBulkFolder(server, 100).map((id) => createLineTag(id)) });
    const initialCount = countRequests(server);

    await jest.advanceTimersByTimeAsync(POLL_MS);

    expect(countRequests(server) - initialCount).toBe(1);
  });

  it('starts no poll while another is pending', async () => {
    server.holdNextRequest('read');
    await jest.advanceTimersByTimeAsync(5 * POLL_MS);

    void poller.readTags();
    await configurePoller({ pollMs: 250 });

    expect(countSpeedReads()).toBe(2);
  });

  it('does not catch up on the polls that a slow read has displaced', async () => {
    const releaseRead = server.holdNextRequest('read');
    await jest.advanceTimersByTimeAsync(10 * POLL_MS);

    releaseRead();
    await jest.advanceTimersByTimeAsync(POLL_MS / 2);

    expect(countSpeedReads()).toBe(3);
  });

  it('is stale while a read is overdue', async () => {
    server.holdNextRequest('read');

    await jest.advanceTimersByTimeAsync(POLL_MS + OVERDUE_TIMEOUT_MS);

    expect(getState()).toMatchObject({
      isLive: false,
      errorMessage: 'The server is slow to answer.',
    });
  });

  it('is stale from a failed read until the next successful one', async () => {
    server.failNextRequest('read', new ResponseMissingError('timeout', 'request timed out'));

    await jest.advanceTimersByTimeAsync(POLL_MS);
    expect(getState().isLive).toBe(false);

    await jest.advanceTimersByTimeAsync(POLL_MS);
    expect(getState()).toMatchObject({ isLive: true, errorMessage: null });
  });

  it('keeps the last value as stale without a session', async () => {
    await configurePoller({ session: null });

    expect(getValue()).toBe(1200);
    expect(getState().isLive).toBe(false);
  });

  it('is stale and silent in the background', async () => {
    appState.setForeground(false);

    await jest.advanceTimersByTimeAsync(5 * POLL_MS);

    expect(getState().isLive).toBe(false);
    expect(countSpeedReads()).toBe(1);
  });

  it('resumes in the foreground', async () => {
    appState.setForeground(false);
    appState.setForeground(true);

    await jest.advanceTimersByTimeAsync(0);

    expect(getState().isLive).toBe(true);
  });

  it('ignores a response that arrives after stop', async () => {
    const releaseRead = server.holdNextRequest('read');
    await jest.advanceTimersByTimeAsync(POLL_MS);

    poller.stop();
    await jest.advanceTimersByTimeAsync(OVERDUE_TIMEOUT_MS);
    releaseRead();
    await jest.advanceTimersByTimeAsync(0);

    expect(getState()).toMatchObject({ isLive: false, errorMessage: null });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('reads the new NodeId after the namespace indexes have changed', async () => {
    server.insertNamespace();
    server.setValue(LineNodeIds.speedSetpoint, 800);

    await configurePoller({ session: await openFakeSession(server) });

    expect(getValue()).toBe(800);
  });

  it('shows no value for a tag whose NodeId was reassigned between sessions', async () => {
    reassignSpeedSetpointId(server);

    await configurePoller({ session: await openFakeSession(server) });

    expect(getState().readings.get(SPEED_TAG.id)).toMatchObject(CONFLICT_READING);
  });

  it('shows no value for a tag whose NodeId is reassigned during the session', async () => {
    reassignSpeedSetpointId(server);

    await jest.advanceTimersByTimeAsync(RELINK_INTERVAL_MS);

    expect(getState().readings.get(SPEED_TAG.id)).toMatchObject(CONFLICT_READING);
  });

  it('verifies a tag in the next poll when the type of its value changes', async () => {
    const { filler: parentId, speedSetpoint: nodeId } = LineNodeIds;
    server.addressSpace.removeNode(nodeId);
    server.addressSpace.addTag(
      { nodeId, parentId, browseName: 'Stroke' },
      { typeName: 'Float', value: 0.5 },
    );

    await jest.advanceTimersByTimeAsync(2 * POLL_MS);

    expect(getState().readings.get(SPEED_TAG.id)).toMatchObject(CONFLICT_READING);
  });

  it('spreads the verification of a large table over several polls', async () => {
    await configurePoller({ tags: addBulkFolder(server, 250).map((id) => createLineTag(id)) });
    server.requests.translateBrowsePaths.length = 0;

    await jest.advanceTimersByTimeAsync(RELINK_INTERVAL_MS + 5 * POLL_MS);

    const pathCounts = server.requests.translateBrowsePaths.map(({ length }) => length);
    expect(pathCounts).toEqual([100, 100, 50]);
  });

  it('drops the value of a re-linked tag at once', () => {
    poller.configure({
      ...options,
      tags: [createLineTag(LineNodeIds.recipe, { id: SPEED_TAG.id })],
    });

    expect(getValue()).toBeUndefined();
  });

  it('finds a node that the server creates during the session', async () => {
    await configurePoller({ tags: [createLineTag('ns=3;s="Bulk"."Tag1"')] });
    addBulkFolder(server, 2);

    await jest.advanceTimersByTimeAsync(RELINK_INTERVAL_MS);

    expect(getValue('Tag1')).toBe(1);
  });
});

describe('without cyclic refresh', () => {
  beforeEach(() => configurePoller({ isCyclic: false }));

  it('reads no value by itself', async () => {
    await jest.advanceTimersByTimeAsync(60 * POLL_MS);

    expect(countSpeedReads()).toBe(0);
  });

  it('reads on request, and does not present the value as live', async () => {
    await poller.readTags();

    expect(getValue()).toBe(1200);
    expect(getState().isLive).toBe(false);
  });

  it('does not read a tag whose NodeId was reassigned since it was resolved', async () => {
    reassignSpeedSetpointId(server);

    await poller.readTags();

    expect(getState().readings.get(SPEED_TAG.id)).toMatchObject(CONFLICT_READING);
  });

  it('does not read again after a reconnect', async () => {
    await poller.readTags();

    await configurePoller({ session: await openFakeSession(server) });

    expect(countSpeedReads()).toBe(1);
  });

  it('reads only a newly added tag', async () => {
    await configurePoller({ tags: [SPEED_TAG, createLineTag(LineNodeIds.recipe)] });

    expect(getValue('Recipe')).toBe('Still 500');
    expect(countSpeedReads()).toBe(0);
  });
});
