import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePubSubState } from '@/hooks/usePubSub';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/lib/formatCount';
import { COMPANION_SPEC_LABELS } from '@/models/dashboards/companionSpecs';
import {
  filterBoundRecords,
  getDashboardWidgets,
  getFieldIds,
} from '@/models/dashboards/dashboardQueries';
import type { Dashboard } from '@/models/records/dashboard';

import { DashboardThumbnail } from './DashboardThumbnail';
import { hasLiveAlarm } from './widgets/widgetState';

const KIND_LABELS = { ...COMPANION_SPEC_LABELS, pubsub: 'Pub/Sub', custom: 'Custom' };

interface DashboardCardProps {
  dashboard: Dashboard;
  onOpenMenu(): void;
}

export function DashboardCard({ dashboard, onOpenMenu }: DashboardCardProps): ReactElement {
  const widgets = useWorkspace((current) => getDashboardWidgets(current, dashboard.id));
  const originNames = useWorkspace(({ sources, servers }) =>
    filterBoundRecords([...sources, ...servers], widgets).map(({ name }) => name),
  );
  const alarmCount = usePubSubState(
    ({ liveFields }) =>
      [...getFieldIds(widgets)].filter((id) => hasLiveAlarm(liveFields.get(id))).length,
  );

  return (
    <View className="px-4 pb-3">
      <Card className="justify-center">
        <HapticPressable
          className="flex-row items-center gap-3.5 p-3 pr-13 active:bg-surface-muted"
          onPress={() => router.navigate(`/dashboard/${dashboard.id}`)}
        >
          <DashboardThumbnail dashboardId={dashboard.id} />
          <View className="flex-1 items-start gap-0.5">
            <Text variant="subheading" numberOfLines={2} className="max-w-full">
              {dashboard.name}
            </Text>
            <Text
              variant="secondary"
              color="foreground-muted"
              numberOfLines={1}
              className="max-w-full"
            >
              {[formatCount(widgets.length, 'widget'), ...originNames].join(' · ')}
            </Text>
            <View className="flex-row flex-wrap gap-1.5 pt-1">
              <Badge label={KIND_LABELS[dashboard.kind]} />
              {alarmCount > 0 && (
                <Badge label={formatCount(alarmCount, 'alarm')} icon={BellRing} tone="danger" />
              )}
            </View>
          </View>
        </HapticPressable>
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={`Menu for ${dashboard.name}`}
          className="absolute right-1"
          onPress={onOpenMenu}
        />
      </Card>
    </View>
  );
}
