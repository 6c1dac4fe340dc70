import { calculateLongestStreak, calculateStreak, listDayStatuses } from '@/lib/domain/streak';
import { createLogFixture } from '@/test/fixtures/training-log';

function countStreak(options, today) {
  return calculateStreak(createLogFixture(options), today).dayCount;
}

describe('without a program', () => {
  const freeDates = ['2027-03-01', '2027-03-02', '2027-03-03'];

  it.each([
    ['ends today when today is trained', '2027-03-03', 3],
    ['ends yesterday when today is not trained', '2027-03-04', 3],
    ['is 0 after a missed date', '2027-03-05', 0],
    ['ignores dates after today', '2027-03-02', 2],
  ])('%s', (_title, today, expected) => {
    expect(countStreak({ freeDates }, today)).toBe(expected);
  });

  it.each([
    [['2027-03-13', '2027-03-14', '2027-03-15']],
    [['2027-03-27', '2027-03-28', '2027-03-29']],
    [['2027-04-03', '2027-04-04', '2027-04-05']],
    [['2027-12-31', '2028-01-01', '2028-01-02']],
  ])('counts %j as 3 consecutive days', (dates) => {
    expect(countStreak({ freeDates: dates }, dates[2])).toBe(3);
  });
});

describe('around the rest date 03-07', () => {
  const sixDays = { dayCount: 6 };
  const eightDays = { dayCount: 8 };
  const restart = [
    { dayCount: 6, status: 'abandoned' },
    { dayCount: 1, firstDate: '2027-03-08', enrollmentId: 'restarted' },
  ];

  it.each([
    ['on the rest date', [sixDays], [], '2027-03-07', 6],
    ['the day after, before training', [sixDays], [], '2027-03-08', 6],
    [
      'with only a free hold the day after, viewed that day',
      [sixDays],
      ['2027-03-08'],
      '2027-03-08',
      6,
    ],
    ['with day 8 done on time', [eightDays], [], '2027-03-08', 7],
    ['with nothing the day after', [sixDays], [], '2027-03-09', 0],
    [
      'with only a free hold the day after, viewed later',
      [sixDays],
      ['2027-03-08'],
      '2027-03-09',
      1,
    ],
    [
      'with a free hold on the rest date, viewed that day',
      [sixDays],
      ['2027-03-07'],
      '2027-03-07',
      7,
    ],
    [
      'with a free hold on the rest date and day 8 on time',
      [eightDays],
      ['2027-03-07'],
      '2027-03-08',
      8,
    ],
    ['after a restart and day 1 the day after', restart, [], '2027-03-08', 1],
    [
      'with day 8 on time and the program then abandoned',
      [{ ...eightDays, status: 'abandoned' }],
      [],
      '2027-03-09',
      7,
    ],
    [
      'with the program abandoned before day 8',
      [{ ...sixDays, status: 'abandoned' }],
      [],
      '2027-03-08',
      0,
    ],
    ['with every day on time', [{ dayCount: 30 }], [], '2027-03-30', 26],
  ])('has the expected length %s', (_title, programs, freeDates, today, expected) => {
    expect(countStreak({ programs, freeDates }, today)).toBe(expected);
  });

  it('names day 8 as the day that keeps the streak', () => {
    const { pendingRest } = calculateStreak(
      createLogFixture({ programs: [sixDays] }),
      '2027-03-08',
    );

    expect(pendingRest).toEqual({ restDate: '2027-03-07', nextDayIndex: 8 });
  });

  it('breaks when day 8 comes a date late', () => {
    const log = createLogFixture({ programs: [eightDays] });
    log.trainingDays[6].date = '2027-03-09';

    expect(calculateStreak(log, '2027-03-09').dayCount).toBe(1);
  });

  it('shows the rest date in the week', () => {
    const log = createLogFixture({ programs: [{ dayCount: 8 }] });

    expect(
      listDayStatuses(log, '2027-03-10', 6)
        .map((day) => day.state)
        .join(' '),
    ).toBe('trained rest trained missed open upcoming upcoming');
  });
});

it('does not treat the date of a deleted training day as a rest date', () => {
  const log = createLogFixture({ programs: [{ dayCount: 3 }] });
  log.trainingDays.splice(1, 1);

  expect(calculateStreak(log, '2027-03-03').dayCount).toBe(1);
});

it('finds the longest streak in an earlier run', () => {
  const log = createLogFixture({ freeDates: ['2027-03-01', '2027-03-02', '2027-03-05'] });

  expect(calculateLongestStreak(log)).toBe(2);
});
