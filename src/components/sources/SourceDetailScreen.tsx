import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextField } from '@/components/ui/TextField';
import { useDiscoveredWriters, useStartedSources } from '@/hooks/usePubSub';
import { formatCount } from '@/lib/formatCount';
import type { PubSubSource } from '@/models/records/pubSub';
import type { DiscoveredField } from '@/stores/pubSubStore';

import { BuildDashboardFooter } from './BuildDashboardFooter';
import { FieldList } from './FieldList';
import { FieldSheet } from './FieldSheet';
import { filterWriters } from './filterWriters';
import { NoFieldsState } from './NoFieldsState';
import { SourceHeader } from './SourceHeader';
import { SourceNotices } from './SourceNotices';
import { SourceSummaryCard } from './SourceSummaryCard';

const MIN_SEARCHABLE_FIELD_COUNT = 16;

export function SourceDetailScreen({ source }: { source: PubSubSource }): ReactElement {
  useStartedSources([source.id]);
  const writers = useDiscoveredWriters(source.id);
  const [searchText, setSearchText] = useState('');
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string> | null>(null);
  const [editedField, setEditedField] = useState<DiscoveredField | null>(null);
  const visibleWriters = useMemo(() => filterWriters(writers, searchText), [writers, searchText]);
  const fields = writers.flatMap((writer) => writer.fields);

  function toggleSelection({ key }: DiscoveredField): void {
    const keys = new Set(selectedKeys);
    if (!keys.delete(key)) keys.add(key);
    setSelectedKeys(keys);
  }

  return (
    <Screen>
      <SourceHeader source={source} />
      <FieldList
        source={source}
        writers={visibleWriters}
        selectedKeys={selectedKeys}
        header={
          <View className="gap-3 px-4 pt-4">
            <SourceSummaryCard source={source} />
            <SourceNotices sourceId={source.id} />
            {(fields.length >= MIN_SEARCHABLE_FIELD_COUNT || searchText !== '') && (
              <TextField
                label={`Filter ${formatCount(fields.length, 'field')}`}
                kind="verbatim"
                placeholder="Name"
                returnKeyType="search"
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </View>
        }
        emptyState={
          writers.length === 0 ? (
            <NoFieldsState source={source} />
          ) : (
            <EmptyState
              icon={SearchX}
              iconColor="foreground-muted"
              title="No matching field"
              message="Try a shorter part of the name."
            />
          )
        }
        onPressField={selectedKeys ? toggleSelection : setEditedField}
      />
      {fields.length > 0 && (
        <BuildDashboardFooter
          sourceName={source.name}
          visibleFields={visibleWriters.flatMap((writer) => writer.fields)}
          selectedFields={selectedKeys && fields.filter(({ key }) => selectedKeys.has(key))}
          onChangeSelection={setSelectedKeys}
        />
      )}
      {editedField && <FieldSheet field={editedField} onClose={() => setEditedField(null)} />}
    </Screen>
  );
}
