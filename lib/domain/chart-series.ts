import type { LocalDate, Weekday } from '@/types/calendar';
import type { DatedDuration } from '@/types/session';

import { createRange, sumValues } from './arrays';
import { MS_PER_SECOND } from './durations';
import { addCalendarDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from './local-date';

export type ChartRange = 'days30' | 'days90' | 'all';

/** The points of the line chart, oldest first, and the inclusive bounds of its x axis. */
export interface BestHoldSeries {
  range: ChartRange;
  points: DatedDuration[];
  startDate: LocalDate;
  endDate: LocalDate;
}

export const CHART_RANGES: readonly ChartRange[] = ['days30', 'days90', 'all'];

const RANGE_DAY_COUNTS = { days30: 30, days90: 90 };
const WEEK_COUNT = 6;
/** With more, points lie closer together than the line is wide. */
const MAX_POINT_COUNT = 120;
const DOWNSAMPLED_POINT_COUNT = 60;
const MAX_AXIS_INTERVAL_COUNT = 4;
const MIN_ALL_TIME_DAY_COUNT = 7;
const AXIS_STEPS_SEC = [15, 30, 60, 120, 300, 600, 900, 1800, 3600];

/** A range includes today. Returns null for all time. */
export function getRangeStart(range: ChartRange, today: LocalDate): LocalDate | null {
  return range === 'all' ? null : addCalendarDays(today, 1 - RANGE_DAY_COUNTS[range]);
}

/** The first date on the x axis. All time spans at least a week, so one point has an axis too. */
export function getAxisStart(
  range: ChartRange,
  points: readonly DatedDuration[],
  today: LocalDate,
): LocalDate {
  const latestStart = addCalendarDays(today, 1 - MIN_ALL_TIME_DAY_COUNT);
  const firstDate = points[0]?.date ?? latestStart;
  return getRangeStart(range, today) ?? (firstDate < latestStart ? firstDate : latestStart);
}

/** The last point minus the first; null with fewer than two points. */
export function calculateChangeMs(points: readonly DatedDuration[]): number | null {
  const first = points[0];
  const last = points.at(-1);
  return first && last && first !== last ? last.durationMs - first.durationMs : null;
}

/** The earliest point with the greatest duration. */
export function findPeak<Point extends DatedDuration>(points: readonly Point[]): Point | null {
  return points.reduce<Point | null>(
    (peak, point) => (peak === null || point.durationMs > peak.durationMs ? point : peak),
    null,
  );
}

/** Above MAX_POINT_COUNT points, keeps only the best day of each equal part of the axis. */
export function downsamplePoints({ points, startDate, endDate }: BestHoldSeries): DatedDuration[] {
  if (points.length <= MAX_POINT_COUNT) return points;
  const bucketDayCount = (countDaysBetween(startDate, endDate) + 1) / DOWNSAMPLED_POINT_COUNT;
  const peaks = new Map<number, DatedDuration>();
  for (const point of points) {
    const bucketIndex = Math.floor(countDaysBetween(startDate, point.date) / bucketDayCount);
    if (point.durationMs > (peaks.get(bucketIndex)?.durationMs ?? 0)) peaks.set(bucketIndex, point);
  }
  return [...peaks.values()];
}

/** Round values from 0 to at least maxMs. */
export function buildAxisTicksMs(maxMs: number): number[] {
  const minStepSec = maxMs / MS_PER_SECOND / MAX_AXIS_INTERVAL_COUNT;
  const stepSec =
    AXIS_STEPS_SEC.find((step) => step >= minStepSec) ?? Math.ceil(minStepSec / 3600) * 3600;
  const stepMs = stepSec * MS_PER_SECOND;
  const intervalCount = Math.max(2, Math.ceil(maxMs / stepMs));
  return createRange(intervalCount + 1).map((index) => index * stepMs);
}

/** The first dates of the charted weeks, oldest first and ending with the current week. */
export function listWeekStarts(today: LocalDate, firstWeekday: Weekday): LocalDate[] {
  const currentWeekStart = getWeekStart(today, firstWeekday);
  return createRange(WEEK_COUNT).map((index) =>
    addCalendarDays(currentWeekStart, (index + 1 - WEEK_COUNT) * DAYS_PER_WEEK),
  );
}

export function sumByWeek(
  dailyTotals: readonly DatedDuration[],
  weekStarts: readonly LocalDate[],
): DatedDuration[] {
  return weekStarts.map((weekStart) => {
    const nextWeekStart = addCalendarDays(weekStart, DAYS_PER_WEEK);
    const weekTotals = dailyTotals.filter(({ date }) => date >= weekStart && date < nextWeekStart);
    return { date: weekStart, durationMs: sumValues(weekTotals.map((total) => total.durationMs)) };
  });
}
