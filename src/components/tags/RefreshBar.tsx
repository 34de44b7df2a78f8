import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { formatInterval } from '@/lib/formatInterval';
import { formatTime } from '@/lib/formatTime';

import type { TableSource } from './useTagReading';

interface RefreshBarProps {
  source: TableSource;
  pollMs: number;
  isConnected: boolean;
  isReading: boolean;
  onRead(): void;
  onChangeCyclic(isCyclic: boolean): void;
}

/** Also shows a failed or overdue read: a banner that comes and goes would move rows under a finger. */
export function RefreshBar({
  source: { poller, isCyclic },
  pollMs,
  isConnected,
  isReading,
  onRead,
  onChangeCyclic,
}: RefreshBarProps): ReactElement {
  const readTimeMs = useStore(poller.store, (state) => (isCyclic ? null : state.lastReadTimeMs));
  const errorMessage = useStore(poller.store, (state) => state.errorMessage);
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 border-b border-border bg-card px-4">
      {errorMessage === null ? (
        <Icon icon={isCyclic ? RefreshCw : RefreshCwOff} size={16} />
      ) : (
        <Icon icon={TriangleAlert} color="warning" size={16} />
      )}
      <View className="flex-1 py-1">
        <Text variant="compact" font="medium">
          Auto-refresh{' '}
          <Text variant="compact" color="foreground-muted">
            {isCyclic ? `every ${formatInterval(pollMs)}` : 'off'}
          </Text>
        </Text>
        {errorMessage !== null && (
          <Text accessibilityLiveRegion="polite" variant="caption" font="medium" color="warning">
            {errorMessage}
          </Text>
        )}
        {errorMessage === null && readTimeMs !== null && (
          <Text variant="caption" color="foreground-muted">
            Read at {formatTime(readTimeMs)}
          </Text>
        )}
      </View>
      {!isCyclic && (
        <Button
          label="Read now"
          variant="ghost"
          size="small"
          isDisabled={!isConnected || isReading}
          className="px-1.5"
          onPress={onRead}
        />
      )}
      <Switch accessibilityLabel="Auto-refresh" value={isCyclic} onChange={onChangeCyclic} />
    </View>
  );
}
