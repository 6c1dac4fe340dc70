import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundPlayer } from '@/lib/services/types';
import type { CueKind } from '@/types/timer';

function createPlayer(source: number): AudioPlayer {
  // Without keepAudioSessionActive, iOS closes the audio session after each clip.
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

function createPlayers(): Record<CueKind, AudioPlayer> {
  return {
    prep: createPlayer(require('@/assets/sounds/prep.wav')),
    hold: createPlayer(require('@/assets/sounds/hold.wav')),
    rest: createPlayer(require('@/assets/sounds/rest.wav')),
    countdown: createPlayer(require('@/assets/sounds/countdown.wav')),
    finish: createPlayer(require('@/assets/sounds/finish.wav')),
    record: createPlayer(require('@/assets/sounds/record.wav')),
  };
}

/** A player does not rewind by itself. */
function rewindPlayer(player: AudioPlayer): Promise<void> {
  player.pause();
  return player.seekTo(0, 0, 0);
}

export function createDeviceSound(): SoundPlayer {
  let players: Record<CueKind, AudioPlayer> | null = null;
  /** The only player that is not at position 0. */
  let lastPlayer: AudioPlayer | null = null;

  return {
    async prepare() {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      players ??= createPlayers();
    },

    // Only a repeated cue waits for a seek. Any other starts synchronously, ahead of the render
    // that a phase change causes, and the previous player is rewound after it.
    async play(cue, volume) {
      if (players === null) throw new Error(`play("${cue}") was called before prepare()`);
      const player = players[cue];
      const previousPlayer = lastPlayer;
      lastPlayer = player;
      if (player === previousPlayer) await rewindPlayer(player);
      player.volume = volume;
      player.play();
      if (previousPlayer && previousPlayer !== player) await rewindPlayer(previousPlayer);
    },

    stop() {
      if (lastPlayer === null) return;
      // On foreground the native module resumes a clip that it interrupted, even after pause().
      lastPlayer.volume = 0;
      lastPlayer.pause();
    },
  };
}
