import { getUserMessage } from '@/lib/UserError';
import { NotConnectedError, ResponseMissingError, ServiceError } from '@/opcua/errors';
import { getStatusName } from '@/opcua/statusCodes';

const RESPONSE_MISSING_MESSAGES: Record<ResponseMissingError['reason'], string> = {
  timeout: 'The server did not answer in time.',
  connectionLost: 'The connection was lost before the server answered.',
  responseTooLarge: 'The server sent more data than the app accepts.',
  responseMalformed: 'The server’s answer could not be read.',
};

/** Returns the text for users that names why an OPC UA request failed. */
export function describeRequestError(error: unknown): string {
  if (error instanceof NotConnectedError) return 'The server is not connected.';
  if (error instanceof ResponseMissingError) return RESPONSE_MISSING_MESSAGES[error.reason];
  if (error instanceof ServiceError) {
    return `The server refused the request: ${getStatusName(error.statusCode)}.`;
  }
  return getUserMessage(error, 'The request failed.');
}
