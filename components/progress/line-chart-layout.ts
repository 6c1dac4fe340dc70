import { getItem } from '@/lib/domain/arrays';
import {
  type BestHoldSeries,
  buildAxisTicksMs,
  downsamplePoints,
  findPeak,
} from '@/lib/domain/chart-series';
import { countDaysBetween } from '@/lib/domain/local-date';
import type { DatedDuration } from '@/types/session';

export const PLOT_HEIGHT = 148;

/** Keeps the markers and the axis labels at the extremes inside the drawing. */
const PLOT_INSET = 9;
const EMPTY_AXIS_MAX_MS = 45_000;

interface PlottedPoint extends DatedDuration {
  x: number;
  y: number;
}

interface LineChartLayout {
  ticks: { durationMs: number; y: number }[];
  points: PlottedPoint[];
  linePath: string;
  areaPath: string;
}

export function calculateLineChartLayout(series: BestHoldSeries, width: number): LineChartLayout {
  const ticksMs = buildAxisTicksMs(findPeak(series.points)?.durationMs ?? EMPTY_AXIS_MAX_MS);
  const axisMaxMs = getItem(ticksMs, ticksMs.length - 1);
  const dayWidth = (width - 2 * PLOT_INSET) / countDaysBetween(series.startDate, series.endDate);

  function getY(durationMs: number): number {
    return PLOT_INSET + (PLOT_HEIGHT - 2 * PLOT_INSET) * (1 - durationMs / axisMaxMs);
  }

  const points = downsamplePoints(series).map(({ date, durationMs }) => ({
    date,
    durationMs,
    x: PLOT_INSET + countDaysBetween(series.startDate, date) * dayWidth,
    y: getY(durationMs),
  }));
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return {
    ticks: ticksMs.map((durationMs) => ({ durationMs, y: getY(durationMs) })),
    points,
    linePath,
    areaPath: `${linePath}V${getY(0)}H${points[0]?.x ?? 0}Z`,
  };
}

export function findNearestPoint(points: readonly PlottedPoint[], x: number): PlottedPoint | null {
  return points.reduce<PlottedPoint | null>(
    (nearest, point) =>
      nearest === null || Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
    null,
  );
}
