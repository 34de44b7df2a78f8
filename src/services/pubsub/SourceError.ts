import { PubSubTransportError } from '@/pubsub/PubSubTransport';
import type { SourceFailure, SourceFailureReason } from '@/stores/pubSubStore';

/** A source cannot be opened, for a reason that its transport does not know. */
export class SourceError extends Error {
  override readonly name = 'SourceError';

  constructor(readonly failure: SourceFailure) {
    super(`source failed with reason ${failure.reason}`);
  }
}

/** Retrying these cannot succeed without the user, and a repeated login can lock the account. */
const PERMANENT_REASONS: SourceFailureReason[] = [
  'addressInvalid',
  'brokerUntrusted',
  'certificateChanged',
  'keysMissing',
  'loginRejected',
  'passwordMissing',
  'passwordUnencrypted',
  'subscriptionRejected',
  'tlsVerificationFailed',
];

export function isRetryable({ reason }: SourceFailure): boolean {
  return !PERMANENT_REASONS.includes(reason);
}

export function getSourceFailure(error: unknown): SourceFailure {
  if (error instanceof SourceError) return error.failure;
  return { reason: error instanceof PubSubTransportError ? error.reason : 'unknown' };
}
