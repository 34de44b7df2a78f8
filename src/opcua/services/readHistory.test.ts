import { ScriptedSender } from '../../../tests/support/ScriptedSender';
import { BuiltInType } from '../builtInTypes';
import { BinaryReader } from '../encoding/BinaryReader';
import { NULL_EXTENSION_OBJECT, packExtensionObject } from '../encoding/extensionObject';
import { encodeDataValue } from '../encoding/variantCodec';
import { NodeIds } from '../generated/NodeIds';
import { StatusCodes } from '../generated/StatusCodes';

const QUERY = {
  nodeId: 'ns=2;s=Level',
  startTimeMs: 100,
  endTimeMs: 90_000,
  maxValueCount: 10_000,
};
const CONTINUATION_POINT = Uint8Array.of(7);

function createValue(sourceTimestampMs, statusCode = StatusCodes.Good) {
  return {
    builtInType: BuiltInType.Byte,
    value: 1,
    statusCode,
    sourceTimestampMs,
    serverTimestampMs: null,
  };
}

function createValues(valueCount) {
  return Array.from({ length: valueCount }, (_, index) => createValue(QUERY.startTimeMs + index));
}

function createPage(values, continuationPoint = null) {
  const historyData = packExtensionObject(
    NodeIds.HistoryData_Encoding_DefaultBinary,
    (writer, dataValues) => writer.writeArray(dataValues, encodeDataValue),
    values,
  );
  return { statusCode: StatusCodes.Good, continuationPoint, historyData };
}

function createNullPage(statusCode) {
  return { statusCode, continuationPoint: null, historyData: NULL_EXTENSION_OBJECT };
}

function decodeDetails({ historyReadDetails }) {
  const reader = new BinaryReader(historyReadDetails.body);
  reader.skipBytes(17); // isReadModified, startTime, endTime
  return { numValuesPerNode: reader.readUInt32(), returnBounds: reader.readBoolean() };
}

/** The server returns `pages` in order, and then repeats the last one. */
async function readPages(pages, queryOverrides = {}) {
  const sender = new ScriptedSender({
    HistoryRead: () => ({ results: [pages.length > 1 ? pages.shift() : pages[0]] }),
  });
  const outcome = await sender.services.readHistory({ ...QUERY, ...queryOverrides });
  return { outcome, requests: sender.getRequests('HistoryRead') };
}

const RELEASE_REQUEST = {
  releaseContinuationPoints: true,
  nodesToRead: [{ continuationPoint: CONTINUATION_POINT }],
};

it('requests a finite page size and no bounding values', async () => {
  const { requests } = await readPages([createPage([])]);

  expect(requests.map(decodeDetails)).toEqual([{ numValuesPerNode: 5_000, returnBounds: false }]);
});

it('skips a server timestamp that accompanies a source timestamp', async () => {
  const values = createValues(2);
  const page = createPage(values.map((value) => ({ ...value, serverTimestampMs: 500 })));

  const { outcome } = await readPages([page]);

  expect(outcome.values).toEqual(values);
});

it('keeps the server timestamp of a value without a source timestamp', async () => {
  const value = { ...createValue(null), serverTimestampMs: 500 };

  const { outcome } = await readPages([createPage([value])]);

  expect(outcome.values).toEqual([value]);
});

it('follows continuation points across small and empty pages, and reports progress', async () => {
  const onProgress = jest.fn();
  const pages = [
    createPage(createValues(2), CONTINUATION_POINT),
    createPage([], CONTINUATION_POINT),
    createPage([createValue(500)]),
  ];

  const { outcome } = await readPages(pages, { onProgress });

  expect(outcome).toEqual({
    statusCode: 0,
    values: [...createValues(2), createValue(500)],
    completion: 'complete',
  });
  expect(onProgress.mock.calls.flat()).toEqual([2, 2, 3]);
});

it('stops at endless empty pages and releases the continuation point', async () => {
  const { outcome, requests } = await readPages([createPage([], CONTINUATION_POINT)]);

  expect(outcome.completion).toBe('stalled');
  expect(requests.at(-1)).toMatchObject(RELEASE_REQUEST);
});

it('releases the continuation point when the read is cancelled', async () => {
  const controller = new AbortController();
  const query = { signal: controller.signal, onProgress: () => controller.abort() };

  const { outcome, requests } = await readPages(
    [createPage(createValues(2), CONTINUATION_POINT)],
    query,
  );

  expect(outcome).toMatchObject({ values: createValues(2), completion: 'cancelled' });
  expect(requests.at(-1)).toMatchObject(RELEASE_REQUEST);
});

it('does not report truncation when the range holds exactly maxValueCount values', async () => {
  const pages = [createPage(createValues(3), CONTINUATION_POINT), createPage([])];

  const { outcome } = await readPages(pages, { maxValueCount: 3 });

  expect(outcome.completion).toBe('complete');
});

it('truncates a page that is larger than maxValueCount', async () => {
  const { outcome } = await readPages([createPage(createValues(4))], { maxValueCount: 3 });

  expect(outcome).toMatchObject({ values: createValues(3), completion: 'limitReached' });
});

it('reads all values from a server that takes the page size for a total', async () => {
  const storedValues = createValues(7_000);
  const sender = new ScriptedSender({
    HistoryRead: (request) => ({
      results: [createPage(storedValues.slice(0, decodeDetails(request).numValuesPerNode))],
    }),
  });

  const outcome = await sender.services.readHistory(QUERY);

  expect(outcome.values).toHaveLength(7_000);
});

it('drops bounding values that the server returns unasked, and keeps Bad samples', async () => {
  const samples = [createValue(100), createValue(200, StatusCodes.BadSensorFailure)];
  const bounds = [createValue(90_000, StatusCodes.BadBoundNotFound), createValue(90_001)];

  const { outcome } = await readPages([createPage([createValue(99), ...samples, ...bounds])]);

  expect(outcome.values).toEqual(samples);
});

it.each(['GoodNoData', 'BadUserAccessDenied', 'BadHistoryOperationUnsupported'])(
  'returns the status %s that accompanies null HistoryData',
  async (statusName) => {
    const statusCode = StatusCodes[statusName];

    const { outcome } = await readPages([createNullPage(statusCode)]);

    expect(outcome).toEqual({ statusCode, values: [], completion: 'complete' });
  },
);

it('keeps the values of earlier pages when a later page is refused', async () => {
  const statusCode = StatusCodes.BadContinuationPointInvalid;
  const pages = [createPage(createValues(2), CONTINUATION_POINT), createNullPage(statusCode)];

  const { outcome } = await readPages(pages);

  expect(outcome).toMatchObject({ statusCode, values: createValues(2) });
});

it('reports malformed HistoryData and releases its continuation point', async () => {
  const page = createPage(createValues(2), CONTINUATION_POINT);
  page.historyData.body = page.historyData.body.subarray(0, -1);

  const { outcome, requests } = await readPages([page]);

  expect(outcome.statusCode).toBe(StatusCodes.BadDecodingError);
  expect(requests.at(-1)).toMatchObject(RELEASE_REQUEST);
});
