import type { WidgetType } from '@/models/records/dashboard';

import type { GridSize } from './gridLayout';

interface WidgetTypeInfo {
  label: string;
  minSize: GridSize;
  defaultSize: GridSize;
}

export const WIDGET_TYPES: Record<WidgetType, WidgetTypeInfo> = {
  number: { label: 'Number', minSize: { w: 2, h: 3 }, defaultSize: { w: 3, h: 3 } },
  gauge: { label: 'Gauge', minSize: { w: 3, h: 5 }, defaultSize: { w: 3, h: 6 } },
  bar: { label: 'Bar', minSize: { w: 3, h: 4 }, defaultSize: { w: 6, h: 4 } },
  sparkline: { label: 'Sparkline', minSize: { w: 3, h: 4 }, defaultSize: { w: 6, h: 5 } },
  eventLog: { label: 'Event log', minSize: { w: 6, h: 3 }, defaultSize: { w: 6, h: 5 } },
  packmlBadge: { label: 'PackML', minSize: { w: 3, h: 4 }, defaultSize: { w: 6, h: 4 } },
  machineryCard: { label: 'Machinery', minSize: { w: 6, h: 3 }, defaultSize: { w: 6, h: 10 } },
};

export const DEFAULT_DECIMALS = 1;
export const DEFAULT_LOG_LABEL = 'Alarm log';

export type CompanionWidgetType = 'packmlBadge' | 'machineryCard';

/** Whether the type shows an object of a companion specification instead of one value. */
export function isCompanionType(type: WidgetType): type is CompanionWidgetType {
  return type === 'packmlBadge' || type === 'machineryCard';
}

/** Whether a binding keeps its meaning when a widget changes from one type to the other. */
export function canShareBinding(left: WidgetType, right: WidgetType): boolean {
  return left === right || !(isCompanionType(left) || isCompanionType(right));
}
