import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';

import { getIndentStyle } from './getIndentStyle';
import type { NodeRowProps } from './NodeRow';

/** Says that the branch of `node` is empty, or why it could not be loaded. */
export function BranchNoticeRow({ tree, node, depth }: NodeRowProps): ReactElement {
  const errorMessage = useStore(tree.store, (state) => state.branches.get(node.key)?.errorMessage);
  return (
    <View className="border-b border-border" style={getIndentStyle(depth)}>
      <View className="min-h-11 flex-row items-center pr-1 pl-8">
        <View className="flex-1 py-2">
          {errorMessage ? (
            <FieldError message={errorMessage} />
          ) : (
            <Text variant="secondary" color="foreground-muted">
              Nothing to show here
            </Text>
          )}
        </View>
        {Boolean(errorMessage) && (
          <Button
            label="Try again"
            accessibilityLabel={`Try again to load ${node.displayName}`}
            variant="ghost"
            size="small"
            onPress={() => void tree.expandNode(node)}
          />
        )}
      </View>
    </View>
  );
}
