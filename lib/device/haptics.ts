import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/lib/services/types';

// Notification patterns, because on Android an impact is a single pulse of at most 60 ms.
const FEEDBACK_TYPES = {
  prep: NotificationFeedbackType.Success,
  hold: NotificationFeedbackType.Error,
  rest: NotificationFeedbackType.Warning,
  finish: NotificationFeedbackType.Success,
  record: NotificationFeedbackType.Success,
};

export const deviceHaptics: Haptics = {
  vibrate: (cue) => notificationAsync(FEEDBACK_TYPES[cue]),
  playSelectionFeedback: () => selectionAsync(),
};
