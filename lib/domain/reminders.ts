import { set } from 'date-fns/set';

import type { LocalDate, TimeOfDay, Weekday } from '@/types/calendar';

import {
  addCalendarDays,
  countDaysUntilWeekday,
  DAYS_PER_WEEK,
  getWeekday,
  toLocalDate,
  WEEKDAYS,
} from './local-date';

/** iOS keeps 64 pending notifications, and a reminder needs up to 7. */
export const MAX_REMINDER_COUNT = 9;

export function getNextFiringDate(weekday: Weekday, time: TimeOfDay, now: Date): LocalDate {
  const today = toLocalDate(now);
  const dayCount = countDaysUntilWeekday(getWeekday(today), weekday);
  const timeToday = set(now, {
    hours: time.hour,
    minutes: time.minute,
    seconds: 0,
    milliseconds: 0,
  });
  const hasFiredToday = dayCount === 0 && timeToday <= now;
  return addCalendarDays(today, hasFiredToday ? DAYS_PER_WEEK : dayCount);
}

/** Adds or removes weekday; the result is in ascending order. */
export function toggleWeekday(weekdays: readonly Weekday[], weekday: Weekday): Weekday[] {
  return WEEKDAYS.filter((candidate) =>
    candidate === weekday ? !weekdays.includes(candidate) : weekdays.includes(candidate),
  );
}
