import type { AlarmAction } from '@/models/events/eventRecord';

export const ALARM_ACTION_TEXTS: Record<AlarmAction, { label: string; successMessage: string }> = {
  acknowledge: { label: 'Acknowledge', successMessage: 'The server accepted the acknowledgement' },
  confirm: { label: 'Confirm', successMessage: 'The server accepted the confirmation' },
};
