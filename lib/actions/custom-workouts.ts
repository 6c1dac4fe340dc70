import { removeCustomWorkout, upsertCustomWorkout } from '@/lib/db/custom-workouts';
import { createDuplicateName } from '@/lib/domain/workouts';
import type { WorkoutDefinition } from '@/types/workout';

import type { ActionContext } from './context';

export function saveCustomWorkout(
  { services, database }: ActionContext,
  workout: WorkoutDefinition & { id: string },
): Promise<void> {
  const updatedAt = services.clock.read().wallMs;
  return database.run((sql) => upsertCustomWorkout(sql, { ...workout, updatedAt }));
}

export function duplicateCustomWorkout(
  context: ActionContext,
  { name, rounds, steps }: WorkoutDefinition,
): Promise<void> {
  return saveCustomWorkout(context, {
    id: context.services.createId(),
    name: createDuplicateName(name, context.i18n.t('workouts.copySuffix')),
    rounds,
    steps,
  });
}

export function deleteCustomWorkout({ database }: ActionContext, id: string): Promise<void> {
  return database.run((sql) => removeCustomWorkout(sql, id));
}
