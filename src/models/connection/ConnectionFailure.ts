import type { TrustedServer } from '@/models/records/certificates';
import type { ConnectErrorDetails, ConnectErrorReason, ConnectStage } from '@/opcua/errors';

/** The causes that the app detects itself, in addition to those of the client. */
export type LocalFailureReason =
  | 'addressInvalid'
  | 'noInterface'
  | 'interfaceDown'
  | 'noAddress'
  | 'connectionLost'
  | 'serverCertificateChanged'
  | 'passwordMissing'
  | 'clientKeyMissing'
  | 'userKeyMissing'
  | 'credentialsUnavailable';

export interface ConnectionFailure extends Omit<ConnectErrorDetails, 'reason' | 'stage'> {
  reason: ConnectErrorReason | LocalFailureReason;
  /** Every earlier stage succeeded. `null` when the failure is not a step of connecting. */
  stage: ConnectStage | null;
  /** The technical message of the underlying error. */
  detail: string;
  /** Milliseconds since the Unix epoch. */
  timeMs: number;
  /** The record that the presented certificate differs from, for `serverCertificateChanged`. */
  trustedServer?: TrustedServer;
}
