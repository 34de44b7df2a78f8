import { ServiceError } from '../errors';
import { decodeResponseHeader } from '../generated/decoders';
import { encodeRequestHeader } from '../generated/encoders';
import { NodeIds } from '../generated/NodeIds';
import { StatusCodes } from '../generated/StatusCodes';
import type { RequestHeader, ResponseHeader } from '../generated/types';
import { getStatusName, isBadStatus } from '../statusCodes';
import { BinaryReader } from './BinaryReader';
import { BinaryWriter } from './BinaryWriter';
import { DecodingError } from './DecodingError';
import { NULL_EXTENSION_OBJECT } from './extensionObject';
import { decodeNodeId, encodeNodeId } from './nodeIdCodec';
import type { ServiceCodec } from './ServiceCodec';

/**
 * Returns the encoding id, header and fields of a request (OPC 10000-6 §5.2.9), which replace the
 * content of `writer`. Throws a `ServiceError` with BadEncodingError when a value does not fit its type.
 */
export function encodeRequestMessage<Request>(
  service: ServiceCodec<Request, unknown>,
  header: Pick<RequestHeader, 'authenticationToken' | 'requestHandle' | 'timeoutHint'>,
  request: Request,
  writer = new BinaryWriter(),
): Uint8Array {
  writer.clearBytes();
  encodeNodeId(writer, service.requestEncodingId);
  encodeRequestHeader(writer, {
    timestamp: Date.now(),
    returnDiagnostics: 0,
    auditEntryId: null,
    additionalHeader: NULL_EXTENSION_OBJECT,
    ...header,
  });
  try {
    service.encodeRequest(writer, request);
  } catch (error) {
    const message = `${service.name} request cannot be encoded: ${String(error)}`;
    throw new ServiceError(StatusCodes.BadEncodingError, message);
  }
  return writer.toBytes();
}

/**
 * Throws a `ServiceError` for a ServiceFault or a Bad serviceResult, and a `DecodingError` for a
 * malformed message. The ByteStrings in the response are views of `bytes`.
 */
export function decodeResponseMessage<Response>(
  service: ServiceCodec<never, Response>,
  bytes: Uint8Array,
): { responseHeader: ResponseHeader; response: Response } {
  const reader = new BinaryReader(bytes);
  const encodingId = decodeNodeId(reader);
  const isFault = encodingId === NodeIds.ServiceFault_Encoding_DefaultBinary;
  if (!isFault && encodingId !== service.responseEncodingId) {
    throw new DecodingError(`encodingId ${encodingId} is not that of a ${service.name} response`);
  }
  const responseHeader = decodeResponseHeader(reader);
  const { serviceResult } = responseHeader;
  if (isFault || isBadStatus(serviceResult)) {
    const message = `${service.name} failed with serviceResult ${getStatusName(serviceResult)}`;
    throw new ServiceError(serviceResult, message);
  }
  return { responseHeader, response: service.decodeResponse(reader) };
}
