import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteButton } from '@/components/shared/delete-button';
import { ExerciseRow } from '@/components/shared/exercise-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { formatMinutesSeconds } from '@/lib/domain/durations';
import { calculateDurationMs } from '@/lib/domain/sets';
import { expandWorkout } from '@/lib/domain/workouts';
import { useStartSession } from '@/lib/hooks/use-active-session';
import { useDeleteCustomWorkout, useDuplicateCustomWorkout } from '@/lib/hooks/use-custom-workouts';
import { joinLabels } from '@/lib/i18n/labels';
import type { CustomWorkout } from '@/types/workout';

const PREVIEW_STEP_COUNT = 3;

function CardActions({ workout }: { workout: CustomWorkout }): ReactElement {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const duplication = useDuplicateCustomWorkout();
  const deletion = useDeleteCustomWorkout();
  const { id, name } = workout;
  return (
    <View className="flex-row flex-wrap items-center justify-between border-t border-border pt-3">
      <View className="-ml-2.5 flex-row">
        <IconButton
          icon={Pencil}
          size={20}
          color="mutedForeground"
          label={`${t('workouts.editAction')}: ${name}`}
          onPress={() => router.navigate(`/workout/${id}`)}
        />
        <IconButton
          icon={Copy}
          size={20}
          color="mutedForeground"
          label={`${t('workouts.duplicateAction')}: ${name}`}
          onPress={() => duplication.mutate(workout)}
        />
        <DeleteButton
          label={`${t('common.delete')}: ${name}`}
          confirmationTitle={t('workouts.deleteTitle')}
          confirmationMessage={t('workouts.deleteMessage', { name })}
          onDelete={() => deletion.mutate(id)}
        />
      </View>
      <Button
        size="small"
        variant="tinted"
        icon={Play}
        isIconFilled
        label={t('common.start')}
        aria-label={`${t('common.start')}: ${name}`}
        className="min-w-28"
        onPress={() => startSession({ source: 'custom', workout })}
      />
    </View>
  );
}

export function CustomWorkoutCard({ workout }: { workout: CustomWorkout }): ReactElement {
  const { t } = useTranslation();
  const { name, steps, rounds } = workout;
  const hiddenStepCount = steps.length - PREVIEW_STEP_COUNT;
  return (
    <Card className="py-3">
      <View className="flex-row items-center gap-3 pb-3">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text variant="caption">
            {joinLabels(
              t('workouts.stepCount', { count: steps.length }),
              t('workouts.roundCount', { count: rounds }),
            )}
          </Text>
        </View>
        <Text variant="display" className="text-3xl text-accent-foreground">
          {formatMinutesSeconds(calculateDurationMs(expandWorkout(workout)))}
        </Text>
      </View>
      {steps.slice(0, PREVIEW_STEP_COUNT).map((step, index) => (
        <ExerciseRow key={index} step={step} />
      ))}
      {hiddenStepCount > 0 && (
        <Text variant="caption" className="pb-3 pl-[68px]">
          {t('workouts.moreSteps', { count: hiddenStepCount })}
        </Text>
      )}
      <CardActions workout={workout} />
    </Card>
  );
}
