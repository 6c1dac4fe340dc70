import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { LocalDate, TimeOfDay, Weekday } from '@/types/calendar';

import { createRange, getItem } from './arrays';

export const DAYS_PER_WEEK = 7;
export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

const MS_PER_UTC_DAY = 86_400_000;

export function toLocalDate(time: Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function toTimeOfDay(time: Date): TimeOfDay {
  return { hour: time.getHours(), minute: time.getMinutes() };
}

/** The time on a fixed date with no daylight-saving change, on which every time of day exists. */
export function toReferenceDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2026, 0, 15, hour, minute);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/**
 * Date.parse reads yyyy-MM-dd as UTC, where every day has 24 hours. The streak and the chart call
 * this once per training day, and it is many times faster than differenceInCalendarDays.
 */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_UTC_DAY;
}

export function getWeekday(date: LocalDate): Weekday {
  return getItem(WEEKDAYS, getISODay(parseISO(date)) - 1);
}

export function countDaysUntilWeekday(startWeekday: Weekday, endWeekday: Weekday): number {
  return (endWeekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getWeekStart(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return addCalendarDays(date, -countDaysUntilWeekday(firstWeekday, getWeekday(date)));
}

export function listWeekDates(date: LocalDate, firstWeekday: Weekday): LocalDate[] {
  const weekStart = getWeekStart(date, firstWeekday);
  return createRange(DAYS_PER_WEEK).map((offset) => addCalendarDays(weekStart, offset));
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
}

export function getMsUntilMidnight(now: Date): number {
  return startOfDay(addDays(now, 1)).getTime() - now.getTime();
}
