import type { TFunction } from 'i18next';

import { formatHoldTime, formatMinutesSeconds } from '@/lib/domain/durations';
import type { ProgramProgress } from '@/lib/domain/program-progress';
import { calculateDurationMs } from '@/lib/domain/sets';
import { getVariant } from '@/lib/domain/variants';
import type { HistoryEntry } from '@/types/session';
import type { Exercise, SetSpec, VariantId } from '@/types/variant';
import type { WorkoutStep } from '@/types/workout';

export function joinLabels(...labels: (string | null)[]): string {
  return labels.filter((label) => label !== null).join(' · ');
}

/** "Side plank · left". */
export function formatExerciseName(
  t: TFunction,
  { variantId, side }: Pick<WorkoutStep, 'variantId' | 'side'>,
): string {
  return joinLabels(t(getVariant(variantId).nameKey), side && t(`sides.${side}.suffix`));
}

/** "Side · left". */
export function formatShortExerciseName(t: TFunction, { variantId, side }: Exercise): string {
  return joinLabels(t(`variants.${variantId}.shortName`), side && t(`sides.${side}.suffix`));
}

/** "5 sets · 4:48". */
export function formatSetsOverview(t: TFunction, sets: readonly SetSpec[]): string {
  const duration = formatMinutesSeconds(calculateDurationMs(sets));
  return joinLabels(t('common.setCount', { count: sets.length }), duration);
}

/** "15 of 30 days". */
export function formatDayProgress(
  t: TFunction,
  { program, doneDayCount }: ProgramProgress,
): string {
  return t('programs.dayProgress', { done: doneDayCount, count: program.dayCount });
}

/** "Classic plank, best 1:12.4". */
export function formatRecordLabel(
  t: TFunction,
  variantId: VariantId,
  bestMs: number | null,
): string {
  const variant = t(getVariant(variantId).nameKey);
  if (bestMs === null) return t('home.noRecordLabel', { variant });
  return t('home.bestHoldLabel', { variant, time: formatHoldTime(bestMs) });
}

export function formatSessionTitle(t: TFunction, entry: HistoryEntry): string {
  const { workoutName, programId, programDayIndex } = entry;
  if (programId === null) return workoutName ?? formatExerciseName(t, entry);
  return joinLabels(
    t(`programs.${programId}.shortName`),
    t('common.day', { day: programDayIndex }),
  );
}
