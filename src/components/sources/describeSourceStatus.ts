import type { Tone } from '@/components/ui/tone';
import type { SourceStatus } from '@/stores/pubSubStore';

export interface StatusDescription {
  tone: Tone;
  label: string;
}

const STATUS_DESCRIPTIONS: Record<SourceStatus['state'], StatusDescription> = {
  stopped: { tone: 'neutral', label: 'Stopped' },
  connecting: { tone: 'info', label: 'Connecting' },
  listening: { tone: 'info', label: 'Waiting for data' },
  receiving: { tone: 'success', label: 'Receiving' },
  reconnecting: { tone: 'warning', label: 'Reconnecting' },
  error: { tone: 'danger', label: 'Error' },
};

export function describeSourceStatus({ state, failure }: SourceStatus): StatusDescription {
  return failure?.certificateChange
    ? { tone: 'danger', label: 'Rejected' }
    : STATUS_DESCRIPTIONS[state];
}
