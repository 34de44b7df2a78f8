import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { navigateBack } from '@/components/layout/navigateBack';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { StatusLine } from '@/components/ui/StatusLine';
import { useSourceStatus } from '@/hooks/usePubSub';
import { useServices } from '@/hooks/useServices';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { PubSubSource } from '@/models/records/pubSub';

import { SourceMenuButton } from './SourceMenuButton';
import { useSourceStatusLabel } from './useSourceStatusLabel';

export function SourceHeader({ source }: { source: PubSubSource }): ReactElement {
  const { pubSubReceiver } = useServices();
  const { state } = useSourceStatus(source.id);
  const { tone, label } = useSourceStatusLabel(source.id);
  const isRunning = state !== 'stopped' && state !== 'error';
  useWakeLock(isRunning);

  return (
    <ScreenHeader title={source.name} subtitle={<StatusLine tone={tone} status={label} />}>
      {isRunning ? (
        <IconButton
          icon={Pause}
          accessibilityLabel="Stop receiving"
          onPress={() => pubSubReceiver.stopSource(source.id)}
        />
      ) : (
        <IconButton
          icon={Play}
          color="primary"
          accessibilityLabel="Start receiving"
          onPress={() => pubSubReceiver.startSource(source.id)}
        />
      )}
      <SourceMenuButton source={source} onDeleted={navigateBack} />
    </ScreenHeader>
  );
}
