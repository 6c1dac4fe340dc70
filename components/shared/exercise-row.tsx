import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatMinutesSeconds, MS_PER_SECOND } from '@/lib/domain/durations';
import { formatExerciseName } from '@/lib/i18n/labels';
import { useIsLargeText } from '@/lib/theme/window';
import type { WorkoutStep } from '@/types/workout';

import { PlankFigure } from './plank-figure';

interface Props {
  step: WorkoutStep;
  count?: number;
}

/** A planned hold in a program day or a workout. */
export function ExerciseRow({ step, count = 1 }: Props): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const time = formatMinutesSeconds(step.holdSec * MS_PER_SECOND);
  return (
    <View accessible className="min-h-12 flex-row items-center gap-3 border-t border-border py-1.5">
      {!isLargeText && <PlankFigure variantId={step.variantId} side={step.side} width={56} />}
      <Text className="flex-1">{formatExerciseName(t, step)}</Text>
      <Text variant="display">{count > 1 ? `${count} × ${time}` : time}</Text>
    </View>
  );
}
