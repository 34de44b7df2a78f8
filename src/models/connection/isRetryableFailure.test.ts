import { StatusCodes } from '@/opcua/generated/StatusCodes';

import type { ConnectionFailure } from './ConnectionFailure';
import { isRetryableFailure } from './isRetryableFailure';

const REFUSED_LOGIN: ConnectionFailure = {
  stage: 'login',
  reason: 'serviceRefused',
  detail: '',
  timeMs: 0,
};

it('does not retry a password that was refused with an unusual status', () => {
  expect(
    isRetryableFailure({ ...REFUSED_LOGIN, statusCode: StatusCodes.BadLocked }, 'username'),
  ).toBe(false);
});

it('retries an anonymous login that was refused with an unusual status', () => {
  expect(
    isRetryableFailure({ ...REFUSED_LOGIN, statusCode: StatusCodes.BadLocked }, 'anonymous'),
  ).toBe(true);
});

it('retries a password while the server is halted', () => {
  expect(
    isRetryableFailure({ ...REFUSED_LOGIN, statusCode: StatusCodes.BadServerHalted }, 'username'),
  ).toBe(true);
});

it('does not retry a server that cannot prove its identity', () => {
  expect(
    isRetryableFailure({ ...REFUSED_LOGIN, reason: 'serverIdentityMismatch' }, 'anonymous'),
  ).toBe(false);
});
