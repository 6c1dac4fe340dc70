import type { Program, ProgramDay, ProgramId } from '@/types/program';
import type { SetSpec, Side, VariantId } from '@/types/variant';

import { createRange } from './arrays';

const REST_DAY_INTERVAL = 7;
const TRAINING_DAYS_PER_INCREASE = 3;
const SHORT_HOLD_RATIO = 0.6;

interface SetRule {
  variantId: VariantId;
  side?: Side;
  length: 'full' | 'short';
  firstDayIndex?: number;
}

interface ProgramRule {
  level: Program['level'];
  dayCount: number;
  firstHoldSec: number;
  increaseSec: number;
  restAfterSec: number;
  sets: SetRule[];
  suggestedNextId: ProgramId;
}

const PROGRAM_RULES: Record<ProgramId, ProgramRule> = {
  'beginner-30': {
    level: 'beginner',
    dayCount: 30,
    firstHoldSec: 20,
    increaseSec: 5,
    restAfterSec: 30,
    sets: [
      { variantId: 'classic', length: 'full' },
      { variantId: 'classic', length: 'full' },
      { variantId: 'classic', length: 'full' },
      { variantId: 'side', side: 'left', length: 'short', firstDayIndex: 15 },
      { variantId: 'side', side: 'right', length: 'short', firstDayIndex: 15 },
    ],
    suggestedNextId: 'advanced-30',
  },
  'advanced-30': {
    level: 'advanced',
    dayCount: 30,
    firstHoldSec: 60,
    increaseSec: 10,
    restAfterSec: 45,
    sets: [
      { variantId: 'classic', length: 'full' },
      { variantId: 'side', side: 'left', length: 'short' },
      { variantId: 'side', side: 'right', length: 'short' },
      { variantId: 'dynamic', length: 'full' },
      { variantId: 'pushup', length: 'full' },
    ],
    suggestedNextId: 'side-dynamic-21',
  },
  'side-dynamic-21': {
    level: 'advanced',
    dayCount: 21,
    firstHoldSec: 60,
    increaseSec: 10,
    restAfterSec: 45,
    sets: [
      { variantId: 'side', side: 'left', length: 'full' },
      { variantId: 'side', side: 'right', length: 'full' },
      { variantId: 'dynamic', length: 'full' },
      { variantId: 'classic', length: 'short' },
      { variantId: 'pushup', length: 'short' },
    ],
    suggestedNextId: 'advanced-30',
  },
};

export const PROGRAM_IDS: readonly ProgramId[] = ['beginner-30', 'advanced-30', 'side-dynamic-21'];

/** A program's last day is never a rest day. */
export function isRestDay(programId: ProgramId, dayIndex: number): boolean {
  return dayIndex % REST_DAY_INTERVAL === 0 && dayIndex < PROGRAM_RULES[programId].dayCount;
}

function buildSets(rule: ProgramRule, dayIndex: number): SetSpec[] {
  const earlierDayCount = dayIndex - 1;
  const earlierTrainingDayCount = earlierDayCount - Math.floor(earlierDayCount / REST_DAY_INTERVAL);
  const increaseCount = Math.floor(earlierTrainingDayCount / TRAINING_DAYS_PER_INCREASE);
  const fullHoldSec = rule.firstHoldSec + increaseCount * rule.increaseSec;
  return rule.sets
    .filter(({ firstDayIndex = 1 }) => dayIndex >= firstDayIndex)
    .map(({ variantId, side = null, length }) => ({
      variantId,
      side,
      holdSec: length === 'full' ? fullHoldSec : Math.round(fullHoldSec * SHORT_HOLD_RATIO),
      restAfterSec: rule.restAfterSec,
    }));
}

export function getProgramDay(programId: ProgramId, dayIndex: number): ProgramDay {
  const rule = PROGRAM_RULES[programId];
  if (dayIndex < 1 || dayIndex > rule.dayCount) {
    throw new RangeError(
      `dayIndex ${dayIndex} is out of range 1..${rule.dayCount} for programId "${programId}"`,
    );
  }
  const isRest = isRestDay(programId, dayIndex);
  return { programId, dayIndex, isRest, sets: isRest ? [] : buildSets(rule, dayIndex) };
}

export function getProgram(id: ProgramId): Program {
  const { level, dayCount } = PROGRAM_RULES[id];
  const days = createRange(dayCount).map((offset) => getProgramDay(id, offset + 1));
  return { id, nameKey: `programs.${id}.name`, level, dayCount, days };
}

export function getSuggestedProgramId(completedProgramId: ProgramId): ProgramId {
  return PROGRAM_RULES[completedProgramId].suggestedNextId;
}
