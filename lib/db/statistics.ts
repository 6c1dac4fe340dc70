import { getItem } from '@/lib/domain/arrays';
import type { SqlConnection } from '@/lib/services/types';
import type { LocalDate } from '@/types/calendar';
import type { TrainingDay, TrainingLog } from '@/types/program';
import type { DatedDuration, TrainingOverview } from '@/types/session';
import type { VariantId } from '@/types/variant';

import { listEnrollments } from './enrollments';
import { listRecords } from './records';
import { hasAnySession } from './sessions';
import { loadSettings } from './settings';

/**
 * A date has at most one completed program session, which MAX selects. The days come back as one
 * JSON value, which takes half the time of reading thousands of rows.
 */
async function listTrainingDays(sql: SqlConnection): Promise<TrainingDay[]> {
  const rows = await sql.getAllAsync<{ days: string }>(
    `SELECT json_group_array(json_object('date', local_date, 'programDayIndex', day_index,
       'enrollmentId', enrollment_id) ORDER BY local_date) AS days
     FROM (
       SELECT local_date, MAX(program_day_index) AS day_index,
         MAX(ref_id) FILTER (WHERE program_day_index IS NOT NULL) AS enrollment_id
       FROM sessions WHERE status = 'completed' GROUP BY local_date)`,
    [],
  );
  return JSON.parse(getItem(rows, 0).days);
}

export async function loadTrainingLog(sql: SqlConnection): Promise<TrainingLog> {
  return { trainingDays: await listTrainingDays(sql), enrollments: await listEnrollments(sql) };
}

export async function loadTrainingOverview(sql: SqlConnection): Promise<TrainingOverview> {
  return {
    log: await loadTrainingLog(sql),
    records: await listRecords(sql),
    longestStreak: (await loadSettings(sql)).longestStreak,
    hasSessions: await hasAnySession(sql),
  };
}

/** Both dates are inclusive; a null startDate means no lower bound. */
export function listDailyBests(
  sql: SqlConnection,
  variantId: VariantId,
  startDate: LocalDate | null,
  endDate: LocalDate,
): Promise<DatedDuration[]> {
  return sql.getAllAsync<DatedDuration>(
    `SELECT local_date AS date, MAX(actual_ms) AS durationMs
     FROM set_results WHERE variant_id = ? AND local_date BETWEEN ? AND ?
     GROUP BY local_date HAVING durationMs > 0 ORDER BY local_date`,
    [variantId, startDate ?? '', endDate],
  );
}

/** Both dates are inclusive. */
export function listDailyTotals(
  sql: SqlConnection,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DatedDuration[]> {
  return sql.getAllAsync<DatedDuration>(
    `SELECT local_date AS date, SUM(total_hold_ms) AS durationMs
     FROM sessions WHERE local_date BETWEEN ? AND ? GROUP BY local_date`,
    [startDate, endDate],
  );
}
