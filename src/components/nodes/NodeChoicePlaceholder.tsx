import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement } from 'react';

import { ConnectionPlaceholder } from '@/components/connection/ConnectionPlaceholder';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { NodeChoiceState } from '@/hooks/useNodeChoice';
import { useServerSession } from '@/hooks/useServerSession';

interface NodeChoicePlaceholderProps extends PropsWithChildren {
  serverId: string;
  choiceState: NodeChoiceState;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Fills a screen that has no node yet. `children` is the button that opens the picker. */
export function NodeChoicePlaceholder({
  serverId,
  choiceState: { isLocating, errorMessage },
  ...emptyStateProps
}: NodeChoicePlaceholderProps): ReactElement {
  const session = useServerSession(serverId);
  if (!session) return <ConnectionPlaceholder serverId={serverId} />;
  if (isLocating) return <SkeletonRows />;
  if (errorMessage === null) return <EmptyState {...emptyStateProps} />;
  return (
    <EmptyState
      icon={SearchX}
      iconColor="danger"
      title="The node could not be opened"
      message={errorMessage}
    >
      {emptyStateProps.children}
    </EmptyState>
  );
}
