export type PhaseKind = 'prep' | 'hold' | 'rest';

/** A phase kind as a cue marks the start of that phase. */
export type CueKind = PhaseKind | 'countdown' | 'finish' | 'record';

export interface Cue {
  kind: CueKind;
  /** Measured from the start of the phase. */
  offsetMs: number;
}

export interface Phase {
  kind: PhaseKind;
  /** The set being held; during prep and rest, the set that follows. */
  setIndex: number;
  /** null for a free hold, which ends only on stop. */
  durationMs: number | null;
  /** In ascending order of offsetMs. */
  cues: Cue[];
}

export interface TimerPosition {
  phaseIndex: number;
  /** The number of the current phase's cues that were already played or dropped. */
  consumedCueCount: number;
  /** One entry per ended hold, in set order. */
  holdTimesMs: number[];
}

export interface RunningTimer extends TimerPosition {
  status: 'running';
  phases: Phase[];
  /** Monotonic time at which the phase would have started had it never been paused. */
  phaseStartMs: number;
}

export interface PausedTimer extends TimerPosition {
  status: 'paused';
  phases: Phase[];
  phaseElapsedMs: number;
  /** Monotonic time of the pause. */
  pausedAtMs: number;
}

export interface FinishedTimer {
  status: 'finished';
  holdTimesMs: number[];
}

export type ActiveTimer = RunningTimer | PausedTimer;

export interface TimerUpdate {
  timer: ActiveTimer | FinishedTimer;
  /** The cue to play now. */
  cue: CueKind | null;
}

/** Both clocks, read at the same instant. */
export interface ClockReading {
  monotonicMs: number;
  wallMs: number;
}
