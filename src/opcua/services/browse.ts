import { MIN_DATE_TIME_MS } from '../encoding/dateTime';
import { BrowseDirection, BrowseResultMask } from '../generated/enumerations';
import { NodeIds } from '../generated/NodeIds';
import { BrowseNextService, BrowseService } from '../generated/services';
import { StatusCodes } from '../generated/StatusCodes';
import type { BrowseDescription } from '../generated/types';
import { NULL_NODE_ID } from '../nodeId';
import type { BrowseItem, BrowseOutcome } from '../serviceTypes';
import { hasContinuationPoint, MAX_EMPTY_PAGE_COUNT } from './continuationPoints';
import { type BrowsePage, createBrowseCodec } from './createBrowseCodec';
import { checkResultCount } from './operationResults';
import { RequestBatcher } from './RequestBatcher';
import type { RequestSender } from './RequestSender';
import { sendCleanupRequest } from './sendCleanupRequest';

/** About 400 kB. A server may choose smaller pages. */
const PAGE_SIZE = 5_000;
const MAX_REFERENCE_COUNT = 100_000;
const ALL_NODE_CLASSES = 0;

/** The pages of one node so far. */
interface BrowseProgress extends BrowsePage {
  emptyPageCount: number;
}

/** The Browse and BrowseNext services (OPC 10000-4 §5.9.2, §5.9.3). */
export function createBrowseBatcher(
  sender: RequestSender,
): RequestBatcher<BrowseItem, BrowseOutcome> {
  return new RequestBatcher<BrowseItem, BrowseOutcome>({
    operationLimit: sender.operationLimits.maxNodesPerBrowse,
    // A server frees the continuation points of an earlier Browse when a later one needs them.
    maxConcurrentBatchCount: 1,
    async sendBatch(items) {
      const results = await browseNodes(sender, items);
      return results.map(({ statusCode, references }) => ({ statusCode, references }));
    },
    createBadResult: (statusCode) => ({ statusCode, references: [] }),
  });
}

/** Repeats the nodes that got no continuation point after the others have returned theirs. */
async function browseNodes(
  sender: RequestSender,
  items: readonly BrowseItem[],
): Promise<BrowsePage[]> {
  const results = await browseAllPages(sender, items);
  const deferredItems = items.filter((_, index) => isDeferred(results[index]));
  if (deferredItems.length === 0 || deferredItems.length === items.length) return results;
  const repeatedResults = await browseNodes(sender, deferredItems);
  return results.map((result) => (isDeferred(result) && repeatedResults.shift()) || result);
}

function isDeferred(result: BrowsePage | undefined): boolean {
  return result?.statusCode === StatusCodes.BadNoContinuationPoints;
}

async function browseAllPages(
  sender: RequestSender,
  items: readonly BrowseItem[],
): Promise<BrowsePage[]> {
  const codec = createBrowseCodec(BrowseService, sender.namespaceUris);
  const { results } = await sender.sendRequest(codec, {
    view: { viewId: NULL_NODE_ID, timestamp: MIN_DATE_TIME_MS, viewVersion: 0 },
    requestedMaxReferencesPerNode: PAGE_SIZE,
    nodesToBrowse: items.map(createBrowseDescription),
  });
  const nodes = results.map((result): BrowseProgress => ({ ...result, emptyPageCount: 0 }));
  try {
    checkResultCount(results, items.length);
    while (nodes.some(needsNextPage)) await appendNextPages(sender, nodes.filter(needsNextPage));
  } finally {
    releaseContinuationPoints(sender, nodes.filter(hasContinuationPoint));
  }
  return nodes.map((node) =>
    hasContinuationPoint(node) ? { ...node, statusCode: StatusCodes.BadTooManyMatches } : node,
  );
}

function needsNextPage(node: BrowseProgress): boolean {
  return (
    hasContinuationPoint(node) &&
    node.emptyPageCount < MAX_EMPTY_PAGE_COUNT &&
    node.references.length < MAX_REFERENCE_COUNT
  );
}

async function appendNextPages(sender: RequestSender, nodes: BrowseProgress[]): Promise<void> {
  const codec = createBrowseCodec(BrowseNextService, sender.namespaceUris);
  const { results } = await sender.sendRequest(codec, {
    releaseContinuationPoints: false,
    continuationPoints: nodes.map((node) => node.continuationPoint),
  });
  checkResultCount(results, nodes.length);
  nodes.forEach((node, index) => {
    const page = results[index] as BrowsePage;
    node.statusCode = page.statusCode;
    node.continuationPoint = page.continuationPoint;
    node.references = node.references.concat(page.references);
    node.emptyPageCount = page.references.length === 0 ? node.emptyPageCount + 1 : 0;
  });
}

function releaseContinuationPoints(sender: RequestSender, nodes: BrowseProgress[]): void {
  if (nodes.length === 0) return;
  const continuationPoints = nodes.map((node) => node.continuationPoint);
  void sendCleanupRequest(sender, BrowseNextService, {
    releaseContinuationPoints: true,
    continuationPoints,
  });
}

function createBrowseDescription(item: BrowseItem): BrowseDescription {
  return {
    nodeId: item.nodeId,
    browseDirection: item.isInverse ? BrowseDirection.Inverse : BrowseDirection.Forward,
    referenceTypeId: item.referenceTypeId ?? NodeIds.HierarchicalReferences,
    includeSubtypes: true,
    nodeClassMask: ALL_NODE_CLASSES,
    resultMask: BrowseResultMask.All,
  };
}
