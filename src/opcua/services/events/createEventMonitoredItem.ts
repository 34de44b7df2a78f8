import type { NodeId, StatusCode } from '../../builtInTypes';
import { packExtensionObject } from '../../encoding/extensionObject';
import { ServiceError } from '../../errors';
import { encodeEventFilter } from '../../generated/encoders';
import { MonitoringMode, TimestampsToReturn } from '../../generated/enumerations';
import { NodeIds } from '../../generated/NodeIds';
import { CreateMonitoredItemsService } from '../../generated/services';
import { StatusCodes } from '../../generated/StatusCodes';
import type { MonitoredItemCreateRequest, SimpleAttributeOperand } from '../../generated/types';
import { AttributeId } from '../../serviceTypes';
import { getStatusName, isBadStatus } from '../../statusCodes';
import { getSingleResult } from '../operationResults';
import { createReadValueId } from '../read';
import type { RequestSender } from '../RequestSender';
import { BASE_SELECT_CLAUSES, CONDITION_SELECT_CLAUSES } from './eventFields';

const REQUESTED_QUEUE_SIZE = 10_000;

/** How a server without Alarms and Conditions may refuse the condition fields. */
const FILTER_FAULTS = new Set<StatusCode>([
  StatusCodes.BadEventFilterInvalid,
  StatusCodes.BadMonitoredItemFilterInvalid,
  StatusCodes.BadMonitoredItemFilterUnsupported,
  StatusCodes.BadTypeDefinitionInvalid,
]);

/** Monitors all events of `notifierId`, and throws a `ServiceError` if the server refuses. */
export async function createEventMonitoredItem(
  sender: RequestSender,
  subscriptionId: number,
  notifierId: NodeId,
): Promise<void> {
  async function createItem(selectClauses: SimpleAttributeOperand[]): Promise<StatusCode> {
    const response = await sender.sendRequest(CreateMonitoredItemsService, {
      subscriptionId,
      timestampsToReturn: TimestampsToReturn.Both,
      itemsToCreate: [createItemRequest(notifierId, selectClauses)],
    });
    return getSingleResult(response.results).statusCode;
  }

  let statusCode = await createItem([...BASE_SELECT_CLAUSES, ...CONDITION_SELECT_CLAUSES]);
  if (FILTER_FAULTS.has(statusCode)) statusCode = await createItem(BASE_SELECT_CLAUSES);
  if (isBadStatus(statusCode)) {
    const message = `monitoring notifierId ${notifierId} failed with ${getStatusName(statusCode)}`;
    throw new ServiceError(statusCode, message);
  }
}

function createItemRequest(
  notifierId: NodeId,
  selectClauses: SimpleAttributeOperand[],
): MonitoredItemCreateRequest {
  return {
    itemToMonitor: createReadValueId({
      nodeId: notifierId,
      attributeId: AttributeId.EventNotifier,
    }),
    monitoringMode: MonitoringMode.Reporting,
    requestedParameters: {
      clientHandle: 1,
      samplingInterval: 0,
      filter: packExtensionObject(NodeIds.EventFilter_Encoding_DefaultBinary, encodeEventFilter, {
        selectClauses,
        whereClause: { elements: [] },
      }),
      queueSize: REQUESTED_QUEUE_SIZE,
      discardOldest: true,
    },
  };
}
