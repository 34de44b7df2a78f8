import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { createFault, ScriptedSender } from '../../../tests/support/ScriptedSender';
import { ResponseMissingError } from '../errors';
import { StatusCodes } from '../generated/StatusCodes';
import { AttributeId } from '../serviceTypes';

function createItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({
    nodeId: `ns=2;i=${index}`,
    attributeId: AttributeId.Value,
  }));
}

/** Answers each item with its own NodeId. */
function echoNodeIds({ nodesToRead }) {
  return {
    results: nodesToRead.map(({ nodeId }) => ({ value: nodeId, statusCode: StatusCodes.Good })),
  };
}

function createLimitedHandler(maxItemCount, error) {
  return (request) => {
    if (request.nodesToRead.length > maxItemCount) throw error;
    return echoNodeIds(request);
  };
}

function getBatchSizes(sender) {
  return sender.getRequests('Read').map(({ nodesToRead }) => nodesToRead.length);
}

it('sends no request for no items', async () => {
  const sender = new ScriptedSender({});

  expect(await sender.services.read([])).toEqual([]);
});

it('batches by the stated operation limit and keeps the order', async () => {
  const sender = new ScriptedSender({ Read: echoNodeIds }, { maxNodesPerRead: 100 });
  const items = createItems(250);

  const values = await sender.services.read(items);

  expect(getBatchSizes(sender)).toEqual([100, 100, 50]);
  expect(values.map(({ value }) => value)).toEqual(items.map(({ nodeId }) => nodeId));
});

it('halves a batch that exceeds an unstated operation limit, and keeps the smaller size', async () => {
  const fault = createFault(StatusCodes.BadTooManyOperations);
  const sender = new ScriptedSender({ Read: createLimitedHandler(100, fault) });

  await sender.services.read(createItems(300));
  await sender.services.read(createItems(150));

  expect(getBatchSizes(sender)).toEqual([300, 150, 75, 75, 75, 75, 75, 75]);
});

it('halves a batch whose response is too large, for that read only', async () => {
  const fault = createFault(StatusCodes.BadResponseTooLarge);
  const sender = new ScriptedSender({ Read: createLimitedHandler(2, fault) });
  await sender.services.read(createItems(4));
  sender.handlers.Read = echoNodeIds;

  await sender.services.read(createItems(4));

  expect(getBatchSizes(sender)).toEqual([4, 2, 2, 4]);
});

it.each([
  ['responseTooLarge', StatusCodes.BadResponseTooLarge],
  ['responseMalformed', StatusCodes.BadDecodingError],
])('confines %s to the item that causes it', async (reason, expectedStatusCode) => {
  const sender = new ScriptedSender({
    Read(request) {
      if (request.nodesToRead.some(({ nodeId }) => nodeId === 'ns=2;i=1')) {
        throw new ResponseMissingError(reason, 'scripted');
      }
      return echoNodeIds(request);
    },
  });

  const values = await sender.services.read(createItems(3));

  expect(values.map(({ statusCode }) => statusCode)).toEqual([0, expectedStatusCode, 0]);
});

it('confines a NodeId that cannot be encoded to its item', async () => {
  const sender = new ScriptedSender({ Read: echoNodeIds });
  const remoteItem = { nodeId: 'svr=1;i=85', attributeId: AttributeId.Value };

  const values = await sender.services.read([remoteItem, ...createItems(1)]);

  expect(values.map(({ statusCode }) => statusCode)).toEqual([StatusCodes.BadEncodingError, 0]);
});

it('never assigns a value to the wrong item when the server omits results', async () => {
  const sender = new ScriptedSender({
    Read: (request) => ({ results: echoNodeIds(request).results.slice(-1) }),
  });

  const values = await sender.services.read(createItems(2));

  expect(values.map(({ value }) => value)).toEqual(['ns=2;i=0', 'ns=2;i=1']);
});

it('rejects without another attempt when a request times out', async () => {
  const timeout = new ResponseMissingError('timeout', 'scripted');
  const sender = new ScriptedSender({ Read: () => Promise.reject(timeout) });

  await expect(sender.services.read(createItems(4))).rejects.toBe(timeout);
  expect(getBatchSizes(sender)).toEqual([4]);
});

describe('concurrent reads', () => {
  async function startReads(...itemCounts) {
    const responders = [];
    const sender = new ScriptedSender(
      {
        Read: (request) =>
          new Promise((resolve) => responders.push(() => resolve(echoNodeIds(request)))),
      },
      { maxNodesPerRead: 100 },
    );
    itemCounts.forEach((itemCount) => sender.services.read(createItems(itemCount)));
    await yieldToEventLoop();
    return { sender, responders };
  }

  it('stay within the operation limit together', async () => {
    const { sender } = await startReads(60, 40, 30);

    expect(getBatchSizes(sender)).toEqual([60, 40]);
  });

  it('are at most four', async () => {
    const { sender } = await startReads(1, 2, 3, 4, 5);

    expect(getBatchSizes(sender)).toEqual([1, 2, 3, 4]);
  });

  it('start in order as responses arrive', async () => {
    const { sender, responders } = await startReads(60, 90, 5);

    responders[0]();
    await yieldToEventLoop();

    expect(getBatchSizes(sender)).toEqual([60, 90, 5]);
  });
});
