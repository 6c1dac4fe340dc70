import { en } from '@/lib/i18n/locales/en';
import { sr } from '@/lib/i18n/locales/sr';

// As on Hermes. The app's modules are required after this line, so that they load the polyfill.
delete Intl.PluralRules;
const { i18n } = jest.requireActual('@/lib/i18n/instance');
const { createDateFormats } = jest.requireActual('@/lib/i18n/formats');

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(translation) {
  const entries = flattenStrings(translation).filter(([key]) => !key.endsWith('_few'));
  return Object.fromEntries(
    entries.map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(sr)).toEqual(listPlaceholders(en));
});

it('has no Cyrillic letter in Serbian', () => {
  expect(flattenStrings(sr).filter(([, text]) => /\p{Script=Cyrillic}/u.test(text))).toEqual([]);
});

it.each([
  ['common.setCount', 1, '1 serija'],
  ['common.setCount', 2, '2 serije'],
  ['common.setCount', 5, '5 serija'],
  ['common.setCount', 21, '21 serija'],
  ['common.setCount', 22, '22 serije'],
  ['common.dayUnit', 1, 'dan'],
  ['common.dayUnit', 11, 'dana'],
  ['common.dayUnit', 21, 'dan'],
])(
  'gives the Serbian plural of %s for %i without a built-in Intl.PluralRules',
  (key, count, expected) => {
    expect(i18n.getFixedT('sr')(key, { count })).toBe(expected);
  },
);

it.each(['{{x}}', '{{name}}', '$t(common.save)', `<b>"100%" '$&'`])(
  'interpolates the name %s as typed',
  (name) => {
    expect(i18n.getFixedT('en')('workouts.deleteMessage', { name })).toContain(`“${name}”`);
  },
);

describe('date formats on 2027-03-10', () => {
  it.each([
    ['en', '2027-03-10', 'Today'],
    ['en', '2027-03-09', 'Yesterday'],
    ['en', '2027-03-04', 'Thu, 4 Mar'],
    ['en', '2026-12-31', 'Thu, 31 Dec 2026'],
    ['sr', '2027-03-04', 'čet, 4. mar'],
  ])('formats in %s the date %s as %s', (language, date, expected) => {
    expect(createDateFormats(language, '2027-03-10', true).formatRelativeDate(date)).toBe(expected);
  });

  it.each([
    [true, '19:05'],
    [false, '7:05 PM'],
  ])('follows uses24HourClock %s', (uses24HourClock, expected) => {
    expect(
      createDateFormats('en', '2027-03-10', uses24HourClock).formatTimeOfDay({
        hour: 19,
        minute: 5,
      }),
    ).toBe(expected);
  });
});
