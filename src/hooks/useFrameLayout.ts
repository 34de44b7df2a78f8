import { useMemo } from 'react';

import { getFrameWidgets } from '@/models/dashboards/dashboardQueries';
import { getFrameLayout } from '@/models/dashboards/frameLayout';
import type { Widget } from '@/models/records/dashboard';

import { useWorkspace } from './useWorkspace';

export function useFrameLayout(frameId: string): Widget[] {
  const widgets = useWorkspace((current) => getFrameWidgets(current, frameId));
  return useMemo(() => getFrameLayout(widgets), [widgets]);
}
