import { getItem } from '@/lib/domain/arrays';
import type { SqlConnection } from '@/lib/services/types';
import type { Settings } from '@/types/settings';

export type SettingsChanges = Partial<Omit<Settings, 'longestStreak'>>;

type SettingsRow = Omit<Settings, 'soundOn' | 'vibrationOn'> & {
  soundOn: number;
  vibrationOn: number;
};

export async function loadSettings(sql: SqlConnection): Promise<Settings> {
  const rows = await sql.getAllAsync<SettingsRow>(
    `SELECT sound_on AS soundOn, volume, vibration_on AS vibrationOn, prep_sec AS prepSec,
       longest_streak AS longestStreak
     FROM settings`,
    [],
  );
  const row = getItem(rows, 0);
  return { ...row, soundOn: row.soundOn === 1, vibrationOn: row.vibrationOn === 1 };
}

export async function updateSettings(sql: SqlConnection, changes: SettingsChanges): Promise<void> {
  const { soundOn, volume, vibrationOn, prepSec } = { ...(await loadSettings(sql)), ...changes };
  await sql.runAsync(
    'UPDATE settings SET sound_on = ?, volume = ?, vibration_on = ?, prep_sec = ?',
    [Number(soundOn), volume, Number(vibrationOn), prepSec],
  );
}

export async function raiseLongestStreak(sql: SqlConnection, dayCount: number): Promise<void> {
  await sql.runAsync('UPDATE settings SET longest_streak = MAX(longest_streak, ?)', [dayCount]);
}
