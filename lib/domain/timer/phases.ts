import type { SessionPlan } from '@/types/active-session';
import type { Cue, Phase, PhaseKind } from '@/types/timer';

import { MS_PER_TENTH } from '../durations';

export const COUNTDOWN_MS = 3000;

const COUNTDOWN_REMAINING_MS = [COUNTDOWN_MS, 2000, 1000];

function createTimedPhase(kind: PhaseKind, setIndex: number, durationMs: number): Phase {
  const countdownCues = COUNTDOWN_REMAINING_MS
    // A countdown beep at offset 0 merges into the start cue.
    .filter((remainingMs) => remainingMs < durationMs)
    .map((remainingMs): Cue => ({ kind: 'countdown', offsetMs: durationMs - remainingMs }));
  return { kind, setIndex, durationMs, cues: [{ kind, offsetMs: 0 }, ...countdownCues] };
}

function createFreeHoldPhase(setIndex: number, recordMs: number | null): Phase {
  const cues: Cue[] = [{ kind: 'hold', offsetMs: 0 }];
  if (recordMs !== null) {
    // Times are stored in tenths, so the first time that beats the record is one tenth later.
    cues.push({ kind: 'record', offsetMs: recordMs + MS_PER_TENTH });
  }
  return { kind: 'hold', setIndex, durationMs: null, cues };
}

export function buildPhases({
  prepMs,
  sets,
  recordMs,
}: Pick<SessionPlan, 'prepMs' | 'sets' | 'recordMs'>): Phase[] {
  const phases = prepMs > 0 ? [createTimedPhase('prep', 0, prepMs)] : [];
  sets.forEach(({ targetMs, restAfterMs }, setIndex) => {
    phases.push(
      targetMs === null
        ? createFreeHoldPhase(setIndex, recordMs)
        : createTimedPhase('hold', setIndex, targetMs),
    );
    const isLastSet = setIndex === sets.length - 1;
    if (restAfterMs > 0 && !isLastSet) {
      phases.push(createTimedPhase('rest', setIndex + 1, restAfterMs));
    }
  });
  return phases;
}
