import type { OutcomeDescription } from '@/models/commandOutcome';
import { areValuesEqual } from '@/models/values/areValuesEqual';
import { formatValue } from '@/models/values/formatValue';
import { BuiltInType, type Variant } from '@/opcua/builtInTypes';
import { getStatusName } from '@/opcua/statusCodes';

import { formatWriteValue } from './writeInput';
import type { WriteOutcome, WriteRequest } from './writeOutcome';

/** A server adds its own locale to a LocalizedText, so only the text is compared. */
function matchesWrittenValue(readBack: Variant, written: Variant): boolean {
  return written.builtInType === BuiltInType.LocalizedText
    ? formatValue(readBack) === formatValue(written)
    : areValuesEqual(readBack.value, written.value);
}

function describeReadBack(
  { link, value }: WriteRequest,
  readBack: Variant | null,
): Omit<OutcomeDescription, 'title'> {
  if (readBack === null) {
    return { tone: 'warning', message: 'The value could not be read back afterwards.' };
  }
  const message = `Read back as ${formatWriteValue(link, readBack)}`;
  if (matchesWrittenValue(readBack, value)) return { tone: 'success', message };
  return {
    tone: 'warning',
    message: `${message}, not ${formatWriteValue(link, value)}. The PLC has changed the value, or has not applied it yet.`,
  };
}

/** Returns the text for users that says what happened to a write. */
export function describeWriteOutcome(
  request: WriteRequest,
  outcome: WriteOutcome,
): OutcomeDescription {
  switch (outcome.kind) {
    case 'written':
      return {
        title: `Written: ${getStatusName(outcome.statusCode)}`,
        ...describeReadBack(request, outcome.readBack),
      };
    case 'refused':
      return {
        tone: 'danger',
        title: getStatusName(outcome.statusCode),
        message: 'The server refused the write. The tag keeps its old value.',
      };
    case 'elementRefused':
      return {
        tone: 'danger',
        title: getStatusName(outcome.statusCode),
        message: 'The server refused to write a single element. The array keeps its old values.',
      };
    case 'unknown':
      return {
        tone: 'warning',
        title: 'Outcome unknown',
        message: `${outcome.cause} The value may have been written, and the app will not send it again. Check the tag before you write again.`,
      };
    case 'notSent':
      return {
        tone: 'danger',
        title: 'Not sent',
        message: `${outcome.cause} Nothing was written.`,
      };
    case 'nodeChanged':
      return {
        tone: 'danger',
        title: 'Not sent',
        message:
          'The tag’s node has changed on the server. Re-link the tag before you write to it.',
      };
  }
}
