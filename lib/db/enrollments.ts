import type { SqlConnection } from '@/lib/services/types';
import type { Enrollment } from '@/types/program';

/** In creation order, which a change of the wall clock does not affect. */
export function listEnrollments(sql: SqlConnection): Promise<Enrollment[]> {
  return sql.getAllAsync<Enrollment>(
    `SELECT id, program_id AS programId, started_at AS startedAt, next_day_index AS nextDayIndex,
       last_completed_date AS lastCompletedDate, status
     FROM enrollments ORDER BY rowid`,
    [],
  );
}

export async function upsertEnrollment(sql: SqlConnection, enrollment: Enrollment): Promise<void> {
  const { id, programId, startedAt, nextDayIndex, lastCompletedDate, status } = enrollment;
  await sql.runAsync(
    `INSERT INTO enrollments
       (id, program_id, started_at, next_day_index, last_completed_date, status)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET next_day_index = excluded.next_day_index,
       last_completed_date = excluded.last_completed_date, status = excluded.status`,
    [id, programId, startedAt, nextDayIndex, lastCompletedDate, status],
  );
}

export async function abandonActiveEnrollment(sql: SqlConnection): Promise<void> {
  await sql.runAsync("UPDATE enrollments SET status = 'abandoned' WHERE status = 'active'", []);
}
