import { base64 } from '@scure/base';

import { BuiltInType, type NodeId, type StatusCode } from '../builtInTypes';
import type { ServiceCodec } from '../encoding/ServiceCodec';
import { ResponseMissingError, ServiceError } from '../errors';
import { CallService, WriteService } from '../generated/services';
import { StatusCodes } from '../generated/StatusCodes';
import {
  AttributeId,
  type ConditionAction,
  type MethodCall,
  type MethodOutcome,
  type WriteItem,
} from '../serviceTypes';
import { getSingleResult } from './operationResults';
import type { RequestSender } from './RequestSender';

/** Faults that a server can report after it has executed the operation. */
const UNKNOWN_OUTCOME_REASONS = new Map<StatusCode, ResponseMissingError['reason']>([
  [StatusCodes.BadTimeout, 'timeout'],
  [StatusCodes.BadRequestTimeout, 'timeout'],
  [StatusCodes.BadResponseTooLarge, 'responseTooLarge'],
  [StatusCodes.BadEncodingLimitsExceeded, 'responseTooLarge'],
]);

/** Sends one operation that may move equipment, exactly once. */
async function sendCommand<Request, Result>(
  sender: RequestSender,
  service: ServiceCodec<Request, { results: Result[] }>,
  request: Request,
): Promise<Result> {
  try {
    const response = await sender.sendRequest(service, request);
    return getSingleResult(response.results);
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    const reason = UNKNOWN_OUTCOME_REASONS.get(error.statusCode);
    throw reason ? new ResponseMissingError(reason, error.message) : error;
  }
}

/** The Write service (OPC 10000-4 §5.11.4). Many servers refuse a status or a timestamp. */
export function writeValue(sender: RequestSender, item: WriteItem): Promise<StatusCode> {
  const nodeToWrite = {
    nodeId: item.nodeId,
    attributeId: AttributeId.Value,
    indexRange: item.indexRange ?? null,
    value: {
      ...item.value,
      statusCode: StatusCodes.Good,
      sourceTimestampMs: null,
      serverTimestampMs: null,
    },
  };
  return sendCommand(sender, WriteService, { nodesToWrite: [nodeToWrite] });
}

/** The Call service (OPC 10000-4 §5.12.2). */
export async function callMethod(
  sender: RequestSender,
  methodCall: MethodCall,
): Promise<MethodOutcome> {
  const { statusCode, inputArgumentResults, outputArguments } = await sendCommand(
    sender,
    CallService,
    { methodsToCall: [{ ...methodCall, inputArguments: [...methodCall.inputArguments] }] },
  );
  return { statusCode, inputArgumentResults, outputArguments };
}

/**
 * Calls Acknowledge or Confirm (OPC 10000-9 §5.7.3, §5.7.4). `methodId` is the method of the type,
 * which also works when the server does not expose the condition as a node.
 */
export async function callConditionMethod(
  sender: RequestSender,
  methodId: NodeId,
  { conditionId, eventId, comment }: ConditionAction,
): Promise<StatusCode> {
  const inputArguments = [
    { builtInType: BuiltInType.ByteString, value: base64.decode(eventId) },
    // A null text leaves the condition's previous comment unchanged.
    { builtInType: BuiltInType.LocalizedText, value: { locale: null, text: comment || null } },
  ];
  const outcome = await callMethod(sender, { objectId: conditionId, methodId, inputArguments });
  return outcome.statusCode;
}
