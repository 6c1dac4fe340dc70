import type { LocalDate, Weekday } from '@/types/calendar';
import type { TrainingDay, TrainingLog } from '@/types/program';

import { findActiveEnrollment, getNextTrainingDayIndex, getRestDate } from './enrollment';
import { addCalendarDays, countDaysBetween, listWeekDates } from './local-date';
import { isRestDay } from './programs';

/** An untrained rest date that keeps the streak only if the next program day follows it on time. */
export interface PendingRest {
  restDate: LocalDate;
  nextDayIndex: number;
}

export interface Streak {
  dayCount: number;
  pendingRest: PendingRest | null;
}

export interface DayStatus {
  date: LocalDate;
  state: 'trained' | 'rest' | 'open' | 'missed' | 'upcoming';
}

/** true when a rest date lies between the two days and the same enrollment continued after it. */
function isBridgedByRestDate(log: TrainingLog, earlier: TrainingDay, later: TrainingDay): boolean {
  if (earlier.programDayIndex === null || earlier.enrollmentId !== later.enrollmentId) return false;
  if (countDaysBetween(earlier.date, later.date) !== 2) return false;
  const enrollment = log.enrollments.find(({ id }) => id === earlier.enrollmentId);
  return enrollment !== undefined && isRestDay(enrollment.programId, earlier.programDayIndex + 1);
}

/** For each training day, the length of the streak that ends on it. */
function calculateRunLengths(log: TrainingLog): number[] {
  let runLength = 0;
  return log.trainingDays.map((day, index) => {
    const previous = log.trainingDays[index - 1];
    const continuesRun =
      previous !== undefined &&
      (countDaysBetween(previous.date, day.date) === 1 || isBridgedByRestDate(log, previous, day));
    runLength = continuesRun ? runLength + 1 : 1;
    return runLength;
  });
}

function findTrainingDayIndex(log: TrainingLog, date: LocalDate): number {
  return log.trainingDays.findIndex((day) => day.date === date);
}

function findPendingRest(log: TrainingLog, today: LocalDate): PendingRest | null {
  const enrollment = findActiveEnrollment(log.enrollments);
  if (enrollment === null) return null;
  const restDate = getRestDate(enrollment);
  if (restDate === null || findTrainingDayIndex(log, restDate) !== -1) return null;
  const isPending = today === restDate || today === addCalendarDays(restDate, 1);
  return isPending ? { restDate, nextDayIndex: getNextTrainingDayIndex(enrollment) } : null;
}

/** A run length depends only on earlier dates, so dates after today have no effect. */
export function calculateStreak(log: TrainingLog, today: LocalDate): Streak {
  const runLengths = calculateRunLengths(log);
  const getRunLength = (date: LocalDate): number =>
    runLengths[findTrainingDayIndex(log, date)] ?? 0;

  const pendingRest = findPendingRest(log, today);
  const countBeforeRest = pendingRest ? getRunLength(addCalendarDays(pendingRest.restDate, -1)) : 0;
  if (countBeforeRest > 0) return { dayCount: countBeforeRest, pendingRest };

  const dayCount = getRunLength(today) || getRunLength(addCalendarDays(today, -1));
  return { dayCount, pendingRest: null };
}

/** Covers every run in log, so a session saved days after its date still counts. */
export function calculateLongestStreak(log: TrainingLog): number {
  return calculateRunLengths(log).reduce((longest, length) => Math.max(longest, length), 0);
}

/** true for the active enrollment's pending rest date, and for a past one that kept the streak. */
function isRestDate(log: TrainingLog, date: LocalDate): boolean {
  const activeEnrollment = findActiveEnrollment(log.enrollments);
  if (activeEnrollment && getRestDate(activeEnrollment) === date) return true;
  const earlier = log.trainingDays[findTrainingDayIndex(log, addCalendarDays(date, -1))];
  const later = log.trainingDays[findTrainingDayIndex(log, addCalendarDays(date, 1))];
  return earlier !== undefined && later !== undefined && isBridgedByRestDate(log, earlier, later);
}

function getDayState(log: TrainingLog, date: LocalDate, today: LocalDate): DayStatus['state'] {
  if (date <= today && findTrainingDayIndex(log, date) !== -1) return 'trained';
  if (isRestDate(log, date)) return 'rest';
  if (date === today) return 'open';
  return date < today ? 'missed' : 'upcoming';
}

export function listDayStatuses(
  log: TrainingLog,
  today: LocalDate,
  firstWeekday: Weekday,
): DayStatus[] {
  return listWeekDates(today, firstWeekday).map((date) => ({
    date,
    state: getDayState(log, date, today),
  }));
}
