import { arc, pointRadial } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useFillFractions } from '@/hooks/useWidgetData';
import { getMarkFractions, getScale } from '@/models/dashboards/widgetScale';
import { type ThemeColor, useThemeColors } from '@/styles/themeColors';

import { SCALE_LABEL_HEIGHT, ScaleLabels } from './ScaleLabels';
import { MARK_OVERHANG, ThresholdMarks } from './ThresholdMarks';
import { WidgetCard } from './WidgetCard';
import { getContentSize, type LiveWidgetProps } from './widgetProps';
import { getBadStatusName, getWidgetState, TRACK_PAINT, WIDGET_STATES } from './widgetState';
import { WidgetValue } from './WidgetValue';

const SWEEP_ANGLE = (220 / 180) * Math.PI;

/** Lengths relative to the outer radius. */
const HEIGHT_RATIO = 1 - Math.cos(SWEEP_ANGLE / 2);
const INNER_RADIUS_RATIO = 0.84;
const VALUE_WIDTH_RATIO = 1.4;
const VALUE_HEIGHT_RATIO = 0.52;

const createArcPath = arc().cornerRadius(3);

function getAngle(fraction: number): number {
  return (fraction - 0.5) * SWEEP_ANGLE;
}

function createMarkPath(fraction: number, radius: number): string {
  const innerPoint = pointRadial(getAngle(fraction), radius * INNER_RADIUS_RATIO - MARK_OVERHANG);
  const outerPoint = pointRadial(getAngle(fraction), radius + MARK_OVERHANG);
  return `M${innerPoint.join()}L${outerPoint.join()}`;
}

interface ArcProps {
  radius: number;
  startFraction: number;
  endFraction: number;
  color: ThemeColor;
  fillOpacity?: number;
}

function Arc({ radius, startFraction, endFraction, color, fillOpacity }: ArcProps): ReactElement {
  const path = createArcPath({
    innerRadius: radius * INNER_RADIUS_RATIO,
    outerRadius: radius,
    startAngle: getAngle(startFraction),
    endAngle: getAngle(endFraction),
  });
  return <Path d={path ?? ''} fill={useThemeColors()[color]} fillOpacity={fillOpacity} />;
}

function ValueArc({
  widget,
  ...props
}: Pick<ArcProps, 'radius' | 'color'> & Pick<LiveWidgetProps, 'widget'>): ReactElement {
  const [startFraction, endFraction] = useFillFractions(widget);
  return <Arc {...props} startFraction={startFraction} endFraction={endFraction} />;
}

export function GaugeWidget(props: LiveWidgetProps): ReactElement {
  const { widget, status, thresholds, fontScale } = props;
  const content = getContentSize(props);
  const footerHeight = SCALE_LABEL_HEIGHT * fontScale;
  const extent = Math.min(content.width / 2, (content.height - footerHeight) / HEIGHT_RATIO);
  const radius = extent - MARK_OVERHANG - 1;
  const size = { width: 2 * extent, height: extent * HEIGHT_RATIO };

  const scale = getScale(widget);
  const markPaths = getMarkFractions(thresholds, scale).map((mark) => createMarkPath(mark, radius));
  const { fillColor } = WIDGET_STATES[getWidgetState(status)];
  const isBad = getBadStatusName(status) !== undefined;

  return (
    <WidgetCard {...props}>
      <View className="self-center">
        <Svg {...size} viewBox={`${-extent} ${-extent} ${size.width} ${size.height}`}>
          <Arc radius={radius} startFraction={0} endFraction={1} {...TRACK_PAINT} />
          <ValueArc widget={widget} radius={radius} color={fillColor} />
          <ThresholdMarks path={markPaths.join('')} />
        </Svg>
        {!isBad && (
          <View className="absolute inset-0 items-center justify-end">
            <WidgetValue
              widget={widget}
              status={status}
              showsUnit={false}
              maxWidth={radius * VALUE_WIDTH_RATIO}
              height={radius * VALUE_HEIGHT_RATIO}
            />
            <Text
              variant="caption"
              color="foreground-muted"
              numberOfLines={1}
              className="min-h-4 max-w-[60%]"
            >
              {widget.unit}
            </Text>
          </View>
        )}
      </View>
      {isBad ? (
        // A status name does not fit inside the arc.
        <View className="items-center">
          <WidgetValue
            widget={widget}
            status={status}
            maxWidth={content.width}
            height={footerHeight}
          />
        </View>
      ) : (
        <ScaleLabels {...scale} width={1.9 * radius} />
      )}
    </WidgetCard>
  );
}
