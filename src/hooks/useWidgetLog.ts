import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getDashboardWidgets, getFieldIds } from '@/models/dashboards/dashboardQueries';
import type { Widget } from '@/models/records/dashboard';
import type { WorkspaceDocument } from '@/models/records/workspace';
import type { NodeLogEntry } from '@/stores/nodeWidgetStore';
import type { AlarmLogEntry } from '@/stores/pubSubStore';

import { useAlarmLog } from './usePubSub';
import { useNodeWidgetStore } from './useWidgetData';
import { useWorkspace } from './useWorkspace';

type LoggedWidget = Pick<Widget, 'id' | 'frameId' | 'binding' | 'label'>;

export interface WidgetLogEntry extends Omit<NodeLogEntry, 'id' | 'widgetId'> {
  key: string;
  name: string;
}

function getLoggedWidgets(document: WorkspaceDocument, logWidget: LoggedWidget): LoggedWidget[] {
  const frame = document.frames.find(({ id }) => id === logWidget.frameId);
  return logWidget.binding || !frame
    ? [logWidget]
    : getDashboardWidgets(document, frame.dashboardId);
}

function mergeLogs(
  widgets: readonly LoggedWidget[],
  fieldLog: readonly AlarmLogEntry[],
  nodeLog: readonly NodeLogEntry[],
): WidgetLogEntry[] {
  const fieldIds = getFieldIds(widgets);
  const labels = new Map(widgets.map(({ id, label }) => [id, label]));
  const fieldEntries = fieldLog
    .filter((entry) => fieldIds.has(entry.fieldId))
    .map((entry) => ({ ...entry, key: `field-${entry.id}`, name: entry.fieldName }));
  const nodeEntries = nodeLog.flatMap((entry) => {
    const name = labels.get(entry.widgetId);
    return name === undefined ? [] : { ...entry, key: `node-${entry.id}`, name };
  });
  return [...fieldEntries, ...nodeEntries].sort((left, right) => right.timeMs - left.timeMs);
}

/** Returns the entries of an event log widget, newest first. */
export function useWidgetLog(logWidget: LoggedWidget): WidgetLogEntry[] {
  const widgets = useWorkspace((current) => getLoggedWidgets(current, logWidget));
  const fieldLog = useAlarmLog();
  const nodeLog = useStore(useNodeWidgetStore(), (state) => state.alarmLog);
  return useMemo(() => mergeLogs(widgets, fieldLog, nodeLog), [widgets, fieldLog, nodeLog]);
}
