import { UserError } from '@/lib/UserError';
import type { ConnectionFailure, LocalFailureReason } from '@/models/connection/ConnectionFailure';
import { ConnectError } from '@/opcua/errors';

const NETWORK_STAGE_REASONS: readonly LocalFailureReason[] = [
  'noInterface',
  'interfaceDown',
  'noAddress',
];

/** Ends an attempt before the client is called. */
export class LocalConnectError extends Error {
  override readonly name = 'LocalConnectError';

  constructor(
    readonly reason: LocalFailureReason,
    message: string,
  ) {
    super(message);
  }
}

export function createLocalFailure(reason: LocalFailureReason, detail: string): ConnectionFailure {
  const stage = NETWORK_STAGE_REASONS.includes(reason) ? 'network' : null;
  return { reason, stage, detail, timeMs: Date.now() };
}

export function toConnectionFailure(error: unknown): ConnectionFailure {
  if (error instanceof ConnectError) {
    return { ...error.details, detail: error.message, timeMs: Date.now() };
  }
  if (error instanceof LocalConnectError) return createLocalFailure(error.reason, error.message);
  // Before the client is called, an attempt only parses the address and loads the credentials.
  return error instanceof UserError
    ? createLocalFailure('addressInvalid', error.message)
    : createLocalFailure('credentialsUnavailable', String(error));
}
