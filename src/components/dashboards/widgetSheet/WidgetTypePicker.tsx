import type { LucideIcon } from 'lucide-react-native';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Factory from 'lucide-react-native/icons/factory';
import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { WIDGET_TYPES } from '@/models/dashboards/widgetTypes';
import { widgetSchema, type WidgetType } from '@/models/records/dashboard';

const TYPE_ICONS: Record<WidgetType, LucideIcon> = {
  number: Hash,
  gauge: Gauge,
  bar: ChartBar,
  sparkline: ChartSpline,
  eventLog: ScrollText,
  packmlBadge: Workflow,
  machineryCard: Factory,
};

const tileStyles = tv({
  base: 'min-h-12 min-w-[22%] grow basis-0 items-center justify-center rounded-lg border py-1 active:opacity-70',
  variants: { isSelected: { true: 'border-foreground bg-foreground', false: 'border-border' } },
});

interface WidgetTypePickerProps {
  value: WidgetType;
  onChange(type: WidgetType): void;
}

export function WidgetTypePicker({ value, onChange }: WidgetTypePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Widget type" className="flex-row flex-wrap gap-1.5">
      {widgetSchema.shape.type.options.map((type) => {
        const color = type === value ? 'background' : 'foreground-muted';
        return (
          <HapticPressable
            key={type}
            role="radio"
            aria-checked={type === value}
            className={tileStyles({ isSelected: type === value })}
            onPress={() => onChange(type)}
          >
            <Icon icon={TYPE_ICONS[type]} color={color} size={18} />
            <Text variant="caption" font="medium" color={color} numberOfLines={1}>
              {WIDGET_TYPES[type].label}
            </Text>
          </HapticPressable>
        );
      })}
    </View>
  );
}
