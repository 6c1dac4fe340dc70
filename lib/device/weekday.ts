import { getItem } from '@/lib/domain/arrays';
import type { Weekday } from '@/types/calendar';

/** ISO weekdays (1 = Monday) in Expo's order, where 1 = Sunday. */
const EXPO_WEEKDAY_ORDER: readonly Weekday[] = [7, 1, 2, 3, 4, 5, 6];

export function toIsoWeekday(expoWeekday: number): Weekday {
  return getItem(EXPO_WEEKDAY_ORDER, expoWeekday - 1);
}

export function toExpoWeekday(isoWeekday: Weekday): number {
  return EXPO_WEEKDAY_ORDER.indexOf(isoWeekday) + 1;
}
