import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/lib/services/types';

// Notification patterns, because an impact is too short and weak to notice on Android.
const FEEDBACK_TYPES = {
  prep: NotificationFeedbackType.Success,
  hold: NotificationFeedbackType.Error,
  rest: NotificationFeedbackType.Warning,
  finish: NotificationFeedbackType.Success,
  record: NotificationFeedbackType.Success,
};

export const deviceHaptics: Haptics = {
  vibrate: (cue) => notificationAsync(FEEDBACK_TYPES[cue]),
  tick: () => selectionAsync(),
};
