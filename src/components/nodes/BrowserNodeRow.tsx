import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { GenerateDashboardButton } from '@/components/dashboards/GenerateDashboardButton';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { NodeClass } from '@/opcua/serviceTypes';

import { openMethodScreen } from './nodeRoutes';
import { NodeRow, type NodeRowProps } from './NodeRow';

interface BrowserNodeRowProps extends NodeRowProps {
  serverId: string;
  onOpenDetails(node: BrowsedNode): void;
}

function NodeControl({ serverId, tree, node, onOpenDetails }: BrowserNodeRowProps): ReactElement {
  const isSelected = useStore(tree.store, (state) => state.selectedKeys.has(node.key));
  switch (node.nodeClass) {
    case NodeClass.Variable:
      return (
        <Checkbox
          accessibilityLabel={`Select ${node.displayName}`}
          isChecked={isSelected}
          onChange={(isChecked) => tree.setSelected([node], isChecked)}
        />
      );
    case NodeClass.Method:
      return (
        <IconButton
          icon={Play}
          accessibilityLabel={`Open method ${node.displayName}`}
          onPress={() => openMethodScreen(serverId, node)}
        />
      );
    default:
      return (
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={`Details of ${node.displayName}`}
          onPress={() => onOpenDetails(node)}
        />
      );
  }
}

/** A row of the Node Browser, with the control that suits its node class. */
export const BrowserNodeRow = memo(function BrowserNodeRow(
  props: BrowserNodeRowProps,
): ReactElement {
  const { tree, node, isExpanded, onOpenDetails } = props;
  const session = useStore(tree.store, (state) => state.session);
  const specs = useStore(tree.store, (state) => state.specsByNodeId.get(node.nodeId));
  const footer = isExpanded && specs && session && (
    <GenerateDashboardButton
      key={node.key}
      session={session}
      node={node}
      specs={specs}
      variant="primaryOutline"
      size="small"
      className="mr-4 mb-2.5 ml-15"
    />
  );
  return (
    <NodeRow {...props} footer={footer} onPressLeaf={() => onOpenDetails(node)}>
      <NodeControl {...props} />
    </NodeRow>
  );
});
