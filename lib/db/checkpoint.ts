import type { SqlConnection } from '@/lib/services/types';
import type { Checkpoint } from '@/types/active-session';

export async function loadCheckpoint(sql: SqlConnection): Promise<Checkpoint | null> {
  const [row] = await sql.getAllAsync<{ content: string }>('SELECT content FROM checkpoint', []);
  return row ? JSON.parse(row.content) : null;
}

export async function writeCheckpoint(sql: SqlConnection, checkpoint: Checkpoint): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO checkpoint (id, content) VALUES (1, ?)', [
    JSON.stringify(checkpoint),
  ]);
}

export async function removeCheckpoint(sql: SqlConnection): Promise<void> {
  await sql.runAsync('DELETE FROM checkpoint', []);
}
