import { getCalendars, getLocales } from 'expo-localization';

import type { Region } from '@/lib/services/types';

import { toIsoWeekday } from './weekday';

export const deviceRegion: Region = {
  read() {
    const [{ languageCode }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      language: languageCode === 'sr' ? 'sr' : 'en',
      firstWeekday: firstWeekday ? toIsoWeekday(firstWeekday) : 1,
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
