import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function NodeFilterField(
  props: Pick<TextFieldProps, 'value' | 'autoFocus' | 'onChangeText'>,
): ReactElement {
  return (
    <View className="border-b border-border px-4 pt-2 pb-3">
      <TextField
        label="Filter loaded nodes"
        kind="verbatim"
        placeholder="Name or NodeId"
        returnKeyType="search"
        {...props}
      />
    </View>
  );
}
