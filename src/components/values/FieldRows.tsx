import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { tv } from 'tailwind-variants';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { clamp } from '@/lib/clamp';
import { formatCount } from '@/lib/formatCount';
import {
  type ContainerNode,
  countChildren,
  describeContainer,
  listChildren,
} from '@/models/values/fieldChildren';
import { MAX_DETAIL_LENGTH, summarizeValue } from '@/models/values/formatValue';
import { BuiltInType } from '@/opcua/builtInTypes';
import type { FieldNode, ScalarNode, UndecodedNode } from '@/opcua/dataTypes/fieldTree';

/** The rows are not virtualised, because they sit in the scroll view of a sheet or form. */
const PAGE_SIZE = 50;
const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 6;

const UNDECODED_MESSAGES: Record<UndecodedNode['reason'], string> = {
  definitionMissing:
    'The server has no definition of this structure, so only its bytes are shown. Type dictionaries from before OPC UA 1.04 are not supported.',
  bodyMismatch: 'The data does not match the server’s definition, so only its bytes are shown.',
};

const rowStyles = tv({
  base: 'min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-4 gap-y-1 py-2 pr-3.5',
  variants: { isNested: { true: 'border-t border-border' } },
});

interface FieldRowsProps<Node = FieldNode> {
  name: string;
  node: Node;
  depth: number;
  isStale: boolean;
}

function getIndentStyle(depth: number): ViewStyle {
  return { paddingLeft: INDENT_WIDTH * clamp(depth, 1, MAX_INDENT_DEPTH) };
}

function FieldName({ name }: { name: string }): ReactElement {
  return (
    <Text variant="compact" color="foreground-muted" className="max-w-full">
      {name}
    </Text>
  );
}

function FieldValue({ text, isStale }: { text: string; isStale: boolean }): ReactElement {
  return (
    <Text
      variant="compact"
      font="monoMedium"
      color={isStale ? 'stale' : 'foreground'}
      className="max-w-full"
    >
      {text}
    </Text>
  );
}

function ScalarRow({ name, node, depth, isStale }: FieldRowsProps<ScalarNode>): ReactElement {
  const text = node.enumName ?? summarizeValue(node, null, MAX_DETAIL_LENGTH);
  return (
    <View accessible className={rowStyles({ isNested: depth > 0 })} style={getIndentStyle(depth)}>
      <FieldName name={name} />
      <FieldValue text={text} isStale={isStale} />
    </View>
  );
}

function UndecodedRow({ name, node, depth, isStale }: FieldRowsProps<UndecodedNode>): ReactElement {
  const builtInType = typeof node.body === 'string' ? BuiltInType.String : BuiltInType.ByteString;
  const bodyText = summarizeValue({ builtInType, value: node.body }, null, MAX_DETAIL_LENGTH);
  return (
    <View accessible className={rowStyles({ isNested: depth > 0 })} style={getIndentStyle(depth)}>
      <FieldName name={name} />
      <FieldName name={node.typeName} />
      <View className="w-full gap-1">
        <FieldValue text={bodyText} isStale={isStale} />
        <Text variant="caption" color="warning">
          {UNDECODED_MESSAGES[node.reason]}
        </Text>
      </View>
    </View>
  );
}

function ChildRows({
  node,
  depth,
  isStale,
}: Omit<FieldRowsProps<ContainerNode>, 'name'>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = countChildren(node) - visibleCount;
  return (
    <>
      {listChildren(node, visibleCount).map((child, index) => (
        <FieldRows key={index} {...child} depth={depth} isStale={isStale} />
      ))}
      {hiddenCount > 0 && (
        <HapticPressable
          className={rowStyles({ isNested: true, className: 'active:bg-surface-muted' })}
          style={getIndentStyle(depth)}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        >
          <Text variant="compact" font="medium" color="primary">
            Show more
          </Text>
          <FieldName name={formatCount(hiddenCount, 'hidden', 'hidden')} />
        </HapticPressable>
      )}
    </>
  );
}

function ContainerRows({
  name,
  node,
  depth,
  isStale,
}: FieldRowsProps<ContainerNode>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(depth === 0);
  return (
    <>
      <HapticPressable
        aria-label={`${name}, ${describeContainer(node)}`}
        aria-expanded={isExpanded}
        className={rowStyles({ isNested: depth > 0, className: 'active:bg-surface-muted' })}
        style={getIndentStyle(depth)}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="compact" font="medium" className="max-w-full">
          {name}
        </Text>
        <View className="max-w-full flex-row items-center gap-1">
          <Text variant="secondary" color="foreground-muted" numberOfLines={1} className="shrink">
            {describeContainer(node)}
          </Text>
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={16} />
        </View>
      </HapticPressable>
      {isExpanded && <ChildRows node={node} depth={depth + 1} isStale={isStale} />}
    </>
  );
}

/** The row of `node`, followed by the rows of its children while it is expanded. */
export function FieldRows({ node, ...props }: FieldRowsProps): ReactElement {
  switch (node.kind) {
    case 'scalar':
      return <ScalarRow node={node} {...props} />;
    case 'undecoded':
      return <UndecodedRow node={node} {...props} />;
    default:
      return <ContainerRows node={node} {...props} />;
  }
}
