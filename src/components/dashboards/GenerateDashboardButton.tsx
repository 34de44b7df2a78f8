import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAddDashboard } from '@/hooks/useAddDashboard';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowToast';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { CompanionSpec } from '@/models/dashboards/companionSpecs';
import { describeRequestError } from '@/models/describeRequestError';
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
  const showError = useShowError();
  const [isGenerating, setIsGenerating] = useState(false);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function openGeneratedDashboard(signal: AbortSignal): Promise<void> {
    const template = await generateDashboard(workspaceRepository, session, node, specs);
    const dashboardId = signal.aborted ? null : addDashboard(template);
    if (dashboardId === null) return;
    onGenerated?.();
    router.push(`/dashboard/${dashboardId}`);
  }

  function handlePress(): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setIsGenerating(true);
    openGeneratedDashboard(abortControllerRef.current.signal)
      .catch((error: unknown) => showError(error, describeRequestError(error)))
      .finally(() => setIsGenerating(false));
  }

  return (
    <Button
      {...buttonProps}
      label="Generate dashboard"
      icon={LayoutDashboard}
      isLoading={isGenerating}
      onPress={handlePress}
    />
  );
}
