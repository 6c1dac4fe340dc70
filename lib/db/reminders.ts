import type { SqlConnection } from '@/lib/services/types';
import type { Reminder } from '@/types/reminder';

type ReminderRow = Pick<Reminder, 'id' | 'hour' | 'minute'> & {
  weekdays: string;
  enabled: number;
  notificationIds: string;
};

/** In order of time of day. */
export async function listReminders(sql: SqlConnection): Promise<Reminder[]> {
  const rows = await sql.getAllAsync<ReminderRow>(
    `SELECT id, hour, minute, weekdays, enabled, notification_ids AS notificationIds
     FROM reminders ORDER BY hour, minute, id`,
    [],
  );
  return rows.map((row) => ({
    ...row,
    weekdays: JSON.parse(row.weekdays),
    enabled: row.enabled === 1,
    notificationIds: JSON.parse(row.notificationIds),
  }));
}

export async function upsertReminder(sql: SqlConnection, reminder: Reminder): Promise<void> {
  const { id, hour, minute, weekdays, enabled, notificationIds } = reminder;
  await sql.runAsync(
    `INSERT OR REPLACE INTO reminders (id, hour, minute, weekdays, enabled, notification_ids)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, hour, minute, JSON.stringify(weekdays), Number(enabled), JSON.stringify(notificationIds)],
  );
}

export async function removeReminder(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM reminders WHERE id = ?', [id]);
}
