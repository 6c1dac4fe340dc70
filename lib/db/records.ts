import { selectRecords } from '@/lib/domain/records';
import { VARIANT_IDS } from '@/lib/domain/variants';
import type { SqlConnection } from '@/lib/services/types';
import type { VariantRecord } from '@/types/session';

export function listRecords(sql: SqlConnection): Promise<VariantRecord[]> {
  return sql.getAllAsync<VariantRecord>(
    `SELECT variant_id AS variantId, best_ms AS bestMs, session_id AS sessionId,
       achieved_at AS achievedAt
     FROM records ORDER BY variant_id`,
    [],
  );
}

/**
 * One index lookup per variant. A tie goes to the lowest rowid: sessions run one at a time, so
 * save order is their true order even when the wall clock was changed between them.
 */
function listLongestHolds(sql: SqlConnection): Promise<VariantRecord[]> {
  return sql.getAllAsync<VariantRecord>(
    `SELECT hold.variant_id AS variantId, hold.actual_ms AS bestMs, s.id AS sessionId,
       s.started_at AS achievedAt
     FROM json_each(?) variant
     CROSS JOIN set_results hold ON hold.rowid = (
       SELECT rowid FROM set_results WHERE variant_id = variant.value
       ORDER BY actual_ms DESC, rowid LIMIT 1)
     CROSS JOIN sessions s ON s.id = hold.session_id`,
    [JSON.stringify(VARIANT_IDS)],
  );
}

/** Rebuilds the records table from the set results. Both save and delete use it. */
export async function recomputeRecords(sql: SqlConnection): Promise<void> {
  const records = selectRecords(await listLongestHolds(sql));
  await sql.runAsync('DELETE FROM records', []);
  for (const { variantId, bestMs, sessionId, achievedAt } of records) {
    await sql.runAsync(
      'INSERT INTO records (variant_id, best_ms, session_id, achieved_at) VALUES (?, ?, ?, ?)',
      [variantId, bestMs, sessionId, achievedAt],
    );
  }
}
