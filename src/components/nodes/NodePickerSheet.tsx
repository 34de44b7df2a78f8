import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { ConnectionPlaceholder } from '@/components/connection/ConnectionPlaceholder';
import { Button } from '@/components/ui/Button';
import { ListSheet } from '@/components/ui/ListSheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useNodeTree } from '@/hooks/useNodeTree';
import { useServerSession } from '@/hooks/useServerSession';
import { useRecord } from '@/hooks/useWorkspace';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { NodeClass } from '@/opcua/serviceTypes';

import { NodeFilterField } from './NodeFilterField';
import { NodeRow, type NodeRowProps } from './NodeRow';
import { NodeTreeList } from './NodeTreeList';

const LEAF_NODE_CLASSES = [NodeClass.Variable, NodeClass.Method];

interface NodePickerProps {
  serverId: string;
  /** The values of `NodeClass` that can be chosen. Other variables and methods are hidden. */
  nodeClasses: readonly number[];
  /** The previous choice, which the tree opens at. */
  initialNode?: BrowsedNode;
  /** Called after `onClose`. `node` is valid only in `session`. */
  onSelect(node: BrowsedNode, session: ServerSession): void;
  onClose(): void;
}

function NodePicker({
  serverId,
  nodeClasses,
  initialNode,
  onSelect,
  onClose,
}: NodePickerProps): ReactElement {
  const session = useServerSession(serverId);
  const tree = useNodeTree(serverId);
  const isTreeCurrent = useStore(tree.store, (state) => state.session === session);
  const [filterText, setFilterText] = useState('');
  const [highlightedNode, setHighlightedNode] = useState<BrowsedNode | null>(null);
  const hiddenNodeClasses = useMemo(
    () => LEAF_NODE_CLASSES.filter((nodeClass) => !nodeClasses.includes(nodeClass)),
    [nodeClasses],
  );

  useEffect(() => {
    if (!isTreeCurrent || !initialNode) return;
    void tree.expandAncestors(initialNode).then(() => setHighlightedNode(initialNode));
  }, [tree, isTreeCurrent, initialNode]);

  function selectNode(node: BrowsedNode): void {
    onClose();
    if (session) onSelect(node, session);
  }

  function renderNodeRow(rowProps: NodeRowProps): ReactElement {
    const { node } = rowProps;
    if (!nodeClasses.includes(node.nodeClass)) return <NodeRow {...rowProps} />;
    return (
      <NodeRow {...rowProps} onPressLeaf={() => selectNode(node)}>
        <Button
          label="Choose"
          accessibilityLabel={`Choose ${node.displayName}`}
          variant="ghost"
          size="small"
          onPress={() => selectNode(node)}
        />
      </NodeRow>
    );
  }

  if (!session) return <ConnectionPlaceholder serverId={serverId} onNavigate={onClose} />;
  if (!isTreeCurrent) return <SkeletonRows />;
  return (
    <>
      <NodeFilterField value={filterText} onChangeText={setFilterText} />
      <NodeTreeList
        serverId={serverId}
        tree={tree}
        filterText={filterText}
        hiddenNodeClasses={hiddenNodeClasses}
        highlightedNode={highlightedNode}
        renderNodeRow={renderNodeRow}
        onClearFilter={() => setFilterText('')}
      />
    </>
  );
}

/** Lets the user choose one node of a server's address space. */
export function NodePickerSheet({
  title,
  ...pickerProps
}: NodePickerProps & { title: string }): ReactElement {
  const server = useRecord('servers', pickerProps.serverId);
  return (
    <ListSheet title={title} subtitle={server?.name} onClose={pickerProps.onClose}>
      <NodePicker {...pickerProps} />
    </ListSheet>
  );
}
