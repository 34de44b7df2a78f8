import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}
