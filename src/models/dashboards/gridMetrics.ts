import { clamp } from '@/lib/clamp';

import { COLUMN_COUNT, type GridPosition, type GridSize } from './gridLayout';

export const FRAME_GAP = 20;
const WIDGET_GAP = 10;
const BASE_ROW_PITCH = 28;
/** Rows are taller in a frame that is wider than this, up to `MAX_ROW_SCALE`. */
const BASE_FRAME_WIDTH = 400;
const MAX_ROW_SCALE = 1.35;
const MIN_FRAME_WIDTH = 300;

export interface GridMetrics {
  /** The distance in points between the starts of adjacent columns. */
  columnPitch: number;
  rowPitch: number;
  fontScale: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds extends Size {
  left: number;
  top: number;
}

export function getGridMetrics(frameWidth: number, fontScale: number): GridMetrics {
  const widthScale = clamp(frameWidth / BASE_FRAME_WIDTH, 1, MAX_ROW_SCALE);
  return {
    columnPitch: (frameWidth + WIDGET_GAP) / COLUMN_COUNT,
    rowPitch: Math.round(BASE_ROW_PITCH * Math.max(widthScale, fontScale)),
    fontScale,
  };
}

export function getBounds({ x, y, w, h }: GridPosition & GridSize, metrics: GridMetrics): Bounds {
  return {
    left: x * metrics.columnPitch,
    top: y * metrics.rowPitch,
    width: w * metrics.columnPitch - WIDGET_GAP,
    height: getGridHeight(h, metrics),
  };
}

export function getGridHeight(rowCount: number, metrics: GridMetrics): number {
  return rowCount * metrics.rowPitch - WIDGET_GAP;
}

interface FrameColumns<T> {
  frameWidth: number;
  columns: T[][];
}

/**
 * Distributes `frames` over as many columns as `availableWidth` holds. The column depends only on
 * the index, so that a frame stays in its column while the user edits it.
 */
export function distributeFrames<T>(frames: readonly T[], availableWidth: number): FrameColumns<T> {
  const maxColumnCount = Math.floor((availableWidth + FRAME_GAP) / (MIN_FRAME_WIDTH + FRAME_GAP));
  const columnCount = Math.max(1, Math.min(frames.length, maxColumnCount));
  return {
    frameWidth: (availableWidth + FRAME_GAP) / columnCount - FRAME_GAP,
    columns: Array.from({ length: columnCount }, (_, columnIndex) =>
      frames.filter((_frame, index) => index % columnCount === columnIndex),
    ),
  };
}
