import {
  countCharacters,
  parseHoldTime,
  parseInteger,
  stepWithinRange,
} from '@/lib/domain/text-input';

describe('parseInteger', () => {
  it.each(['30', ' 30 ', '030', '\u00a030\n', '３０'])('reads %j as 30', (text) => {
    expect(parseInteger(text)).toBe(30);
  });

  it.each(['', ' ', '5.5', '5,5', '-5', '1e2', '0x10', '3 0'])('rejects %j', (text) => {
    expect(parseInteger(text)).toBeNull();
  });
});

describe('parseHoldTime', () => {
  it.each([
    ['72', 72_000],
    ['72.', 72_000],
    [' 72.4 ', 72_400],
    ['72,4', 72_400],
    ['72.49', 72_400],
    ['1:12.4', 72_400],
    ['0', 0],
  ])('reads %j as %i ms', (text, expected) => {
    expect(parseHoldTime(text)).toBe(expected);
  });

  it.each(['', '-1', '1e2', '1:7', '1:60', '1:123', '1.2.3'])('rejects %j', (text) => {
    expect(parseHoldTime(text)).toBeNull();
  });
});

it('counts code points after trimming', () => {
  expect(countCharacters('  💪💪č ')).toBe(3);
});

it.each([
  [30, 5, 35],
  [598, 5, 600],
  [7, -5, 5],
  [3, 5, 5],
  [null, 5, 5],
  [900, -5, 600],
])('steps %s by %i to %i in the range 5..600', (value, delta, expected) => {
  expect(stepWithinRange(value, delta, { min: 5, max: 600 })).toBe(expected);
});
