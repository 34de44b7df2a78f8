import type { DataValue } from '../builtInTypes';
import { packExtensionObject, unpackExtensionObject } from '../encoding/extensionObject';
import { ResponseMissingError } from '../errors';
import { decodeHistoryData } from '../generated/decoders';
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

const PAGE_SIZE = 1_000;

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
  let values: DataValue[] = [];
  let continuationPoint: Uint8Array | null = null;
  let emptyPageCount = 0;
  for (;;) {
    const request = createRequest(query, pageSize, continuationPoint);
    const page = getSingleResult((await sender.sendRequest(HistoryReadService, request)).results);
    const pageValues = decodePageValues(page).filter((value) => !isBoundingValue(value, query));
    values = values.concat(pageValues);
    continuationPoint = page.continuationPoint;
    emptyPageCount = pageValues.length === 0 ? emptyPageCount + 1 : 0;
    query.onProgress?.(Math.min(values.length, query.maxValueCount));

    const completion = getCompletion(query, page, values.length, emptyPageCount);
    if (completion === null) continue;
    if (hasContinuationPoint(page)) {
      await sendCleanupRequest(sender, HistoryReadService, {
        ...createRequest(query, pageSize, continuationPoint),
        releaseContinuationPoints: true,
      });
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
  page: HistoryReadResult,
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

function decodePageValues({ historyData }: HistoryReadResult): DataValue[] {
  if (historyData.body === null || historyData.body.length === 0) return [];
  const encodingId = NodeIds.HistoryData_Encoding_DefaultBinary;
  const decodedData = unpackExtensionObject(historyData, encodingId, decodeHistoryData);
  if (decodedData === null) {
    const message = `historyData with typeId ${historyData.typeId} is not valid HistoryData`;
    throw new ResponseMissingError('responseMalformed', message);
  }
  return decodedData.dataValues;
}

/** Some servers return bounding values although `returnBounds` is false. */
function isBoundingValue(value: DataValue, query: HistoryQuery): boolean {
  if (value.statusCode === StatusCodes.BadBoundNotFound) return true;
  const timeMs = value.sourceTimestampMs ?? value.serverTimestampMs;
  return timeMs !== null && (timeMs < query.startTimeMs || timeMs > query.endTimeMs);
}
