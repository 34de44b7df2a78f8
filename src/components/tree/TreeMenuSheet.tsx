import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bell from 'lucide-react-native/icons/bell';
import Cable from 'lucide-react-native/icons/cable';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SquareFunction from 'lucide-react-native/icons/square-function';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getSiblings } from '@/models/workspaces/treeQueries';

import type { TreeRecord, TreeSheet } from './treeSheet';

function createServerItems(serverId: string): MenuItem[] {
  const destinations = [
    { title: 'Connection', icon: Cable, href: `/server/${serverId}/connection` },
    { title: 'Node Browser', icon: FolderTree, href: `/server/${serverId}/browser` },
    { title: 'Events', icon: Bell, href: `/events?serverId=${serverId}` },
    { title: 'History', icon: ChartLine, href: `/server/${serverId}/history` },
    { title: 'Methods', icon: SquareFunction, href: `/server/${serverId}/methods` },
    { title: 'Edit server', icon: Pencil, href: `/server/${serverId}/edit` },
  ] as const;
  return destinations.map(({ href, ...item }) => ({
    ...item,
    onPress: () => router.navigate(href),
  }));
}

interface TreeMenuSheetProps {
  record: TreeRecord;
  onSelect(kind: TreeSheet['kind']): void;
  onClose(): void;
}

export function TreeMenuSheet({ record, onSelect, onClose }: TreeMenuSheetProps): ReactElement {
  const { level, id, name } = record;
  const hasSiblings = useWorkspace((document) => getSiblings(document, level, id).length > 1);
  return (
    <MenuSheet
      title={name}
      items={[
        ...(level === 'servers' ? createServerItems(id) : []),
        level !== 'tables' && {
          title: level === 'servers' ? 'Add category' : 'Add table',
          icon: Plus,
          onPress: () => onSelect('addChild'),
        },
        level !== 'servers' && { title: 'Rename', icon: Pencil, onPress: () => onSelect('rename') },
        hasSiblings && { title: 'Reorder', icon: ArrowUpDown, onPress: () => onSelect('reorder') },
        { title: 'Delete', icon: Trash, isDestructive: true, onPress: () => onSelect('delete') },
      ]}
      onClose={onClose}
    />
  );
}
