import { findLoadedNodes, listTreeRows } from '@/models/nodes/treeRows';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { ATTRIBUTE_PAGE_SIZE, NodeTree } from './NodeTree';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import {
  addBulkFolder,
  openFakeSession,
  reassignSpeedSetpointId,
} from '../../../tests/support/fakeSession';

let server;
let tree;

beforeEach(async () => {
  server = new FakeOpcUaServer();
  tree = new NodeTree();
  await tree.loadTree(await openFakeSession(server));
});

function listNodes(text = '') {
  const rows = listTreeRows(tree.store.getState(), { text });
  return rows.filter(({ kind }) => kind === 'node').map(({ node }) => node);
}

function listNames(filterText = '') {
  return listNodes(filterText).map(({ displayName }) => displayName);
}

function findNode(name) {
  return listNodes().find(({ displayName }) => displayName === name);
}

async function expandNodes(...names) {
  for (const name of names) await tree.expandNode(findNode(name));
}

it('lists a child with two references once', async () => {
  server.addressSpace.addReference(LineNodeIds.line, 'i=48', LineNodeIds.capper);

  await expandNodes('Line1');

  expect(listNames().filter((name) => name === 'Capper')).toHaveLength(1);
});

it('lists the equipment before companion folders and standard objects', () => {
  const expectedNames = ['Line1', 'Machines', 'Server'];

  expect(listNames().filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
});

it('lists a method after a variable that the server returns later', async () => {
  const options = { parentId: LineNodeIds.filler, browseName: 'Added' };
  server.addressSpace.addTag(options, { typeName: 'Int16', value: 0 });

  await expandNodes('Line1', 'Filler');

  const names = listNames();
  expect(names.slice(names.indexOf('Added'))).toContain('ResetCounters');
});

it('hides the children of a collapsed node', async () => {
  await expandNodes('Line1');

  tree.collapseNode(findNode('Line1'));

  expect(listNames()).not.toContain('Capper');
});

it('filters collapsed nodes too, and keeps their ancestors', async () => {
  await expandNodes('Line1', 'Capper');
  tree.collapseNode(findNode('Line1'));

  expect(listNames(' hOPPER')).toEqual(['Line1', 'Capper', 'HopperLevel']);
});

it('repeats a refused Browse when the node is expanded again', async () => {
  await expandNodes('Line1');
  await new Promise(setImmediate);
  server.refuseNextRequest('browse', StatusCodes.BadUserAccessDenied);
  await expandNodes('Capper');
  expect(listNames()).not.toContain('HopperLevel');

  await expandNodes('Capper');

  expect(listNames()).toContain('HopperLevel');
});

it('reads the attributes of one page of siblings once', async () => {
  addBulkFolder(server, 1_000);
  await expandNodes('Line1', 'Bulk');

  await Promise.all(['Tag500', 'Tag599'].map((name) => tree.loadAttributes(findNode(name))));

  expect(server.requests.read).toHaveLength(1);
  expect(tree.store.getState().attributesByNodeId.size).toBe(ATTRIBUTE_PAGE_SIZE);
});

it('keeps expanded nodes expanded in a new session', async () => {
  await expandNodes('Line1', 'Capper');

  await tree.loadTree(await openFakeSession(server));

  expect(listNames()).toContain('HopperLevel');
});

it('does not move a selection to the variable that took over its NodeId', async () => {
  await expandNodes('Line1', 'Filler');
  tree.setSelected([findNode('SpeedSP'), findNode('TankLevel')], true);
  reassignSpeedSetpointId(server);

  await tree.loadTree(await openFakeSession(server));

  const { branches, selectedKeys } = tree.store.getState();
  expect(findLoadedNodes(branches, selectedKeys)).toMatchObject([{ displayName: 'TankLevel' }]);
});

it('selects the variables of a folder that is still loading', async () => {
  addBulkFolder(server, 3);
  await expandNodes('Line1');

  void tree.expandNode(findNode('Bulk'));

  expect(await tree.selectChildVariables(findNode('Bulk'))).toBe(3);
});
