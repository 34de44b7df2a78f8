import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { AttributeId, NodeClass } from '@/opcua/serviceTypes';

import {
  getLargeFolderChildId,
  LARGE_FOLDER_CHILD_COUNT,
  LineNodeIds,
  TestNodeIds,
} from '../../../dev/simulator/model/nodeIds';
import { setUpConnectedSimulator } from '../../support/setUpConnectedSimulator';

const { client, getSimulator } = setUpConnectedSimulator({
  testNodes: ['largeFolder'],
  maxBrowseContinuationPoints: 1,
  operationLimits: {
    maxNodesPerRead: 100,
    maxNodesPerBrowse: 10,
    maxNodesPerTranslateBrowsePathsToNodeIds: 10,
  },
});

const CHILD_IDS = Array.from({ length: LARGE_FOLDER_CHILD_COUNT }, (_, index) =>
  getLargeFolderChildId(index),
);

function getTargetIds({ references }) {
  return references.map(({ nodeId }) => nodeId);
}

function createPath(startingNodeId, namespaceIndex, ...names) {
  return { startingNodeId, browseNames: names.map((name) => ({ namespaceIndex, name })) };
}

it('describes each child of a node', async () => {
  const [{ references }] = await client.browse([{ nodeId: LineNodeIds.filler }]);

  expect(references).toContainEqual({
    referenceTypeId: NodeIds.HasComponent,
    nodeId: 'ns=3;s="Filler"."InletValveOpen"',
    browseName: { namespaceIndex: 3, name: 'InletValveOpen' },
    displayName: 'InletValveOpen',
    nodeClass: NodeClass.Variable,
    typeDefinitionId: NodeIds.BaseDataVariableType,
  });
});

it('browses a folder of 5,000 children', async () => {
  const [outcome] = await client.browse([{ nodeId: TestNodeIds.largeFolder }]);

  expect(getTargetIds(outcome)).toEqual(CHILD_IDS);
});

it('browses two paged folders on a server with one continuation point', async () => {
  // The HasTypeDefinition reference makes the result one longer than a page.
  const item = { nodeId: TestNodeIds.largeFolder, referenceTypeId: NodeIds.References };

  const outcomes = await client.browse([item, item]);

  expect(outcomes.map(({ references }) => references.length)).toEqual([5_001, 5_001]);
  expect(await getSimulator().getRequestCount('BrowseNext')).toBeGreaterThanOrEqual(2);
});

it('browses more nodes than MaxNodesPerBrowse', async () => {
  const items = CHILD_IDS.slice(0, 25).map((nodeId) => ({ nodeId, isInverse: true }));

  const outcomes = await client.browse(items);

  expect(outcomes.map(getTargetIds)).toEqual(Array(25).fill([TestNodeIds.largeFolder]));
});

it('reads more attributes than MaxNodesPerRead', async () => {
  const nodeIds = CHILD_IDS.slice(0, 250);

  const values = await client.read(
    nodeIds.map((nodeId) => ({ nodeId, attributeId: AttributeId.NodeId })),
  );

  expect(values.map(({ value }) => value)).toEqual(nodeIds);
});

it('translates more browse paths than the operation limit', async () => {
  const paths = Array.from({ length: 25 }, (_, index) =>
    createPath(TestNodeIds.folder, 2, 'LargeFolder', `Tag${index}`),
  );

  const outcomes = await client.translateBrowsePaths(paths);

  expect(outcomes.flatMap(({ targetIds }) => targetIds)).toEqual(CHILD_IDS.slice(0, 25));
});

it('returns the status of a browse path without a match', async () => {
  const outcomes = await client.translateBrowsePaths([createPath(LineNodeIds.line, 3, 'Missing')]);

  expect(outcomes).toEqual([{ statusCode: StatusCodes.BadNoMatch, targetIds: [] }]);
});
