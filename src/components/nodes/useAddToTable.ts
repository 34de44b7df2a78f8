import { router, useNavigation } from 'expo-router';

import { type TargetTable, useAddTags } from '@/hooks/useAddTags';
import { useServerAction } from '@/hooks/useServerAction';
import { useShowToast } from '@/hooks/useShowToast';
import { formatCount } from '@/lib/formatCount';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';

/** Variables together with the session that they were browsed in. */
export interface NodeSelection {
  session: ServerSession;
  nodes: readonly BrowsedNode[];
}

interface AddToTableOptions {
  /** Whether the browser was opened from the target table, and so closes after adding. */
  returnsToTable: boolean;
  onAdded(selection: NodeSelection): void;
}

function describeAddition(tableName: string, addedCount: number, selectedCount: number): string {
  if (addedCount === 0) return `Already in ${tableName}`;
  const message = `Added ${formatCount(addedCount, 'tag')} to ${tableName}`;
  const skippedCount = selectedCount - addedCount;
  return skippedCount > 0 ? `${message}, ${skippedCount} already there` : message;
}

/** Returns whether tags are being added, and a function that adds them and reports the result. */
export function useAddToTable({
  returnsToTable,
  onAdded,
}: AddToTableOptions): [boolean, (selection: NodeSelection, table: TargetTable) => void] {
  const navigation = useNavigation();
  const addTags = useAddTags();
  const showToast = useShowToast();
  const [isPending, runAction] = useServerAction();

  async function addToTable(selection: NodeSelection, table: TargetTable): Promise<void> {
    const addedCount = await addTags(selection.session, selection.nodes, table);
    if (addedCount === null) return;
    onAdded(selection);
    const message = describeAddition(table.name, addedCount, selection.nodes.length);
    if (returnsToTable && navigation.isFocused() && router.canGoBack()) {
      showToast({ message });
      router.back();
    } else {
      const onPress = (): void => router.navigate(`/table/${table.id}?read=true`);
      showToast({ message, action: { label: 'Show values', onPress } });
    }
  }

  return [isPending, (selection, table) => runAction(() => addToTable(selection, table))];
}
