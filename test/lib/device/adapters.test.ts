import AsyncStorage from '@react-native-async-storage/async-storage';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, BackHandler, Linking, Platform } from 'react-native';

import { deviceAppState } from '@/lib/device/app-state';
import { deviceBackButton } from '@/lib/device/back-button';
import { createDeviceClock } from '@/lib/device/clock';
import { deviceHaptics } from '@/lib/device/haptics';
import { deviceKeepAwake } from '@/lib/device/keep-awake';
import { devicePreferences } from '@/lib/device/preferences';
import { deviceRegion } from '@/lib/device/region';
import { openDeviceConnection } from '@/lib/device/sqlite';
import { createDeviceSystemSettings } from '@/lib/device/system-settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('clock, launched in Europe/Belgrade', () => {
  function createClock() {
    getCalendars.mockReturnValue([{ timeZone: 'Europe/Belgrade' }]);
    return createDeviceClock();
  }

  it('reads the monotonic clock in whole milliseconds', () => {
    const clock = createClock();
    jest.spyOn(performance, 'now').mockReturnValueOnce(1234.9);

    expect(clock.read().monotonicMs).toBe(1234);
  });

  it.each([
    ['Europe/Belgrade', '2027-03-01T12:15:30.250'],
    ['America/New_York', '2027-03-01T06:15:30.250'],
    ['Pacific/Auckland', '2027-03-02T00:15:30.250'],
  ])('gives the local time when the phone is in %s', (timeZone, expected) => {
    const clock = createClock();

    getCalendars.mockReturnValue([{ timeZone }]);

    expect(clock.toLocalTime(Date.parse('2027-03-01T11:15:30.250Z'))).toEqual(new Date(expected));
  });
});

it('reports background and active, and ignores inactive', () => {
  const listener = jest.fn();
  deviceAppState.subscribe(listener);

  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  for (const status of ['inactive', 'background', 'active']) handleChange(status);

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

it("consumes Android's Back", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  deviceBackButton.subscribe(listener);

  const isConsumed = addEventListener.mock.lastCall[1]();

  expect(isConsumed).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['hold', 'error'],
  ['rest', 'warning'],
  ['finish', 'success'],
])('vibrates for %s with the %s notification pattern', async (cue, pattern) => {
  await deviceHaptics.vibrate(cue);

  expect(notificationAsync).toHaveBeenLastCalledWith(pattern);
});

it('gives selection feedback', async () => {
  await deviceHaptics.playSelectionFeedback();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('keeps the screen awake under its own tag', async () => {
  await deviceKeepAwake.activate();
  await deviceKeepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('plankline-timer');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('plankline-timer');
});

it('opens plankline.db in the default directory', async () => {
  await openDeviceConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('plankline.db');
});

describe('preferences', () => {
  it('returns the stored language', async () => {
    await devicePreferences.setLanguage('sr');

    expect(await devicePreferences.getLanguage()).toBe('sr');
  });

  it('returns null for an unknown language', async () => {
    await AsyncStorage.setItem('language', 'de');

    expect(await devicePreferences.getLanguage()).toBeNull();
  });
});

it.each([
  ['sr', 2, true, { language: 'sr', firstWeekday: 1, uses24HourClock: true }],
  ['en', 1, false, { language: 'en', firstWeekday: 7, uses24HourClock: false }],
  ['de', null, null, { language: 'en', firstWeekday: 1, uses24HourClock: true }],
])(
  'reads the region for %s, firstWeekday %s and uses24hourClock %s',
  (languageCode, firstWeekday, uses24hourClock, expected) => {
    getLocales.mockReturnValue([{ languageCode }]);
    getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock }]);

    expect(deviceRegion.read()).toEqual(expected);
  },
);

describe('system settings', () => {
  function createSettingsOnApiLevel(apiLevel) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    return createDeviceSystemSettings();
  }

  it("opens the app's settings", async () => {
    await createDeviceSystemSettings().openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('has no exact-alarm screen before API level 31', () => {
    expect(createSettingsOnApiLevel(30).openExactAlarmSettings).toBeNull();
  });

  it('opens the exact-alarm screen from API level 31, on Android only', async () => {
    await createSettingsOnApiLevel(31).openExactAlarmSettings?.();

    expect(Linking.sendIntent.mock.calls).toEqual(
      Platform.select({ android: [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']], ios: [] }),
    );
  });
});
