// Synthesizes the cue sounds into assets/sounds as 16-bit mono WAV files.
import { mkdirSync, writeFileSync } from 'node:fs';

import type { CueKind } from '@/types/timer';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE = 22_050;
/** Android is reported to skip the first playback of a clip shorter than 1 s. */
const CLIP_SEC = 1.1;
const ATTACK_SEC = 0.004;
const RELEASE_SEC = 0.03;
const PEAK_AMPLITUDE = 0.9;
/** Amplitudes of harmonics 1..3. The overtones carry on a phone speaker. */
const HARMONICS = [1, 0.35, 0.12];

const HZ = {
  C5: 523.25,
  E5: 659.26,
  G5: 783.99,
  A5: 880,
  C6: 1046.5,
  E6: 1318.51,
  G6: 1567.98,
  C7: 2093,
};

type Note = [frequencyHz: number, startSec: number, durationSec: number];

/** Each cue has its own contour, so it can be told apart without looking. */
const MELODIES: Record<CueKind, Note[]> = {
  prep: [
    [HZ.E5, 0, 0.14],
    [HZ.E5, 0.18, 0.22],
  ],
  countdown: [[HZ.A5, 0, 0.14]],
  hold: [[HZ.E6, 0, 0.65]],
  rest: [
    [HZ.G5, 0, 0.24],
    [HZ.C5, 0.22, 0.5],
  ],
  finish: [
    [HZ.C5, 0, 0.18],
    [HZ.E5, 0.15, 0.18],
    [HZ.G5, 0.3, 0.18],
    [HZ.C6, 0.45, 0.6],
  ],
  record: [
    [HZ.C6, 0, 0.1],
    [HZ.G6, 0.08, 0.1],
    [HZ.E6, 0.16, 0.1],
    [HZ.C7, 0.24, 0.45],
  ],
};

function sampleNote([frequencyHz, startSec, durationSec]: Note, timeSec: number): number {
  const elapsedSec = timeSec - startSec;
  if (elapsedSec < 0 || elapsedSec > durationSec) return 0;
  const edgeGain = Math.min(1, elapsedSec / ATTACK_SEC, (durationSec - elapsedSec) / RELEASE_SEC);
  const decayGain = Math.exp((-1.6 * elapsedSec) / durationSec);
  const tone = HARMONICS.reduce(
    (sum, amplitude, index) =>
      sum + amplitude * Math.sin(2 * Math.PI * frequencyHz * (index + 1) * elapsedSec),
    0,
  );
  return tone * edgeGain * decayGain;
}

function renderMelody(notes: Note[]): Int16Array {
  const samples = Array.from({ length: Math.round(CLIP_SEC * SAMPLE_RATE) }, (_, index) =>
    notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE), 0),
  );
  const gain = (PEAK_AMPLITUDE * 0x7fff) / Math.max(...samples.map(Math.abs));
  return Int16Array.from(samples, (sample) => Math.round(sample * gain));
}

function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [cue, notes] of Object.entries(MELODIES)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${cue}.wav`, encodeWav(renderMelody(notes)));
}
