import { formatBrowsePath } from '@/models/storedNodes';

import { locateNode, locateNodes, locateTypedNode } from './locateNodes';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds, NamespaceUris } from '../../../dev/simulator/model/nodeIds';
import { openFakeSession } from '../../../tests/support/fakeSession';

let server;
let session;

beforeEach(async () => {
  server = new FakeOpcUaServer();
  session = await openFakeSession(server);
});

it('finds the browse path of a node', async () => {
  const { browsePath } = await locateNode(session, LineNodeIds.hopperLevel);

  expect(formatBrowsePath(browsePath)).toBe('Line1 / Capper / HopperLevel');
});

it('returns null for each unknown node', async () => {
  const nodes = await locateNodes(session, ['ns=3;i=404', LineNodeIds.capper]);

  expect(nodes).toMatchObject([null, { displayName: 'Capper' }]);
});

it('gives no path to a node that its parent does not list', async () => {
  const capper = server.addressSpace.getNode(LineNodeIds.capper);
  capper.references = capper.references.filter(({ isInverse }) => isInverse);

  expect(await locateNode(session, LineNodeIds.hopperLevel)).toMatchObject({ browsePath: null });
});

it('ends the search in a cyclic hierarchy', async () => {
  server.addressSpace.addReference(LineNodeIds.capper, 'i=35', LineNodeIds.line);

  const { browsePath } = await locateNode(session, LineNodeIds.hopperLevel);

  expect(browsePath).toHaveLength(3);
});

it.each([
  ' ns=3;s="Capper"."HopperLevel" ',
  'ns=3;s=“Capper”.“HopperLevel”',
  `nsu=${NamespaceUris.line};s="Capper"."HopperLevel"`,
])('locates the typed NodeId %s', async (text) => {
  expect(await locateTypedNode(session, text)).toMatchObject({ nodeId: LineNodeIds.hopperLevel });
});
