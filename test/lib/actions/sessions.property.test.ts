import * as fc from 'fast-check';

import { restartProgram } from '@/lib/actions/enrollment';
import { deleteSession } from '@/lib/actions/sessions';
import { loadTrainingLog } from '@/lib/db/statistics';
import { addCalendarDays } from '@/lib/domain/local-date';
import { getProgramProgress } from '@/lib/domain/program-progress';
import { calculateStreak } from '@/lib/domain/streak';
import { createProgramSeed } from '@/test/fixtures/seed';
import { createTestContext } from '@/test/support/device';
import { completeSession } from '@/test/support/sessions';

const PARAMETERS = { seed: 20_270_301, numRuns: 60 };
const DAYS_BEFORE_REST = [6, 13, 20, 27];

const commandArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constant({ type: 'nextDate' }) },
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constant('programDay'),
      maxHoldMs: fc.constantFrom(Infinity, Infinity, Infinity, 9000),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('freeHold'),
      variantId: fc.constantFrom('classic', 'dynamic', 'pushup'),
      // Few values, so that ties are common.
      holdMs: fc.constantFrom(4900, 5000, 25_000, 30_000, 45_000),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('delete'), index: fc.nat() }) },
  { weight: 1, arbitrary: fc.constant({ type: 'restart' }) },
);

/** Starts on day 6, so that most runs cross a rest date, and checks the state after each command. */
function assertAfterEachCommand(checkState) {
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 40 });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const { context, clock, dumpTables } = await createTestContext({
      seed: createProgramSeed({ dayCount: 5 }),
    });
    let today = '2027-03-06';

    for (const command of commands) {
      if (command.type === 'nextDate') today = addCalendarDays(today, 1);
      clock.setWallClock(`${today}T12:00`);
      await runCommand(context, command, today, (await dumpTables()).sessions);
      checkState({
        tables: await dumpTables(),
        log: await context.database.run(loadTrainingLog),
        today,
      });
    }
  });
  return fc.assert(property, PARAMETERS);
}

async function runCommand(context, { type, index, variantId, holdMs, maxHoldMs }, today, sessions) {
  const { state } = getProgramProgress(
    await context.database.run(loadTrainingLog),
    'beginner-30',
    today,
  );
  if (type === 'programDay' && state === 'ready') {
    await completeSession(context, { source: 'program', programId: 'beginner-30' }, maxHoldMs);
  }
  if (type === 'freeHold')
    await completeSession(context, { source: 'free', exercise: { variantId, side: null } }, holdMs);
  if (type === 'delete' && sessions.length > 0)
    await deleteSession(context, sessions[index % sessions.length].id);
  if (type === 'restart') await restartProgram(context, 'beginner-30');
}

function recomputeRecordsNaively({ sessions, set_results: setResults }) {
  const records = {};
  for (const session of sessions) {
    for (const set of setResults.filter((result) => result.session_id === session.id)) {
      if (set.actual_ms >= 5000 && set.actual_ms > (records[set.variant_id]?.[0] ?? 0)) {
        records[set.variant_id] = [set.actual_ms, session.id];
      }
    }
  }
  return records;
}

function countStreakNaively({ sessions, enrollments }, today) {
  const listCompleted = (date) =>
    sessions.filter((session) => session.status === 'completed' && session.local_date === date);
  const isTrained = (date) => listCompleted(date).length > 0;
  const isKeptRestDate = (date) =>
    listCompleted(addCalendarDays(date, -1)).some(
      (before) =>
        DAYS_BEFORE_REST.includes(before.program_day_index) &&
        listCompleted(addCalendarDays(date, 1)).some((after) => after.ref_id === before.ref_id),
    );

  function countBackFrom(lastDate) {
    let dayCount = 0;
    for (
      let date = lastDate;
      isTrained(date) || isKeptRestDate(date);
      date = addCalendarDays(date, -1)
    ) {
      if (isTrained(date)) dayCount += 1;
    }
    return dayCount;
  }

  const active = enrollments.find((enrollment) => enrollment.status === 'active');
  if (
    DAYS_BEFORE_REST.includes(active.next_day_index - 1) &&
    isTrained(active.last_completed_date)
  ) {
    const restDate = addCalendarDays(active.last_completed_date, 1);
    const isPending =
      !isTrained(restDate) && [restDate, addCalendarDays(restDate, 1)].includes(today);
    if (isPending) return countBackFrom(active.last_completed_date);
  }
  return countBackFrom(isTrained(today) ? today : addCalendarDays(today, -1));
}

it('stores the records that a recompute from the set results gives', () =>
  assertAfterEachCommand(({ tables }) => {
    const stored = Object.fromEntries(
      tables.records.map((row) => [row.variant_id, [row.best_ms, row.session_id]]),
    );

    expect(stored).toEqual(recomputeRecordsNaively(tables));
  }));

it('has the streak that a day-by-day count gives', () =>
  assertAfterEachCommand(({ tables, log, today }) => {
    expect(calculateStreak(log, today).dayCount).toBe(countStreakNaively(tables, today));
  }));
