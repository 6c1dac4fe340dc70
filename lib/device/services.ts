import { randomUUID } from 'expo-crypto';

import { i18n } from '@/lib/i18n/instance';
import type { Services } from '@/lib/services/types';

import { deviceAppState } from './app-state';
import { deviceBackButton } from './back-button';
import { createDeviceClock } from './clock';
import { deviceHaptics } from './haptics';
import { deviceKeepAwake } from './keep-awake';
import { createDeviceNotificationScheduler, deviceNotificationTaps } from './notifications';
import { devicePreferences } from './preferences';
import { deviceRegion } from './region';
import { createDeviceSound } from './sound';
import { openDeviceConnection } from './sqlite';
import { createDeviceSystemSettings } from './system-settings';
import { DeviceTimePicker } from './time-picker';

export function createDeviceServices(): Services {
  return {
    clock: createDeviceClock(),
    appState: deviceAppState,
    backButton: deviceBackButton,
    openConnection: openDeviceConnection,
    preferences: devicePreferences,
    region: deviceRegion,
    sound: createDeviceSound(),
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    notificationScheduler: createDeviceNotificationScheduler(() => i18n.t('reminders.title')),
    notificationTaps: deviceNotificationTaps,
    systemSettings: createDeviceSystemSettings(),
    TimePicker: DeviceTimePicker,
    createId: randomUUID,
    logError: (error) => console.error(error),
  };
}
