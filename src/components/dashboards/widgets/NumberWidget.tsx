import type { ReactElement } from 'react';

import { WidgetCard } from './WidgetCard';
import { getContentSize, type LiveWidgetProps } from './widgetProps';
import { getUnit } from './widgetState';
import { WidgetValue } from './WidgetValue';

/** A line fills content up to this height, and takes half of any further height. */
const BASE_LINE_HEIGHT = 32;

export function NumberWidget(props: LiveWidgetProps): ReactElement {
  const { widget, reading } = props;
  const { width, height } = getContentSize(props);
  return (
    <WidgetCard {...props}>
      <WidgetValue
        reading={reading}
        decimals={widget.decimals}
        unit={getUnit(widget, reading)}
        maxWidth={width}
        height={Math.min(height, (height + BASE_LINE_HEIGHT) / 2)}
      />
    </WidgetCard>
  );
}
