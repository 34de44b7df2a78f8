import { UserError } from '@/lib/UserError';
import { TcpError, type TcpErrorReason } from '@/platform/tcp';

import type { StatusCode } from '../builtInTypes';
import type { AuthType } from '../connectionTypes';
import {
  ChannelError,
  ConnectError,
  type ConnectErrorDetails,
  type ConnectErrorReason,
  type ConnectStage,
  ResponseMissingError,
  ServiceError,
} from '../errors';
import { getStatusName } from '../statusCodes';

/** What a connect has learned so far. Each step updates it, so that a failure can be explained. */
export interface ConnectProgress extends Omit<ConnectErrorDetails, 'reason' | 'statusCode'> {
  hasSentClientCertificate?: boolean;
  /** Set from sending ActivateSession until the server has accepted it. */
  pendingAuthType?: AuthType;
}

const REASONS_BY_TCP_REASON: Partial<Record<TcpErrorReason, ConnectErrorReason>> = {
  refused: 'portRefused',
  timeout: 'timeout',
  unreachable: 'hostUnreachable',
  hostNotFound: 'hostNotFound',
  aborted: 'aborted',
};

const REASONS_BY_STATUS_NAME: Record<string, ConnectErrorReason> = {
  BadCertificateTimeInvalid: 'certificateTimeInvalid',
  BadCertificateIssuerTimeInvalid: 'certificateTimeInvalid',
  BadInvalidTimestamp: 'certificateTimeInvalid',
  BadTooManySessions: 'tooManySessions',
  BadMaxConnectionsReached: 'tooManySessions',
  BadTcpServerTooBusy: 'tooManySessions',
  BadUserAccessDenied: 'userRejected',
  BadIdentityTokenInvalid: 'userRejected',
  BadIdentityTokenRejected: 'userRejected',
  BadUserSignatureInvalid: 'userRejected',
};

/** The reasons that belong to one stage, whichever step reveals them. */
const STAGES_BY_REASON: Partial<Record<ConnectErrorReason, ConnectStage>> = {
  hostNotFound: 'network',
  hostUnreachable: 'network',
  passwordUnencrypted: 'login',
  serverCertificateInvalid: 'certificate',
  serverCertificateUntrusted: 'certificate',
  serverIdentityMismatch: 'certificate',
  clientCertificateRejected: 'certificate',
  certificateTimeInvalid: 'certificate',
};

/** Some servers refuse a password in these ways instead of with a status that names the user. */
const POSSIBLE_REFUSAL_REASONS: readonly ConnectErrorReason[] = [
  'connectionClosed',
  'serviceRefused',
  'timeout',
];

function getStatusReason(statusCode: StatusCode, progress: ConnectProgress): ConnectErrorReason {
  const statusName = getStatusName(statusCode);
  const knownReason = REASONS_BY_STATUS_NAME[statusName];
  if (knownReason) return knownReason;

  // The remaining codes do not name a credential, so they refer to the last one that fits.
  const isCertificateStatus = statusName.startsWith('BadCertificate');
  if (!isCertificateStatus && statusName !== 'BadSecurityChecksFailed') return 'serviceRefused';
  const { pendingAuthType, hasSentClientCertificate } = progress;
  if (
    pendingAuthType === 'certificate' ||
    (pendingAuthType === 'username' && !isCertificateStatus)
  ) {
    return 'userRejected';
  }
  return hasSentClientCertificate ? 'clientCertificateRejected' : 'serviceRefused';
}

function getErrorReason(error: unknown, progress: ConnectProgress): ConnectErrorReason {
  if (error instanceof TcpError) return REASONS_BY_TCP_REASON[error.reason] ?? 'connectionClosed';
  // Only `parseEndpointUrl` throws one.
  if (error instanceof UserError) return 'hostNotFound';
  if (error instanceof ResponseMissingError && error.reason === 'timeout') return 'timeout';
  if (!(error instanceof ChannelError)) return 'protocolViolation';
  // Some servers answer an untrusted client certificate only by closing the socket.
  const isSilentRejection = error.reason === 'connectionClosed' && progress.stage === 'certificate';
  return isSilentRejection ? 'clientCertificateRejected' : error.reason;
}

export function toConnectError(thrownError: unknown, progress: ConnectProgress): ConnectError {
  // A request on a channel that has ended fails with the reason as its cause.
  const error = ((thrownError as Error).cause ?? thrownError) as Error;
  const statusCode =
    error instanceof ServiceError || error instanceof ChannelError ? error.statusCode : undefined;
  const observedReason =
    statusCode === undefined
      ? getErrorReason(error, progress)
      : getStatusReason(statusCode, progress);
  const mayBeWrongPassword =
    progress.pendingAuthType === 'username' && POSSIBLE_REFUSAL_REASONS.includes(observedReason);
  const reason = mayBeWrongPassword ? 'passwordUnconfirmed' : observedReason;
  const stage = STAGES_BY_REASON[reason] ?? (error instanceof TcpError ? 'tcp' : progress.stage);
  const { serverCertificate, offeredEndpoints, clockOffsetMs } = progress;
  return new ConnectError(
    { stage, reason, statusCode, serverCertificate, offeredEndpoints, clockOffsetMs },
    error.message,
  );
}
