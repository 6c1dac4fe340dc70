import { restartProgram } from '@/lib/actions/enrollment';
import { planSession } from '@/lib/actions/plan-session';
import { loadTrainingOverview } from '@/lib/db/statistics';
import { createRange } from '@/lib/domain/arrays';
import { addCalendarDays } from '@/lib/domain/local-date';
import { getProgramProgress } from '@/lib/domain/program-progress';
import { calculateStreak } from '@/lib/domain/streak';
import { createWorkoutFixture } from '@/test/fixtures/entities';
import { createProgramSeed } from '@/test/fixtures/seed';
import { createTestContext } from '@/test/support/device';
import { completeSession } from '@/test/support/sessions';

const BEGINNER = { source: 'program', programId: 'beginner-30' };
const ADVANCED = { source: 'program', programId: 'advanced-30' };

// 03-08 to 04-06 includes a daylight-saving change in each of the three time zones.
it('runs all 30 Beginner days, one per date', async () => {
  const { context, clock } = await createTestContext();
  const loadOverview = () => context.database.run(loadTrainingOverview);
  const offeredDays = [];
  const eveningStreaks = [];

  for (const offset of createRange(30)) {
    const today = addCalendarDays('2027-03-08', offset);
    clock.setWallClock(`${today}T${offset % 2 === 0 ? '00:05' : '23:55'}`);
    const { state, nextDay } = getProgramProgress((await loadOverview()).log, 'beginner-30', today);
    offeredDays.push(state === 'ready' ? nextDay.dayIndex : state);
    if (state === 'ready') await completeSession(context, BEGINNER);
    eveningStreaks.push(calculateStreak((await loadOverview()).log, today).dayCount);
  }

  expect(offeredDays.join(' ')).toBe(
    '1 2 3 4 5 6 rest 8 9 10 11 12 13 rest 15 16 17 18 19 20 rest 22 23 24 25 26 27 rest 29 30',
  );
  expect(eveningStreaks.join(' ')).toBe(
    '1 2 3 4 5 6 6 7 8 9 10 11 12 12 13 14 15 16 17 18 18 19 20 21 22 23 24 24 25 26',
  );
  expect(await loadOverview()).toMatchObject({
    longestStreak: 26,
    log: {
      enrollments: [{ status: 'completed', nextDayIndex: 31, lastCompletedDate: '2027-04-06' }],
    },
    records: [
      { variantId: 'classic', bestMs: 60_000 },
      { variantId: 'side', bestMs: 36_000 },
    ],
  });
});

it("dates a session in the phone's current time zone", async () => {
  const { context, clock } = await createTestContext({ now: '2027-03-01T18:00' });
  clock.zoneShiftMs = 12 * 3_600_000;

  expect((await planSession(context, BEGINNER)).localDate).toBe('2027-03-02');
});

it('abandons the active program when day 1 of another starts', async () => {
  const { context, dumpTables } = await createTestContext({
    now: '2027-03-05T09:00',
    seed: createProgramSeed({ dayCount: 2 }),
  });

  await planSession(context, ADVANCED);

  expect((await dumpTables()).enrollments).toMatchObject([
    { program_id: 'beginner-30', status: 'abandoned' },
    { program_id: 'advanced-30', status: 'active' },
  ]);
});

it('abandons nothing when another program is requested on a locked date', async () => {
  const { context, dumpTables } = await createTestContext({
    seed: createProgramSeed({ dayCount: 1 }),
  });

  await expect(planSession(context, ADVANCED)).rejects.toThrow(
    'is in state "locked" on 2027-03-01',
  );
  expect((await dumpTables()).enrollments).toMatchObject([{ status: 'active' }]);
});

it('restarts with a new enrollment at day 1 and keeps the sessions', async () => {
  const { context, dumpTables } = await createTestContext({
    seed: createProgramSeed({ dayCount: 1 }),
  });

  await restartProgram(context, 'beginner-30');

  expect(await dumpTables()).toMatchObject({
    enrollments: [{ status: 'abandoned' }, { status: 'active', next_day_index: 1 }],
    sessions: [{ program_day_index: 1 }],
  });
});

it.each([
  [BEGINNER, { refId: 'enrollment', programDayIndex: 1, workoutName: null }],
  [
    { source: 'custom', workout: createWorkoutFixture() },
    { refId: 'workout', workoutName: 'Core' },
  ],
  [{ source: 'free', exercise: { variantId: 'classic', side: null } }, { refId: null }],
])('sets the origin of request %#', async (request, expected) => {
  const { context } = await createTestContext({ seed: createProgramSeed({ dayCount: 0 }) });

  expect((await planSession(context, request)).origin).toMatchObject(expected);
});
