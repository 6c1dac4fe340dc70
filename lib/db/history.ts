import type { SqlConnection, SqlValue } from '@/lib/services/types';
import type { HistoryEntry, HistoryFilter, SessionDetail } from '@/types/session';

import { listSetResults } from './sessions';

export const HISTORY_PAGE_SIZE = 30;

/** The last entry of the previous page. */
export type HistoryCursor = Pick<HistoryEntry, 'localDate' | 'startedAt' | 'id'>;

type HistoryRow = Omit<HistoryEntry, 'hasRecord'> & { hasRecord: number };

// CROSS JOIN keeps sessions as the outer loop, so its index supplies the order.
const SELECT_ENTRIES = `
  SELECT s.id, s.started_at AS startedAt, s.local_date AS localDate, s.source, s.ref_id AS refId,
    s.program_day_index AS programDayIndex, s.workout_name AS workoutName, s.status,
    s.planned_set_count AS plannedSetCount, s.total_hold_ms AS totalHoldMs, s.effort, s.note,
    first_set.variant_id AS variantId, first_set.side,
    (SELECT program_id FROM enrollments WHERE id = s.ref_id) AS programId,
    (SELECT COUNT(*) FROM set_results WHERE session_id = s.id AND actual_ms = target_ms)
      AS completedSetCount,
    EXISTS (SELECT 1 FROM records WHERE session_id = s.id) AS hasRecord
  FROM sessions s
  CROSS JOIN set_results first_set ON first_set.session_id = s.id AND first_set.set_order = 0`;

function toHistoryEntry(row: HistoryRow): HistoryEntry {
  return { ...row, hasRecord: row.hasRecord === 1 };
}

/** Newest first. */
export async function listHistoryPage(
  sql: SqlConnection,
  filter: HistoryFilter,
  cursor: HistoryCursor | null,
): Promise<HistoryEntry[]> {
  const conditions = ['TRUE'];
  const params: SqlValue[] = [];
  if (filter.source !== null) {
    conditions.push('s.source = ?');
    params.push(filter.source);
  }
  if (filter.variantId !== null) {
    conditions.push(
      `EXISTS (SELECT 1 FROM set_results
       WHERE variant_id = ? AND local_date = s.local_date AND session_id = s.id)`,
    );
    params.push(filter.variantId);
  }
  if (cursor !== null) {
    conditions.push('(s.local_date, s.started_at, s.id) < (?, ?, ?)');
    params.push(cursor.localDate, cursor.startedAt, cursor.id);
  }
  const rows = await sql.getAllAsync<HistoryRow>(
    `${SELECT_ENTRIES} WHERE ${conditions.join(' AND ')}
     ORDER BY s.local_date DESC, s.started_at DESC, s.id DESC LIMIT ?`,
    [...params, HISTORY_PAGE_SIZE],
  );
  return rows.map(toHistoryEntry);
}

export async function findSessionDetail(
  sql: SqlConnection,
  sessionId: string,
): Promise<SessionDetail | null> {
  const [row] = await sql.getAllAsync<HistoryRow>(`${SELECT_ENTRIES} WHERE s.id = ?`, [sessionId]);
  if (row === undefined) return null;
  return { entry: toHistoryEntry(row), setResults: await listSetResults(sql, sessionId) };
}
