import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';
import { FREE_LIMITS, hasProFeatures, IS_INITIAL_RELEASE } from '@/models/freeLimits';

export function ProStatusCard(): ReactElement {
  const isPro = useSettings((settings) => hasProFeatures(settings));
  return (
    <Card accessible className="flex-row items-center gap-3 px-4 py-3">
      <Icon icon={Sparkles} />
      <View className="flex-1">
        <Text>PanelProbe Pro</Text>
        <Text variant="secondary" color="foreground-muted">
          {isPro
            ? 'No limit on servers or tags.'
            : `A workspace holds ${FREE_LIMITS.servers} servers and ${FREE_LIMITS.tags} tags.`}
          {IS_INITIAL_RELEASE && ' Open to everyone during the initial release.'}
        </Text>
      </View>
      <Badge label={isPro ? 'Active' : 'Inactive'} tone={isPro ? 'success' : 'neutral'} />
    </Card>
  );
}
