import type { LocalDate, Timestamp } from '@/types/calendar';
import type { Enrollment, ProgramId, TrainingLog } from '@/types/program';
import type { Session } from '@/types/session';

import { addCalendarDays } from './local-date';
import { getProgram, isRestDay } from './programs';

export function createEnrollment(
  id: string,
  programId: ProgramId,
  startedAt: Timestamp,
): Enrollment {
  return { id, programId, startedAt, nextDayIndex: 1, lastCompletedDate: null, status: 'active' };
}

export function findActiveEnrollment(enrollments: readonly Enrollment[]): Enrollment | null {
  return enrollments.find((enrollment) => enrollment.status === 'active') ?? null;
}

/** The program's newest enrollment, unless that was abandoned. */
export function findCurrentEnrollment(
  enrollments: readonly Enrollment[],
  programId: ProgramId,
): Enrollment | null {
  const newest = enrollments.filter((enrollment) => enrollment.programId === programId).at(-1);
  return newest && newest.status !== 'abandoned' ? newest : null;
}

/** nextDayIndex, or the day after it when that is a rest day. */
export function getNextTrainingDayIndex({ programId, nextDayIndex }: Enrollment): number {
  return isRestDay(programId, nextDayIndex) ? nextDayIndex + 1 : nextDayIndex;
}

/** A rest day takes the date after the day before it was completed. null when none is next. */
export function getRestDate(enrollment: Enrollment): LocalDate | null {
  const { programId, nextDayIndex, lastCompletedDate } = enrollment;
  if (lastCompletedDate === null || !isRestDay(programId, nextDayIndex)) return null;
  return addCalendarDays(lastCompletedDate, 1);
}

/**
 * One program day per date, across enrollments. Dates are compared for equality, never for order,
 * so a session saved under a clock set to the future does not lock the dates before it.
 */
export function isDateLocked(log: TrainingLog, date: LocalDate): boolean {
  return (
    log.enrollments.some((enrollment) => enrollment.lastCompletedDate === date) ||
    log.trainingDays.some((day) => day.date === date && day.enrollmentId !== null)
  );
}

/** The enrollment after session is saved; unchanged unless session completes its next day. */
export function advanceEnrollment(enrollment: Enrollment, session: Session): Enrollment {
  const dayIndex = getNextTrainingDayIndex(enrollment);
  const completesNextDay =
    session.status === 'completed' &&
    session.refId === enrollment.id &&
    session.programDayIndex === dayIndex;
  if (!completesNextDay) return enrollment;
  return {
    ...enrollment,
    nextDayIndex: dayIndex + 1,
    lastCompletedDate: session.localDate,
    status: dayIndex === getProgram(enrollment.programId).dayCount ? 'completed' : 'active',
  };
}
