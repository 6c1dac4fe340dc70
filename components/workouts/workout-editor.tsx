import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormContent } from '@/components/layout/screen-content';
import { UnsavedChangesGuard } from '@/components/shared/unsaved-changes-guard';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { formatMinutesSeconds } from '@/lib/domain/durations';
import {
  createWorkoutForm,
  reduceWorkoutForm,
  validateWorkoutForm,
  type WorkoutValidation,
} from '@/lib/domain/workout-form';
import { WORKOUT_LIMITS } from '@/lib/domain/workouts';
import { useSaveCustomWorkout } from '@/lib/hooks/use-custom-workouts';
import type { WorkoutDefinition } from '@/types/workout';

import { IntegerField } from './integer-field';
import { StepCard } from './step-card';
import { useBatchedCount } from './use-batched-count';

const STEP_BATCH_SIZE = 2;

interface FooterProps {
  validation: WorkoutValidation;
  hasSaveFailed: boolean;
  onSave: (definition: WorkoutDefinition) => void;
}

function EditorFooter({ validation, hasSaveFailed, onSave }: FooterProps): ReactElement {
  const { t } = useTranslation();
  const { durationMs, isTooLong, definition } = validation;
  return (
    <>
      {hasSaveFailed && <Banner tone="error" message={t('workouts.errors.save')} />}
      {isTooLong && (
        <FieldError
          message={t('workouts.errors.duration', { max: WORKOUT_LIMITS.maxDurationMinutes })}
        />
      )}
      <View className="flex-row items-center gap-3">
        <View accessible className="grow">
          <Text variant="caption" isCompact>
            {t('workouts.total')}
          </Text>
          <Text variant="display" className={isTooLong ? 'text-3xl text-destructive' : 'text-3xl'}>
            {durationMs === null ? '–' : formatMinutesSeconds(durationMs)}
          </Text>
        </View>
        <Button
          label={t('common.save')}
          className="w-[58%]"
          disabled={definition === null}
          onPress={() => definition && onSave(definition)}
        />
      </View>
    </>
  );
}

interface Props {
  workoutId: string;
  initialDefinition: WorkoutDefinition;
}

export function WorkoutEditor({ workoutId, initialDefinition }: Props): ReactElement {
  const { t } = useTranslation();
  const [initialForm] = useState(() => createWorkoutForm(initialDefinition));
  const [form, dispatch] = useReducer(reduceWorkoutForm, initialForm);
  const saving = useSaveCustomWorkout();
  const renderedStepCount = useBatchedCount(form.steps.length, STEP_BATCH_SIZE);

  const validation = validateWorkoutForm(form);
  const hasNameError = form !== initialForm && !validation.isNameValid;
  const isAtStepLimit = form.steps.length >= WORKOUT_LIMITS.stepCount.max;
  const stepLimitMessage = t('workouts.errors.stepCount', WORKOUT_LIMITS.stepCount);

  return (
    <FormContent
      footer={
        <EditorFooter
          validation={validation}
          hasSaveFailed={saving.isError}
          onSave={(definition) => saving.mutate({ ...definition, id: workoutId })}
        />
      }
    >
      <View className="gap-1">
        <Text variant="caption">{t('workouts.name')}</Text>
        <TextField
          label={t('workouts.name')}
          placeholder={t('workouts.namePlaceholder')}
          returnKeyType="done"
          value={form.name}
          onChangeText={(name) => dispatch({ type: 'edit', changes: { name } })}
          error={hasNameError ? t('workouts.errors.name', WORKOUT_LIMITS.nameLength) : null}
        />
      </View>
      {form.steps.slice(0, renderedStepCount).map((step, index) => (
        <StepCard
          key={step.key}
          step={step}
          index={index}
          isLast={index === form.steps.length - 1}
          dispatch={dispatch}
        />
      ))}
      <Button
        variant="dashed"
        icon={Plus}
        label={t('workouts.addStep')}
        disabled={isAtStepLimit}
        onPress={() => dispatch({ type: 'addStep' })}
      />
      {!validation.isStepCountValid && <FieldError message={stepLimitMessage} />}
      {isAtStepLimit && <Text variant="caption">{stepLimitMessage}</Text>}
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {t('workouts.rounds')}
        </Text>
        <View className="w-40">
          <IntegerField
            label={t('workouts.rounds')}
            text={form.roundsText}
            range={WORKOUT_LIMITS.rounds}
            stepSize={1}
            onChangeText={(roundsText) => dispatch({ type: 'edit', changes: { roundsText } })}
          />
        </View>
      </View>
      {!validation.isRoundsValid && (
        <FieldError message={t('workouts.errors.rounds', WORKOUT_LIMITS.rounds)} />
      )}
      <UnsavedChangesGuard
        hasChanges={JSON.stringify(form) !== JSON.stringify(initialForm)}
        isFinished={saving.isSuccess}
      />
    </FormContent>
  );
}
