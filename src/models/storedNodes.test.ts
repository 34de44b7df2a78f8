import { createNamespaceMap, restoreBrowsePath, restoreNodeId, storeNodes } from './storedNodes';
import { createTestServer, createTestWorkspace } from '../../tests/support/workspaceFixtures';

function storeNode(namespaceUris, sessionUris, address) {
  const previous = createTestWorkspace({ servers: [createTestServer({ namespaceUris })] });
  const { document, storedNodes } = storeNodes(previous, 'server-1', sessionUris, [address]);
  return { storedUris: document.servers[0].namespaceUris, storedNode: storedNodes[0] };
}

it('appends new URIs, so that the indexes of stored nodes keep their meaning', () => {
  const address = { nodeId: 'ns=1;i=5', browsePath: [{ namespaceIndex: 2, name: 'Speed' }] };

  expect(storeNode(['ua', 'plc'], ['ua', 'drive', 'plc'], address)).toEqual({
    storedUris: ['ua', 'plc', 'drive'],
    storedNode: { nodeId: 'ns=2;i=5', browsePath: ['1:Speed'] },
  });
});

it('refuses a node whose namespace the session has not listed', () => {
  expect(() => storeNode([], ['ua'], { nodeId: 'ns=4;i=5', browsePath: null })).toThrow(
    'namespace 4',
  );
});

it('keeps quotes and semicolons in a string identifier', () => {
  const storedNode = { nodeId: 'ns=1;s="DB";ns=1;"Tag"', browsePath: null };
  const namespaceMap = createNamespaceMap(['ua', 'plc'], ['ua', 'drive', 'plc']);

  expect(restoreNodeId(storedNode, namespaceMap)).toBe('ns=2;s="DB";ns=1;"Tag"');
});

it('keeps a colon in a browse name', () => {
  const storedNode = { nodeId: 'i=1', browsePath: ['0:Program:Main'] };

  expect(restoreBrowsePath(storedNode, createNamespaceMap([], []))).toEqual([
    { namespaceIndex: 0, name: 'Program:Main' },
  ]);
});

it('keeps two namespaces with the same URI apart', () => {
  const uris = ['ua', 'plc', 'plc'];
  const { storedUris, storedNode } = storeNode([], uris, { nodeId: 'ns=2;i=5', browsePath: null });

  expect(restoreNodeId(storedNode, createNamespaceMap(storedUris, uris))).toBe('ns=2;i=5');
});
