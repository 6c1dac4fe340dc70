import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { srLatn } from 'date-fns/locale/sr-Latn';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';

import { addCalendarDays, toReferenceDate } from '@/lib/domain/local-date';
import type { LocalDate, TimeOfDay, Weekday } from '@/types/calendar';
import type { Language } from '@/types/settings';

import { i18n } from './instance';

const DATE_STYLES = {
  en: { locale: enUS, dayMonth: 'd MMM', dayMonthYear: 'd MMM yyyy' },
  sr: { locale: srLatn, dayMonth: 'd. MMM', dayMonthYear: 'd. MMM yyyy.' },
};

export interface DateFormats {
  /** "6 Jan", with the year when that is not the current one. */
  formatShortDate(date: LocalDate): string;
  /** "6 Jan", never with the year. */
  formatDayMonth(date: LocalDate): string;
  /** "Today", "Yesterday" or "Wed, 6 Jan". */
  formatRelativeDate(date: LocalDate): string;
  formatTimeOfDay(time: TimeOfDay): string;
  formatWeekday(weekday: Weekday): string;
  formatWeekdayInitial(weekday: Weekday): string;
}

export function createDateFormats(
  language: Language,
  today: LocalDate,
  uses24HourClock: boolean,
): DateFormats {
  const t = i18n.getFixedT(language);
  const { locale, dayMonth, dayMonthYear } = DATE_STYLES[language];
  const yesterday = addCalendarDays(today, -1);

  function formatDate(date: LocalDate, pattern: string): string {
    return format(parseISO(date), pattern, { locale });
  }

  function getShortPattern(date: LocalDate): string {
    return date.slice(0, 4) === today.slice(0, 4) ? dayMonth : dayMonthYear;
  }

  return {
    formatShortDate: (date) => formatDate(date, getShortPattern(date)),
    formatDayMonth: (date) => formatDate(date, dayMonth),
    formatRelativeDate(date) {
      if (date === today) return t('common.today');
      if (date === yesterday) return t('common.yesterday');
      return formatDate(date, `EEE, ${getShortPattern(date)}`);
    },
    formatTimeOfDay: (time) =>
      format(toReferenceDate(time), uses24HourClock ? 'HH:mm' : 'h:mm a', { locale }),
    formatWeekday: (weekday) => format(setISODay(parseISO(today), weekday), 'EEEE', { locale }),
    formatWeekdayInitial: (weekday) =>
      format(setISODay(parseISO(today), weekday), 'EEEEE', { locale }),
  };
}
