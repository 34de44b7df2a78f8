import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useBuildFieldDashboard } from '@/hooks/useBuildFieldDashboard';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowToast';
import { formatCount } from '@/lib/formatCount';
import type { DiscoveredField } from '@/stores/pubSubStore';

const MAX_SELECTED_FIELD_COUNT = 50;

interface BuildDashboardFooterProps {
  sourceName: string;
  /** The fields that match the search. */
  visibleFields: readonly DiscoveredField[];
  /** `null` outside selection mode. */
  selectedFields: readonly DiscoveredField[] | null;
  onChangeSelection(selectedKeys: ReadonlySet<string> | null): void;
}

export function BuildDashboardFooter({
  sourceName,
  visibleFields,
  selectedFields,
  onChangeSelection,
}: BuildDashboardFooterProps): ReactElement {
  const { pubSubReceiver } = useServices();
  const buildDashboard = useBuildFieldDashboard();
  const showError = useShowError();

  function openNewDashboard(fields: readonly DiscoveredField[]): void {
    try {
      const dashboardId = buildDashboard(sourceName, pubSubReceiver.saveFields(fields));
      if (dashboardId === null) return;
      onChangeSelection(null);
      router.navigate(`/dashboard/${dashboardId}`);
    } catch (error) {
      showError(error, 'The dashboard could not be built.');
    }
  }

  if (selectedFields === null) {
    return (
      <ScreenFooter>
        <Button
          label="New dashboard"
          icon={LayoutDashboard}
          variant="primaryOutline"
          onPress={() => onChangeSelection(new Set())}
        />
      </ScreenFooter>
    );
  }
  const isEmpty = selectedFields.length === 0;
  const isOverLimit = selectedFields.length > MAX_SELECTED_FIELD_COUNT;
  return (
    <ScreenFooter>
      <View className="-my-2 flex-row items-center justify-between">
        <Text
          accessibilityLiveRegion="polite"
          variant="secondary"
          color={isOverLimit ? 'danger' : 'foreground-muted'}
          className="shrink"
        >
          {formatCount(selectedFields.length, 'field')} selected
          {isOverLimit && `; at most ${MAX_SELECTED_FIELD_COUNT}`}
        </Text>
        <Button
          label={isEmpty ? 'Select all' : 'Clear'}
          variant="ghost"
          size="small"
          className="-mr-3"
          onPress={() =>
            onChangeSelection(new Set(isEmpty ? visibleFields.map(({ key }) => key) : []))
          }
        />
      </View>
      <SheetActions
        label="Build dashboard"
        isDisabled={isEmpty || isOverLimit}
        onPress={() => openNewDashboard(selectedFields)}
        onCancel={() => onChangeSelection(null)}
      />
    </ScreenFooter>
  );
}
