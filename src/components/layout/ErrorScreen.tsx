import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';

interface ErrorScreenProps {
  title: string;
  message: string;
  error: unknown;
  onRetry(): void;
}

/** Replaces the whole app after a failure. It does not depend on the services. */
export function ErrorScreen({ title, message, error, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background pt-safe">
      <EmptyState icon={TriangleAlert} iconColor="danger" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
        <Text
          selectable
          variant="caption"
          font="mono"
          color="foreground-muted"
          className="text-center"
        >
          {String(error)}
        </Text>
      </EmptyState>
    </View>
  );
}
