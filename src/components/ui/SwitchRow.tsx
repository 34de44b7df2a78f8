import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Switch, type SwitchProps } from './Switch';
import { Text } from './Text';

interface SwitchRowProps extends Omit<SwitchProps, 'accessibilityLabel'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

export function SwitchRow({ title, subtitle, icon, ...props }: SwitchRowProps): ReactElement {
  return (
    <View className="min-h-13 flex-row items-center gap-3 px-4">
      {icon && <Icon icon={icon} />}
      <View className="flex-1 py-2.5">
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="foreground-muted">
            {subtitle}
          </Text>
        )}
      </View>
      <Switch accessibilityLabel={title} {...props} />
    </View>
  );
}
