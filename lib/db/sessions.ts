import type { SqlConnection } from '@/lib/services/types';
import type { Session, SetResult } from '@/types/session';

export async function hasSession(sql: SqlConnection, id: string): Promise<boolean> {
  const rows = await sql.getAllAsync('SELECT 1 FROM sessions WHERE id = ?', [id]);
  return rows.length > 0;
}

export async function hasAnySession(sql: SqlConnection): Promise<boolean> {
  const rows = await sql.getAllAsync('SELECT 1 FROM sessions LIMIT 1', []);
  return rows.length > 0;
}

/** Takes each list as one JSON parameter, so the statement count does not grow with its length. */
export async function insertSessions(
  sql: SqlConnection,
  sessions: readonly Session[],
  setResults: readonly SetResult[],
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO sessions (id, started_at, local_date, source, ref_id, program_day_index,
       workout_name, status, planned_set_count, total_hold_ms, effort, note)
     SELECT value ->> 'id', value ->> 'startedAt', value ->> 'localDate', value ->> 'source',
       value ->> 'refId', value ->> 'programDayIndex', value ->> 'workoutName', value ->> 'status',
       value ->> 'plannedSetCount', value ->> 'totalHoldMs', value ->> 'effort', value ->> 'note'
     FROM json_each(?)`,
    [JSON.stringify(sessions)],
  );
  await sql.runAsync(
    `INSERT INTO set_results (id, session_id, local_date, set_order, variant_id, side, target_ms,
       actual_ms)
     SELECT value ->> 'id', value ->> 'sessionId',
       (SELECT local_date FROM sessions WHERE id = value ->> 'sessionId'), value ->> 'order',
       value ->> 'variantId', value ->> 'side', value ->> 'targetMs', value ->> 'actualMs'
     FROM json_each(?)`,
    [JSON.stringify(setResults)],
  );
}

/** Cascades to the session's set results and records. */
export async function removeSession(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM sessions WHERE id = ?', [id]);
}

export function listSetResults(sql: SqlConnection, sessionId: string): Promise<SetResult[]> {
  return sql.getAllAsync<SetResult>(
    `SELECT id, session_id AS sessionId, set_order AS "order", variant_id AS variantId, side,
       target_ms AS targetMs, actual_ms AS actualMs
     FROM set_results WHERE session_id = ? ORDER BY set_order`,
    [sessionId],
  );
}
