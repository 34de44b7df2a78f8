import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getFrames } from '@/models/dashboards/dashboardQueries';
import type { GridMetrics } from '@/models/dashboards/gridMetrics';
import type { Frame, Widget } from '@/models/records/dashboard';

import { AlarmLogSheet } from './AlarmLogSheet';
import { DashboardScrollView } from './DashboardScrollView';
import { AddFrameButton } from './editor/AddFrameButton';
import { EditorFooter } from './editor/EditorFooter';
import { FrameEditor } from './editor/FrameEditor';
import { FrameSheets, type FrameSheetTarget } from './editor/FrameSheets';
import { WidgetToolbar } from './editor/WidgetToolbar';
import { FrameColumns } from './FrameColumns';
import { FrameView } from './FrameView';
import { WidgetSheet } from './widgetSheet/WidgetSheet';

interface DashboardContentProps {
  dashboardId: string;
  widgets: readonly Widget[];
  isEditing: boolean;
}

/** The frames of a dashboard, the controls of the edit mode, and the sheets that widgets open. */
export function DashboardContent({
  dashboardId,
  widgets,
  isEditing,
}: DashboardContentProps): ReactElement {
  const frames = useWorkspace((current) => getFrames(current, dashboardId));
  const [selectedWidgetId, setSelectedWidgetId] = useState<string>();
  const [widgetTarget, setWidgetTarget] = useState<{ frameId: string; widget?: Widget }>();
  const [frameTarget, setFrameTarget] = useState<FrameSheetTarget>();
  const [logWidget, setLogWidget] = useState<Widget>();
  if (!isEditing && selectedWidgetId !== undefined) setSelectedWidgetId(undefined);
  const selectedWidget = widgets.find(({ id }) => id === selectedWidgetId);
  const [firstFrame] = frames;

  function editWidget(widget: Widget): void {
    setWidgetTarget({ frameId: widget.frameId, widget });
  }

  function openWidget(widget: Widget): void {
    if (widget.type === 'eventLog') setLogWidget(widget);
    else editWidget(widget);
  }

  function renderFrame(frame: Frame, metrics: GridMetrics): ReactElement {
    const props = { frame, metrics, onAddWidget: () => setWidgetTarget({ frameId: frame.id }) };
    return isEditing ? (
      <FrameEditor
        {...props}
        selectedWidgetId={selectedWidgetId}
        onPressWidget={(widget) => setSelectedWidgetId(widget.id)}
        onOpenMenu={() => setFrameTarget({ frame, sheet: 'menu' })}
      />
    ) : (
      <FrameView {...props} onPressWidget={openWidget} />
    );
  }

  const addWidgetButton = firstFrame && (
    <Button
      label="Add widget"
      icon={Plus}
      className="grow"
      onPress={() => setWidgetTarget({ frameId: firstFrame.id })}
    />
  );
  const isEmpty = isEditing ? frames.length === 0 : widgets.length === 0;

  return (
    <>
      {isEmpty ? (
        <EmptyState
          icon={Gauge}
          title="No widgets yet"
          message="Show a Pub/Sub field or a server value as a number, gauge, bar or sparkline."
        >
          {addWidgetButton ?? (!isEditing && <AddFrameButton dashboardId={dashboardId} />)}
        </EmptyState>
      ) : (
        <DashboardScrollView>
          <FrameColumns frames={frames} renderFrame={renderFrame} />
        </DashboardScrollView>
      )}
      {selectedWidget && (
        <WidgetToolbar
          widget={selectedWidget}
          onEdit={() => editWidget(selectedWidget)}
          onClose={() => setSelectedWidgetId(undefined)}
        />
      )}
      {isEditing && !selectedWidget && (
        <EditorFooter showsHint={widgets.length > 0}>
          <AddFrameButton dashboardId={dashboardId} />
          {addWidgetButton}
        </EditorFooter>
      )}
      {widgetTarget && (
        <WidgetSheet {...widgetTarget} frames={frames} onClose={() => setWidgetTarget(undefined)} />
      )}
      {frameTarget && <FrameSheets {...frameTarget} onChangeTarget={setFrameTarget} />}
      {logWidget && (
        <AlarmLogSheet
          widget={logWidget}
          onEdit={() => editWidget(logWidget)}
          onClose={() => setLogWidget(undefined)}
        />
      )}
    </>
  );
}
