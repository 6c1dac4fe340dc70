import { getCalendars } from 'expo-localization';

import type { Clock } from '@/lib/services/types';
import type { Timestamp } from '@/types/calendar';

function readTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

function convertToTimeZone(timestamp: Timestamp, timeZone: string): Date {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }).formatToParts(timestamp);
  const getField = (type: string): number =>
    Number(parts.find((part) => part.type === type)?.value);

  const localTime = new Date(timestamp);
  localTime.setFullYear(getField('year'), getField('month') - 1, getField('day'));
  // With hour12 off, the hour after midnight can be formatted as 24.
  localTime.setHours(getField('hour') % 24, getField('minute'));
  return localTime;
}

export function createDeviceClock(): Clock {
  const launchTimeZone = readTimeZone();
  return {
    read: () => ({ monotonicMs: Math.floor(performance.now()), wallMs: Date.now() }),

    // Hermes keeps Date in the zone that the process started in (facebook/hermes#1751). Intl uses
    // the platform's zone data, so it gives the right fields after travel.
    toLocalTime(timestamp) {
      const timeZone = readTimeZone();
      const hasZoneChanged = timeZone !== null && timeZone !== launchTimeZone;
      return hasZoneChanged ? convertToTimeZone(timestamp, timeZone) : new Date(timestamp);
    },
  };
}
