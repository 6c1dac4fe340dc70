import { formatMinutesSeconds } from '@/lib/domain/durations';
import { getProgram, getProgramDay } from '@/lib/domain/programs';
import { calculateDurationMs } from '@/lib/domain/sets';

function formatSets(programId, dayIndex) {
  return getProgramDay(programId, dayIndex)
    .sets.map(
      ({ variantId, side, holdSec, restAfterSec }) =>
        `${side ?? variantId} ${holdSec}/${restAfterSec}`,
    )
    .join(', ');
}

it.each([
  [
    'beginner-30',
    '20 20 20 25 25 25 - 30 30 30 35 35 35 - 40 40 40 45 45 45 - 50 50 50 55 55 55 - 60 60',
  ],
  [
    'advanced-30',
    '60 60 60 70 70 70 - 80 80 80 90 90 90 - 100 100 100 110 110 110 - 120 120 120 130 130 130 - 140 140',
  ],
  ['side-dynamic-21', '60 60 60 70 70 70 - 80 80 80 90 90 90 - 100 100 100 110 110 110 120'],
])('%s raises the full hold every 3 training days, around its rest days', (programId, expected) => {
  const holds = getProgram(programId).days.map((day) => (day.isRest ? '-' : day.sets[0].holdSec));

  expect(holds.join(' ')).toBe(expected);
});

it.each([
  ['beginner-30', 1, 'classic 20/30, classic 20/30, classic 20/30'],
  ['beginner-30', 13, 'classic 35/30, classic 35/30, classic 35/30'],
  ['beginner-30', 15, 'classic 40/30, classic 40/30, classic 40/30, left 24/30, right 24/30'],
  ['advanced-30', 1, 'classic 60/45, left 36/45, right 36/45, dynamic 60/45, pushup 60/45'],
  ['side-dynamic-21', 21, 'left 120/45, right 120/45, dynamic 120/45, classic 72/45, pushup 72/45'],
])('%s day %i has the sets %s', (programId, dayIndex, expected) => {
  expect(formatSets(programId, dayIndex)).toBe(expected);
});

it.each([
  ['beginner-30', 1, '2:00'],
  ['beginner-30', 30, '6:12'],
  ['advanced-30', 1, '7:12'],
  ['advanced-30', 30, '12:48'],
  ['side-dynamic-21', 1, '7:12'],
  ['side-dynamic-21', 21, '11:24'],
])('%s day %i lasts %s', (programId, dayIndex, expected) => {
  expect(formatMinutesSeconds(calculateDurationMs(getProgramDay(programId, dayIndex).sets))).toBe(
    expected,
  );
});

it('rejects a day outside the program', () => {
  expect(() => getProgramDay('beginner-30', 31)).toThrow(
    'dayIndex 31 is out of range 1..30 for programId "beginner-30"',
  );
});
