import { NodeIds } from '../generated/NodeIds';
import { TranslateBrowsePathsToNodeIdsService } from '../generated/services';
import type { BrowsePath } from '../generated/types';
import { resolveExpandedNodeId } from '../nodeId';
import type { BrowsePathItem, BrowsePathOutcome } from '../serviceTypes';
import { RequestBatcher } from './RequestBatcher';
import type { RequestSender } from './RequestSender';

function createBrowsePath({ startingNodeId, browseNames }: BrowsePathItem): BrowsePath {
  const elements = browseNames.map((targetName) => ({
    referenceTypeId: NodeIds.HierarchicalReferences,
    isInverse: false,
    includeSubtypes: true,
    targetName,
  }));
  return { startingNode: startingNodeId, relativePath: { elements } };
}

/** The TranslateBrowsePathsToNodeIds service (OPC 10000-4 §5.9.4). Omits targets on other servers. */
export function createBrowsePathBatcher(
  sender: RequestSender,
): RequestBatcher<BrowsePathItem, BrowsePathOutcome> {
  return new RequestBatcher<BrowsePathItem, BrowsePathOutcome>({
    operationLimit: sender.operationLimits.maxNodesPerTranslateBrowsePaths,
    maxConcurrentBatchCount: 1,
    async sendBatch(items) {
      const response = await sender.sendRequest(TranslateBrowsePathsToNodeIdsService, {
        browsePaths: items.map(createBrowsePath),
      });
      return response.results.map(({ statusCode, targets }) => ({
        statusCode,
        targetIds: targets.flatMap(
          ({ targetId }) => resolveExpandedNodeId(targetId, sender.namespaceUris) ?? [],
        ),
      }));
    },
    createBadResult: (statusCode) => ({ statusCode, targetIds: [] }),
  });
}
