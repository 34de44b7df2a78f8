import type { AuthType } from '@/opcua/connectionTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import type { ConnectionFailure } from './ConnectionFailure';

/** These can end without any change on the phone, such as when the PLC starts to trust the app. */
const RETRYABLE_REASONS: readonly ConnectionFailure['reason'][] = [
  'noInterface',
  'interfaceDown',
  'noAddress',
  'hostNotFound',
  'hostUnreachable',
  'portRefused',
  'timeout',
  'aborted',
  'connectionClosed',
  'connectionLost',
  'protocolViolation',
  'tooManySessions',
  'clientCertificateRejected',
  'certificateTimeInvalid',
];

const TEMPORARY_STATUS_CODES: readonly (number | undefined)[] = [
  StatusCodes.BadOutOfMemory,
  StatusCodes.BadOutOfService,
  StatusCodes.BadResourceUnavailable,
  StatusCodes.BadSecureChannelClosed,
  StatusCodes.BadServerHalted,
  StatusCodes.BadServerNotConnected,
  StatusCodes.BadServerTooBusy,
  StatusCodes.BadSessionClosed,
  StatusCodes.BadSessionIdInvalid,
  StatusCodes.BadShutdown,
  StatusCodes.BadTimeout,
];

/** Whether connecting again with the same settings can succeed and cannot lock an account. */
export function isRetryableFailure(failure: ConnectionFailure, authType: AuthType): boolean {
  switch (failure.reason) {
    case 'endpointNotOffered':
      // A server that is still starting may list no endpoints.
      return failure.offeredEndpoints?.length === 0;
    case 'serviceRefused': {
      const mayBeWrongPassword = failure.stage === 'login' && authType === 'username';
      return !mayBeWrongPassword || TEMPORARY_STATUS_CODES.includes(failure.statusCode);
    }
    default:
      return RETRYABLE_REASONS.includes(failure.reason);
  }
}
