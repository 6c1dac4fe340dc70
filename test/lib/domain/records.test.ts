import { findNewRecords } from '@/lib/domain/records';

const CLASSIC_RECORD = {
  variantId: 'classic',
  bestMs: 40_000,
  sessionId: 'earlier',
  achievedAt: 0,
};

function createHold(variantId, actualMs, side = null) {
  return { variantId, side, targetMs: null, actualMs };
}

it('takes a record with a strictly longer hold', () => {
  expect(findNewRecords([createHold('classic', 40_100)], [CLASSIC_RECORD])).toEqual([
    { variantId: 'classic', bestMs: 40_100, previousBestMs: 40_000 },
  ]);
});

it('takes no record on a tie', () => {
  expect(findNewRecords([createHold('classic', 40_000)], [CLASSIC_RECORD])).toEqual([]);
});

it.each([
  [4900, 0],
  [5000, 1],
])('gives a first hold of %i ms %i records', (actualMs, expected) => {
  expect(findNewRecords([createHold('classic', actualMs)], [])).toHaveLength(expected);
});

it('counts left and right toward one side-plank record', () => {
  const holds = [createHold('side', 20_000, 'left'), createHold('side', 25_000, 'right')];

  expect(findNewRecords(holds, [])).toMatchObject([{ variantId: 'side', bestMs: 25_000 }]);
});

it('sets several records in one session', () => {
  const holds = [createHold('classic', 50_000), createHold('pushup', 10_000)];

  expect(findNewRecords(holds, [CLASSIC_RECORD]).map((record) => record.variantId)).toEqual([
    'classic',
    'pushup',
  ]);
});
