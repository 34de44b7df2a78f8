import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { formatNormalRange } from '@/models/dashboards/widgetScale';
import { BuiltInType } from '@/opcua/builtInTypes';

import { WidgetCard } from './WidgetCard';
import { getContentSize, type LiveWidgetProps } from './widgetProps';
import { getWidgetState } from './widgetState';
import { WidgetValue } from './WidgetValue';

/** A line fills content up to this height, and takes half of any further height. */
const BASE_LINE_HEIGHT = 32;

export function NumberWidget(props: LiveWidgetProps): ReactElement {
  const { widget, status, thresholds } = props;
  const { width, height } = getContentSize(props);
  const rangeText = status.builtInType === BuiltInType.Boolean ? '' : formatNormalRange(thresholds);
  // In any other state, the badge needs the room.
  const rangeLabel = rangeText !== '' && getWidgetState(status) === 'normal' && (
    <Text variant="caption" color="stale" numberOfLines={1} className="max-w-[50%]">
      {rangeText}
    </Text>
  );

  return (
    <WidgetCard {...props} accessory={rangeLabel}>
      <WidgetValue
        widget={widget}
        status={status}
        maxWidth={width}
        height={Math.min(height, (height + BASE_LINE_HEIGHT) / 2)}
      />
    </WidgetCard>
  );
}
