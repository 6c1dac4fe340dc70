import type { SqlConnection } from '@/lib/services/types';

/** Keeps the sound, volume, vibration and prep settings. */
export async function removeUserData(sql: SqlConnection): Promise<void> {
  await sql.execAsync(`
    DELETE FROM records;
    DELETE FROM set_results;
    DELETE FROM sessions;
    DELETE FROM enrollments;
    DELETE FROM custom_workouts;
    DELETE FROM reminders;
    DELETE FROM checkpoint;
    UPDATE settings SET longest_streak = 0;
  `);
}

/** Deleted text survives VACUUM in the WAL, so that is truncated too. Not valid in a transaction. */
export async function purgeDeletedContent(sql: SqlConnection): Promise<void> {
  await sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
