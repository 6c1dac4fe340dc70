import {
  addCalendarDays,
  countDaysBetween,
  getMsUntilMidnight,
  getWeekStart,
  listWeekdays,
  toLocalDate,
} from '@/lib/domain/local-date';

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const SHORT_DATES = {
  'America/New_York': '2027-03-14',
  'Europe/Belgrade': '2027-03-28',
  'Pacific/Auckland': '2027-09-26',
};

it.each(['00:00:00', '23:59:59'])('gives the local date at %s', (time) => {
  expect(toLocalDate(new Date(`2027-03-28T${time}`))).toBe('2027-03-28');
});

describe.each([
  ['2027-03-14', '2027-03-15'],
  ['2027-03-28', '2027-03-29'],
  ['2027-04-04', '2027-04-05'],
  ['2027-09-26', '2027-09-27'],
  ['2027-10-31', '2027-11-01'],
  ['2027-11-07', '2027-11-08'],
])('the daylight-saving date %s', (date, nextDate) => {
  it('is followed by the next calendar date', () => {
    expect(addCalendarDays(date, 1)).toBe(nextDate);
  });

  it('counts as one day', () => {
    expect(countDaysBetween(date, nextDate)).toBe(1);
  });
});

it('reaches midnight after 23 hours on the date that daylight saving starts', () => {
  expect(getMsUntilMidnight(new Date(`${SHORT_DATES[TIME_ZONE]}T00:00`))).toBe(82_800_000);
});

it.each([
  [1, '2027-03-01'],
  [7, '2027-03-07'],
  [6, '2027-03-06'],
])('starts the week of Sunday 03-07 on weekday %i at %s', (firstWeekday, expected) => {
  expect(getWeekStart('2027-03-07', firstWeekday)).toBe(expected);
});

it('lists the weekdays from the first weekday', () => {
  expect(listWeekdays(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});
