import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useConnectionState } from '@/hooks/useConnectionState';
import { useFailureDescription } from '@/hooks/useFailureDescription';
import { useServices } from '@/hooks/useServices';
import { useRecord } from '@/hooks/useWorkspace';

import { openConnectionScreen } from './openConnectionScreen';
import { CONNECTION_STATUSES } from './useConnectionStatus';

interface ConnectionBannerProps {
  serverId: string;
  /** For a screen that uses several servers. */
  showsServerName?: boolean;
}

/** Says why the content below is not live. Renders nothing while the server is connected. */
export function ConnectionBanner({
  serverId,
  showsServerName = false,
}: ConnectionBannerProps): ReactElement | null {
  const { connectionManager } = useServices();
  const server = useRecord('servers', serverId);
  const { state } = useConnectionState(serverId);
  const description = useFailureDescription(serverId);

  if (state === 'connected' || !server) return null;
  const { tone, label } = CONNECTION_STATUSES[state];
  const isPending = state !== 'disconnected' && !description;
  const cause = description?.title ?? (isPending ? `${label}…` : 'Not connected');
  return (
    <Banner
      tone={tone}
      icon={isPending ? RefreshCw : Unplug}
      message={showsServerName ? `${server.name}: ${cause}` : cause}
      action={
        state === 'disconnected'
          ? { label: 'Connect', onPress: () => connectionManager.connect(serverId) }
          : { label: 'Details', onPress: () => openConnectionScreen(serverId) }
      }
    />
  );
}
