import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { AlarmState } from '@/models/alarmState';

const ALARM_BADGES = {
  high: { label: 'High', icon: ArrowUp },
  low: { label: 'Low', icon: ArrowDown },
};

/** Renders nothing in the normal state. */
export function AlarmBadge({ alarmState }: { alarmState: AlarmState }): ReactNode {
  return alarmState !== 'normal' && <Badge tone="danger" {...ALARM_BADGES[alarmState]} />;
}
