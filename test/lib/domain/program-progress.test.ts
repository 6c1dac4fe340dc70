import {
  getCalendarDayState,
  getCurrentProgress,
  getProgramProgress,
} from '@/lib/domain/program-progress';
import { createLogFixture } from '@/test/fixtures/training-log';

describe('with days 1 to 6 done on 03-01 to 03-06', () => {
  const log = createLogFixture({ programs: [{ dayCount: 6 }] });

  it.each([
    ['2027-03-06', { state: 'locked', opensOn: '2027-03-08', doneDayCount: 6 }],
    ['2027-03-07', { state: 'rest', opensOn: '2027-03-08', doneDayCount: 7 }],
    ['2027-03-08', { state: 'ready', opensOn: '2027-03-08', doneDayCount: 7 }],
    ['2027-03-15', { state: 'ready', opensOn: '2027-03-15', doneDayCount: 7 }],
  ])('has day 8 next on %s', (today, expected) => {
    expect(getProgramProgress(log, 'beginner-30', today)).toMatchObject({
      ...expected,
      nextDay: { dayIndex: 8 },
    });
  });

  it('marks the calendar days on 03-08', () => {
    const progress = getProgramProgress(log, 'beginner-30', '2027-03-08');

    const states = progress.program.days
      .slice(5, 9)
      .map((day) => getCalendarDayState(progress, day));

    expect(states).toEqual(['done', 'rest', 'next', 'locked']);
  });
});

describe('the date lock', () => {
  it('applies across enrollments', () => {
    const log = createLogFixture({ programs: [{ dayCount: 1 }] });

    expect(getProgramProgress(log, 'advanced-30', '2027-03-01').state).toBe('locked');
  });

  it('stays after the session of that date is deleted', () => {
    const log = { ...createLogFixture({ programs: [{ dayCount: 1 }] }), trainingDays: [] };

    expect(getProgramProgress(log, 'beginner-30', '2027-03-01').state).toBe('locked');
  });

  it('applies to an earlier completed date that travel makes today again', () => {
    const log = createLogFixture({ programs: [{ dayCount: 2 }] });

    expect(getProgramProgress(log, 'beginner-30', '2027-03-01')).toMatchObject({
      state: 'locked',
      opensOn: '2027-03-03',
    });
  });

  it('does not apply to 2027 after a session dated 2028', () => {
    const log = createLogFixture({ programs: [{ dayCount: 1, firstDate: '2028-03-01' }] });

    expect(getProgramProgress(log, 'beginner-30', '2027-03-02').state).toBe('ready');
  });

  it('does not follow from a free hold', () => {
    const log = createLogFixture({ freeDates: ['2027-03-01'] });

    expect(getProgramProgress(log, 'beginner-30', '2027-03-01').state).toBe('ready');
  });
});

it('starts an abandoned program again from day 1', () => {
  const log = createLogFixture({ programs: [{ dayCount: 5, status: 'abandoned' }] });

  expect(getProgramProgress(log, 'beginner-30', '2027-04-01')).toMatchObject({
    enrollment: null,
    doneDayCount: 0,
  });
});

it('finishes the 21-day program on day 21, which is not a rest day', () => {
  const log = createLogFixture({ programs: [{ programId: 'side-dynamic-21', dayCount: 21 }] });

  expect(getCurrentProgress(log, '2027-03-22')).toMatchObject({
    state: 'finished',
    doneDayCount: 21,
  });
});
