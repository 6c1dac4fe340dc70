import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { NotFoundState } from '@/components/shared/not-found-screen';
import { QueryView } from '@/components/shared/query-view';
import { NEW_WORKOUT } from '@/lib/domain/workout-form';
import { useCustomWorkouts } from '@/lib/hooks/use-custom-workouts';
import { useServices } from '@/lib/services/context';

import { WorkoutEditor } from './workout-editor';

export function NewWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  // Allocated once, so that a double tap on Save stores one workout.
  const [workoutId] = useState(useServices().createId);
  return (
    <Screen title={t('workouts.new')} exit="back">
      <WorkoutEditor workoutId={workoutId} initialDefinition={NEW_WORKOUT} />
    </Screen>
  );
}

export function EditWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('workouts.edit')} exit="back">
      <QueryView ignoresRefetchError query={useCustomWorkouts()}>
        {(workouts) => {
          const workout = workouts.find((candidate) => candidate.id === id);
          return workout ? (
            <WorkoutEditor workoutId={id} initialDefinition={workout} />
          ) : (
            <NotFoundState />
          );
        }}
      </QueryView>
    </Screen>
  );
}
