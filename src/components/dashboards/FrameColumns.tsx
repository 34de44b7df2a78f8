import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  distributeFrames,
  FRAME_GAP,
  getGridMetrics,
  type GridMetrics,
} from '@/models/dashboards/gridMetrics';
import type { Frame } from '@/models/records/dashboard';

import { useFontScale } from './useFontScale';

const SCREEN_MARGIN = 16;

interface FrameColumnsProps {
  frames: readonly Frame[];
  renderFrame(frame: Frame, metrics: GridMetrics): ReactElement;
}

/** One column of frames on a phone, and several on a tablet or in landscape orientation. */
export function FrameColumns({ frames, renderFrame }: FrameColumnsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const availableWidth =
    useWindowDimensions().width - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const { frameWidth, columns } = distributeFrames(frames, availableWidth);
  const metrics = getGridMetrics(frameWidth, useFontScale());

  return (
    <View className="flex-row justify-center pt-1 pb-safe-offset-4" style={{ gap: FRAME_GAP }}>
      {columns.map((columnFrames, columnIndex) => (
        <View key={columnIndex} className="gap-1" style={{ width: frameWidth }}>
          {columnFrames.map((frame) => (
            <Fragment key={frame.id}>{renderFrame(frame, metrics)}</Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}
