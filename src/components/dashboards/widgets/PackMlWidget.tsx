import CircleDot from 'lucide-react-native/icons/circle-dot';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS, TONE_TINT_CLASSES } from '@/components/ui/tone';
import { formatTime } from '@/lib/formatTime';
import { NO_VALUE_TEXT } from '@/models/values/formatValue';

import { getPackMlTone } from './machineStateTones';
import { WidgetCard } from './WidgetCard';
import type { LiveWidgetProps } from './widgetProps';
import { getBadStatusName } from './widgetState';

const MIN_WIDTH_FOR_MODE = 260;
const MIN_WIDTH_FOR_LARGE_BADGE = 335;

const TONE_ICONS = {
  success: Play,
  warning: Pause,
  danger: OctagonX,
  neutral: CircleDot,
  info: CircleDot,
};

const stateStyles = tv({
  slots: { badge: 'max-w-full flex-row items-center rounded-xl', text: 'shrink' },
  variants: {
    isLarge: {
      true: { badge: 'gap-2.5 px-4 py-2', text: 'text-[24px]' },
      false: { badge: 'gap-1.5 px-2.5 py-1.5', text: 'text-[16px]' },
    },
  },
});

export function PackMlWidget(props: LiveWidgetProps): ReactElement {
  const { status, width, fontScale } = props;
  const { valueName, nameChangeTimeMs, details, isStale } = status;
  const tone = isStale ? 'neutral' : getPackMlTone(valueName);
  const isLarge = width >= MIN_WIDTH_FOR_LARGE_BADGE * fontScale;
  const styles = stateStyles({ isLarge });
  const startText = nameChangeTimeMs ? `since ${formatTime(nameChangeTimeMs)}` : undefined;
  const footnote = getBadStatusName(status) ?? startText;

  return (
    <WidgetCard {...props}>
      <View className="flex-row items-center gap-2">
        <View className={styles.badge({ className: TONE_TINT_CLASSES[tone] })}>
          <Icon icon={TONE_ICONS[tone]} color={TONE_COLORS[tone]} size={isLarge ? 22 : 16} />
          <Text
            variant="title"
            color={TONE_COLORS[tone]}
            numberOfLines={1}
            className={styles.text()}
          >
            {valueName ?? (status.statusCode === null ? NO_VALUE_TEXT : 'Unknown')}
          </Text>
        </View>
        {width >= MIN_WIDTH_FOR_MODE * fontScale && (
          <View className="flex-1">
            {details?.mode !== undefined && (
              <Text
                font="medium"
                color={isStale ? 'stale' : 'foreground'}
                numberOfLines={1}
                className="text-right"
              >
                {details.mode}
              </Text>
            )}
            {footnote !== undefined && (
              <Text
                variant="caption"
                color="foreground-muted"
                numberOfLines={1}
                className="text-right"
              >
                {footnote}
              </Text>
            )}
          </View>
        )}
      </View>
    </WidgetCard>
  );
}
