import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabTitle } from '@/components/layout/TabTitle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { NameSheet } from '@/components/ui/NameSheet';
import { useAddDashboard } from '@/hooks/useAddDashboard';
import { useWorkspace } from '@/hooks/useWorkspace';

import { DashboardCard } from './DashboardCard';
import { DashboardSheets, type DashboardSheetTarget } from './DashboardSheets';

const INITIAL_FRAME = { title: 'Overview', widgets: [] };

export function DashboardListScreen(): ReactElement {
  const dashboards = useWorkspace((current) => current.dashboards);
  const addDashboard = useAddDashboard();
  const [isCreating, setIsCreating] = useState(false);
  const [target, setTarget] = useState<DashboardSheetTarget>();

  function createDashboard(name: string): boolean {
    const id = addDashboard({ name, kind: 'custom', frames: [INITIAL_FRAME] });
    if (id !== null) router.navigate(`/dashboard/${id}`);
    return id !== null;
  }

  return (
    <Screen>
      <TabTitle title="Dashboards">
        {dashboards.length > 0 && (
          <Button
            label="Add"
            accessibilityLabel="Add dashboard"
            icon={Plus}
            variant="outline"
            size="small"
            onPress={() => setIsCreating(true)}
          />
        )}
      </TabTitle>
      {dashboards.length === 0 ? (
        <EmptyState
          icon={LayoutDashboard}
          title="Create your first dashboard"
          message="Start with an empty one, or build one from the fields of a Pub/Sub source. The Node Browser generates one for PackML, Machinery and Robotics equipment."
        >
          <Button label="Add dashboard" icon={Plus} onPress={() => setIsCreating(true)} />
          <Button
            label="Open Pub/Sub sources"
            variant="outline"
            onPress={() => router.navigate('/sources')}
          />
        </EmptyState>
      ) : (
        <List
          data={dashboards}
          keyExtractor={(dashboard) => dashboard.id}
          renderItem={({ item }) => (
            <DashboardCard
              dashboard={item}
              onOpenMenu={() => setTarget({ dashboard: item, sheet: 'menu' })}
            />
          )}
        />
      )}
      {isCreating && (
        <NameSheet
          title="New dashboard"
          placeholder="Pasteurizer"
          submitLabel="Create"
          onSubmit={createDashboard}
          onClose={() => setIsCreating(false)}
        />
      )}
      {target && <DashboardSheets {...target} onChangeTarget={setTarget} />}
    </Screen>
  );
}
