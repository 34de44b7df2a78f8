import { storeNodes } from '@/models/storedNodes';
import { describeWriteOutcome } from '@/models/tags/describeWriteOutcome';
import { evaluateWriteInput } from '@/models/tags/writeInput';
import { getWriteTarget } from '@/models/tags/writeTarget';
import { EMPTY_TREND } from '@/models/values/trend';
import { locateNode } from '@/services/nodes/locateNodes';
import { readValue } from '@/services/nodes/readAttributes';
import { linkTags } from '@/services/tags/linkTags';
import { writeTag } from '@/services/tags/writeTag';

import { getScalarNodeId, LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { openSession } from '../support/fakeSession';
import { startSimulator } from '../support/startSimulator';
import { createTestClient } from '../support/testClient';
import { createTestTree } from '../support/workspaceFixtures';

const client = createTestClient();
let simulator;
let session;

beforeAll(async () => {
  simulator = await startSimulator({ testNodes: ['builtInTypes'] });
  session = await openSession(client, simulator.endpointUrl);
});

afterAll(async () => {
  await client.disconnect();
  await simulator?.stop();
});

async function storeTag(nodeId) {
  const node = await locateNode(session, nodeId);
  const stored = storeNodes(createTestTree(), 'server-1', session.info.namespaceUris, [node]);
  return {
    storedNode: stored.storedNodes[0],
    namespaceUris: stored.document.servers[0].namespaceUris,
  };
}

/** Takes the steps of the write sheet, and returns the notice that it would show. */
async function writeText(tag, valueText, indexText = '') {
  const [link] = await linkTags(session, tag.namespaceUris, [tag.storedNode]);
  const dataValue = await readValue(session.client, link.nodeId);
  const target = getWriteTarget({ link, dataValue, trend: EMPTY_TREND }, session);
  const input = { valueText, indexText, isEdited: true };
  const request = { ...tag, link, ...evaluateWriteInput(input, target, dataValue, ',').change };
  return describeWriteOutcome(request, await writeTag(request));
}

it.each([
  [getScalarNodeId('Boolean'), 'false', false],
  [getScalarNodeId('SByte'), '−128', -128],
  [getScalarNodeId('Byte'), '255', 255],
  [getScalarNodeId('UInt16'), '65535', 65535],
  [getScalarNodeId('UInt32'), '4294967295', 4294967295],
  [getScalarNodeId('Int64'), '-9007199254740993', -9007199254740993n],
  [getScalarNodeId('Double'), '1,25e-7', 1.25e-7],
  [LineNodeIds.speedSetpoint, '-32768', -32768],
  [LineNodeIds.encoderPulses, '18446744073709551615', 18446744073709551615n],
  [LineNodeIds.fillVolume, '0,1', Math.fround(0.1)],
  [LineNodeIds.fillMode, '2', 2],
  [LineNodeIds.recipe, '汽水 330', '汽水 330'],
  [LineNodeIds.lastCleaning, '2027-01-02T03:04:05.678Z', Date.UTC(2027, 0, 2, 3, 4, 5, 678)],
  [LineNodeIds.batchCode, '00 ff', Uint8Array.of(0x00, 0xff)],
])('writes to %s what the user typed as %j', async (nodeId, text, expectedValue) => {
  const notice = await writeText(await storeTag(nodeId), text);

  expect(notice).toMatchObject({ tone: 'success', title: 'Written: Good' });
  expect(String(await simulator.getValue(nodeId))).toBe(String(expectedValue));
});

it('writes one array element and leaves the others', async () => {
  await writeText(await storeTag(LineNodeIds.nozzleOffsets), '9', '1');

  expect(await simulator.getValue(LineNodeIds.nozzleOffsets)).toEqual([0, 9, -3, 2, 0, -1]);
});

it('names a refusal by a server that advertises write access', async () => {
  const notice = await writeText(await storeTag(LineNodeIds.headHeight), '220');

  expect(notice.title).toBe('BadUserAccessDenied');
});

it('writes the same variable after a restart has changed the namespace indexes', async () => {
  const tag = await storeTag(LineNodeIds.speedSetpoint);
  await client.disconnect();
  await simulator.restart({ hasExtraNamespace: true });
  session = await openSession(client, simulator.endpointUrl);

  await writeText(tag, '640');

  expect(await simulator.getValue(LineNodeIds.speedSetpoint)).toBe(640);
});
