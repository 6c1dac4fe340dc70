import { listReminders, removeReminder, upsertReminder } from '@/lib/db/reminders';
import { loadTrainingLog } from '@/lib/db/statistics';
import { getNextFiringDate, MAX_REMINDER_COUNT } from '@/lib/domain/reminders';
import { calculateStreak } from '@/lib/domain/streak';
import type { LocalDate } from '@/types/calendar';
import type { ReminderInput } from '@/types/reminder';

import type { ActionContext } from './context';

/** After permissionDenied and schedulingFailed, the reminder is stored but off. */
export type ReminderOutcome = 'saved' | 'permissionDenied' | 'schedulingFailed';

type GetNotificationText = (firingDate: LocalDate) => string;

/** The text states the streak as it will stand on the firing date with no further training. */
async function loadNotificationTexts({
  database,
  i18n,
}: ActionContext): Promise<GetNotificationText> {
  const log = await database.run(loadTrainingLog);
  // Up to 63 notifications share 8 firing dates.
  const dayCounts = new Map<LocalDate, number>();
  return (firingDate) => {
    const count = dayCounts.get(firingDate) ?? calculateStreak(log, firingDate).dayCount;
    dayCounts.set(firingDate, count);
    return count > 0 ? i18n.t('notification.withStreak', { count }) : i18n.t('notification.plain');
  };
}

/** Schedules every weekday or none. Returns the ids, or null when a call throws. */
async function scheduleNotifications(
  { services }: ActionContext,
  reminder: ReminderInput,
  getText: GetNotificationText,
): Promise<string[] | null> {
  const { notificationScheduler: scheduler, clock, logError } = services;
  const now = clock.toLocalTime(clock.read().wallMs);
  const ids: string[] = [];
  try {
    for (const weekday of reminder.weekdays) {
      const text = getText(getNextFiringDate(weekday, reminder, now));
      ids.push(await scheduler.scheduleWeekly(weekday, reminder.hour, reminder.minute, text));
    }
    return ids;
  } catch (error) {
    logError(error);
    await scheduler.cancel(ids);
    return null;
  }
}

async function enableReminder(
  context: ActionContext,
  reminder: ReminderInput,
): Promise<ReminderOutcome> {
  const scheduler = context.services.notificationScheduler;
  // Android reports "denied" before it has ever asked, so any other status leads to a request.
  const isGranted =
    (await scheduler.getPermission()) === 'granted' ||
    (await scheduler.requestPermission()) === 'granted';
  if (!isGranted) return 'permissionDenied';

  const getText = await loadNotificationTexts(context);
  const notificationIds = await scheduleNotifications(context, reminder, getText);
  if (notificationIds === null) return 'schedulingFailed';
  try {
    await context.database.run((sql) => upsertReminder(sql, { ...reminder, notificationIds }));
  } catch (error) {
    await scheduler.cancel(notificationIds);
    throw error;
  }
  return 'saved';
}

/** Creates, edits or toggles a reminder. */
export function saveReminder(
  context: ActionContext,
  reminder: ReminderInput,
): Promise<ReminderOutcome> {
  const { services, database } = context;
  return context.enqueueReminderTask(async () => {
    const reminders = await database.run(listReminders);
    const stored = reminders.find(({ id }) => id === reminder.id);
    if (stored === undefined && reminders.length >= MAX_REMINDER_COUNT) {
      throw new RangeError(`reminder count is already at the maximum of ${MAX_REMINDER_COUNT}`);
    }

    // The reminder is stored as off first, so a failure at any later step leaves it off.
    await database.run((sql) =>
      upsertReminder(sql, { ...reminder, enabled: false, notificationIds: [] }),
    );
    await services.notificationScheduler.cancel(stored?.notificationIds ?? []);
    return reminder.enabled ? enableReminder(context, reminder) : 'saved';
  });
}

export function deleteReminder(context: ActionContext, reminderId: string): Promise<void> {
  const { services, database } = context;
  return context.enqueueReminderTask(async () => {
    const stored = (await database.run(listReminders)).find(({ id }) => id === reminderId);
    await database.run((sql) => removeReminder(sql, reminderId));
    await services.notificationScheduler.cancel(stored?.notificationIds ?? []);
  });
}

/**
 * Replaces all notifications with ones that have the current text and time zone. It never requests
 * permission and never turns a reminder off; the next call retries whatever failed.
 */
export function rescheduleReminders(context: ActionContext): Promise<void> {
  const { services, database } = context;
  const scheduler = services.notificationScheduler;
  return context.enqueueReminderTask(async () => {
    if ((await scheduler.getPermission()) !== 'granted') return;
    const reminders = (await database.run(listReminders)).filter(({ enabled }) => enabled);
    // cancelAll also removes notifications whose ids a terminated process never stored.
    if (reminders.length === 0) return scheduler.cancelAll();

    const getText = await loadNotificationTexts(context);
    await scheduler.cancelAll();
    for (const reminder of reminders) {
      const notificationIds = (await scheduleNotifications(context, reminder, getText)) ?? [];
      await database.run((sql) => upsertReminder(sql, { ...reminder, notificationIds }));
    }
  });
}
