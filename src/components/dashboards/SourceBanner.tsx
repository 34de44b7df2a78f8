import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';

import { describeSourceStatus } from '@/components/sources/describeSourceStatus';
import { FAILURE_DESCRIPTIONS } from '@/components/sources/sourceProblems';
import { Banner } from '@/components/ui/Banner';
import { useSourceStatus } from '@/hooks/usePubSub';
import { useServices } from '@/hooks/useServices';
import type { PubSubSource } from '@/models/records/pubSub';

interface SourceBannerProps {
  source: PubSubSource;
  /** False inside a sheet, which would cover the source's screen. */
  canNavigate?: boolean;
}

/** Says why `source` cannot receive. Renders nothing while it is open or opening. */
export function SourceBanner({
  source,
  canNavigate = true,
}: SourceBannerProps): ReactElement | null {
  const { pubSubReceiver } = useServices();
  const status = useSourceStatus(source.id);
  if (['connecting', 'listening', 'receiving'].includes(status.state)) return null;

  const { tone, label } = describeSourceStatus(status);
  const startAction = { label: 'Start', onPress: () => pubSubReceiver.startSource(source.id) };
  const detailsAction = canNavigate
    ? { label: 'Details', onPress: () => router.navigate(`/source/${source.id}`) }
    : undefined;
  return (
    <Banner
      tone={tone}
      icon={Radio}
      message={`${source.name}: ${status.failure ? FAILURE_DESCRIPTIONS[status.failure.reason].title : label}`}
      action={status.state === 'stopped' ? startAction : detailsAction}
    />
  );
}
