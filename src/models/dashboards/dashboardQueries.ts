import { sortBySortIndex } from '@/lib/sortIndex';
import type { Frame, Widget } from '@/models/records/dashboard';
import type { WorkspaceDocument } from '@/models/records/workspace';

export function getFrames(document: WorkspaceDocument, dashboardId: string): Frame[] {
  return sortBySortIndex(document.frames.filter((frame) => frame.dashboardId === dashboardId));
}

export function getFrameWidgets(document: WorkspaceDocument, frameId: string): Widget[] {
  return document.widgets.filter((widget) => widget.frameId === frameId);
}

export function getDashboardWidgets(document: WorkspaceDocument, dashboardId: string): Widget[] {
  const frameIds = new Set(getFrames(document, dashboardId).map((frame) => frame.id));
  return document.widgets.filter((widget) => frameIds.has(widget.frameId));
}

/** Returns the id of the source or server of `binding`. */
export function getOriginId(binding: Widget['binding']): string | undefined {
  return binding?.kind === 'node' ? binding.serverId : binding?.sourceId;
}

/** Returns those of the sources or servers in `records` that one of `widgets` is bound to. */
export function filterBoundRecords<T extends { id: string }>(
  records: readonly T[],
  widgets: readonly Pick<Widget, 'binding'>[],
): T[] {
  const boundIds = new Set(widgets.map(({ binding }) => getOriginId(binding)));
  return records.filter((record) => boundIds.has(record.id));
}

export function getFieldIds(widgets: readonly Pick<Widget, 'binding'>[]): Set<string> {
  return new Set(
    widgets.flatMap(({ binding }) => (binding?.kind === 'field' ? binding.fieldId : [])),
  );
}
