import type { ActiveTimer, Phase, RunningTimer } from '@/types/timer';

import { getItem, sumValues } from '../arrays';

export function getCurrentPhase(timer: ActiveTimer): Phase {
  return getItem(timer.phases, timer.phaseIndex);
}

export function getNextPhase(timer: ActiveTimer): Phase | null {
  return timer.phases[timer.phaseIndex + 1] ?? null;
}

/** Capped at the phase's duration, also when the timer has not yet been advanced to nowMs. */
export function getPhaseElapsedMs(timer: ActiveTimer, nowMs: number): number {
  if (timer.status === 'paused') return timer.phaseElapsedMs;
  return Math.min(nowMs - timer.phaseStartMs, getCurrentPhase(timer).durationMs ?? Infinity);
}

/** Infinity for a free hold. */
export function getPhaseEndMs(timer: RunningTimer): number {
  return timer.phaseStartMs + (getCurrentPhase(timer).durationMs ?? Infinity);
}

/** The monotonic time of the next cue or phase boundary; Infinity when there is none. */
export function getNextEventMs(timer: RunningTimer): number {
  const nextCue = getCurrentPhase(timer).cues[timer.consumedCueCount];
  return nextCue ? timer.phaseStartMs + nextCue.offsetMs : getPhaseEndMs(timer);
}

/** The remaining holds and rests of a timed session. Prep is not part of its duration. */
export function getSessionRemainingMs(timer: ActiveTimer, phaseElapsedMs: number): number {
  const laterPhases = timer.phases.slice(timer.phaseIndex + 1);
  const laterMs = sumValues(laterPhases.map((phase) => phase.durationMs ?? 0));
  const { kind, durationMs } = getCurrentPhase(timer);
  return kind === 'prep' || durationMs === null ? laterMs : laterMs + durationMs - phaseElapsedMs;
}

export function isPastRecord(timer: ActiveTimer): boolean {
  const consumedCues = getCurrentPhase(timer).cues.slice(0, timer.consumedCueCount);
  return consumedCues.some((cue) => cue.kind === 'record');
}
