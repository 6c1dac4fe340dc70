import type { LocalDate, Timestamp } from './calendar';
import type { SetSpec } from './variant';

export type ProgramId = 'beginner-30' | 'advanced-30' | 'side-dynamic-21';

export interface ProgramDay {
  programId: ProgramId;
  /** 1..dayCount. */
  dayIndex: number;
  isRest: boolean;
  sets: SetSpec[];
}

export interface Program {
  id: ProgramId;
  nameKey: `programs.${ProgramId}.name`;
  level: 'beginner' | 'advanced';
  dayCount: number;
  days: ProgramDay[];
}

export interface Enrollment {
  id: string;
  programId: ProgramId;
  startedAt: Timestamp;
  /** May refer to a rest day. It is dayCount + 1 once the program is completed. */
  nextDayIndex: number;
  lastCompletedDate: LocalDate | null;
  status: 'active' | 'completed' | 'abandoned';
}

/** A date with at least one completed session, and the program day completed on it, if any. */
export interface TrainingDay {
  date: LocalDate;
  enrollmentId: string | null;
  programDayIndex: number | null;
}

/** The input of the streak and program rules. Both lists are ordered oldest first. */
export interface TrainingLog {
  trainingDays: TrainingDay[];
  enrollments: Enrollment[];
}
