import type { UseQueryResult } from '@tanstack/react-query';

import {
  deleteCustomWorkout,
  duplicateCustomWorkout,
  saveCustomWorkout,
} from '@/lib/actions/custom-workouts';
import { listCustomWorkouts } from '@/lib/db/custom-workouts';
import type { CustomWorkout, WorkoutDefinition } from '@/types/workout';

import { type Mutation, useAction, useStoredQuery } from './use-stored-data';

export function useCustomWorkouts(): UseQueryResult<CustomWorkout[]> {
  return useStoredQuery(['workouts'], listCustomWorkouts);
}

export function useSaveCustomWorkout(): Mutation<WorkoutDefinition & { id: string }> {
  return useAction(['workouts'], saveCustomWorkout, { hasInlineError: true });
}

export function useDuplicateCustomWorkout(): Mutation<WorkoutDefinition> {
  return useAction(['workouts'], duplicateCustomWorkout);
}

export function useDeleteCustomWorkout(): Mutation<string> {
  return useAction(['workouts'], deleteCustomWorkout);
}
