import { deleteSession, saveSession } from '@/lib/actions/sessions';
import { findSessionDetail } from '@/lib/db/history';
import { loadTrainingOverview } from '@/lib/db/statistics';
import { createRange } from '@/lib/domain/arrays';
import { createFreeDraft, createProgramDraft } from '@/test/fixtures/drafts';
import { createProgramSeed } from '@/test/fixtures/seed';
import { createTestContext } from '@/test/support/device';

const ENROLLED = createProgramSeed({ dayCount: 0 });

async function saveDrafts(drafts, seed = {}) {
  const device = await createTestContext({ seed });
  for (const draft of drafts) await saveSession(device.context, draft);
  return device;
}

function loadOverview({ context }) {
  return context.database.run(loadTrainingOverview);
}

describe('saveSession', () => {
  it('stores one session and advances one day on a double save', async () => {
    const { context, dumpTables } = await createTestContext({ seed: ENROLLED });
    const draft = createProgramDraft();

    await Promise.all([saveSession(context, draft), saveSession(context, draft)]);

    expect(await dumpTables()).toMatchObject({
      sessions: [{}],
      enrollments: [{ next_day_index: 2 }],
    });
  });

  it('does not advance the program for a partial session', async () => {
    const device = await saveDrafts(
      [createProgramDraft({ holdTimesMs: [20_000, 20_000, 12_000] })],
      ENROLLED,
    );

    expect((await loadOverview(device)).log.enrollments).toMatchObject([
      { nextDayIndex: 1, lastCompletedDate: null },
    ]);
  });

  it.each([
    ['of another enrollment', { enrollmentId: 'abandoned' }],
    ['of a day that is not next', { dayIndex: 2 }],
  ])('does not advance the program for a session %s', async (_title, options) => {
    const device = await saveDrafts([createProgramDraft(options)], ENROLLED);

    expect((await loadOverview(device)).log.enrollments).toMatchObject([{ nextDayIndex: 1 }]);
  });

  it('does not advance the program for a free hold', async () => {
    const device = await saveDrafts([createFreeDraft()], ENROLLED);

    expect((await loadOverview(device)).log.enrollments).toMatchObject([{ nextDayIndex: 1 }]);
  });

  it('does not count a partial session as a training day', async () => {
    const device = await saveDrafts([createFreeDraft({ holdMs: 4900 })]);

    expect((await loadOverview(device)).log.trainingDays).toEqual([]);
  });

  it('counts the sets of a partial session toward records', async () => {
    const device = await saveDrafts([createProgramDraft({ holdTimesMs: [12_000] })], ENROLLED);

    expect((await loadOverview(device)).records).toMatchObject([{ bestMs: 12_000 }]);
  });

  it.each([
    [4900, 0],
    [5000, 1],
  ])('stores for a first hold of %i ms %i records', async (holdMs, expected) => {
    const device = await saveDrafts([createFreeDraft({ holdMs })]);

    expect((await loadOverview(device)).records).toHaveLength(expected);
  });

  it('raises the longest streak for a session that is saved days after its date', async () => {
    const device = await saveDrafts(
      ['2027-02-01', '2027-02-02'].map((date) => createFreeDraft({ date })),
    );

    expect((await loadOverview(device)).longestStreak).toBe(2);
  });

  it('removes the checkpoint', async () => {
    const draft = createFreeDraft();

    const { dumpTables } = await saveDrafts([draft], { checkpoint: draft });

    expect((await dumpTables()).checkpoint).toEqual([]);
  });

  it.each([`'); DROP TABLE sessions; --`, '100% "{{x}}" <b>\\ 💪', '42', 'null'])(
    'stores the note %j as typed',
    async (note) => {
      const { connection } = await saveDrafts([
        { ...createFreeDraft({ sessionId: 'noted' }), note },
      ]);

      expect((await findSessionDetail(connection, 'noted')).entry.note).toBe(note);
    },
  );
});

describe('deleteSession', () => {
  it('returns a tied record to the earliest session', async () => {
    const device = await saveDrafts([
      createFreeDraft({ sessionId: 'z-first', date: '2027-03-01', holdMs: 40_000 }),
      createFreeDraft({ sessionId: 'a-second', date: '2027-03-02', holdMs: 40_000 }),
      createFreeDraft({ sessionId: 'longest', date: '2027-03-03', holdMs: 45_000 }),
    ]);

    await deleteSession(device.context, 'longest');

    expect((await loadOverview(device)).records).toMatchObject([
      { sessionId: 'z-first', bestMs: 40_000 },
    ]);
  });

  it('does not rewind the program', async () => {
    const device = await saveDrafts([createProgramDraft({ sessionId: 'day-1' })], ENROLLED);

    await deleteSession(device.context, 'day-1');

    expect((await loadOverview(device)).log.enrollments).toMatchObject([{ nextDayIndex: 2 }]);
  });

  it('does not lower the longest streak, also at the next save', async () => {
    const device = await saveDrafts(
      ['2027-03-01', '2027-03-02'].map((date) => createFreeDraft({ date, sessionId: date })),
    );

    await deleteSession(device.context, '2027-03-02');
    await saveSession(device.context, createFreeDraft({ date: '2027-03-09' }));

    expect((await loadOverview(device)).longestStreak).toBe(2);
  });
});

describe('a write failure at any statement', () => {
  const draft = createProgramDraft({ sessionId: 'new', dayIndex: 4, date: '2027-03-04' });
  const seed = { ...createProgramSeed({ dayCount: 3 }), checkpoint: draft };

  describe.each([
    ['save', (context) => saveSession(context, draft), 4],
    ['delete', (context) => deleteSession(context, seed.drafts[0].plan.sessionId), 2],
  ])('of %s', (_name, runAction, expectedSessionCount) => {
    /** One device per statement, on which the action has failed at that statement. */
    async function failEachStatement() {
      const reference = await createTestContext({ seed });
      const countBefore = reference.connection.statementCount;
      await runAction(reference.context);

      const devices = [];
      for (const index of createRange(reference.connection.statementCount - countBefore)) {
        const device = await createTestContext({ seed });
        device.connection.failStatementNumber(index + 1);
        await expect(runAction(device.context)).rejects.toThrow('injected failure');
        devices.push(device);
      }
      expect(devices.length).toBeGreaterThan(5);
      return devices;
    }

    it('leaves the database unchanged', async () => {
      const tablesBefore = await (await createTestContext({ seed })).dumpTables();

      for (const device of await failEachStatement())
        expect(await device.dumpTables()).toEqual(tablesBefore);
    });

    it('lets the retry succeed once', async () => {
      for (const device of await failEachStatement()) {
        await runAction(device.context);

        expect((await device.dumpTables()).sessions).toHaveLength(expectedSessionCount);
      }
    });
  });
});
