import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import SquareFunction from 'lucide-react-native/icons/square-function';
import Tag from 'lucide-react-native/icons/tag';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { useStore } from 'zustand';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { isExpandable, type TreeRow } from '@/models/nodes/treeRows';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { NodeClass } from '@/opcua/serviceTypes';
import type { NodeTree } from '@/services/nodes/NodeTree';

import { getIndentStyle } from './getIndentStyle';
import { NodeSummary } from './NodeSummary';

const rowStyles = tv({
  base: 'border-b border-border',
  variants: { isHighlighted: { true: 'bg-surface-muted' } },
});

export interface NodeRowProps extends Omit<TreeRow, 'kind'> {
  tree: NodeTree;
  isHighlighted: boolean;
}

interface NodeRowSlots extends PropsWithChildren {
  /** Shown below the row. */
  footer?: ReactNode;
  /** Handles a tap on a variable or method. A tap on any other node expands or collapses it. */
  onPressLeaf?(): void;
}

function getNodeIcon({ nodeClass, typeDefinitionId }: BrowsedNode): LucideIcon {
  if (nodeClass === NodeClass.Variable) return Tag;
  if (nodeClass === NodeClass.Method) return SquareFunction;
  return typeDefinitionId === NodeIds.FolderType ? Folder : Box;
}

/** One node of the tree. `children` are its trailing controls. */
export function NodeRow({
  tree,
  node,
  depth,
  isExpanded,
  isHighlighted,
  footer,
  onPressLeaf,
  children,
}: NodeRowProps & NodeRowSlots): ReactElement {
  const branch = useStore(tree.store, (state) => state.branches.get(node.key));
  const attributes = useStore(tree.store, (state) => state.attributesByNodeId.get(node.nodeId));
  const specs = useStore(tree.store, (state) => state.specsByNodeId.get(node.nodeId));
  const isVariable = node.nodeClass === NodeClass.Variable;
  const isLeaf = isVariable || node.nodeClass === NodeClass.Method;

  useEffect(() => {
    void tree.loadAttributes(node);
  }, [tree, node]);

  function toggleNode(): void {
    if (isExpanded) tree.collapseNode(node);
    else void tree.expandNode(node);
  }

  const nodeIcon = branch?.isLoading ? (
    <Spinner />
  ) : (
    <Icon icon={getNodeIcon(node)} color={isVariable ? 'chart-series' : 'foreground-muted'} />
  );
  return (
    <View className={rowStyles({ isHighlighted })} style={getIndentStyle(depth)}>
      <View className="min-h-14 flex-row pr-1">
        {isExpandable(node, attributes, branch) ? (
          <HapticPressable
            aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${node.displayName}`}
            aria-expanded={isExpanded}
            className="w-13 flex-row items-center justify-end gap-1.5 active:opacity-50"
            onPress={toggleNode}
          >
            <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={16} />
            {nodeIcon}
          </HapticPressable>
        ) : (
          <View className="w-13 items-end justify-center">{nodeIcon}</View>
        )}
        <HapticPressable
          className="flex-1 justify-center py-2 pr-1 pl-2 active:opacity-50"
          onPress={(isLeaf && onPressLeaf) || toggleNode}
        >
          <NodeSummary node={node} attributes={attributes} specs={specs} />
        </HapticPressable>
        <View className="justify-center">{children}</View>
      </View>
      {footer}
    </View>
  );
}
