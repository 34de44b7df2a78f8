import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ScreenFooter } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/formatCount';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { findLoadedNodes } from '@/models/nodes/treeRows';
import type { NodeTree } from '@/services/nodes/NodeTree';

interface SelectionFooterProps {
  tree: NodeTree;
  isPending: boolean;
  isDisabled: boolean;
  onAdd(nodes: BrowsedNode[]): void;
}

/** The actions for the selected variables. Renders nothing without a selection. */
export function SelectionFooter({
  tree,
  isPending,
  isDisabled,
  onAdd,
}: SelectionFooterProps): ReactElement | null {
  const branches = useStore(tree.store, (state) => state.branches);
  const selectedKeys = useStore(tree.store, (state) => state.selectedKeys);
  const nodes = useMemo(() => findLoadedNodes(branches, selectedKeys), [branches, selectedKeys]);

  if (nodes.length === 0) return null;
  return (
    <ScreenFooter>
      <View className="flex-row gap-2.5">
        <Button
          label="Clear"
          accessibilityLabel="Clear selection"
          variant="outline"
          className="px-4"
          onPress={() => tree.setSelected(nodes, false)}
        />
        <Button
          label={`Add ${formatCount(nodes.length, 'tag')} to table`}
          isLoading={isPending}
          isDisabled={isDisabled}
          className="flex-1"
          onPress={() => onAdd(nodes)}
        />
      </View>
    </ScreenFooter>
  );
}
