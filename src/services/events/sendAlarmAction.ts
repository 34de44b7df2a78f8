import { type CommandOutcome, getErrorOutcome, getStatusOutcome } from '@/models/commandOutcome';
import type { AlarmAction, EventRecord } from '@/models/events/eventRecord';

/** Acknowledges or confirms exactly the event of `record`, with one request. Never rejects. */
export async function sendAlarmAction(
  action: AlarmAction,
  { session, condition, eventId }: EventRecord,
  comment: string,
): Promise<CommandOutcome> {
  if (!session || !condition) return { kind: 'notSent', cause: 'The alarm is not up to date.' };
  const methodName = action === 'acknowledge' ? 'acknowledgeCondition' : 'confirmCondition';
  const request = { conditionId: condition.conditionId, eventId, comment: comment.trim() };
  return session.client[methodName](request).then(getStatusOutcome, getErrorOutcome);
}
