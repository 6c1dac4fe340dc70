export type Language = 'en' | 'sr';

export type PrepSec = 0 | 3 | 5 | 10;

/** The settings in SQLite. The language is in Preferences, so a database error is translated. */
export interface Settings {
  soundOn: boolean;
  /** 0..1. */
  volume: number;
  vibrationOn: boolean;
  prepSec: PrepSec;
  longestStreak: number;
}
