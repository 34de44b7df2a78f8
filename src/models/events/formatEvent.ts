import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

import { formatDate, formatTime } from '@/lib/formatTime';
import type { NodeId } from '@/opcua/builtInTypes';
import type { ConditionState, ServerEvent } from '@/opcua/serviceTypes';

/** The audit events of conditions (OPC 10000-9 §5.10), which some servers send without a message. */
const AUDIT_EVENT_TITLES: Record<NodeId, string | undefined> = {
  'i=2829': 'Audit record of a comment',
  'i=8944': 'Audit record of an acknowledgement',
  'i=8961': 'Audit record of a confirmation',
};

export function getEventTitle({ message, condition, eventTypeId }: ServerEvent): string {
  return (
    message.trim() ||
    condition?.conditionName ||
    (AUDIT_EVENT_TITLES[eventTypeId] ?? 'Event without a message')
  );
}

/** Returns the words for the states that the condition has, such as `Active` and `Acked`. */
export function listStateLabels({ active, acked, confirmed }: ConditionState): string[] {
  const labels: string[] = [];
  if (active !== null) labels.push(active ? 'Active' : 'Cleared');
  if (acked === false) labels.push('Unacknowledged');
  if (acked) labels.push(confirmed ? 'Confirmed' : 'Acked');
  return labels;
}

/** Stays short by giving up precision as the event gets older. */
export function formatEventTime(timeMs: number): string {
  if (isToday(timeMs)) return formatTime(timeMs);
  return isThisYear(timeMs) ? format(timeMs, 'd MMM HH:mm') : formatDate(timeMs);
}
