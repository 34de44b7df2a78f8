import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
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

interface StateBadgeProps {
  state: WidgetState;
  lastReceivedAtMs: number | null;
  /** Shows only the icon. */
  isCompact?: boolean;
}

export const StateBadge = memo(function StateBadge({
  state,
  lastReceivedAtMs,
  isCompact = false,
}: StateBadgeProps): ReactElement | null {
  if (state === 'normal') return null;
  const { icon, tone } = BADGE_STYLES[state];
  const { label } = WIDGET_STATES[state];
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
