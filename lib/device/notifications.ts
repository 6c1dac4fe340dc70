import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type {
  NotificationPermission,
  NotificationScheduler,
  NotificationTaps,
} from '@/lib/services/types';

import { toExpoWeekday } from './weekday';

const CHANNEL_ID = 'reminders';

function toPermission({ granted, status }: NotificationPermissionsStatus): NotificationPermission {
  return granted ? 'granted' : status;
}

/** getChannelName returns the name that Android's settings show, in the current language. */
export function createDeviceNotificationScheduler(
  getChannelName: () => string,
): NotificationScheduler {
  // Without a handler, a notification that fires in the foreground is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function upsertChannel(): Promise<void> {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: getChannelName(),
      importance: AndroidImportance.HIGH,
    });
  }

  return {
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await upsertChannel();
      const ios = { allowAlert: true, allowSound: true, allowBadge: false };
      return toPermission(await requestPermissionsAsync({ ios }));
    },

    getPermission: async () => toPermission(await getPermissionsAsync()),

    async scheduleWeekly(weekday, hour, minute, text) {
      await upsertChannel();
      return scheduleNotificationAsync({
        content: { title: 'Plankline', body: text, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.WEEKLY,
          channelId: CHANNEL_ID,
          weekday: toExpoWeekday(weekday),
          hour,
          minute,
        },
      });
    },

    async cancel(ids) {
      await Promise.all(ids.map((id) => cancelScheduledNotificationAsync(id)));
    },

    cancelAll: () => cancelAllScheduledNotificationsAsync(),
  };
}

export const deviceNotificationTaps: NotificationTaps = {
  subscribe(listener) {
    const subscription = addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
