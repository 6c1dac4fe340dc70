import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { OptionGroup } from '@/components/ui/option-group';
import { Text } from '@/components/ui/text';
import { getVariant } from '@/lib/domain/variants';
import { parseField, type StepForm, type WorkoutFormAction } from '@/lib/domain/workout-form';
import { WORKOUT_LIMITS } from '@/lib/domain/workouts';
import type { StepSide } from '@/types/workout';

import { IntegerField } from './integer-field';
import { VariantSelect } from './variant-select';

const STEP_SIDES: readonly StepSide[] = ['left', 'right', 'both'];
const STEP_SIZE_SEC = 5;
const ICON_STYLE = { size: 19, color: 'mutedForeground' } as const;

const TIME_FIELDS = [
  {
    name: 'holdText',
    labelKey: 'workouts.hold',
    errorKey: 'workouts.errors.hold',
    range: WORKOUT_LIMITS.holdSec,
  },
  {
    name: 'restText',
    labelKey: 'workouts.restAfter',
    errorKey: 'workouts.errors.rest',
    range: WORKOUT_LIMITS.restAfterSec,
  },
] as const;

interface Props {
  step: StepForm;
  index: number;
  isLast: boolean;
  dispatch: (action: WorkoutFormAction) => void;
}

/** Memoized, so that typing in one of 20 steps renders only that step. */
export const StepCard = memo(function StepCard({
  step,
  index,
  isLast,
  dispatch,
}: Props): ReactElement {
  const { t } = useTranslation();
  const position = { step: index + 1 };
  const stepLabel = t('workouts.step', position);

  function editStep(changes: Partial<StepForm>): void {
    dispatch({ type: 'editStep', index, changes });
  }

  return (
    <Card className="gap-1.5 p-3 pt-1">
      <View className="-mr-2 flex-row items-center">
        <VariantSelect
          label={stepLabel}
          value={step.variantId}
          onChange={(variantId) => editStep({ variantId })}
        />
        <IconButton
          {...ICON_STYLE}
          icon={ArrowUp}
          label={t('workouts.moveUp', position)}
          disabled={index === 0}
          onPress={() => dispatch({ type: 'moveStep', index, offset: -1 })}
        />
        <IconButton
          {...ICON_STYLE}
          icon={ArrowDown}
          label={t('workouts.moveDown', position)}
          disabled={isLast}
          onPress={() => dispatch({ type: 'moveStep', index, offset: 1 })}
        />
        <IconButton
          {...ICON_STYLE}
          icon={Trash}
          label={t('workouts.removeStep', position)}
          onPress={() => dispatch({ type: 'removeStep', index })}
        />
      </View>
      {getVariant(step.variantId).hasSides && (
        <OptionGroup
          label={`${stepLabel}, ${t('sides.label')}`}
          options={STEP_SIDES.map((value) => ({ value, label: t(`sides.${value}.name`) }))}
          value={step.side}
          onChange={(side) => editStep({ side })}
        />
      )}
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-1.5">
        {TIME_FIELDS.map(({ name, labelKey, range }) => (
          <View key={name} className="grow basis-[136px] justify-end gap-1">
            <Text variant="caption">{t(labelKey)}</Text>
            <IntegerField
              label={`${stepLabel}, ${t(labelKey)}`}
              text={step[name]}
              range={range}
              stepSize={STEP_SIZE_SEC}
              onChangeText={(text) => editStep({ [name]: text })}
            />
          </View>
        ))}
      </View>
      {TIME_FIELDS.map(
        ({ name, errorKey, range }) =>
          parseField(step[name], range) === null && (
            <FieldError key={name} message={t(errorKey, range)} />
          ),
      )}
    </Card>
  );
});
