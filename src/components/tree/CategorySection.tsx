import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Table from 'lucide-react-native/icons/table-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/lib/formatCount';
import type { Category, MonitorTable } from '@/models/records/monitoring';
import { getTablesOfCategory } from '@/models/workspaces/treeQueries';

import { AddRow } from './AddRow';
import type { OpenTreeSheet } from './treeSheet';

interface TableRowProps {
  table: MonitorTable;
  onOpenSheet: OpenTreeSheet;
}

function TableRow({ table: { id, name }, onOpenSheet }: TableRowProps): ReactElement {
  const tagCount = useWorkspace(({ tags }) => tags.filter((tag) => tag.tableId === id).length);
  return (
    <View className="justify-center">
      <ListRow
        title={name}
        icon={Table}
        value={formatCount(tagCount, 'tag')}
        accessory={null}
        className="min-h-12 pr-13 pl-9"
        onPress={() => router.navigate(`/table/${id}`)}
      />
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={`Menu for ${name}`}
        className="absolute right-1"
        onPress={() => onOpenSheet({ kind: 'menu', level: 'tables', id, name })}
      />
    </View>
  );
}

interface CategorySectionProps {
  category: Category;
  onOpenSheet: OpenTreeSheet;
}

export function CategorySection({
  category: { id, name },
  onOpenSheet,
}: CategorySectionProps): ReactElement {
  const tables = useWorkspace((document) => getTablesOfCategory(document, id));
  const [isExpanded, setIsExpanded] = useState(true);
  const record = { level: 'categories', id, name } as const;

  return (
    <View className="border-t border-border">
      <View className="justify-center">
        <HapticPressable
          aria-expanded={isExpanded}
          className="min-h-11 flex-row items-center gap-2 pr-13 pl-3 active:bg-surface-muted"
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={16} />
          <Text variant="overline" color="foreground-muted" numberOfLines={1} className="flex-1">
            {name}
          </Text>
        </HapticPressable>
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={`Menu for ${name}`}
          className="absolute right-1"
          onPress={() => onOpenSheet({ kind: 'menu', ...record })}
        />
      </View>
      {isExpanded &&
        tables.map((table) => <TableRow key={table.id} table={table} onOpenSheet={onOpenSheet} />)}
      {isExpanded && tables.length === 0 && (
        <AddRow label="Add table" onPress={() => onOpenSheet({ kind: 'addChild', ...record })} />
      )}
    </View>
  );
}
