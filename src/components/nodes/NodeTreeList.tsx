import type { FlashListRef } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  type ReactElement,
  use,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useTransition,
} from 'react';
import { useStore } from 'zustand';

import { ConnectionPlaceholder } from '@/components/connection/ConnectionPlaceholder';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IsInSheetContext } from '@/components/ui/IsInSheetContext';
import { List } from '@/components/ui/List';
import { SheetList } from '@/components/ui/ListSheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useServerSession } from '@/hooks/useServerSession';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { getBranchKey, listTreeRows, type TreeRow } from '@/models/nodes/treeRows';
import type { NodeTree } from '@/services/nodes/NodeTree';

import { BranchNoticeRow } from './BranchNoticeRow';
import type { NodeRowProps } from './NodeRow';

interface TreePlaceholderProps {
  serverId: string;
  tree: NodeTree;
  filterText: string;
  onClearFilter(): void;
}

interface NodeTreeListProps extends TreePlaceholderProps {
  hiddenNodeClasses?: readonly number[];
  /** The list scrolls to this node whenever it changes. */
  highlightedNode?: BrowsedNode | null;
  renderNodeRow(props: NodeRowProps): ReactElement;
}

/** Says why the tree has no rows. */
function TreePlaceholder({
  serverId,
  tree,
  filterText,
  onClearFilter,
}: TreePlaceholderProps): ReactElement {
  const session = useServerSession(serverId);
  const root = useStore(tree.store, (state) => state.branches.get(getBranchKey(null)));
  const [isReloading, startReload] = useTransition();

  if (root?.children.length && filterText !== '') {
    return (
      <EmptyState
        icon={SearchX}
        iconColor="foreground-muted"
        title="No loaded node matches"
        message="The filter searches the folders that you have opened. Clear it to open more."
      >
        <Button label="Clear filter" variant="outline" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  if (!session) return <ConnectionPlaceholder serverId={serverId} />;
  if (!root || isReloading) return <SkeletonRows />;
  return (
    <EmptyState
      icon={root.errorMessage ? CircleAlert : FolderOpen}
      iconColor={root.errorMessage ? 'danger' : 'foreground-muted'}
      title={root.errorMessage ? 'The nodes could not be loaded' : 'No nodes to show'}
      message={root.errorMessage ?? 'Check that the PLC publishes its variables to this user.'}
    >
      <Button label="Try again" onPress={() => startReload(() => tree.loadTree(session))} />
    </EmptyState>
  );
}

/** The virtualised rows of `tree`, on a screen or in a `ListSheet`. */
export function NodeTreeList({
  hiddenNodeClasses,
  highlightedNode,
  renderNodeRow,
  ...placeholderProps
}: NodeTreeListProps): ReactElement {
  const { tree, filterText } = placeholderProps;
  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const RowList = use(IsInSheetContext) ? SheetList : List;
  const branches = useStore(tree.store, (state) => state.branches);
  const expandedKeys = useStore(tree.store, (state) => state.expandedKeys);
  const rootErrorMessage = branches.get(getBranchKey(null))?.errorMessage;
  const text = useDeferredValue(filterText);
  const rows = useMemo(
    () => listTreeRows({ branches, expandedKeys }, { text, hiddenNodeClasses }),
    [branches, expandedKeys, text, hiddenNodeClasses],
  );

  const scrollToNode = useEffectEvent(({ key }: BrowsedNode) => {
    const index = rows.findIndex(({ node }) => node.key === key);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.2 });
  });
  useEffect(() => {
    if (highlightedNode) scrollToNode(highlightedNode);
  }, [highlightedNode]);

  function renderItem({ item: { kind, ...row } }: { item: TreeRow }): ReactElement {
    const props = { ...row, tree, isHighlighted: row.node.key === highlightedNode?.key };
    return kind === 'node' ? renderNodeRow(props) : <BranchNoticeRow {...props} />;
  }

  if (rows.length === 0) return <TreePlaceholder {...placeholderProps} filterText={text} />;
  return (
    <RowList
      ref={listRef}
      data={rows}
      keyboardDismissMode="on-drag"
      keyExtractor={({ kind, node }) => kind + node.key}
      getItemType={({ kind, node }) => (kind === 'node' ? node.nodeClass : kind)}
      renderItem={renderItem}
      ListHeaderComponent={
        rootErrorMessage ? (
          <Banner
            tone="warning"
            icon={CircleAlert}
            message={`Nodes may be missing. ${rootErrorMessage}`}
          />
        ) : null
      }
    />
  );
}
