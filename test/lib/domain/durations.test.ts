import {
  formatHoldTime,
  formatMinutesSeconds,
  formatDifference,
  formatTimerDisplay,
} from '@/lib/domain/durations';

describe('formatTimerDisplay', () => {
  it('rounds elapsed time down', () => {
    expect(formatTimerDisplay(59_999, null)).toBe('00:59.9');
  });

  it('rounds remaining time up', () => {
    expect(formatTimerDisplay(59_999, 60_000)).toBe('00:00.1');
  });

  it.each([
    [3_600_000, '60:00.0'],
    [6_000_000, '100:00.0'],
  ])('does not wrap the minutes of %i ms', (elapsedMs, expected) => {
    expect(formatTimerDisplay(elapsedMs, null)).toBe(expected);
  });
});

it('formats a hold with tenths', () => {
  expect(formatHoldTime(72_400)).toBe('1:12.4');
});

it('formats a total without tenths', () => {
  expect(formatMinutesSeconds(168_900)).toBe('2:48');
});

it.each([
  [5000, '+5.0 s'],
  [-300, '−0.3 s'],
  [100_000, '+1:40.0'],
])('formats the difference %i ms with its sign', (differenceMs, expected) => {
  expect(formatDifference(differenceMs)).toBe(expected);
});
