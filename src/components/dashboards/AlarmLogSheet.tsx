import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSheet, SheetList } from '@/components/ui/ListSheet';
import { Text } from '@/components/ui/Text';
import { useWidgetLog, type WidgetLogEntry } from '@/hooks/useWidgetLog';
import { formatCount } from '@/lib/formatCount';
import { formatDate } from '@/lib/formatTime';
import type { Widget } from '@/models/records/dashboard';
import { formatValue } from '@/models/values/formatValue';

import { AlarmLogRow } from './widgets/AlarmLogRow';

function renderEntry({ item }: { item: WidgetLogEntry }): ReactElement {
  return (
    <View accessible className="px-5 py-2">
      <AlarmLogRow entry={item} />
      <Text variant="caption" color="foreground-muted">
        {`${formatDate(item.timeMs)} · Value ${formatValue(item)}`}
      </Text>
    </View>
  );
}

interface AlarmLogSheetProps {
  widget: Widget;
  /** Called after `onClose`. */
  onEdit(): void;
  onClose(): void;
}

/** All entries of an event log widget. */
export function AlarmLogSheet({ widget, onEdit, onClose }: AlarmLogSheetProps): ReactElement {
  const entries = useWidgetLog(widget);

  function handleEdit(): void {
    onClose();
    onEdit();
  }

  return (
    <ListSheet
      title={widget.label}
      subtitle={formatCount(entries.length, 'entry', 'entries')}
      onClose={onClose}
    >
      {entries.length === 0 ? (
        <EmptyState
          icon={ScrollText}
          iconColor="foreground-muted"
          title="No alarms yet"
          message="Each crossing of a threshold appears here. Tap a widget to set its low and high alarm."
        />
      ) : (
        <SheetList
          data={entries}
          keyExtractor={(entry) => entry.key}
          renderItem={renderEntry}
          ItemSeparatorComponent={Divider}
        />
      )}
      <View className="px-5 pt-3 pb-safe-offset-3">
        <Button label="Edit widget" variant="outline" onPress={handleEdit} />
      </View>
    </ListSheet>
  );
}
