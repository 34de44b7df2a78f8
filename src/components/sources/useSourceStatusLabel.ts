import { useSourceStatus } from '@/hooks/usePubSub';
import { useRetrySeconds } from '@/hooks/useRetrySeconds';

import { describeSourceStatus, type StatusDescription } from './describeSourceStatus';

/** Re-renders its caller each second during a retry delay, so call it in a small component. */
export function useSourceStatusLabel(sourceId: string): StatusDescription {
  const status = useSourceStatus(sourceId);
  const retrySeconds = useRetrySeconds(status.retryAtMs);
  const { tone, label } = describeSourceStatus(status);
  return { tone, label: retrySeconds === null ? label : `Retrying in ${retrySeconds} s` };
}
