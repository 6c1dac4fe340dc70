import { listHistoryPage } from '@/lib/db/history';
import { listDailyBests, listDailyTotals, loadTrainingOverview } from '@/lib/db/statistics';
import { createRange } from '@/lib/domain/arrays';
import { addCalendarDays } from '@/lib/domain/local-date';
import { createFreeDraft, createProgramDraft, createWorkoutDraft } from '@/test/fixtures/drafts';
import { createWorkoutFixture } from '@/test/fixtures/entities';
import { createTestDevice } from '@/test/support/device';

const NO_FILTER = { source: null, variantId: null };

async function openConnectionWith(drafts) {
  return (await createTestDevice({ seed: { drafts } })).connection;
}

function createDraftsOnTenDates(sessionCount) {
  return createRange(sessionCount).map((index) =>
    createFreeDraft({ date: addCalendarDays('2027-02-01', index % 10) }),
  );
}

describe('history', () => {
  const drafts = [
    createFreeDraft({
      sessionId: 'free-side',
      date: '2027-03-02',
      variantId: 'side',
      side: 'left',
    }),
    createProgramDraft({ sessionId: 'day-15', date: '2027-03-03', time: '07:00', dayIndex: 15 }),
    createProgramDraft({ sessionId: 'day-1', date: '2027-03-01' }),
    createWorkoutDraft({
      sessionId: 'custom',
      date: '2027-03-03',
      time: '19:00',
      workout: createWorkoutFixture(),
    }),
  ];

  it.each([
    [NO_FILTER, ['custom', 'day-15', 'free-side', 'day-1']],
    [{ source: 'program', variantId: null }, ['day-15', 'day-1']],
    [{ source: null, variantId: 'side' }, ['day-15', 'free-side']],
    [{ source: 'program', variantId: 'side' }, ['day-15']],
    [{ source: 'custom', variantId: 'side' }, []],
  ])('lists the sessions that match %j, newest first', async (filter, expectedIds) => {
    const entries = await listHistoryPage(await openConnectionWith(drafts), filter, null);

    expect(entries.map((entry) => entry.id)).toEqual(expectedIds);
  });

  it('marks only the sessions that hold a current record', async () => {
    const entries = await listHistoryPage(await openConnectionWith(drafts), NO_FILTER, null);

    expect(entries.filter((entry) => entry.hasRecord).map((entry) => entry.id)).toEqual([
      'custom',
      'free-side',
    ]);
  });

  it('pages through sessions with equal start times without a gap or a repeat', async () => {
    const connection = await openConnectionWith(createRange(45).map(() => createFreeDraft()));

    const firstPage = await listHistoryPage(connection, NO_FILTER, null);
    const secondPage = await listHistoryPage(connection, NO_FILTER, firstPage.at(-1));

    expect(secondPage).toHaveLength(15);
    expect(new Set([...firstPage, ...secondPage].map((entry) => entry.id)).size).toBe(45);
  });
});

describe('chart aggregates', () => {
  const drafts = [
    createFreeDraft({ date: '2027-02-28', holdMs: 90_000 }),
    createFreeDraft({ date: '2027-03-01', holdMs: 30_000 }),
    createFreeDraft({ date: '2027-03-01', holdMs: 45_000 }),
    createFreeDraft({ date: '2027-03-01', holdMs: 60_000, variantId: 'pushup' }),
    createFreeDraft({ date: '2027-03-02', holdMs: 0 }),
    createProgramDraft({ date: '2027-03-03', holdTimesMs: [12_000] }),
  ];

  it('has the best hold of each trained date in the range, partial sessions included', async () => {
    const points = await listDailyBests(
      await openConnectionWith(drafts),
      'classic',
      '2027-03-01',
      '2027-03-03',
    );

    expect(points).toEqual([
      { date: '2027-03-01', durationMs: 45_000 },
      { date: '2027-03-03', durationMs: 12_000 },
    ]);
  });

  it('totals all variants', async () => {
    const totals = await listDailyTotals(
      await openConnectionWith(drafts),
      '2027-03-01',
      '2027-03-01',
    );

    expect(totals).toEqual([{ date: '2027-03-01', durationMs: 135_000 }]);
  });
});

describe.each([10, 10_000])('with %i sessions on 10 dates', (sessionCount) => {
  it('reads Home in 5 queries, with one entry per date', async () => {
    const connection = await openConnectionWith(createDraftsOnTenDates(sessionCount));

    const { log } = await loadTrainingOverview(connection);

    expect(connection).toMatchObject({ statementCount: 5, rowCount: 4 });
    expect(log.trainingDays).toHaveLength(10);
  });

  it('reads the first History page in 1 query of at most 30 rows', async () => {
    const connection = await openConnectionWith(createDraftsOnTenDates(sessionCount));

    await listHistoryPage(connection, NO_FILTER, null);

    expect(connection.statementCount).toBe(1);
    expect(connection.rowCount).toBeLessThanOrEqual(30);
  });
});
