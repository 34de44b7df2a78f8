import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/lib/formatCount';
import { updateRecord } from '@/lib/records';
import { deleteDashboard } from '@/models/dashboards/dashboardEdits';
import { getDashboardWidgets } from '@/models/dashboards/dashboardQueries';
import type { Dashboard } from '@/models/records/dashboard';

export interface DashboardSheetTarget {
  dashboard: Dashboard;
  sheet: 'menu' | 'rename' | 'delete';
}

interface DashboardSheetsProps extends DashboardSheetTarget {
  /** Opens another of these sheets, or with `undefined` closes the open one. */
  onChangeTarget(target: DashboardSheetTarget | undefined): void;
}

/** The menu of a dashboard and its sheets. */
export function DashboardSheets({
  dashboard,
  sheet,
  onChangeTarget,
}: DashboardSheetsProps): ReactElement {
  const { id, name } = dashboard;
  const widgetCount = useWorkspace((current) => getDashboardWidgets(current, id).length);
  const updateWorkspace = useUpdateWorkspace();
  const closeSheet = (): void => onChangeTarget(undefined);

  function renameDashboard(newName: string): boolean {
    return updateWorkspace((current) => ({
      ...current,
      dashboards: updateRecord(current.dashboards, id, { name: newName }),
    }));
  }

  switch (sheet) {
    case 'menu':
      return (
        <MenuSheet
          title={name}
          items={[
            {
              title: 'Rename',
              icon: Pencil,
              onPress: () => onChangeTarget({ dashboard, sheet: 'rename' }),
            },
            {
              title: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => onChangeTarget({ dashboard, sheet: 'delete' }),
            },
          ]}
          onClose={closeSheet}
        />
      );
    case 'rename':
      return (
        <NameSheet
          title="Rename dashboard"
          initialName={name}
          submitLabel="Save"
          onSubmit={renameDashboard}
          onClose={closeSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete ${name}?`}
          message={`This deletes the dashboard with ${formatCount(widgetCount, 'widget')}. Pub/Sub fields keep their names and thresholds.`}
          confirmLabel="Delete dashboard"
          isDestructive
          onConfirm={() => updateWorkspace((current) => deleteDashboard(current, id))}
          onClose={closeSheet}
        />
      );
  }
}
