import type { UseQueryResult } from '@tanstack/react-query';

import { listDailyBests, listDailyTotals } from '@/lib/db/statistics';
import { getItem } from '@/lib/domain/arrays';
import {
  type BestHoldSeries,
  type ChartRange,
  getAxisStart,
  getRangeStart,
  listWeekStarts,
  sumByWeek,
} from '@/lib/domain/chart-series';
import type { DatedDuration } from '@/types/session';
import type { VariantId } from '@/types/variant';

import { useCalendar } from './use-calendar';
import { useStoredQuery } from './use-stored-data';

export function useBestHoldSeries(
  variantId: VariantId,
  range: ChartRange,
): UseQueryResult<BestHoldSeries> {
  const { today } = useCalendar();
  return useStoredQuery(['training', 'dailyBests', variantId, range, today], async (sql) => {
    const points = await listDailyBests(sql, variantId, getRangeStart(range, today), today);
    return { range, points, startDate: getAxisStart(range, points, today), endDate: today };
  });
}

export function useWeeklyTotals(): UseQueryResult<DatedDuration[]> {
  const { today, firstWeekday } = useCalendar();
  return useStoredQuery(['training', 'weeklyTotals', today, firstWeekday], async (sql) => {
    const weekStarts = listWeekStarts(today, firstWeekday);
    return sumByWeek(await listDailyTotals(sql, getItem(weekStarts, 0), today), weekStarts);
  });
}
