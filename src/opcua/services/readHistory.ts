import type { DataValue } from '../builtInTypes';
import type { BinaryReader } from '../encoding/BinaryReader';
import { packExtensionObject, unpackExtensionObject } from '../encoding/extensionObject';
import { decodeDataValue } from '../encoding/variantCodec';
import { encodeReadRawModifiedDetails } from '../generated/encoders';
import { TimestampsToReturn } from '../generated/enumerations';
import { NodeIds } from '../generated/NodeIds';
import { HistoryReadService } from '../generated/services';
import { StatusCodes } from '../generated/StatusCodes';
import type { HistoryReadRequest, HistoryReadResult } from '../generated/types';
import type { HistoryOutcome, HistoryQuery } from '../serviceTypes';
import { isBadStatus } from '../statusCodes';
import { hasContinuationPoint, MAX_EMPTY_PAGE_COUNT } from './continuationPoints';
import { getSingleResult } from './operationResults';
import { DEFAULT_DATA_ENCODING } from './read';
import type { RequestSender } from './RequestSender';
import { sendCleanupRequest } from './sendCleanupRequest';

/** About 90 kB of numeric values. A server may choose smaller pages. */
const PAGE_SIZE = 5_000;

interface HistoryPage extends Omit<HistoryReadResult, 'historyData'> {
  values: DataValue[];
}

/** Reads raw values with the HistoryRead service (OPC 10000-4 §5.11.3, OPC 10000-11 §6.5.3). */
export async function readHistory(
  sender: RequestSender,
  query: HistoryQuery,
): Promise<HistoryOutcome> {
  const outcome = await readPages(sender, query, PAGE_SIZE);
  // Some servers take the page size for a total and return no continuation point.
  const mayBeTruncated =
    outcome.completion === 'complete' &&
    outcome.values.length === PAGE_SIZE &&
    !isBadStatus(outcome.statusCode);
  return mayBeTruncated ? readPages(sender, query, query.maxValueCount + 1) : outcome;
}

async function readPages(
  sender: RequestSender,
  query: HistoryQuery,
  pageSize: number,
): Promise<HistoryOutcome> {
  let request = createRequest(query, pageSize, null);
  let values: DataValue[] = [];
  let emptyPageCount = 0;
  for (;;) {
    const { results } = await sender.sendRequest(HistoryReadService, request);
    const page = decodePage(getSingleResult(results), query);
    values = values.concat(page.values);
    emptyPageCount = page.values.length === 0 ? emptyPageCount + 1 : 0;
    request = createRequest(query, pageSize, page.continuationPoint);
    query.onProgress?.(Math.min(values.length, query.maxValueCount));

    const completion = getCompletion(query, page, values.length, emptyPageCount);
    if (completion === null) continue;
    if (hasContinuationPoint(page)) {
      const releaseRequest = { ...request, releaseContinuationPoints: true };
      await sendCleanupRequest(sender, HistoryReadService, releaseRequest);
    }
    return {
      statusCode: page.statusCode,
      values: values.slice(0, query.maxValueCount),
      completion,
    };
  }
}

/** Returns `null` while another page is needed. */
function getCompletion(
  query: HistoryQuery,
  page: HistoryPage,
  valueCount: number,
  emptyPageCount: number,
): HistoryOutcome['completion'] | null {
  // Only a value past the limit proves truncation: a continuation point may lead to an empty page.
  if (valueCount > query.maxValueCount) return 'limitReached';
  if (!hasContinuationPoint(page) || isBadStatus(page.statusCode)) return 'complete';
  if (query.signal?.aborted) return 'cancelled';
  return emptyPageCount >= MAX_EMPTY_PAGE_COUNT ? 'stalled' : null;
}

function createRequest(
  { nodeId, startTimeMs, endTimeMs }: HistoryQuery,
  pageSize: number,
  continuationPoint: Uint8Array | null,
): HistoryReadRequest {
  return {
    historyReadDetails: packExtensionObject(
      NodeIds.ReadRawModifiedDetails_Encoding_DefaultBinary,
      encodeReadRawModifiedDetails,
      {
        isReadModified: false,
        startTime: startTimeMs,
        endTime: endTimeMs,
        numValuesPerNode: pageSize,
        returnBounds: false,
      },
    ),
    // A historian that stores no server timestamps refuses a request for both.
    timestampsToReturn: TimestampsToReturn.Source,
    releaseContinuationPoints: false,
    nodesToRead: [
      { nodeId, indexRange: null, dataEncoding: DEFAULT_DATA_ENCODING, continuationPoint },
    ],
  };
}

/** A HistoryData (OPC 10000-11 §6.6.2). Some servers add server timestamps that were not requested. */
export function decodeHistoryValues(reader: BinaryReader): DataValue[] {
  return reader.readArray(() => decodeDataValue(reader, false));
}

function decodePage(
  { historyData, ...result }: HistoryReadResult,
  query: HistoryQuery,
): HistoryPage {
  if (historyData.body === null || historyData.body.length === 0) return { ...result, values: [] };
  const encodingId = NodeIds.HistoryData_Encoding_DefaultBinary;
  const values = unpackExtensionObject(historyData, encodingId, decodeHistoryValues);
  if (!values) return { ...result, statusCode: StatusCodes.BadDecodingError, values: [] };
  return { ...result, values: trimBoundingValues(values, query) };
}

/** Some servers return bounding values although `returnBounds` is false. */
function trimBoundingValues(
  values: DataValue[],
  { startTimeMs, endTimeMs }: HistoryQuery,
): DataValue[] {
  function isSample({ statusCode, sourceTimestampMs, serverTimestampMs }: DataValue): boolean {
    const timeMs = sourceTimestampMs ?? serverTimestampMs ?? startTimeMs;
    return (
      timeMs >= startTimeMs && timeMs <= endTimeMs && statusCode !== StatusCodes.BadBoundNotFound
    );
  }

  const firstIndex = values.findIndex(isSample);
  return firstIndex < 0 ? [] : values.slice(firstIndex, values.findLastIndex(isSample) + 1);
}
