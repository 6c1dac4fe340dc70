import { createRange, getItem } from '@/lib/domain/arrays';
import { floorToStep, MS_PER_TENTH } from '@/lib/domain/durations';
import { addCalendarDays } from '@/lib/domain/local-date';
import { PROGRAM_IDS } from '@/lib/domain/programs';
import { VARIANT_IDS } from '@/lib/domain/variants';
import { createFreeDraft, createWorkoutDraft } from '@/test/fixtures/drafts';
import { createReminderFixture, createWorkoutFixture } from '@/test/fixtures/entities';
import { createProgramSeed, type Seed } from '@/test/fixtures/seed';
import type { SessionDraft } from '@/types/active-session';
import type { LocalDate } from '@/types/calendar';

const TEN_YEARS_IN_DAYS = 3650;

const MORNING_WORKOUT = createWorkoutFixture({
  id: 'morning',
  name: 'Morning core',
  rounds: 2,
  steps: [
    { variantId: 'side', side: 'both', holdSec: 30, restAfterSec: 15 },
    { variantId: 'classic', side: null, holdSec: 45, restAfterSec: 20 },
  ],
});

/** 20 steps, 10 rounds and 400 sets in 89:55. */
export const LARGEST_WORKOUT = createWorkoutFixture({
  id: 'largest',
  name: 'Ninety minutes of obliques on both sides',
  rounds: 10,
  steps: createRange(20).map((index) => ({
    variantId: 'side',
    side: 'both',
    holdSec: index % 2 === 0 ? 8 : 9,
    restAfterSec: 5,
  })),
});

/** 10:03 of short phases. */
export const TEN_MINUTE_WORKOUT = createWorkoutFixture({
  name: 'Ten minutes',
  rounds: 10,
  steps: [
    { variantId: 'side', side: 'both', holdSec: 12, restAfterSec: 5 },
    { variantId: 'classic', side: null, holdSec: 20, restAfterSec: 7 },
  ],
});

export const SAMPLE_REMINDERS = [
  createReminderFixture({ id: 'morning', hour: 7, minute: 0, weekdays: [1, 3, 5], enabled: true }),
  createReminderFixture({ id: 'evening', hour: 19, minute: 30, weekdays: [6, 7], enabled: false }),
];

/** Beginner days 1..dayCount on consecutive dates, the last of them daysAgo before today. */
export function createBeginnerSeed(today: LocalDate, dayCount: number, daysAgo: number): Seed {
  return createProgramSeed({ firstDate: addCalendarDays(today, 1 - dayCount - daysAgo), dayCount });
}

/** Halfway through Beginner, with free holds, workouts and reminders. */
export function createRegularSeed(today: LocalDate): Seed {
  const { enrollments, drafts = [] } = createBeginnerSeed(today, 15, 1);
  const getDate = (daysAgo: number): LocalDate => addCalendarDays(today, -daysAgo);
  const classicHolds = [
    [36, 18_200],
    [29, 22_000],
    [26, 27_400],
    [24, 25_100],
    [20, 33_800],
    [17, 38_500],
    [14, 36_200],
    [11, 47_000],
    [9, 51_300],
    [6, 58_600],
    [4, 56_100],
    [1, 72_400],
  ] as const;

  return {
    enrollments,
    drafts: [
      ...drafts,
      ...classicHolds.map(([daysAgo, holdMs]) =>
        createFreeDraft({ date: getDate(daysAgo), time: '18:42', holdMs }),
      ),
      createFreeDraft({ date: getDate(3), holdMs: 38_000, variantId: 'side', side: 'left' }),
      createFreeDraft({ date: getDate(5), holdMs: 45_200, variantId: 'dynamic' }),
      {
        ...createWorkoutDraft({
          sessionId: 'partial',
          date: getDate(1),
          time: '12:15',
          workout: MORNING_WORKOUT,
          holdTimesMs: [30_000, 30_000, 45_000, 30_000, 12_400],
        }),
        effort: 4,
        note: 'Right shoulder gave out in round two. Warm up first next time.',
      },
    ],
    workouts: [LARGEST_WORKOUT, MORNING_WORKOUT],
    reminders: SAMPLE_REMINDERS,
  };
}

/** A repeatable value in 0..1. */
function getNoise(index: number): number {
  return Math.abs(Math.sin(index * 12.9898) * 43_758.5453) % 1;
}

/**
 * sessionCount sessions over ten years: a fifth in programs, the rest free holds and workouts.
 * Ids are random, as on a phone. With 10,000 sessions every date is trained, so the streak is ten
 * years long; no workout has a push-up plank, so that filter has to scan and finds nothing.
 */
export function createTenYearSeed(today: LocalDate, sessionCount: number): Seed {
  const firstDate = addCalendarDays(today, -TEN_YEARS_IN_DAYS);
  const programCount = Math.floor(sessionCount / 5 / 18);
  const programSeeds = createRange(programCount).map((index) =>
    createProgramSeed({
      enrollmentId: crypto.randomUUID(),
      programId: getItem(PROGRAM_IDS, index % PROGRAM_IDS.length),
      firstDate: addCalendarDays(firstDate, Math.floor((index * TEN_YEARS_IN_DAYS) / programCount)),
      dayCount: 20,
      status: 'abandoned',
    }),
  );
  const programDrafts = programSeeds.flatMap((seed) => seed.drafts ?? []);

  const otherCount = sessionCount - programDrafts.length;
  const otherDrafts = createRange(otherCount).map((index): SessionDraft => {
    const date = addCalendarDays(
      firstDate,
      Math.floor(((index + 1) * TEN_YEARS_IN_DAYS) / otherCount),
    );
    if (index % 3 === 0) return createWorkoutDraft({ date, workout: MORNING_WORKOUT });
    const variantId = getItem(VARIANT_IDS, Math.floor(getNoise(index + 0.5) * VARIANT_IDS.length));
    const trendMs = 30_000 + 150_000 * Math.sqrt(index / otherCount);
    const holdMs = floorToStep(trendMs * (0.8 + 0.2 * getNoise(index)), MS_PER_TENTH);
    return createFreeDraft({ date, holdMs, variantId, side: variantId === 'side' ? 'left' : null });
  });

  return {
    enrollments: programSeeds.flatMap((seed) => seed.enrollments ?? []),
    drafts: [...programDrafts, ...otherDrafts]
      .map((draft) => ({ ...draft, plan: { ...draft.plan, sessionId: crypto.randomUUID() } }))
      .sort((first, second) => first.plan.startedAt - second.plan.startedAt),
    workouts: [LARGEST_WORKOUT, MORNING_WORKOUT],
    reminders: SAMPLE_REMINDERS,
  };
}
