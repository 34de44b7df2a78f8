import { createFault, ScriptedSender } from '../../../tests/support/ScriptedSender';
import { StatusCodes } from '../generated/StatusCodes';

function createPage(references, continuationPoint = null, statusCode = StatusCodes.Good) {
  return { statusCode, references, continuationPoint };
}

/** Each node has three pages. A Browse request frees the continuation points of earlier ones. */
function createPagingSender(maxContinuationPointCount) {
  const cursors = new Map();

  function readPage(nodeId, pageIndex) {
    const references = [{ displayName: `${nodeId}.${pageIndex}` }];
    if (pageIndex === 2) return createPage(references);
    if (cursors.size === maxContinuationPointCount) {
      return createPage([], null, StatusCodes.BadNoContinuationPoints);
    }
    const continuationPoint = Uint8Array.of(1);
    cursors.set(continuationPoint, [nodeId, pageIndex + 1]);
    return createPage(references, continuationPoint);
  }

  function readNextPage(continuationPoint) {
    const cursor = cursors.get(continuationPoint);
    cursors.delete(continuationPoint);
    return cursor
      ? readPage(...cursor)
      : createPage([], null, StatusCodes.BadContinuationPointInvalid);
  }

  return new ScriptedSender({
    Browse({ nodesToBrowse }) {
      cursors.clear();
      return { results: nodesToBrowse.map(({ nodeId }) => readPage(nodeId, 0)) };
    },
    BrowseNext: ({ continuationPoints }) => ({ results: continuationPoints.map(readNextPage) }),
  });
}

async function browseNames(sender, ...nodeIds) {
  const outcomes = await sender.services.browse(nodeIds.map((nodeId) => ({ nodeId })));
  return outcomes.map(({ references }) => references.map(({ displayName }) => displayName).join());
}

/** The server answers every Browse and BrowseNext with `page`. */
async function browseConstantPage(page) {
  const respond = () => ({ results: [page] });
  const sender = new ScriptedSender({ Browse: respond, BrowseNext: respond });
  const [outcome] = await sender.services.browse([{ nodeId: 'i=85' }]);
  return { sender, outcome };
}

it('follows the continuation points of all nodes in shared requests', async () => {
  const sender = createPagingSender(5);

  expect(await browseNames(sender, 'i=1', 'i=2')).toEqual([
    'i=1.0,i=1.1,i=1.2',
    'i=2.0,i=2.1,i=2.2',
  ]);
  expect(sender.getRequests('BrowseNext')).toHaveLength(2);
});

it('browses a node again that was answered with BadNoContinuationPoints', async () => {
  const names = await browseNames(createPagingSender(1), 'i=1', 'i=2', 'i=3');

  expect(names).toEqual(['i=1.0,i=1.1,i=1.2', 'i=2.0,i=2.1,i=2.2', 'i=3.0,i=3.1,i=3.2']);
});

it('reports BadNoContinuationPoints when the server has none at all', async () => {
  const [outcome] = await createPagingSender(0).services.browse([{ nodeId: 'i=1' }]);

  expect(outcome.statusCode).toBe(StatusCodes.BadNoContinuationPoints);
});

it('finishes the pages of one browse before it starts another', async () => {
  const sender = createPagingSender(1);

  const names = await Promise.all([browseNames(sender, 'i=1'), browseNames(sender, 'i=2')]);

  expect(names).toEqual([['i=1.0,i=1.1,i=1.2'], ['i=2.0,i=2.1,i=2.2']]);
});

it('takes an empty continuation point for the last page', async () => {
  const { sender } = await browseConstantPage(createPage([], new Uint8Array(0)));

  expect(sender.getRequests('BrowseNext')).toEqual([]);
});

it.each([
  ['empty', 0],
  ['full', 1_000],
])('stops at endless %s pages and releases the continuation point', async (_kind, pageSize) => {
  const references = Array(pageSize).fill({ displayName: 'Tag' });

  const { sender, outcome } = await browseConstantPage(createPage(references, Uint8Array.of(1)));

  expect(outcome.statusCode).toBe(StatusCodes.BadTooManyMatches);
  expect(sender.getRequests('BrowseNext').at(-1).releaseContinuationPoints).toBe(true);
});

it('releases the continuation point when BrowseNext fails', async () => {
  const sender = createPagingSender(1);
  const fault = createFault(StatusCodes.BadOutOfMemory);
  sender.handlers.BrowseNext = () => Promise.reject(fault);

  await expect(browseNames(sender, 'i=1')).rejects.toBe(fault);
  expect(sender.getRequests('BrowseNext').at(-1).releaseContinuationPoints).toBe(true);
});
