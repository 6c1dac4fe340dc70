import { createRange } from '@/lib/domain/arrays';
import {
  buildAxisTicksMs,
  calculateChangeMs,
  downsamplePoints,
  getAxisStart,
  getRangeStart,
  listWeekStarts,
  sumByWeek,
} from '@/lib/domain/chart-series';
import { addCalendarDays } from '@/lib/domain/local-date';

function createPoints(...entries) {
  return entries.map(([date, durationMs]) => ({ date, durationMs }));
}

it.each([
  ['days30', '2027-03-01'],
  ['days90', '2026-12-31'],
  ['all', null],
])('starts the range %s that includes 03-30 on %s', (range, expected) => {
  expect(getRangeStart(range, '2027-03-30')).toBe(expected);
});

it('gives a single point today an all-time axis of a week', () => {
  expect(getAxisStart('all', createPoints(['2027-03-30', 9000]), '2027-03-30')).toBe('2027-03-24');
});

it('reports the last point minus the first as the change', () => {
  const points = createPoints(
    ['2027-03-01', 30_000],
    ['2027-03-02', 90_000],
    ['2027-03-03', 25_000],
  );

  expect(calculateChangeMs(points)).toBe(-5000);
});

it('reports no change for one point', () => {
  expect(calculateChangeMs(createPoints(['2027-03-01', 30_000]))).toBeNull();
});

it.each([
  [5000, [0, 15, 30]],
  [60_000, [0, 15, 30, 45, 60]],
  [75_800, [0, 30, 60, 90]],
  [200_000, [0, 60, 120, 180, 240]],
  [20_000_000, [0, 7200, 14_400, 21_600]],
])('covers %i ms with round axis steps', (maxMs, expectedSeconds) => {
  expect(buildAxisTicksMs(maxMs).map((tickMs) => tickMs / 1000)).toEqual(expectedSeconds);
});

describe('downsampling', () => {
  function downsampleDays(dayCount) {
    const startDate = '2027-01-01';
    const points = createRange(dayCount).map((index) => ({
      date: addCalendarDays(startDate, index),
      durationMs: index % 10 === 3 ? 60_000 : 20_000,
    }));
    return downsamplePoints({ points, startDate, endDate: points.at(-1).date });
  }

  it('keeps every point up to 120', () => {
    expect(downsampleDays(120)).toHaveLength(120);
  });

  it('keeps the best day of each of 60 parts', () => {
    expect(downsampleDays(600).map((point) => point.durationMs)).toEqual(Array(60).fill(60_000));
  });
});

it('lists the last six weeks from the first weekday', () => {
  expect(listWeekStarts('2027-03-30', 7)).toEqual([
    '2027-02-21',
    '2027-02-28',
    '2027-03-07',
    '2027-03-14',
    '2027-03-21',
    '2027-03-28',
  ]);
});

it('sums each week, with zero for an empty one', () => {
  const totals = createPoints(['2027-03-01', 1000], ['2027-03-07', 2000], ['2027-03-15', 4000]);

  const weeks = sumByWeek(totals, ['2027-03-01', '2027-03-08', '2027-03-15']);

  expect(weeks.map((week) => week.durationMs)).toEqual([3000, 0, 4000]);
});
