import type { ChartPoint } from './historySeries';

function selectColumnPoints(column: readonly ChartPoint[]): ChartPoint[] {
  let minPoint: ChartPoint | undefined;
  let maxPoint: ChartPoint | undefined;
  let gapPoint: ChartPoint | undefined;
  for (const point of column) {
    if (Number.isNaN(point.value)) {
      gapPoint ??= point;
      continue;
    }
    if (!minPoint || point.value < minPoint.value) minPoint = point;
    if (!maxPoint || point.value > maxPoint.value) maxPoint = point;
  }
  const keptPoints = [column[0], minPoint, maxPoint, gapPoint, column.at(-1)];
  return column.filter((point) => keptPoints.includes(point));
}

/**
 * Keeps the first, lowest, highest and last point and one gap of each pixel column, so that the
 * line keeps every spike and costs the same for any number of points.
 */
export function downsamplePoints(
  points: readonly ChartPoint[],
  columnDurationMs: number,
): ChartPoint[] {
  const columns = new Map<number, ChartPoint[]>();
  for (const point of points) {
    const columnIndex = Math.floor(point.timeMs / columnDurationMs);
    const column = columns.get(columnIndex);
    if (column) column.push(point);
    else columns.set(columnIndex, [point]);
  }
  return [...columns.values()].flatMap(selectColumnPoints);
}
