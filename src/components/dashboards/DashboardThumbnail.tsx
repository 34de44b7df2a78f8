import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useFrameLayout } from '@/hooks/useFrameLayout';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getFrames } from '@/models/dashboards/dashboardQueries';
import { COLUMN_COUNT, getRowCount } from '@/models/dashboards/gridLayout';
import { useThemeColors } from '@/styles/themeColors';

const COLUMN_PITCH = 8;
const ROW_PITCH = 2.5;
const GAP = 2;
const MAX_FRAME_COUNT = 4;

function FrameThumbnail({ frameId }: { frameId: string }): ReactElement {
  const colors = useThemeColors();
  const layout = useFrameLayout(frameId);
  return (
    <View>
      <Svg width={COLUMN_COUNT * COLUMN_PITCH - GAP} height={getRowCount(layout) * ROW_PITCH}>
        {layout.map(({ id, type, x, y, w, h }) => (
          <Rect
            key={id}
            x={x * COLUMN_PITCH}
            y={y * ROW_PITCH}
            width={w * COLUMN_PITCH - GAP}
            height={h * ROW_PITCH - GAP}
            rx={2}
            fill={colors['chart-series']}
            fillOpacity={type === 'number' || type === 'eventLog' ? 0.3 : 0.65}
          />
        ))}
      </Svg>
    </View>
  );
}

/** The top of a dashboard's layout in miniature. */
export function DashboardThumbnail({ dashboardId }: { dashboardId: string }): ReactElement {
  const frames = useWorkspace((current) =>
    getFrames(current, dashboardId).slice(0, MAX_FRAME_COUNT),
  );
  return (
    <View
      aria-hidden
      className="h-18 w-15 items-center overflow-hidden rounded-lg bg-surface-muted pt-[7px]"
    >
      {frames.map(({ id }) => (
        <FrameThumbnail key={id} frameId={id} />
      ))}
    </View>
  );
}
