import type { ReactElement } from 'react';

import { WidgetCard } from './WidgetCard';
import { getContentSize, type LiveWidgetProps } from './widgetProps';
import { WidgetValue } from './WidgetValue';

/** A line fills content up to this height, and takes half of any further height. */
const BASE_LINE_HEIGHT = 32;

export function NumberWidget(props: LiveWidgetProps): ReactElement {
  const { widget, status } = props;
  const { width, height } = getContentSize(props);
  return (
    <WidgetCard {...props}>
      <WidgetValue
        widget={widget}
        status={status}
        maxWidth={width}
        height={Math.min(height, (height + BASE_LINE_HEIGHT) / 2)}
      />
    </WidgetCard>
  );
}
