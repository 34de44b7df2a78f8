import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ConnectStage } from '@/opcua/errors';

const STAGES: { stage: ConnectStage; label: string }[] = [
  { stage: 'network', label: 'Network' },
  { stage: 'tcp', label: 'TCP' },
  { stage: 'endpoint', label: 'Endpoint' },
  { stage: 'certificate', label: 'Certificate' },
  { stage: 'login', label: 'Login' },
];

const PASSED = { icon: CircleCheck, color: 'success' } as const;
const FAILED = { icon: CircleX, color: 'danger' } as const;
const NOT_REACHED = { icon: Circle, color: 'stale' } as const;

const connectorStyles = tv({ base: 'h-px flex-1', variants: { isVisible: { true: 'bg-border' } } });

/** Shows how far the last attempt got. */
export function ConnectStages({ failedStage }: { failedStage: ConnectStage }): ReactElement {
  const failedIndex = STAGES.findIndex(({ stage }) => stage === failedStage);
  return (
    <Card
      accessible
      role="img"
      aria-label={`Failed stage: ${STAGES[failedIndex]?.label}`}
      className="flex-row flex-wrap gap-y-2 px-1 py-3"
    >
      {STAGES.map(({ stage, label }, index) => {
        const otherAppearance = index < failedIndex ? PASSED : NOT_REACHED;
        const hasFailed = index === failedIndex;
        return (
          <View key={stage} className="min-w-11 grow items-center gap-1.5">
            <View className="flex-row items-center gap-1 self-stretch">
              <View className={connectorStyles({ isVisible: index > 0 })} />
              <Icon {...(hasFailed ? FAILED : otherAppearance)} size={22} />
              <View className={connectorStyles({ isVisible: index < STAGES.length - 1 })} />
            </View>
            <Text
              variant="caption"
              font={hasFailed ? 'semibold' : 'regular'}
              color={hasFailed ? 'danger' : 'foreground-muted'}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
