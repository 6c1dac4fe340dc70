import type { ActionContext } from '@/lib/actions/context';
import { loadSettings } from '@/lib/db/settings';
import type { Settings } from '@/types/settings';
import type { CueKind } from '@/types/timer';

interface CuePlayer {
  /** Reads the settings ahead of a session, so that no cue waits for the database. */
  prepare(): Promise<void>;
  play(cue: CueKind): void;
}

/** An audio or haptics failure is logged and never interrupts the timer. */
export function createCuePlayer({ services, database }: ActionContext): CuePlayer {
  const { sound, haptics, logError } = services;
  let settings: Settings | null = null;

  return {
    async prepare() {
      settings = await database.run(loadSettings);
      if (settings.soundOn) await sound.prepare().catch(logError);
    },
    play(cue) {
      if (settings?.soundOn) sound.play(cue, settings.volume).catch(logError);
      if (settings?.vibrationOn && cue !== 'countdown') haptics.vibrate(cue).catch(logError);
    },
  };
}
