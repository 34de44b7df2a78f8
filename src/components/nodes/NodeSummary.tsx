import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { COMPANION_SPEC_LABELS, type CompanionSpec } from '@/models/dashboards/companionSpecs';
import { type BrowsedNode, getNodeClassName } from '@/models/nodes/BrowsedNode';
import {
  formatAccessLevel,
  formatDataType,
  type VariableAttributes,
} from '@/models/nodes/variableDetails';

interface NodeSummaryProps {
  node: BrowsedNode;
  attributes: VariableAttributes | undefined;
  specs: readonly CompanionSpec[] | undefined;
}

/** The text of a tree row: name, data type and access level above node class and NodeId. */
export function NodeSummary({ node, attributes, specs }: NodeSummaryProps): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text numberOfLines={1} className="max-w-full">
          {node.displayName}
        </Text>
        {attributes && (
          <Text
            variant="caption"
            color="foreground-muted"
            numberOfLines={1}
            className="max-w-full pt-0.5"
          >
            {formatDataType(attributes)} · {formatAccessLevel(attributes)}
          </Text>
        )}
        {specs?.map((spec) => (
          <Badge key={spec} tone="info" label={COMPANION_SPEC_LABELS[spec]} className="my-px" />
        ))}
      </View>
      <View className="mt-0.5 flex-row gap-1">
        <Text variant="caption" color="foreground-muted" className="shrink-0">
          {getNodeClassName(node.nodeClass)} ·
        </Text>
        <Text
          variant="caption"
          font="mono"
          color="foreground-muted"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="flex-1"
        >
          {node.nodeId}
        </Text>
      </View>
    </>
  );
}
