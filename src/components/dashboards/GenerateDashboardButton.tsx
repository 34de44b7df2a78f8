import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { type ReactElement, useEffect, useRef } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAddDashboard } from '@/hooks/useAddDashboard';
import { useServerAction } from '@/hooks/useServerAction';
import { useServices } from '@/hooks/useServices';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { CompanionSpec } from '@/models/dashboards/companionSpecs';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { generateDashboard } from '@/services/companion/generateDashboard';

interface GenerateDashboardButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  session: ServerSession;
  node: BrowsedNode;
  specs: readonly CompanionSpec[];
  /** Called before the new dashboard opens. */
  onGenerated?(): void;
}

/** Creates and opens a dashboard for detected equipment. Unmounting it cancels that. */
export function GenerateDashboardButton({
  session,
  node,
  specs,
  onGenerated,
  ...buttonProps
}: GenerateDashboardButtonProps): ReactElement {
  const { workspaceRepository } = useServices();
  const addDashboard = useAddDashboard();
  const [isGenerating, runAction] = useServerAction();
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function openGeneratedDashboard(): Promise<void> {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    const template = await generateDashboard(workspaceRepository, session, node, specs);
    const dashboardId = abortController.signal.aborted ? null : addDashboard(template);
    if (dashboardId === null) return;
    onGenerated?.();
    router.navigate(`/dashboard/${dashboardId}`);
  }

  return (
    <Button
      {...buttonProps}
      label="Generate dashboard"
      icon={LayoutDashboard}
      isLoading={isGenerating}
      onPress={() => runAction(openGeneratedDashboard)}
    />
  );
}
