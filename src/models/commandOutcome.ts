import type { StatusCode } from '@/opcua/builtInTypes';
import { NotConnectedError, ServiceError } from '@/opcua/errors';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { getStatusName, isBadStatus, isGoodStatus } from '@/opcua/statusCodes';

import { describeRequestError } from './describeRequestError';

/** A command that would leave later than this after its confirmation is dropped, not delayed. */
export const MAX_PREPARATION_MS = 5_000;

/** A server reports these when a device behind it does not answer, or a handler fails midway. */
const UNKNOWN_OUTCOME_STATUS_CODES: readonly StatusCode[] = [
  StatusCodes.BadTimeout,
  StatusCodes.BadRequestTimeout,
  StatusCodes.BadCommunicationError,
  StatusCodes.BadInternalError,
  StatusCodes.BadUnexpectedError,
];

/** Each `cause` is text for users. */
export type CommandFailure =
  | { kind: 'refused'; statusCode: StatusCode }
  /** The command was sent, and may or may not have been executed. */
  | { kind: 'unknown'; cause: string }
  | { kind: 'notSent'; cause: string };

/** What happened to a write, a method call or an alarm action. */
export type CommandOutcome = { kind: 'accepted'; statusCode: StatusCode } | CommandFailure;

export interface OutcomeDescription {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  message: string;
}

export function getStatusOutcome(statusCode: StatusCode): CommandOutcome {
  if (isGoodStatus(statusCode)) return { kind: 'accepted', statusCode };
  if (!isBadStatus(statusCode) || UNKNOWN_OUTCOME_STATUS_CODES.includes(statusCode)) {
    return { kind: 'unknown', cause: `The server answered ${getStatusName(statusCode)}.` };
  }
  return { kind: 'refused', statusCode };
}

/** `error` is the rejection of the request that carried the command. */
export function getErrorOutcome(error: unknown): CommandOutcome {
  if (error instanceof ServiceError) return getStatusOutcome(error.statusCode);
  const kind = error instanceof NotConnectedError ? 'notSent' : 'unknown';
  return { kind, cause: describeRequestError(error) };
}
