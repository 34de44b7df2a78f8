import type { Size } from '@/models/dashboards/gridMetrics';
import type { Thresholds } from '@/models/records/common';
import type { Widget, WidgetSettings } from '@/models/records/dashboard';
import type { WidgetStatus } from '@/stores/nodeWidgetStore';

/** The padding and the border of `WidgetCard`, on one side. */
const HORIZONTAL_INSET = 13;
const VERTICAL_INSET = 9;
const HEADER_HEIGHT = 24;

export interface WidgetSize extends Size {
  /** The factor by which the system enlarges text. */
  fontScale: number;
}

export interface WidgetProps extends WidgetSize {
  widget: WidgetSettings & Pick<Widget, 'id' | 'frameId'>;
  thresholds: Thresholds;
}

export interface LiveWidgetProps extends WidgetProps {
  status: WidgetStatus;
}

export function getHeaderHeight(fontScale: number): number {
  return HEADER_HEIGHT * fontScale;
}

/** Returns the size of the area below the header of a `WidgetCard`. */
export function getContentSize({ width, height, fontScale }: WidgetSize): Size {
  return {
    width: width - 2 * HORIZONTAL_INSET,
    height: height - 2 * VERTICAL_INSET - getHeaderHeight(fontScale),
  };
}
