import { createRange } from '@/lib/domain/arrays';
import { MS_PER_MINUTE } from '@/lib/domain/durations';
import { addCalendarDays } from '@/lib/domain/local-date';
import { MAX_REMINDER_COUNT } from '@/lib/domain/reminders';
import type { Services } from '@/lib/services/types';
import { FakeSystemSettings } from '@/test/fakes/device';
import { FakeNotificationScheduler } from '@/test/fakes/notification-scheduler';
import type { ObservedConnection } from '@/test/fakes/observed-connection';
import {
  createFreeDraft,
  createProgramDraft,
  createTimerCheckpoint,
  createWorkoutDraft,
} from '@/test/fixtures/drafts';
import { createReminderFixture } from '@/test/fixtures/entities';
import type { Seed } from '@/test/fixtures/seed';
import type { Checkpoint } from '@/types/active-session';
import type { LocalDate } from '@/types/calendar';

import {
  createBeginnerSeed,
  createRegularSeed,
  createTenYearSeed,
  LARGEST_WORKOUT,
  SAMPLE_REMINDERS,
  TEN_MINUTE_WORKOUT,
} from './sample-data';

export interface Scenario {
  createSeed?: (today: LocalDate) => Seed;
  /** Runs after seeding. */
  prepareConnection?: (connection: ObservedConnection) => Promise<void> | void;
  createServices?: () => Partial<Services>;
}

function createCheckpointScenario(createCheckpoint: (today: LocalDate) => Checkpoint): Scenario {
  return {
    createSeed: (today) => ({ ...createRegularSeed(today), checkpoint: createCheckpoint(today) }),
  };
}

function createPausedScenario(pausedForMs: number): Scenario {
  return createCheckpointScenario((date) =>
    createTimerCheckpoint(createProgramDraft({ date, dayIndex: 16 }).plan, {
      position: { phaseIndex: 2, consumedCueCount: 1, holdTimesMs: [40_000] },
      phaseElapsedMs: 12_600,
      pausedAt: Date.now() - pausedForMs,
    }),
  );
}

/** Each [daysAgo, holdMs] pair is one classic free hold. */
function createHoldsScenario(...holds: [number, number][]): Scenario {
  return {
    createSeed: (today) => ({
      drafts: holds.map(([daysAgo, holdMs]) =>
        createFreeDraft({ date: addCalendarDays(today, -daysAgo), holdMs }),
      ),
    }),
  };
}

/** The errors of such a scenario are intended, so they stay out of the console. */
function ignoreErrors(services: Partial<Services> = {}): Partial<Services> {
  return { ...services, logError: () => undefined };
}

function createSchedulerServices(
  configure: (scheduler: FakeNotificationScheduler) => void,
): Partial<Services> {
  const notificationScheduler = new FakeNotificationScheduler();
  configure(notificationScheduler);
  return ignoreErrors({ notificationScheduler });
}

function createDisabledRemindersSeed(): Seed {
  return { reminders: SAMPLE_REMINDERS.map((reminder) => ({ ...reminder, enabled: false })) };
}

/** Open one with ?scenario=NAME. */
export const SCENARIOS: Record<string, Scenario> = {
  empty: {},
  regular: { createSeed: createRegularSeed },
  'one-hold': createHoldsScenario([0, 42_300]),
  'equal-holds': createHoldsScenario([6, 60_000], [4, 60_000], [2, 60_000], [0, 60_000]),
  'long-gaps': createHoldsScenario([700, 95_000], [690, 101_500], [88, 41_000], [1, 64_200]),
  'done-today': { createSeed: (today) => createBeginnerSeed(today, 4, 0) },
  'before-rest': { createSeed: (today) => createBeginnerSeed(today, 6, 0) },
  'rest-day': { createSeed: (today) => createBeginnerSeed(today, 6, 1) },
  'after-rest': { createSeed: (today) => createBeginnerSeed(today, 6, 2) },
  finished: { createSeed: (today) => createBeginnerSeed(today, 30, 0) },
  'sessions-1000': { createSeed: (today) => createTenYearSeed(today, 1000) },
  'sessions-10000': { createSeed: (today) => createTenYearSeed(today, 10_000) },
  intervals: { createSeed: () => ({ workouts: [TEN_MINUTE_WORKOUT] }) },

  restored: createPausedScenario(MS_PER_MINUTE),
  'pause-expired': createPausedScenario(45 * MS_PER_MINUTE),
  'summary-record': {
    createSeed: (today) => ({
      ...createBeginnerSeed(today, 13, 2),
      checkpoint: { ...createProgramDraft({ date: today, dayIndex: 15 }), effort: 4 },
    }),
  },
  'summary-partial': createCheckpointScenario((date) =>
    createProgramDraft({ date, dayIndex: 16, holdTimesMs: [40_000, 40_000, 12_400] }),
  ),
  'summary-background': createCheckpointScenario((date) => ({
    ...createFreeDraft({ date, holdMs: 614_300 }),
    backgroundHoldMs: 48_700,
  })),
  'summary-largest': createCheckpointScenario((date) =>
    createWorkoutDraft({ date, workout: LARGEST_WORKOUT }),
  ),

  'reminder-limit': {
    createSeed: () => ({
      reminders: createRange(MAX_REMINDER_COUNT).map((index) =>
        createReminderFixture({ id: `reminder-${index}`, hour: 7 + index, enabled: false }),
      ),
    }),
  },
  'exact-alarms': {
    createSeed: createDisabledRemindersSeed,
    createServices: () => ({
      systemSettings: new FakeSystemSettings({ hasExactAlarmSetting: true }),
    }),
  },
  'permission-denied': {
    createSeed: createDisabledRemindersSeed,
    createServices: () => createSchedulerServices((scheduler) => scheduler.setPermission('denied')),
  },
  'scheduling-error': {
    createSeed: createDisabledRemindersSeed,
    createServices: () => createSchedulerServices((scheduler) => scheduler.failSchedulingCall(1)),
  },

  'write-error': {
    createSeed: createRegularSeed,
    prepareConnection: (connection) =>
      connection.failStatements(/INTO (sessions|custom_workouts)|UPDATE settings/),
    createServices: ignoreErrors,
  },
  'read-error': {
    prepareConnection: (connection) => connection.failStatements(/FROM sessions/),
    createServices: ignoreErrors,
  },
  'open-error': {
    prepareConnection: (connection) => connection.failStatements(/user_version/),
    createServices: ignoreErrors,
  },
  'newer-database': {
    prepareConnection: (connection) => connection.execAsync('PRAGMA user_version = 999'),
    createServices: ignoreErrors,
  },
  'render-error': {
    createServices: () =>
      ignoreErrors({
        TimePicker: () => {
          throw new Error('TimePicker throws in scenario "render-error"');
        },
      }),
  },
};
