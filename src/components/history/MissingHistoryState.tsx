import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MissingHistory } from '@/models/history/describeHistory';

const ICON_PROPS = {
  empty: { icon: CalendarSearch, iconColor: 'foreground-muted' },
  unsupported: { icon: CircleSlash, iconColor: 'foreground-muted' },
  denied: { icon: Lock, iconColor: 'danger' },
  failed: { icon: CircleAlert, iconColor: 'danger' },
} as const;

export interface MissingHistoryRemedies {
  serverId: string;
  onRetry(): void;
  onEditRange(): void;
  onChooseVariable(): void;
}

export function MissingHistoryState({
  kind,
  title,
  message,
  serverId,
  onRetry,
  onEditRange,
  onChooseVariable,
}: MissingHistory & MissingHistoryRemedies): ReactElement {
  const buttonProps = {
    empty: { label: 'Change range', onPress: onEditRange },
    unsupported: { label: 'Choose another variable', onPress: onChooseVariable },
    denied: { label: 'Edit server', onPress: () => router.navigate(`/server/${serverId}/edit`) },
    failed: { label: 'Try again', onPress: onRetry },
  };
  return (
    <EmptyState {...ICON_PROPS[kind]} title={title} message={message}>
      <Button {...buttonProps[kind]} />
    </EmptyState>
  );
}
