import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { AddButton } from '@/components/shared/add-button';
import { EmptyState } from '@/components/shared/empty-state';
import { QueryView } from '@/components/shared/query-view';
import { useCustomWorkouts } from '@/lib/hooks/use-custom-workouts';

import { CustomWorkoutCard } from './custom-workout-card';

function openNewWorkout(): void {
  router.navigate('/workout/new');
}

export function WorkoutsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.workouts')}>
      <QueryView query={useCustomWorkouts()}>
        {(workouts) =>
          workouts.length === 0 ? (
            <EmptyState
              illustration="dynamic"
              title={t('workouts.emptyTitle')}
              message={t('workouts.emptyMessage')}
              action={{ label: t('workouts.new'), icon: Plus, onPress: openNewWorkout }}
            />
          ) : (
            <>
              <FlatList
                data={workouts}
                initialNumToRender={3}
                contentContainerClassName="gap-3 px-4 pb-24 pt-1"
                renderItem={({ item }) => <CustomWorkoutCard workout={item} />}
              />
              <AddButton label={t('workouts.new')} onPress={openNewWorkout} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
