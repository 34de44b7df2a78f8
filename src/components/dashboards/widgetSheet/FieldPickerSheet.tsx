import Radio from 'lucide-react-native/icons/radio';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FieldRow } from '@/components/sources/FieldRow';
import { filterWriters } from '@/components/sources/filterWriters';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSheet, SheetList } from '@/components/ui/ListSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDiscoveredWriters, useStartedSources } from '@/hooks/usePubSub';
import { useServices } from '@/hooks/useServices';
import type { PubSubSource } from '@/models/records/pubSub';
import type { BindingChoice } from '@/services/dashboards/bindingChoices';
import type { DiscoveredField, DiscoveredWriter } from '@/stores/pubSubStore';

import { SourceBanner } from '../SourceBanner';

type PickerItem = DiscoveredWriter | DiscoveredField;

interface FieldPickerProps {
  sourceId: string;
  onSelect(field: DiscoveredField): void;
}

function FieldPicker({ sourceId, onSelect }: FieldPickerProps): ReactElement {
  const writers = useDiscoveredWriters(sourceId);
  const [filterText, setFilterText] = useState('');
  const items = filterWriters(writers, filterText).flatMap((writer) =>
    writer.fields.length > 0 ? [writer, ...writer.fields] : [],
  );

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    return 'fields' in item ? (
      <Text role="heading" variant="overline" color="foreground-muted" className="px-4 pt-5 pb-1">
        {item.title}
      </Text>
    ) : (
      <FieldRow field={item} isSelected={undefined} onPress={() => onSelect(item)} />
    );
  }

  if (writers.every(({ fields }) => fields.length === 0)) {
    return (
      <EmptyState
        icon={Radio}
        iconColor="chart-series"
        title="No fields yet"
        message="They appear here as soon as the first message arrives."
      />
    );
  }
  return (
    <>
      <View className="px-4 py-1">
        <TextField
          label="Filter fields"
          kind="verbatim"
          placeholder="Name"
          value={filterText}
          onChangeText={setFilterText}
        />
      </View>
      {items.length === 0 ? (
        <EmptyState
          icon={SearchX}
          iconColor="foreground-muted"
          title="No matching field"
          message="Try a shorter part of the name."
        />
      ) : (
        <SheetList
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={(item) => ('fields' in item ? 'writer' : 'field')}
          renderItem={renderItem}
        />
      )}
    </>
  );
}

interface FieldPickerSheetProps {
  source: PubSubSource;
  onChoose(choice: BindingChoice): void;
  onClose(): void;
}

export function FieldPickerSheet({
  source,
  onChoose,
  onClose,
}: FieldPickerSheetProps): ReactElement {
  const { pubSubReceiver } = useServices();
  useStartedSources([source.id]);

  function chooseField({ key, fieldId, name, record }: DiscoveredField): void {
    onClose();
    onChoose({
      binding: { kind: 'field', sourceId: source.id, fieldId: fieldId ?? key },
      name,
      dataValue: pubSubReceiver.store.getState().liveFields.get(key)?.dataValue ?? null,
      field: record,
    });
  }

  return (
    <ListSheet title="Choose a field" subtitle={source.name} onClose={onClose}>
      <SourceBanner source={source} canNavigate={false} />
      <FieldPicker sourceId={source.id} onSelect={chooseField} />
    </ListSheet>
  );
}
