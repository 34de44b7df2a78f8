import type { ConnectionFailure } from './ConnectionFailure';
import { isRetryableFailure } from './retryRules';

function isRetried(changes: Partial<ConnectionFailure>) {
  return isRetryableFailure(
    { stage: 'endpoint', reason: 'endpointNotOffered', detail: '', timeMs: 0, ...changes },
    true,
  );
}

it('retries a server that lists no endpoints yet', () => {
  expect(isRetried({ reason: 'endpointNotOffered', offeredEndpoints: [] })).toBe(true);
});

it('does not retry a rejected user, although the previous login was accepted', () => {
  expect(isRetried({ reason: 'userRejected' })).toBe(false);
});

it('does not retry a server that cannot prove its identity', () => {
  expect(isRetried({ reason: 'serverIdentityMismatch' })).toBe(false);
});
