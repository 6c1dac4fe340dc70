import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '@/lib/services/types';

/** From Android 12, an alarm can fire up to an hour late without the exact-alarm permission. */
const FIRST_EXACT_ALARM_API_LEVEL = 31;

export function createDeviceSystemSettings(): SystemSettings {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= FIRST_EXACT_ALARM_API_LEVEL;
  return {
    openAppSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
