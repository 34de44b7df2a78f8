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
  'serviceRefused',
  'tooManySessions',
  'clientCertificateRejected',
  'certificateTimeInvalid',
];

/** Whether connecting again with the same settings can succeed and cannot lock an account. */
export function isRetryableFailure(failure: ConnectionFailure, wasLoginAccepted: boolean): boolean {
  switch (failure.reason) {
    case 'endpointNotOffered':
      // A server that is still starting may list no endpoints.
      return failure.offeredEndpoints?.length === 0;
    case 'passwordUnconfirmed':
      // After a login that the server accepted, the likely cause is a link fault.
      return wasLoginAccepted;
    default:
      return RETRYABLE_REASONS.includes(failure.reason);
  }
}

/** Whether the server may have counted the attempt towards an account lockout. */
export function isLoginFailure({ reason }: ConnectionFailure): boolean {
  return reason === 'userRejected' || reason === 'passwordUnconfirmed';
}
