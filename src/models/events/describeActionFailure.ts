import type { CommandFailure, OutcomeDescription } from '@/models/commandOutcome';
import type { StatusCode } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { getStatusName } from '@/opcua/statusCodes';

const REFUSAL_MESSAGES: Record<StatusCode, string | undefined> = {
  [StatusCodes.BadUserAccessDenied]: 'This user may not handle alarms on this server.',
  [StatusCodes.BadEventIdUnknown]: 'The server no longer knows this event of the alarm.',
  [StatusCodes.BadConditionBranchAlreadyAcked]: 'The alarm has already been acknowledged.',
  [StatusCodes.BadConditionBranchAlreadyConfirmed]: 'The alarm has already been confirmed.',
};

/** Returns the text for users that says why an Acknowledge or Confirm did not succeed. */
export function describeActionFailure(failure: CommandFailure): OutcomeDescription {
  switch (failure.kind) {
    case 'refused':
      return {
        tone: 'danger',
        title: getStatusName(failure.statusCode),
        message: REFUSAL_MESSAGES[failure.statusCode] ?? 'The server refused the request.',
      };
    case 'unknown':
      return {
        tone: 'warning',
        title: 'Outcome unknown',
        message: `${failure.cause} The app will not send the request again. The list shows the alarm’s state as soon as the server reports it.`,
      };
    case 'notSent':
      return { tone: 'danger', title: 'Not sent', message: failure.cause };
  }
}
