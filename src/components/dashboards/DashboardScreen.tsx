import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useStartedSources } from '@/hooks/usePubSub';
import { useWakeLock } from '@/hooks/useWakeLock';
import { NodeWidgetStoreContext } from '@/hooks/useWidgetData';
import { useWorkspace } from '@/hooks/useWorkspace';
import { filterBoundRecords, getDashboardWidgets } from '@/models/dashboards/dashboardQueries';
import type { Dashboard } from '@/models/records/dashboard';
import { createNodeWidgetStore } from '@/stores/nodeWidgetStore';

import { DashboardContent } from './DashboardContent';
import { DashboardStatusLine } from './DashboardStatusLine';
import { ServerFeed } from './ServerFeed';
import { SourceBanner } from './SourceBanner';

/** Opens the sources and servers that the widgets of `dashboard` need, and shows their state. */
export function DashboardScreen({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const widgets = useWorkspace((current) => getDashboardWidgets(current, dashboard.id));
  const sources = useWorkspace((current) => filterBoundRecords(current.sources, widgets));
  const servers = useWorkspace((current) => filterBoundRecords(current.servers, widgets));
  const [nodeWidgetStore] = useState(createNodeWidgetStore);
  const [isEditing, setIsEditing] = useState(false);
  useStartedSources(sources.map((source) => source.id));
  useWakeLock();

  return (
    <Screen>
      <ScreenHeader
        title={dashboard.name}
        subtitle={<DashboardStatusLine sources={sources} servers={servers} />}
      >
        {isEditing ? (
          <Button label="Done" variant="ghost" onPress={() => setIsEditing(false)} />
        ) : (
          <IconButton
            icon={Pencil}
            accessibilityLabel="Edit dashboard"
            onPress={() => setIsEditing(true)}
          />
        )}
      </ScreenHeader>
      <NodeWidgetStoreContext value={nodeWidgetStore}>
        {sources.map((source) => (
          <SourceBanner key={source.id} source={source} />
        ))}
        {servers.map((server) => (
          <ServerFeed key={server.id} server={server} widgets={widgets} />
        ))}
        <DashboardContent dashboardId={dashboard.id} widgets={widgets} isEditing={isEditing} />
      </NodeWidgetStoreContext>
    </Screen>
  );
}
