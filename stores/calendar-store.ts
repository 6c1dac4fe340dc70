import { createStore, type StoreApi } from 'zustand/vanilla';

import { toLocalDate } from '@/lib/domain/local-date';
import type { Services } from '@/lib/services/types';
import type { LocalDate, Weekday } from '@/types/calendar';

export interface Calendar {
  today: LocalDate;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

export interface CalendarState extends Calendar {
  refresh: () => void;
}

/** The one reading of the date and region settings that all screens share. */
export function createCalendarStore({ clock, region }: Services): StoreApi<CalendarState> {
  function readCalendar(): Calendar {
    const { firstWeekday, uses24HourClock } = region.read();
    const today = toLocalDate(clock.toLocalTime(clock.read().wallMs));
    return { today, firstWeekday, uses24HourClock };
  }
  return createStore((set) => ({ ...readCalendar(), refresh: () => set(readCalendar()) }));
}
