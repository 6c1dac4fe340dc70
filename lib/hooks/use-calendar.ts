import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createDateFormats, type DateFormats } from '@/lib/i18n/formats';
import type { Calendar } from '@/stores/calendar-store';
import type { Language } from '@/types/settings';

import { useRuntime } from './runtime';

export function useCalendar(): Calendar {
  return useStore(
    useRuntime().calendarStore,
    useShallow((state) => state),
  );
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'sr' ? 'sr' : 'en';
}

export function useDateFormats(): DateFormats {
  const language = useLanguage();
  const { today, uses24HourClock } = useCalendar();
  return useMemo(
    () => createDateFormats(language, today, uses24HourClock),
    [language, today, uses24HourClock],
  );
}
