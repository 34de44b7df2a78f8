import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { StaleBadge } from '@/components/sources/StaleBadge';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { TONE_COLORS } from '@/components/ui/tone';

import { WIDGET_STATES, type WidgetState } from './widgetState';

const BADGE_STYLES = {
  missing: { icon: Unlink, tone: 'warning' },
  waiting: { icon: Hourglass, tone: 'neutral' },
  stale: { icon: Clock, tone: 'neutral' },
  bad: { icon: CircleAlert, tone: 'danger' },
  high: { icon: ArrowUp, tone: 'danger' },
  low: { icon: ArrowDown, tone: 'danger' },
  uncertain: { icon: TriangleAlert, tone: 'warning' },
} as const;

/** High and low say nothing about a Boolean, such as an emergency stop. */
const BOOLEAN_ALARM_BADGE = { icon: BellRing, tone: 'danger', label: 'Alarm' } as const;

interface StateBadgeProps {
  state: WidgetState;
  isBoolean?: boolean;
  lastReceivedAtMs: number | null;
  /** Shows only the icon. */
  isCompact?: boolean;
}

export const StateBadge = memo(function StateBadge({
  state,
  isBoolean = false,
  lastReceivedAtMs,
  isCompact = false,
}: StateBadgeProps): ReactElement | null {
  if (state === 'normal') return null;
  const { icon, tone, label } =
    isBoolean && (state === 'high' || state === 'low')
      ? BOOLEAN_ALARM_BADGE
      : { ...BADGE_STYLES[state], label: WIDGET_STATES[state].label };
  if (isCompact) {
    return (
      <View role="img" aria-label={label}>
        <Icon icon={icon} color={TONE_COLORS[tone]} size={15} />
      </View>
    );
  }
  if (state === 'stale') return <StaleBadge lastReceivedAtMs={lastReceivedAtMs} />;
  return <Badge label={label} icon={icon} tone={tone} />;
});
