import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { BuiltInType } from '@/opcua/builtInTypes';
import type { WidgetStatus } from '@/stores/nodeWidgetStore';

import { StateBadge } from './StateBadge';
import { getHeaderHeight, type WidgetProps } from './widgetProps';
import { getWidgetState, hasLiveAlarm } from './widgetState';

/** The padding of the card and a badge with text. */
const BADGE_HEADER_WIDTH = 110;
const LABEL_GLYPH_WIDTH = 7;
const MIN_LABEL_WIDTH = 50;

const WidgetLabel = memo(function WidgetLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      variant="secondary"
      font="medium"
      color="foreground-muted"
      numberOfLines={1}
      className="flex-1"
    >
      {label}
    </Text>
  );
});

interface WidgetCardProps extends Omit<WidgetProps, 'thresholds'>, PropsWithChildren {
  /** `null` for a widget without a value of its own. */
  status: WidgetStatus | null;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
}

/** The surface of a widget, with its label and state. It is red during a live alarm. */
export function WidgetCard({
  widget,
  status,
  width,
  height,
  fontScale,
  accessory,
  children,
}: WidgetCardProps): ReactElement {
  const labelWidth = Math.max(widget.label.length * LABEL_GLYPH_WIDTH, MIN_LABEL_WIDTH);
  return (
    <Card
      testID={`widget-${widget.label}`}
      tone={hasLiveAlarm(status) ? 'danger' : 'neutral'}
      className="px-3 py-2"
      style={{ width, height }}
    >
      <View
        className="flex-row items-center gap-1.5"
        style={{ height: getHeaderHeight(fontScale) }}
      >
        <WidgetLabel label={widget.label} />
        {status && (
          <StateBadge
            state={getWidgetState(status)}
            isBoolean={status.builtInType === BuiltInType.Boolean}
            lastReceivedAtMs={status.lastReceivedAtMs}
            isCompact={width < (BADGE_HEADER_WIDTH + labelWidth) * fontScale}
          />
        )}
        {accessory}
      </View>
      <View className="flex-1 justify-center">{children}</View>
    </Card>
  );
}
