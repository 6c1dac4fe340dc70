import type { LocalDate, Timestamp } from './calendar';
import type { Effort, SessionOrigin } from './session';
import type { ActiveTimer, TimerPosition } from './timer';
import type { Exercise } from './variant';

export interface PlannedSet extends Exercise {
  /** null for a free hold. */
  targetMs: number | null;
  restAfterMs: number;
}

/** Everything that is fixed when a session starts. */
export interface SessionPlan {
  /** Allocated at start, which makes saving idempotent. */
  sessionId: string;
  startedAt: Timestamp;
  localDate: LocalDate;
  origin: SessionOrigin;
  prepMs: number;
  sets: PlannedSet[];
  /** The record that a free hold can pass. */
  recordMs: number | null;
}

interface UnsavedSession {
  plan: SessionPlan;
  /** The time of a free hold when the app last left the foreground. */
  backgroundHoldMs: number | null;
}

export interface TimerSession extends UnsavedSession {
  stage: 'timer';
  timer: ActiveTimer;
  /** true from a restore after process death until the first resume. */
  isRestored: boolean;
}

export interface SessionDraft extends UnsavedSession {
  stage: 'summary';
  /** One entry per reached set. */
  measuredTimesMs: number[];
  /** measuredTimesMs with the user's corrections. */
  actualTimesMs: number[];
  effort: Effort | null;
  note: string;
  /** true when the pause limit ended the session, which makes it partial. */
  isExpired: boolean;
}

export type ActiveSession = TimerSession | SessionDraft;

export interface TimerCheckpoint extends UnsavedSession {
  stage: 'timer';
  position: TimerPosition;
  phaseElapsedMs: number;
  /** The pause limit counts from this time. */
  pausedAt: Timestamp;
}

/**
 * Stored as JSON, so a change to this shape needs a migration.
 * It holds no monotonic timestamp: those are valid only within one process.
 */
export type Checkpoint = TimerCheckpoint | SessionDraft;
