import Binary from 'lucide-react-native/icons/binary';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { formatCount } from '@/lib/formatCount';
import { formatWriterTitle } from '@/models/pubsub/fieldAddress';
import { getLayoutWriterKey } from '@/models/pubsub/sourceEdits';
import type { PubSubSource } from '@/models/records/pubSub';
import type { DiscoveredField, DiscoveredWriter } from '@/stores/pubSubStore';

import { FieldRow } from './FieldRow';
import { openLayoutEditor } from './sourceRoutes';
import { WriterHeader } from './WriterHeader';

function LayoutSection({ source }: { source: PubSubSource }): ReactNode {
  if (!source.layouts?.length || source.encoding !== 'uadp') return null;
  return (
    <View className="px-4 pt-6">
      <Section title="RawData layouts">
        <RowGroup>
          {source.layouts.map((layout) => {
            const writerKey = getLayoutWriterKey(source, layout);
            return (
              <ListRow
                key={writerKey}
                icon={Binary}
                title={`Writer ${layout.dataSetWriterId}`}
                subtitle={formatWriterTitle({ ...layout, dataSetWriterId: null })}
                value={formatCount(layout.fields.length, 'field')}
                onPress={() => openLayoutEditor(source.id, writerKey)}
              />
            );
          })}
        </RowGroup>
      </Section>
    </View>
  );
}

interface FieldListProps {
  source: PubSubSource;
  writers: readonly DiscoveredWriter[];
  header: ReactElement;
  emptyState: ReactElement;
  /** The keys of the selected fields, or `null` outside selection mode. */
  selectedKeys: ReadonlySet<string> | null;
  onPressField(field: DiscoveredField): void;
}

/** The fields of a source, grouped by writer. */
export function FieldList({
  source,
  writers,
  header,
  emptyState,
  selectedKeys,
  onPressField,
}: FieldListProps): ReactElement {
  const items = useMemo(() => writers.flatMap((writer) => [writer, ...writer.fields]), [writers]);
  return (
    <List
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={(item) => ('fields' in item ? 'writer' : 'field')}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={<View className="pt-6">{emptyState}</View>}
      ListFooterComponent={<LayoutSection source={source} />}
      renderItem={({ item }) =>
        'fields' in item ? (
          <WriterHeader writer={item} />
        ) : (
          <FieldRow
            field={item}
            isSelected={selectedKeys?.has(item.key)}
            onPress={() => onPressField(item)}
          />
        )
      }
    />
  );
}
