import type { CommandOutcome, OutcomeDescription } from '@/models/commandOutcome';
import type { Variant } from '@/opcua/builtInTypes';
import type { MethodOutcome } from '@/opcua/serviceTypes';
import { getStatusName } from '@/opcua/statusCodes';

import type { MethodSignature } from './methodSignature';

export interface CallRequest {
  signature: MethodSignature;
  /** One for each input argument. */
  inputValues: Variant[];
}

export interface CallResult {
  request: CallRequest;
  /** When the user confirmed the call. */
  timeMs: number;
  outcome: CommandOutcome;
  /** Absent unless the server returned a result for the method. */
  response?: MethodOutcome;
}

/** Returns the text for users that says what happened to a call. */
export function describeCallOutcome(outcome: CommandOutcome): OutcomeDescription {
  switch (outcome.kind) {
    case 'accepted':
      return {
        tone: 'success',
        title: `Called: ${getStatusName(outcome.statusCode)}`,
        message: 'The server accepted the call.',
      };
    case 'refused':
      return {
        tone: 'danger',
        title: getStatusName(outcome.statusCode),
        message: 'The server refused the call, or the method failed.',
      };
    case 'unknown':
      return {
        tone: 'warning',
        title: 'Outcome unknown',
        message: `${outcome.cause} The method may have run, and the app will not call it again. Check the equipment before you repeat the call.`,
      };
    case 'notSent':
      return {
        tone: 'danger',
        title: 'Not sent',
        message: `${outcome.cause} The method was not called.`,
      };
  }
}
