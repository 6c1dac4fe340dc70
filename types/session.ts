import type { LocalDate, Timestamp } from './calendar';
import type { ProgramId, TrainingLog } from './program';
import type { Exercise, VariantId } from './variant';

export type SessionSource = 'free' | 'program' | 'custom';

export type SessionStatus = 'completed' | 'partial';

export type Effort = 1 | 2 | 3 | 4 | 5;

export interface SessionOrigin {
  source: SessionSource;
  /** The enrollment id for a program session, the workout id for a custom one, otherwise null. */
  refId: string | null;
  programDayIndex: number | null;
  /** Copied from the workout so that History survives its rename or deletion. */
  workoutName: string | null;
}

export interface Session extends SessionOrigin {
  id: string;
  startedAt: Timestamp;
  localDate: LocalDate;
  status: SessionStatus;
  /** Includes unreached sets, which have no SetResult. */
  plannedSetCount: number;
  totalHoldMs: number;
  effort: Effort | null;
  note: string | null;
}

export interface Hold extends Exercise {
  /** null for a free hold. */
  targetMs: number | null;
  actualMs: number;
}

export interface SetResult extends Hold {
  id: string;
  sessionId: string;
  order: number;
}

export interface VariantRecord {
  variantId: VariantId;
  bestMs: number;
  sessionId: string;
  achievedAt: Timestamp;
}

export interface TrainingOverview {
  log: TrainingLog;
  records: VariantRecord[];
  longestStreak: number;
  hasSessions: boolean;
}

/** A session with the values that a History row shows. The exercise is that of its first set. */
export interface HistoryEntry extends Session, Exercise {
  programId: ProgramId | null;
  completedSetCount: number;
  hasRecord: boolean;
}

export interface HistoryFilter {
  source: SessionSource | null;
  variantId: VariantId | null;
}

export interface SessionDetail {
  entry: HistoryEntry;
  setResults: SetResult[];
}

/** A duration aggregated over one date, or over the week that starts on it. */
export interface DatedDuration {
  date: LocalDate;
  durationMs: number;
}
