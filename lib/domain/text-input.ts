import { MS_PER_MINUTE, MS_PER_SECOND, MS_PER_TENTH } from './durations';

export interface IntegerRange {
  min: number;
  max: number;
}

/** The length that text limits apply to: code points after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function isInRange(value: number, range: IntegerRange): boolean {
  return value >= range.min && value <= range.max;
}

/** NFKC maps full-width digits and no-break spaces to ASCII. */
function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Returns null unless text consists of digits only. */
export function parseInteger(text: string): number | null {
  const digits = normalizeNumberText(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Reads "72", "72.4", "72,4" or "1:12.4" as milliseconds, floored to a tenth; otherwise null. */
export function parseHoldTime(text: string): number | null {
  const match = /^(?:(\d+):(?=[0-5]\d(?!\d)))?(\d+)(?:[.,](\d)?\d*)?$/.exec(
    normalizeNumberText(text),
  );
  if (match === null) return null;
  const [, minutes = '0', seconds = '0', tenths = '0'] = match;
  return (
    Number(minutes) * MS_PER_MINUTE +
    Number(seconds) * MS_PER_SECOND +
    Number(tenths) * MS_PER_TENTH
  );
}

/** The result of a stepper button: value + delta, kept inside range. */
export function stepWithinRange(value: number | null, delta: number, range: IntegerRange): number {
  if (value === null || value < range.min) return range.min;
  return Math.min(range.max, Math.max(range.min, value + delta));
}
