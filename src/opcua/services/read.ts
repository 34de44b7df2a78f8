import { BuiltInType, type DataValue, type QualifiedName } from '../builtInTypes';
import { TimestampsToReturn } from '../generated/enumerations';
import { ReadService } from '../generated/services';
import type { ReadValueId } from '../generated/types';
import type { ReadItem } from '../serviceTypes';
import { RequestBatcher } from './RequestBatcher';
import type { RequestSender } from './RequestSender';

/** The null name selects the channel's encoding, which is binary. */
export const DEFAULT_DATA_ENCODING: QualifiedName = { namespaceIndex: 0, name: '' };

export function createReadValueId({ nodeId, attributeId }: ReadItem): ReadValueId {
  return { nodeId, attributeId, indexRange: null, dataEncoding: DEFAULT_DATA_ENCODING };
}

/** The Read service (OPC 10000-4 §5.11.2). */
export function createReadBatcher(sender: RequestSender): RequestBatcher<ReadItem, DataValue> {
  return new RequestBatcher<ReadItem, DataValue>({
    operationLimit: sender.operationLimits.maxNodesPerRead,
    // More than one, so that a read of a slow device behind a gateway does not delay the others.
    maxConcurrentBatchCount: 4,
    async sendBatch(items) {
      const response = await sender.sendRequest(ReadService, {
        maxAge: 0,
        timestampsToReturn: TimestampsToReturn.Both,
        nodesToRead: items.map(createReadValueId),
      });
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
