import type { SqlConnection } from '@/lib/services/types';
import type { CustomWorkout } from '@/types/workout';

type CustomWorkoutRow = Omit<CustomWorkout, 'steps'> & { steps: string };

/** Newest first. */
export async function listCustomWorkouts(sql: SqlConnection): Promise<CustomWorkout[]> {
  const rows = await sql.getAllAsync<CustomWorkoutRow>(
    `SELECT id, name, rounds, steps, created_at AS createdAt, updated_at AS updatedAt
     FROM custom_workouts ORDER BY rowid DESC`,
    [],
  );
  return rows.map((row) => ({ ...row, steps: JSON.parse(row.steps) }));
}

/** An existing row keeps its createdAt. */
export async function upsertCustomWorkout(
  sql: SqlConnection,
  workout: Omit<CustomWorkout, 'createdAt'>,
): Promise<void> {
  const { id, name, rounds, steps, updatedAt } = workout;
  await sql.runAsync(
    `INSERT INTO custom_workouts (id, name, rounds, steps, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, rounds = excluded.rounds,
       steps = excluded.steps, updated_at = excluded.updated_at`,
    [id, name, rounds, JSON.stringify(steps), updatedAt, updatedAt],
  );
}

export async function removeCustomWorkout(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM custom_workouts WHERE id = ?', [id]);
}
