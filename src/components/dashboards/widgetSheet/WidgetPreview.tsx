import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useNodeWidgetMonitor } from '@/hooks/useNodeWidgetMonitor';
import { NodeWidgetStoreContext, useWidgetReading } from '@/hooks/useWidgetData';
import { useRecord } from '@/hooks/useWorkspace';
import { getBounds, getGridMetrics } from '@/models/dashboards/gridMetrics';
import type { WidgetDraft } from '@/models/dashboards/widgetForm';
import { WIDGET_TYPES } from '@/models/dashboards/widgetTypes';
import { evaluateAlarm } from '@/models/dashboards/widgetValue';
import type { NodeWidget } from '@/models/records/dashboard';
import type { Server } from '@/models/records/server';
import { createNodeWidgetStore, getWidgetStatus } from '@/stores/nodeWidgetStore';

import { useFontScale } from '../useFontScale';
import type { WidgetProps } from '../widgets/widgetProps';
import { WidgetContent } from '../widgets/WidgetView';

const PREVIEW_WIDGET_ID = 'preview';
const SHEET_MARGIN = 20;
const MAX_FRAME_WIDTH = 400;

function PreviewPoller({
  server,
  type,
  binding,
}: Omit<NodeWidget, 'id'> & { server: Server }): null {
  const { serverId, nodeId, browsePath, valuePath } = binding;
  // Without the thresholds, so that typing them does not restart the poll.
  const widgets = useMemo(
    (): NodeWidget[] => [
      {
        id: PREVIEW_WIDGET_ID,
        type,
        binding: { kind: 'node', serverId, nodeId, browsePath, valuePath },
      },
    ],
    [type, serverId, nodeId, browsePath, valuePath],
  );
  useNodeWidgetMonitor(server, widgets, true);
  return null;
}

/** Applies the unsaved thresholds to the live value, without a log entry or a haptic. */
function DraftWidget(props: WidgetProps): ReactElement {
  const reading = useWidgetReading(props.widget);
  const alarmState = reading.dataValue
    ? evaluateAlarm('normal', reading.dataValue, props.thresholds)
    : 'normal';
  return <WidgetContent {...props} status={{ ...getWidgetStatus(reading), alarmState }} />;
}

export function WidgetPreview({
  draft: { settings, thresholds },
}: {
  draft: WidgetDraft;
}): ReactElement {
  const { type, binding } = settings;
  const { label, defaultSize } = WIDGET_TYPES[type];
  const [store] = useState(createNodeWidgetStore);
  const server = useRecord('servers', binding?.kind === 'node' ? binding.serverId : undefined);
  const frameWidth = Math.min(useWindowDimensions().width - 2 * SHEET_MARGIN, MAX_FRAME_WIDTH);
  const metrics = getGridMetrics(frameWidth, useFontScale());
  const { width, height } = getBounds({ x: 0, y: 0, ...defaultSize }, metrics);

  return (
    <View
      testID="widget-preview"
      className="min-h-[180px] items-center justify-center border-y border-border bg-background py-2.5"
    >
      <NodeWidgetStoreContext value={store}>
        {server && binding?.kind === 'node' && (
          <PreviewPoller key={server.id} server={server} type={type} binding={binding} />
        )}
        <DraftWidget
          widget={{ ...settings, id: PREVIEW_WIDGET_ID, label: settings.label || label }}
          thresholds={thresholds}
          width={width}
          height={height}
          fontScale={metrics.fontScale}
        />
      </NodeWidgetStoreContext>
    </View>
  );
}
