import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Cable from 'lucide-react-native/icons/cable';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { type ReactElement, useState } from 'react';

import { openConnectionScreen } from '@/components/connection/openConnectionScreen';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { ReorderSheet } from '@/components/ui/ReorderSheet';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { formatCount } from '@/lib/formatCount';
import { updateRecord } from '@/lib/records';
import { applySortOrder } from '@/lib/sortIndex';
import type { MonitorTable, Tag } from '@/models/records/monitoring';

interface TableMenuProps {
  serverId: string;
  table: MonitorTable;
  tags: readonly Tag[];
  isConnected: boolean;
  onRead(): void;
}

/** The header button of a Monitor Table, with the sheets that it opens. */
export function TableMenu({
  serverId,
  table,
  tags,
  isConnected,
  onRead,
}: TableMenuProps): ReactElement {
  const updateWorkspace = useUpdateWorkspace();
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'reorder' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function renameTable(name: string): boolean {
    return updateWorkspace((document) => ({
      ...document,
      tables: updateRecord(document.tables, table.id, { name }),
    }));
  }

  function reorderTags(orderedIds: string[]): void {
    updateWorkspace((document) => ({
      ...document,
      tags: applySortOrder(document.tags, orderedIds),
    }));
  }

  const menuItems = [
    tags.length > 0 && {
      title: 'Read now',
      icon: RefreshCw,
      isDisabled: !isConnected,
      onPress: onRead,
    },
    tags.length > 1 && {
      title: 'Reorder tags',
      icon: ArrowUpDown,
      onPress: () => setSheet('reorder'),
    },
    { title: 'Rename table', icon: TextCursorInput, onPress: () => setSheet('rename') },
    { title: 'Connection', icon: Cable, onPress: () => openConnectionScreen(serverId) },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="Table menu"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <MenuSheet
          title={table.name}
          subtitle={formatCount(tags.length, 'tag')}
          items={menuItems}
          onClose={closeSheet}
        />
      )}
      {sheet === 'rename' && (
        <NameSheet
          title="Rename table"
          initialName={table.name}
          submitLabel="Save"
          onSubmit={renameTable}
          onClose={closeSheet}
        />
      )}
      {sheet === 'reorder' && (
        <ReorderSheet
          title="Reorder tags"
          items={tags.map(({ id, label }) => ({ id, name: label }))}
          onReorder={reorderTags}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
