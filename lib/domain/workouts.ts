import type { SetSpec } from '@/types/variant';
import type { WorkoutDefinition, WorkoutStep } from '@/types/workout';

import { createRange } from './arrays';

export const WORKOUT_LIMITS = {
  nameLength: { min: 1, max: 40 },
  stepCount: { min: 1, max: 20 },
  holdSec: { min: 5, max: 600 },
  restAfterSec: { min: 0, max: 300 },
  rounds: { min: 1, max: 10 },
  maxDurationMinutes: 90,
};

function expandStep({ side, ...step }: WorkoutStep): SetSpec[] {
  if (side !== 'both') return [{ ...step, side }];
  return [
    { ...step, side: 'left' },
    { ...step, side: 'right' },
  ];
}

export function expandWorkout({ steps, rounds }: Omit<WorkoutDefinition, 'name'>): SetSpec[] {
  const roundSets = steps.flatMap(expandStep);
  return createRange(rounds).flatMap(() => roundSets);
}

/** Appends suffix, shortening name so that the result fits the name limit. */
export function createDuplicateName(name: string, suffix: string): string {
  const maxPrefixLength = WORKOUT_LIMITS.nameLength.max - Array.from(` ${suffix}`).length;
  return `${Array.from(name).slice(0, maxPrefixLength).join('').trimEnd()} ${suffix}`;
}
