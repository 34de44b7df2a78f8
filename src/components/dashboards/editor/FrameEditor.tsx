import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useFrameLayout } from '@/hooks/useFrameLayout';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { saveLayout } from '@/models/dashboards/dashboardEdits';
import { applyDrag, type GridDrag } from '@/models/dashboards/frameLayout';
import { getRowCount } from '@/models/dashboards/gridLayout';
import { type Bounds, getBounds, getGridHeight } from '@/models/dashboards/gridMetrics';
import type { Widget } from '@/models/records/dashboard';

import { DraggableWidget } from './DraggableWidget';
import { EmptyFrameButton } from '../EmptyFrameButton';
import { FrameHeader } from '../FrameHeader';
import type { FrameViewProps } from '../FrameView';

interface FrameEditorProps extends FrameViewProps {
  selectedWidgetId: string | undefined;
  onOpenMenu(): void;
}

/** A frame in the edit mode. It previews the result of a drag, and saves it on release. */
export function FrameEditor({
  frame,
  metrics,
  selectedWidgetId,
  onPressWidget,
  onAddWidget,
  onOpenMenu,
}: FrameEditorProps): ReactElement {
  const layout = useFrameLayout(frame.id);
  const updateWorkspace = useUpdateWorkspace();
  const [activeDrag, setActiveDrag] = useState<GridDrag & { widget: Widget }>();
  const previewLayout = activeDrag ? applyDrag(layout, activeDrag.widget, activeDrag) : layout;
  // A frame that shrank during a drag could scroll the content, and with it the drag.
  const rowCount = Math.max(getRowCount(layout), getRowCount(previewLayout));

  function getPreviewBounds(widget: Widget): Bounds {
    return getBounds(previewLayout.find(({ id }) => id === widget.id) ?? widget, metrics);
  }

  function endDrag(widget: Widget, drag: GridDrag | null): void {
    if (drag) updateWorkspace((current) => saveLayout(current, applyDrag(layout, widget, drag)));
    setActiveDrag(undefined);
  }

  return (
    <View>
      <FrameHeader title={frame.title}>
        <IconButton
          icon={Plus}
          color="primary"
          accessibilityLabel={`Add widget to ${frame.title}`}
          onPress={onAddWidget}
        />
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={`Menu for ${frame.title}`}
          className="-mr-2"
          onPress={onOpenMenu}
        />
      </FrameHeader>
      {layout.length === 0 ? (
        <EmptyFrameButton onPress={onAddWidget} />
      ) : (
        <View style={{ height: getGridHeight(rowCount, metrics) }}>
          {activeDrag?.kind === 'move' && (
            <View
              testID="drop-target"
              className="absolute rounded-2xl border border-dashed border-primary bg-primary/12"
              style={getPreviewBounds(activeDrag.widget)}
            />
          )}
          {layout.map((widget) => (
            <DraggableWidget
              key={widget.id}
              widget={widget}
              bounds={getPreviewBounds(widget)}
              metrics={metrics}
              isSelected={widget.id === selectedWidgetId}
              onPress={() => onPressWidget(widget)}
              onDrag={(drag) => setActiveDrag({ ...drag, widget })}
              onDragEnd={(drag) => endDrag(widget, drag)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
