import { BuiltInType, type DataValue, type NodeId, type QualifiedName } from '../builtInTypes';
import type { BinaryWriter } from '../encoding/BinaryWriter';
import type { ServiceCodec } from '../encoding/ServiceCodec';
import { encodeReadValueId } from '../generated/encoders';
import { TimestampsToReturn } from '../generated/enumerations';
import { ReadService } from '../generated/services';
import type { ReadResponse, ReadValueId } from '../generated/types';
import { AttributeId, type ReadItem } from '../serviceTypes';
import { RequestBatcher } from './RequestBatcher';
import type { RequestSender } from './RequestSender';

/** The null name selects the channel's encoding, which is binary. */
export const DEFAULT_DATA_ENCODING: QualifiedName = { namespaceIndex: 0, name: '' };

export function createReadValueId({ nodeId, attributeId }: ReadItem): ReadValueId {
  return { nodeId, attributeId, indexRange: null, dataEncoding: DEFAULT_DATA_ENCODING };
}

/** Keeps the bytes of each Value item: polls repeat them, and encoding costs more than decoding. */
function createCachingReadService(): ServiceCodec<
  { nodesToRead: readonly ReadItem[] },
  ReadResponse
> {
  const encodedItems = new Map<NodeId, Uint8Array>();

  function encodeItem(writer: BinaryWriter, item: ReadItem): void {
    const isValueItem = item.attributeId === AttributeId.Value;
    const encodedItem = isValueItem && encodedItems.get(item.nodeId);
    if (encodedItem) return writer.writeBytes(encodedItem);
    const startOffset = writer.byteLength;
    encodeReadValueId(writer, createReadValueId(item));
    if (isValueItem) encodedItems.set(item.nodeId, writer.toBytes().slice(startOffset));
  }

  return {
    ...ReadService,
    encodeRequest(writer, { nodesToRead }) {
      writer.writeDouble(0); // maxAge
      writer.writeInt32(TimestampsToReturn.Source);
      writer.writeArray(nodesToRead, encodeItem);
    },
  };
}

/** The Read service (OPC 10000-4 §5.11.2). */
export function createReadBatcher(sender: RequestSender): RequestBatcher<ReadItem, DataValue> {
  const readService = createCachingReadService();
  return new RequestBatcher<ReadItem, DataValue>({
    operationLimit: sender.operationLimits.maxNodesPerRead,
    // More than one, so that a read of a slow device behind a gateway does not delay the others.
    maxConcurrentBatchCount: 4,
    async sendBatch(items) {
      const response = await sender.sendRequest(readService, { nodesToRead: items });
      return response.results;
    },
    createBadResult: (statusCode) => ({
      builtInType: BuiltInType.Null,
      value: null,
      statusCode,
      sourceTimestampMs: null,
      serverTimestampMs: null,
    }),
  });
}
