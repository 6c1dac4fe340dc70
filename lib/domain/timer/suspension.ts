import type { ActiveSession, Checkpoint, TimerSession } from '@/types/active-session';
import type { ActiveTimer, ClockReading } from '@/types/timer';

import { MS_PER_MINUTE } from '../durations';
import { advanceTimer, getCurrentHoldMs, getPosition } from './engine';
import { buildPhases } from './phases';
import { getCurrentPhase, getPhaseElapsedMs } from './selectors';

const MAX_PAUSE_MS = 30 * MS_PER_MINUTE;

/**
 * The monotonic clock stops while the device sleeps, and the wall clock can be set back, so a
 * background interval lasts the larger of the two differences. This adds the part of it that the
 * monotonic clock missed.
 */
export function addSleepTime(
  timer: ActiveTimer,
  backgroundStart: ClockReading,
  backgroundEnd: ClockReading,
): ActiveTimer {
  const monotonicDifferenceMs = backgroundEnd.monotonicMs - backgroundStart.monotonicMs;
  const wallDifferenceMs = backgroundEnd.wallMs - backgroundStart.wallMs;
  const sleepMs = Math.max(0, wallDifferenceMs - monotonicDifferenceMs);
  return timer.status === 'running'
    ? { ...timer, phaseStartMs: timer.phaseStartMs - sleepMs }
    : { ...timer, pausedAtMs: timer.pausedAtMs - sleepMs };
}

export function isPauseExpired(timer: ActiveTimer, nowMs: number): boolean {
  return timer.status === 'paused' && nowMs - timer.pausedAtMs > MAX_PAUSE_MS;
}

/** Counts the interval, and records the hold time at its start if a free hold ran during it. */
export function applyBackgroundInterval(
  session: TimerSession,
  start: ClockReading,
  end: ClockReading,
): TimerSession {
  const timer = addSleepTime(session.timer, start, end);
  const timerAtEnd = advanceTimer(timer, end.monotonicMs).timer;
  const isFreeHoldRunning =
    timerAtEnd.status === 'running' && getCurrentPhase(timerAtEnd).durationMs === null;
  if (!isFreeHoldRunning) return { ...session, timer };
  // Negative for a session whose start completed in the background.
  const holdMs = getCurrentHoldMs(session.timer, start.monotonicMs);
  return { ...session, timer, backgroundHoldMs: Math.max(0, holdMs) };
}

export function createCheckpoint(session: ActiveSession, now: ClockReading): Checkpoint {
  if (session.stage === 'summary') return session;
  const { plan, timer, backgroundHoldMs } = session;
  const pausedForMs = timer.status === 'paused' ? now.monotonicMs - timer.pausedAtMs : 0;
  return {
    stage: 'timer',
    plan,
    backgroundHoldMs,
    position: getPosition(timer),
    phaseElapsedMs: getPhaseElapsedMs(timer, now.monotonicMs),
    pausedAt: now.wallMs - pausedForMs,
  };
}

/** A timer returns paused, with the time since the checkpoint counted as pause time. */
export function restoreCheckpoint(checkpoint: Checkpoint, now: ClockReading): ActiveSession {
  if (checkpoint.stage === 'summary') return checkpoint;
  const { plan, position, phaseElapsedMs, pausedAt, backgroundHoldMs } = checkpoint;
  return {
    stage: 'timer',
    plan,
    backgroundHoldMs,
    isRestored: true,
    timer: {
      ...position,
      status: 'paused',
      phases: buildPhases(plan),
      phaseElapsedMs,
      pausedAtMs: now.monotonicMs - Math.max(0, now.wallMs - pausedAt),
    },
  };
}
