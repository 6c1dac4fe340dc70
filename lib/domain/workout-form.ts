import type { VariantId } from '@/types/variant';
import type { StepSide, WorkoutDefinition, WorkoutStep } from '@/types/workout';

import { getItem, replaceItem } from './arrays';
import { MS_PER_MINUTE } from './durations';
import { calculateDurationMs } from './sets';
import { countCharacters, type IntegerRange, isInRange, parseInteger } from './text-input';
import { getVariant } from './variants';
import { expandWorkout, WORKOUT_LIMITS } from './workouts';

/** Numbers stay as typed until validation, so that nothing is clamped or rewritten. */
export interface StepForm {
  /** Identifies the step across reordering. */
  key: number;
  variantId: VariantId;
  /** Applies only to a variant with sides. */
  side: StepSide;
  holdText: string;
  restText: string;
}

export interface WorkoutForm {
  name: string;
  roundsText: string;
  steps: StepForm[];
}

export type WorkoutFormAction =
  | { type: 'edit'; changes: Partial<Omit<WorkoutForm, 'steps'>> }
  | { type: 'addStep' }
  | { type: 'editStep'; index: number; changes: Partial<Omit<StepForm, 'key'>> }
  | { type: 'moveStep'; index: number; offset: -1 | 1 }
  | { type: 'removeStep'; index: number };

export interface WorkoutValidation {
  isNameValid: boolean;
  isStepCountValid: boolean;
  isRoundsValid: boolean;
  isTooLong: boolean;
  /** null while a number is unreadable or above its limit. */
  durationMs: number | null;
  /** null while anything is invalid. */
  definition: WorkoutDefinition | null;
}

const DEFAULT_STEP: WorkoutStep = {
  variantId: 'classic',
  side: null,
  holdSec: 30,
  restAfterSec: 15,
};

export const NEW_WORKOUT: WorkoutDefinition = { name: '', rounds: 1, steps: [DEFAULT_STEP] };

function createStepForm(step: WorkoutStep, key: number): StepForm {
  return {
    key,
    variantId: step.variantId,
    side: step.side ?? 'both',
    holdText: String(step.holdSec),
    restText: String(step.restAfterSec),
  };
}

export function createWorkoutForm({ name, rounds, steps }: WorkoutDefinition): WorkoutForm {
  return { name, roundsText: String(rounds), steps: steps.map(createStepForm) };
}

export function reduceWorkoutForm(form: WorkoutForm, action: WorkoutFormAction): WorkoutForm {
  const { steps } = form;
  switch (action.type) {
    case 'edit':
      return { ...form, ...action.changes };
    case 'addStep': {
      const key = Math.max(-1, ...steps.map((step) => step.key)) + 1;
      return { ...form, steps: [...steps, createStepForm(DEFAULT_STEP, key)] };
    }
    case 'editStep': {
      const step = { ...getItem(steps, action.index), ...action.changes };
      return { ...form, steps: replaceItem(steps, action.index, step) };
    }
    case 'moveStep': {
      const otherSteps = steps.filter((_, index) => index !== action.index);
      otherSteps.splice(action.index + action.offset, 0, getItem(steps, action.index));
      return { ...form, steps: otherSteps };
    }
    case 'removeStep':
      return { ...form, steps: steps.filter((_, index) => index !== action.index) };
  }
}

/** Returns null unless text is an integer inside range. */
export function parseField(text: string, range: IntegerRange): number | null {
  const value = parseInteger(text);
  return value !== null && isInRange(value, range) ? value : null;
}

/** Accepts a hold below the minimum, so that the total stays visible while a number is typed. */
function parseStep({ variantId, side, holdText, restText }: StepForm): WorkoutStep | null {
  const holdSec = parseField(holdText, { ...WORKOUT_LIMITS.holdSec, min: 0 });
  const restAfterSec = parseField(restText, WORKOUT_LIMITS.restAfterSec);
  if (holdSec === null || restAfterSec === null) return null;
  return { variantId, side: getVariant(variantId).hasSides ? side : null, holdSec, restAfterSec };
}

export function validateWorkoutForm(form: WorkoutForm): WorkoutValidation {
  const rounds = parseField(form.roundsText, WORKOUT_LIMITS.rounds);
  const steps = form.steps.map(parseStep).filter((step) => step !== null);
  const fieldResults = {
    isNameValid: isInRange(countCharacters(form.name), WORKOUT_LIMITS.nameLength),
    isStepCountValid: isInRange(form.steps.length, WORKOUT_LIMITS.stepCount),
    isRoundsValid: rounds !== null,
  };
  if (rounds === null || steps.length < form.steps.length) {
    return { ...fieldResults, isTooLong: false, durationMs: null, definition: null };
  }

  const durationMs = calculateDurationMs(expandWorkout({ steps, rounds }));
  const isTooLong = durationMs > WORKOUT_LIMITS.maxDurationMinutes * MS_PER_MINUTE;
  const areHoldsValid = steps.every((step) => isInRange(step.holdSec, WORKOUT_LIMITS.holdSec));
  const isValid =
    fieldResults.isNameValid && fieldResults.isStepCountValid && areHoldsValid && !isTooLong;
  const definition = isValid ? { name: form.name.trim(), rounds, steps } : null;
  return { ...fieldResults, isTooLong, durationMs, definition };
}
