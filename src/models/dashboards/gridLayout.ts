import { clamp } from '@/lib/clamp';

export const COLUMN_COUNT = 6;
/** A third, a half, two thirds and all of a frame's width. */
export const ITEM_WIDTHS = [2, 3, 4, 6] as const;
export const MAX_ITEM_HEIGHT = 20;

/** A rectangle in grid columns and rows. */
interface GridItem {
  id: string;
  x: number;
  y: number;
  w: number;
  h: number;
}
export type GridPosition = Pick<GridItem, 'x' | 'y'>;
export type GridSize = Pick<GridItem, 'w' | 'h'>;

/** Returns the first of the non-empty `candidates` with the lowest cost. */
function findMinimum<T>(candidates: readonly T[], getCost: (candidate: T) => number): T {
  return candidates.reduce((best, next) => (getCost(next) < getCost(best) ? next : best));
}

function findNearest(candidates: readonly number[], target: number): number {
  return findMinimum(candidates, (candidate) => Math.abs(candidate - target));
}

/** Halves align to halves and thirds to thirds, so that a move leaves no unusable gap. */
export function getAlignedColumns(w: number): number[] {
  return (w === COLUMN_COUNT / 2 ? [0, 3] : [0, 2, 4]).filter((x) => x + w <= COLUMN_COUNT);
}

export function sharesColumns(left: GridItem, right: GridItem): boolean {
  return left.x < right.x + right.w && right.x < left.x + left.w;
}

function sharesRows(left: GridItem, right: GridItem): boolean {
  return left.y < right.y + right.h && right.y < left.y + left.h;
}

export function getRowCount(items: readonly GridItem[]): number {
  return items.reduce((rowCount, item) => Math.max(rowCount, item.y + item.h), 0);
}

function sortByPosition<T extends GridItem>(items: readonly T[]): T[] {
  return [...items].sort((left, right) => left.y - right.y || left.x - right.x);
}

/**
 * Puts each item directly below the earlier items in its columns. Every layout is a result of this
 * function, which is why items never overlap.
 */
function stackItems<T extends GridItem>(items: readonly T[]): T[] {
  const columnHeights = Array<number>(COLUMN_COUNT).fill(0);
  return items.map((item) => {
    const y = Math.max(...columnHeights.slice(item.x, item.x + item.w));
    columnHeights.fill(y + item.h, item.x, item.x + item.w);
    return y === item.y ? item : { ...item, y };
  });
}

/** Stacks `item` on those of the stacked `others` that end above it, and the rest on `item`. */
function stackAround<T extends GridItem>(others: readonly T[], item: T): T[] {
  const itemsAbove = others.filter(({ y, h }) => y + h <= item.y);
  const remaining = others.filter(({ y, h }) => y + h > item.y);
  return sortByPosition(stackItems([...itemsAbove, item, ...remaining]));
}

function clampToGrid<T extends GridItem>(item: T): T {
  const w = Math.min(item.w, COLUMN_COUNT);
  const h = Math.min(item.h, MAX_ITEM_HEIGHT);
  const x = clamp(item.x, 0, COLUMN_COUNT - w);
  return w === item.w && h === item.h && x === item.x ? item : { ...item, x, w, h };
}

/**
 * Returns `items` inside the grid, without overlaps or empty rows, in reading order. An item that
 * did not change keeps its identity.
 */
export function compactLayout<T extends GridItem>(items: readonly T[]): T[] {
  return sortByPosition(stackItems(sortByPosition(items.map(clampToGrid))));
}

/** Appends `newItem` in the columns that have the fewest occupied rows. */
export function insertItem<T extends GridItem>(layout: readonly T[], newItem: T): T[] {
  const item = clampToGrid(newItem);
  const candidates = getAlignedColumns(item.w).map((x) => {
    const itemsAbove = layout.filter((other) => sharesColumns(other, { ...item, x }));
    return { ...item, x, y: getRowCount(itemsAbove) };
  });
  return compactLayout([...layout, findMinimum(candidates, ({ y }) => y)]);
}

/** Shifts the items that a move within a row passes into the columns that the move frees. */
function shiftPassedItems<T extends GridItem>(items: T[], origin: GridItem, target: GridItem): T[] {
  const distance = target.x - origin.x;
  const sweptArea = {
    ...origin,
    x: Math.min(origin.x, target.x),
    w: origin.w + Math.abs(distance),
  };
  return items.map((item) =>
    sharesColumns(item, sweptArea) && sharesRows(item, origin) && sharesRows(item, target)
      ? clampToGrid({ ...item, x: item.x - Math.sign(distance) * origin.w })
      : item,
  );
}

/** Moves `item` of `layout` as near to `position` as a compact layout allows. */
export function moveItem<T extends GridItem>(
  layout: readonly T[],
  item: T,
  position: GridPosition,
): T[] {
  const moved = { ...item, x: findNearest(getAlignedColumns(item.w), position.x), y: position.y };
  const remaining = layout.filter(({ id }) => id !== item.id);
  const others = stackItems(shiftPassedItems(remaining, item, moved));
  const bottomRows = others.filter((other) => sharesColumns(other, moved)).map(({ y, h }) => y + h);
  const topRow = findNearest([0, ...bottomRows], moved.y);
  return stackAround(others, { ...moved, y: topRow });
}

/** Gives `item` of `layout` the valid size nearest to `size`, and pushes overlapped items down. */
export function resizeItem<T extends GridItem>(layout: readonly T[], item: T, size: GridSize): T[] {
  const w = findNearest(ITEM_WIDTHS, size.w);
  const x = getAlignedColumns(w).find((column) => column >= item.x) ?? COLUMN_COUNT - w;
  const resized = clampToGrid({ ...item, x, w, h: size.h });
  const others = layout.filter(({ id }) => id !== item.id);
  return stackAround(others, resized);
}
