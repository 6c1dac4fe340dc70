import type { TimeOfDay, Weekday } from './calendar';

export interface Reminder extends TimeOfDay {
  id: string;
  weekdays: Weekday[];
  enabled: boolean;
  notificationIds: string[];
}

/** The fields of a reminder that the user controls. */
export type ReminderInput = Omit<Reminder, 'notificationIds'>;
