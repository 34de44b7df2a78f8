import { useIsFocused } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { Banner } from '@/components/ui/Banner';
import { useNodeWidgetMonitor } from '@/hooks/useNodeWidgetMonitor';
import type { Widget } from '@/models/records/dashboard';
import type { Server } from '@/models/records/server';

interface ServerFeedProps {
  server: Server;
  widgets: readonly Widget[];
}

/** Polls the widgets of `server` while the screen has focus, and says why they are not live. */
export function ServerFeed({ server, widgets }: ServerFeedProps): ReactElement {
  const monitor = useNodeWidgetMonitor(server, widgets, useIsFocused());
  const errorMessage = useStore(monitor.poller.store, (state) => state.errorMessage);
  return errorMessage === null ? (
    <ConnectionBanner serverId={server.id} showsServerName />
  ) : (
    <Banner tone="warning" icon={TriangleAlert} message={`${server.name}: ${errorMessage}`} />
  );
}
