import type { StatusCode } from './builtInTypes';
import type { Endpoint, ServerCertificate } from './connectionTypes';

/** The request was not sent, because the client has no active session. */
export class NotConnectedError extends Error {
  override readonly name = 'NotConnectedError';
}

/** The whole request was refused, so none of its operations was executed. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';

  constructor(
    readonly statusCode: StatusCode,
    message: string,
  ) {
    super(message);
  }
}

/** The request was sent but no usable response arrived. A write or call may have been executed. */
export class ResponseMissingError extends Error {
  override readonly name = 'ResponseMissingError';

  constructor(
    readonly reason: 'timeout' | 'connectionLost' | 'responseTooLarge' | 'responseMalformed',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export type ConnectStage = 'network' | 'tcp' | 'endpoint' | 'certificate' | 'login';

export type ConnectErrorReason =
  | 'aborted'
  | 'timeout'
  | 'connectionClosed'
  | 'protocolViolation'
  | 'hostNotFound'
  | 'hostUnreachable'
  | 'portRefused'
  | 'endpointNotOffered'
  | 'authTypeNotOffered'
  | 'serverCertificateUntrusted'
  | 'serverCertificateInvalid'
  | 'serverIdentityMismatch'
  | 'clientCertificateRejected'
  | 'certificateTimeInvalid'
  | 'passwordUnencrypted'
  | 'passwordUnconfirmed'
  | 'userRejected'
  | 'tooManySessions'
  | 'serviceRefused';

/** The reason why a connection ended or cannot be used. `statusCode` is set if the server sent one. */
export class ChannelError extends Error {
  override readonly name = 'ChannelError';

  constructor(
    readonly reason: ConnectErrorReason,
    message: string,
    readonly statusCode?: StatusCode,
  ) {
    super(message);
  }
}

export interface ConnectErrorDetails {
  stage: ConnectStage;
  reason: ConnectErrorReason;
  statusCode?: StatusCode;
  /** Set once the endpoint is selected. */
  serverCertificate?: ServerCertificate | null;
  /** Set once GetEndpoints has succeeded. */
  offeredEndpoints?: Endpoint[];
  /** The server's clock minus the device's clock, from the GetEndpoints response header. */
  clockOffsetMs?: number;
}

export class ConnectError extends Error {
  override readonly name = 'ConnectError';

  constructor(
    readonly details: ConnectErrorDetails,
    message: string,
  ) {
    super(message);
  }
}
