import type { PropsWithChildren, ReactElement } from 'react';

import type { Size } from '@/models/dashboards/gridMetrics';

import { WidgetCard } from './WidgetCard';
import { getContentSize, type LiveWidgetProps, type WidgetSize } from './widgetProps';
import { WidgetValue } from './WidgetValue';

const MIN_WIDE_CARD_WIDTH = 280;
const VALUE_HEIGHT = 28;

function isValueInHeader({ width, fontScale }: WidgetSize): boolean {
  return width >= MIN_WIDE_CARD_WIDTH * fontScale;
}

/** Returns the size that a `ChartCard` leaves for its children. */
export function getChartSize(size: WidgetSize): Size {
  const { width, height } = getContentSize(size);
  return { width, height: isValueInHeader(size) ? height : height - VALUE_HEIGHT * size.fontScale };
}

/** A card with the value beside the label, or below the label when the card is narrow. */
export function ChartCard({
  children,
  ...props
}: PropsWithChildren<LiveWidgetProps>): ReactElement {
  const { widget, status, fontScale } = props;
  const { width } = getContentSize(props);
  const isInHeader = isValueInHeader(props);
  const value = (
    <WidgetValue
      widget={widget}
      status={status}
      maxWidth={isInHeader ? width / 2 : width}
      height={VALUE_HEIGHT * fontScale}
    />
  );
  return (
    <WidgetCard {...props} accessory={isInHeader && value}>
      {!isInHeader && value}
      {children}
    </WidgetCard>
  );
}
