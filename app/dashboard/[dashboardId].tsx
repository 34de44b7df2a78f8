import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DashboardScreen } from '@/components/dashboards/DashboardScreen';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { useRecord } from '@/hooks/useWorkspace';

export default function DashboardRoute(): ReactElement {
  const { dashboardId } = useLocalSearchParams<{ dashboardId: string }>();
  const dashboard = useRecord('dashboards', dashboardId);
  if (!dashboard) return <NotFoundScreen recordType="Dashboard" />;
  return <DashboardScreen key={dashboard.id} dashboard={dashboard} />;
}
