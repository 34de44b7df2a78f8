import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { ThemeColor } from '@/styles/themeColors';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  iconColor?: ThemeColor;
  title: string;
  /** Says what to do next. */
  message: string;
}

/** Fills its parent with an empty, error or offline state. `children` are its buttons. */
export function EmptyState({
  icon,
  iconColor = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-6 pt-6 pb-safe-offset-10"
    >
      <Card className="mb-5 size-18 items-center justify-center">
        <Icon icon={icon} color={iconColor} size={34} />
      </Card>
      <Text role="heading" variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text color="foreground-muted" className="mt-2 w-full max-w-96 text-center">
        {message}
      </Text>
      {Boolean(children) && <View className="mt-6 w-full max-w-72 gap-3">{children}</View>}
    </ScrollView>
  );
}
