import type {
  ActiveTimer,
  FinishedTimer,
  Phase,
  RunningTimer,
  TimerPosition,
  TimerUpdate,
} from '@/types/timer';

import { floorToStep, MS_PER_TENTH } from '../durations';
import { getCurrentPhase, getNextPhase, getPhaseElapsedMs, getPhaseEndMs } from './selectors';

/** A cue that is this late or later is dropped. */
const CUE_EXPIRY_MS = 500;

/** A skip this early in a hold was meant for the phase before it: a late or double tap. */
const SKIP_GUARD_MS = 400;

/** nowMs is monotonic time, here and throughout the engine. */
export type TimerTransition = (timer: ActiveTimer, nowMs: number) => TimerUpdate;

export function getPosition(timer: ActiveTimer): TimerPosition {
  const { phaseIndex, consumedCueCount, holdTimesMs } = timer;
  return { phaseIndex, consumedCueCount, holdTimesMs };
}

/** The time of the current hold as it would be stored; 0 during prep and rest. */
export function getCurrentHoldMs(timer: ActiveTimer, nowMs: number): number {
  if (getCurrentPhase(timer).kind !== 'hold') return 0;
  return floorToStep(getPhaseElapsedMs(timer, nowMs), MS_PER_TENTH);
}

/** The hold times if the session ends at nowMs. A hold with no time yet counts as not reached. */
export function collectHoldTimes(timer: ActiveTimer, nowMs: number): number[] {
  const holdMs = getCurrentHoldMs(timer, nowMs);
  return holdMs > 0 ? [...timer.holdTimesMs, holdMs] : timer.holdTimesMs;
}

function endPhase(timer: ActiveTimer, endMs: number): ActiveTimer | FinishedTimer {
  const isHold = getCurrentPhase(timer).kind === 'hold';
  const holdTimesMs = isHold
    ? [...timer.holdTimesMs, getCurrentHoldMs(timer, endMs)]
    : timer.holdTimesMs;
  if (getNextPhase(timer) === null) return { status: 'finished', holdTimesMs };
  const position = { phaseIndex: timer.phaseIndex + 1, consumedCueCount: 0, holdTimesMs };
  return timer.status === 'running'
    ? { ...timer, ...position, phaseStartMs: endMs }
    : { ...timer, ...position, phaseElapsedMs: 0 };
}

function consumeDueCues(timer: RunningTimer, nowMs: number): TimerUpdate {
  const elapsedMs = nowMs - timer.phaseStartMs;
  const dueCues = getCurrentPhase(timer)
    .cues.slice(timer.consumedCueCount)
    .filter((cue) => cue.offsetMs <= elapsedMs);
  const newestCue = dueCues.at(-1);
  if (newestCue === undefined) return { timer, cue: null };
  return {
    timer: { ...timer, consumedCueCount: timer.consumedCueCount + dueCues.length },
    cue: elapsedMs - newestCue.offsetMs < CUE_EXPIRY_MS ? newestCue.kind : null,
  };
}

/** The first advanceTimer call returns the start cue. */
export function createTimer(phases: Phase[], nowMs: number): RunningTimer {
  return {
    status: 'running',
    phases,
    phaseIndex: 0,
    phaseStartMs: nowMs,
    consumedCueCount: 0,
    holdTimesMs: [],
  };
}

/** Moves to the phase that contains nowMs. Each phase starts exactly where the previous ended. */
export function advanceTimer(timer: ActiveTimer, nowMs: number): TimerUpdate {
  let current = timer;
  while (current.status === 'running') {
    const endMs = getPhaseEndMs(current);
    if (nowMs < endMs) return consumeDueCues(current, nowMs);
    const next = endPhase(current, endMs);
    if (next.status === 'finished') {
      return { timer: next, cue: nowMs - endMs < CUE_EXPIRY_MS ? 'finish' : null };
    }
    current = next;
  }
  return { timer: current, cue: null };
}

export function pauseTimer(timer: ActiveTimer, nowMs: number): TimerUpdate {
  const { timer: current, cue } = advanceTimer(timer, nowMs);
  if (current.status !== 'running') return { timer: current, cue };
  return {
    timer: {
      ...getPosition(current),
      status: 'paused',
      phases: current.phases,
      phaseElapsedMs: getPhaseElapsedMs(current, nowMs),
      pausedAtMs: nowMs,
    },
    cue,
  };
}

export function resumeTimer(timer: ActiveTimer, nowMs: number): TimerUpdate {
  const phaseStartMs =
    timer.status === 'paused' ? nowMs - timer.phaseElapsedMs : timer.phaseStartMs;
  return advanceTimer(
    { ...getPosition(timer), status: 'running', phases: timer.phases, phaseStartMs },
    nowMs,
  );
}

function isSkipGuarded(timer: ActiveTimer, nowMs: number): boolean {
  return (
    timer.status === 'running' &&
    timer.phaseIndex > 0 &&
    getCurrentPhase(timer).kind === 'hold' &&
    getPhaseElapsedMs(timer, nowMs) < SKIP_GUARD_MS
  );
}

/** A paused timer stays paused, at the start of the next phase. */
export function skipPhase(timer: ActiveTimer, nowMs: number): TimerUpdate {
  const update = advanceTimer(timer, nowMs);
  if (update.timer.status === 'finished') return update;
  if (isSkipGuarded(update.timer, nowMs)) return update;
  const next = endPhase(update.timer, nowMs);
  return next.status === 'finished' ? { timer: next, cue: 'finish' } : advanceTimer(next, nowMs);
}

export function stopTimer(timer: ActiveTimer, nowMs: number): TimerUpdate {
  const update = advanceTimer(timer, nowMs);
  if (update.timer.status === 'finished') return update;
  const holdTimesMs = collectHoldTimes(update.timer, nowMs);
  return {
    timer: { status: 'finished', holdTimesMs },
    cue: holdTimesMs.length > 0 ? 'finish' : null,
  };
}
