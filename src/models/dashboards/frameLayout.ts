import type { Widget } from '@/models/records/dashboard';

import {
  compactLayout,
  getAlignedColumns,
  type GridSize,
  ITEM_WIDTHS,
  moveItem,
  resizeItem,
  sharesColumns,
} from './gridLayout';
import { WIDGET_TYPES } from './widgetTypes';

function applyMinSize(widget: Widget): Widget {
  const { w, h } = WIDGET_TYPES[widget.type].minSize;
  return widget.w >= w && widget.h >= h
    ? widget
    : { ...widget, w: Math.max(widget.w, w), h: Math.max(widget.h, h) };
}

/** Returns the widgets of one frame as they are shown. An imported file may hold any rectangles. */
export function getFrameLayout(widgets: readonly Widget[]): Widget[] {
  return compactLayout(widgets.map(applyMinSize));
}

export function resizeWidget(layout: readonly Widget[], widget: Widget, size: GridSize): Widget[] {
  return resizeItem(layout, widget, applyMinSize({ ...widget, ...size }));
}

/** The distance of a drag gesture from its start. */
export interface GridDrag {
  kind: 'move' | 'resize';
  columnOffset: number;
  rowOffset: number;
}

export function applyDrag(layout: readonly Widget[], widget: Widget, drag: GridDrag): Widget[] {
  const { kind, columnOffset, rowOffset } = drag;
  return kind === 'move'
    ? moveItem(layout, widget, { x: widget.x + columnOffset, y: widget.y + rowOffset })
    : resizeWidget(layout, widget, { w: widget.w + columnOffset, h: widget.h + rowOffset });
}

type LayoutEdit = (layout: readonly Widget[], widget: Widget) => Widget[];

/** The smallest change in each direction, for the buttons that replace the drag gestures. */
const LAYOUT_STEPS = {
  left(layout, widget) {
    const x = getAlignedColumns(widget.w).findLast((column) => column < widget.x);
    return moveItem(layout, widget, { x: x ?? widget.x, y: widget.y });
  },
  right(layout, widget) {
    const x = getAlignedColumns(widget.w).find((column) => column > widget.x);
    return moveItem(layout, widget, { x: x ?? widget.x, y: widget.y });
  },
  up(layout, widget) {
    const above = layout.findLast((other) => other.y < widget.y && sharesColumns(other, widget));
    return moveItem(layout, widget, { x: widget.x, y: above?.y ?? widget.y });
  },
  down(layout, widget) {
    const below = layout.find((other) => other.y > widget.y && sharesColumns(other, widget));
    const withoutWidget = compactLayout(layout.filter(({ id }) => id !== widget.id));
    const raised = withoutWidget.find(({ id }) => id === below?.id);
    return moveItem(layout, widget, { x: widget.x, y: raised ? raised.y + raised.h : widget.y });
  },
  narrower(layout, widget) {
    const w = ITEM_WIDTHS.findLast((width) => width < widget.w);
    return resizeWidget(layout, widget, { w: w ?? widget.w, h: widget.h });
  },
  wider(layout, widget) {
    const w = ITEM_WIDTHS.find((width) => width > widget.w);
    return resizeWidget(layout, widget, { w: w ?? widget.w, h: widget.h });
  },
  shorter: (layout, widget) => resizeWidget(layout, widget, { w: widget.w, h: widget.h - 1 }),
  taller: (layout, widget) => resizeWidget(layout, widget, { w: widget.w, h: widget.h + 1 }),
} satisfies Record<string, LayoutEdit>;

type LayoutStep = keyof typeof LAYOUT_STEPS;

/** Returns the layout after `step`, or `null` when `widget` is at its limit in that direction. */
export function applyLayoutStep(
  layout: readonly Widget[],
  widget: Widget,
  step: LayoutStep,
): Widget[] | null {
  const nextLayout = LAYOUT_STEPS[step](layout, widget);
  const isUnchanged = nextLayout.some(
    ({ id, x, y, w, h }) =>
      id === widget.id && x === widget.x && y === widget.y && w === widget.w && h === widget.h,
  );
  return isUnchanged ? null : nextLayout;
}
