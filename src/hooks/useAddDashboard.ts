import { addDashboard, type DashboardTemplate } from '@/models/dashboards/dashboardEdits';

import { usePlatform } from './useDependencies';
import { useUpdateWorkspace } from './useUpdateWorkspace';

/** Returns a function that adds a dashboard and returns its id, or shows why not and returns `null`. */
export function useAddDashboard(): (template: DashboardTemplate) => string | null {
  const platform = usePlatform();
  const updateWorkspace = useUpdateWorkspace();
  const createId = (): string => platform.crypto.createUuid();

  return (template) => {
    const id = createId();
    const isAdded = updateWorkspace((current) =>
      addDashboard(current, { ...template, id }, createId),
    );
    return isAdded ? id : null;
  };
}
