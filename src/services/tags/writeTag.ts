import { UserError } from '@/lib/UserError';
import { getErrorOutcome, getStatusOutcome, MAX_PREPARATION_MS } from '@/models/commandOutcome';
import { describeRequestError } from '@/models/describeRequestError';
import type { WriteOutcome, WriteRequest } from '@/models/tags/writeOutcome';
import { formatValue } from '@/models/values/formatValue';
import type { StatusCode, Variant } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type { WriteItem } from '@/opcua/serviceTypes';
import { isBadStatus, isGoodStatus } from '@/opcua/statusCodes';
import { readValue } from '@/services/nodes/readAttributes';
import { resolveStoredNodes } from '@/services/nodes/resolveStoredNodes';

const INDEX_RANGE_REFUSAL_CODES: readonly StatusCode[] = [
  StatusCodes.BadWriteNotSupported,
  StatusCodes.BadIndexRangeInvalid,
  StatusCodes.BadNotSupported,
  StatusCodes.BadNotImplemented,
  StatusCodes.BadTypeMismatch,
];

/** The decoder substitutes it for bytes that are not UTF-8, which then cannot be written back. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** A download to the PLC can reassign NodeIds without ending the session. */
async function isLinkCurrent({ link, namespaceUris, storedNode }: WriteRequest): Promise<boolean> {
  const [resolution] = await resolveStoredNodes(link.session, namespaceUris, [storedNode]);
  return resolution?.state === 'resolved' && resolution.nodeId === link.nodeId;
}

async function createWriteItem(request: WriteRequest): Promise<WriteItem> {
  const { link, value, elementIndex } = request;
  const { nodeId } = link;
  if (elementIndex === undefined) return { nodeId, value };
  const newElements = [value.value].flat();
  if (!request.rewritesArray) {
    return { nodeId, value: { ...value, value: newElements }, indexRange: String(elementIndex) };
  }

  const current = await readValue(link.session.client, nodeId);
  const isUsable = isGoodStatus(current.statusCode) && current.builtInType === value.builtInType;
  if (!isUsable || !Array.isArray(current.value) || elementIndex >= current.value.length) {
    throw new UserError('The other elements of the array could not be read reliably.');
  }
  const elements = [...current.value];
  elements.splice(elementIndex, 1, ...newElements);
  const array = { ...value, value: elements };
  if (formatValue(array).includes(REPLACEMENT_CHARACTER)) {
    throw new UserError(
      'Another element holds text that is not UTF-8, which a rewrite would change.',
    );
  }
  return { nodeId, value: array };
}

async function readWrittenValue({ link, elementIndex }: WriteRequest): Promise<Variant | null> {
  const dataValue = await readValue(link.session.client, link.nodeId).catch(() => null);
  if (dataValue === null || isBadStatus(dataValue.statusCode)) return null;
  if (elementIndex === undefined) return dataValue;
  const element = Array.isArray(dataValue.value) ? dataValue.value[elementIndex] : undefined;
  return element === undefined ? null : { builtInType: dataValue.builtInType, value: element };
}

async function sendWrite(request: WriteRequest, item: WriteItem): Promise<WriteOutcome> {
  const { client } = request.link.session;
  const outcome = await client.write(item).then(getStatusOutcome, getErrorOutcome);
  if (outcome.kind === 'accepted') {
    return { ...outcome, kind: 'written', readBack: await readWrittenValue(request) };
  }
  const isIndexRangeRefused =
    outcome.kind === 'refused' &&
    item.indexRange !== undefined &&
    INDEX_RANGE_REFUSAL_CODES.includes(outcome.statusCode);
  return isIndexRangeRefused ? { ...outcome, kind: 'elementRefused' } : outcome;
}

/** Verifies the node, sends at most one Write, and reads the value back. Never rejects. */
export async function writeTag(request: WriteRequest): Promise<WriteOutcome> {
  const deadlineMs = performance.now() + MAX_PREPARATION_MS;
  let item: WriteItem;
  try {
    if (!(await isLinkCurrent(request))) return { kind: 'nodeChanged' };
    item = await createWriteItem(request);
  } catch (error) {
    return { kind: 'notSent', cause: describeRequestError(error) };
  }
  if (performance.now() > deadlineMs) {
    return { kind: 'notSent', cause: 'The server took too long to confirm the tag’s address.' };
  }
  return sendWrite(request, item);
}
