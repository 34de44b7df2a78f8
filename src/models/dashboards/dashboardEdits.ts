import { createUniqueName } from '@/lib/createUniqueName';
import { removeRecord, upsertRecord } from '@/lib/records';
import { getNextSortIndex } from '@/lib/sortIndex';
import { UserError } from '@/lib/UserError';
import type { Dashboard, Frame, Widget, WidgetSettings } from '@/models/records/dashboard';
import type { WorkspaceDocument } from '@/models/records/workspace';

import { getDashboardWidgets, getFrameWidgets } from './dashboardQueries';
import { getFrameLayout, resizeWidget } from './frameLayout';
import { type GridSize, insertItem } from './gridLayout';
import { WIDGET_TYPES } from './widgetTypes';

/** An open dashboard mounts all of its widgets. */
export const MAX_WIDGET_COUNT = 100;

/** A widget without a position. Its size defaults to that of its type. */
export type WidgetTemplate = WidgetSettings & Partial<GridSize>;

export interface FrameTemplate {
  title: string;
  widgets: WidgetTemplate[];
}

export interface DashboardTemplate extends Pick<Dashboard, 'name' | 'kind'> {
  frames: FrameTemplate[];
}

type IdentifiedTemplate = WidgetTemplate & Pick<Widget, 'id' | 'frameId'>;

function checkWidgetCount(widgetCount: number): void {
  if (widgetCount > MAX_WIDGET_COUNT) {
    throw new UserError(`A dashboard holds at most ${MAX_WIDGET_COUNT} widgets.`);
  }
}

function appendWidget(layout: readonly Widget[], template: IdentifiedTemplate): Widget[] {
  const { defaultSize } = WIDGET_TYPES[template.type];
  return insertItem(layout, { ...defaultSize, ...template, x: 0, y: 0 });
}

/** Appends a number to a `name` that another dashboard has. */
export function addDashboard(
  document: WorkspaceDocument,
  { id, name, kind, frames: frameTemplates }: DashboardTemplate & Pick<Dashboard, 'id'>,
  createId: () => string,
): WorkspaceDocument {
  checkWidgetCount(frameTemplates.flatMap((frame) => frame.widgets).length);
  const frames = [...document.frames];
  const widgets = [...document.widgets];
  for (const [sortIndex, { title, widgets: templates }] of frameTemplates.entries()) {
    const frameId = createId();
    const identified = templates.map((template) => ({ ...template, id: createId(), frameId }));
    frames.push({ id: frameId, dashboardId: id, title, sortIndex });
    widgets.push(...identified.reduce<Widget[]>(appendWidget, []));
  }
  const uniqueName = createUniqueName(
    name,
    document.dashboards.map((other) => other.name),
  );
  const dashboard = { id, workspaceId: document.workspace.id, name: uniqueName, kind };
  return { ...document, dashboards: [...document.dashboards, dashboard], frames, widgets };
}

function retainFrames(document: WorkspaceDocument, frames: Frame[]): WorkspaceDocument {
  const frameIds = new Set(frames.map((frame) => frame.id));
  const widgets = document.widgets.filter((widget) => frameIds.has(widget.frameId));
  return { ...document, frames, widgets };
}

export function deleteDashboard(document: WorkspaceDocument, id: string): WorkspaceDocument {
  return retainFrames(
    { ...document, dashboards: removeRecord(document.dashboards, id) },
    document.frames.filter((frame) => frame.dashboardId !== id),
  );
}

export function addFrame(
  document: WorkspaceDocument,
  frame: Omit<Frame, 'sortIndex'>,
): WorkspaceDocument {
  const sortIndex = getNextSortIndex(document.frames);
  return { ...document, frames: [...document.frames, { ...frame, sortIndex }] };
}

export function deleteFrame(document: WorkspaceDocument, id: string): WorkspaceDocument {
  return retainFrames(document, removeRecord(document.frames, id));
}

/** Stores the widgets of `layout`, adding those that `document` lacks. */
export function saveLayout(
  document: WorkspaceDocument,
  layout: readonly Widget[],
): WorkspaceDocument {
  return { ...document, widgets: layout.reduce<Widget[]>(upsertRecord, document.widgets) };
}

/**
 * Adds or changes a widget. A new widget, or one from another frame, goes to the end of its frame.
 * A widget with a new type takes the default size of that type.
 */
export function saveWidget(
  document: WorkspaceDocument,
  settings: WidgetSettings & Pick<Widget, 'id' | 'frameId'>,
): WorkspaceDocument {
  const stored = document.widgets.find(({ id }) => id === settings.id);
  const frame = document.frames.find(({ id }) => id === settings.frameId);
  if (!frame) return document;
  if (!stored) checkWidgetCount(getDashboardWidgets(document, frame.dashboardId).length + 1);

  const { w, h } =
    stored?.type === settings.type ? stored : WIDGET_TYPES[settings.type].defaultSize;
  const layout = getFrameLayout(getFrameWidgets(document, settings.frameId));
  const shown = layout.find(({ id }) => id === settings.id);
  return saveLayout(
    document,
    shown
      ? resizeWidget(layout, { ...settings, x: shown.x, y: shown.y, w, h }, { w, h })
      : appendWidget(layout, { ...settings, w, h }),
  );
}

export function deleteWidget(document: WorkspaceDocument, id: string): WorkspaceDocument {
  return { ...document, widgets: removeRecord(document.widgets, id) };
}

/** Reverts `deleteWidget`, unless the widget's frame has been deleted since. */
export function restoreWidget(document: WorkspaceDocument, widget: Widget): WorkspaceDocument {
  const frame = document.frames.find(({ id }) => id === widget.frameId);
  if (!frame) return document;
  checkWidgetCount(getDashboardWidgets(document, frame.dashboardId).length + 1);
  const layout = getFrameLayout([...getFrameWidgets(document, widget.frameId), widget]);
  return saveLayout(document, layout);
}
