/** A calendar date in the format yyyy-MM-dd, with no time zone. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch, from the wall clock. */
export type Timestamp = number;

/** ISO numbering: 1 = Monday, 7 = Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export interface TimeOfDay {
  hour: number;
  minute: number;
}
