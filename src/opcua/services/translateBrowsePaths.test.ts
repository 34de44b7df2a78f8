import { ScriptedSender } from '../../../tests/support/ScriptedSender';

it('resolves namespace URIs in targets and omits targets on other servers', async () => {
  const targets = [{ targetId: 'svr=1;i=85' }, { targetId: 'nsu=urn:plant;s=Tag' }];
  const sender = new ScriptedSender({
    TranslateBrowsePathsToNodeIds: () => ({ results: [{ statusCode: 0, targets }] }),
  });

  const outcomes = await sender.services.translateBrowsePaths([
    { startingNodeId: 'i=85', browseNames: [{ namespaceIndex: 2, name: 'Tag' }] },
  ]);

  expect(outcomes).toEqual([{ statusCode: 0, targetIds: ['ns=2;s=Tag'] }]);
});
