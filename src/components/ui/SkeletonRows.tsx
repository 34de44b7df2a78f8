import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const TITLE_WIDTHS = ['55%', '40%', '65%'] as const;

/** Pulsing placeholders for rows that are loading. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="gap-2 px-4 py-3.5">
          <View
            className="h-3.5 rounded-sm bg-surface-muted"
            style={{ width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }}
          />
          <View className="h-2.5 w-1/3 rounded-sm bg-surface-muted" />
        </View>
      ))}
    </Animated.View>
  );
}
