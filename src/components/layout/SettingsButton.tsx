import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

export function SettingsButton(): ReactElement {
  return (
    <IconButton
      icon={Settings}
      accessibilityLabel="Settings"
      onPress={() => router.navigate('/settings')}
    />
  );
}
