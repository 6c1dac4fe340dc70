import type { LocalDate } from '@/types/calendar';
import type { Enrollment, Program, ProgramDay, ProgramId, TrainingLog } from '@/types/program';

import {
  findCurrentEnrollment,
  getNextTrainingDayIndex,
  getRestDate,
  isDateLocked,
} from './enrollment';
import { addCalendarDays } from './local-date';
import { getProgram, getProgramDay } from './programs';

interface ProgressBase {
  program: Program;
  /** null when the program has not been started. */
  enrollment: Enrollment | null;
  /** Completed training days plus the rest days whose date has come. */
  doneDayCount: number;
}

export interface OngoingProgress extends ProgressBase {
  /** locked: a program day was already completed today. rest: today is the rest date. */
  state: 'ready' | 'locked' | 'rest';
  nextDay: ProgramDay;
  /** The first date, from today on, on which nextDay can start. */
  opensOn: LocalDate;
  isRestTomorrow: boolean;
}

interface FinishedProgress extends ProgressBase {
  state: 'finished';
}

export type ProgramProgress = OngoingProgress | FinishedProgress;

type CalendarDayState = 'done' | 'next' | 'locked' | 'rest';

function findOpeningDate(
  log: TrainingLog,
  restDate: LocalDate | null,
  today: LocalDate,
): LocalDate {
  let date = today;
  while (date === restDate || isDateLocked(log, date)) date = addCalendarDays(date, 1);
  return date;
}

export function getProgramProgress(
  log: TrainingLog,
  programId: ProgramId,
  today: LocalDate,
): ProgramProgress {
  const program = getProgram(programId);
  const enrollment = findCurrentEnrollment(log.enrollments, programId);
  if (enrollment?.status === 'completed') {
    return { state: 'finished', program, enrollment, doneDayCount: program.dayCount };
  }

  const nextDay = getProgramDay(programId, enrollment ? getNextTrainingDayIndex(enrollment) : 1);
  const restDate = enrollment && getRestDate(enrollment);
  const opensOn = findOpeningDate(log, restDate, today);
  const isRestTomorrow = restDate === addCalendarDays(today, 1);
  const doneDayCount = nextDay.dayIndex - (isRestTomorrow ? 2 : 1);
  const progress = { program, enrollment, doneDayCount, nextDay, opensOn, isRestTomorrow };

  if (opensOn === today) return { ...progress, state: 'ready' };
  return { ...progress, state: restDate === today ? 'rest' : 'locked' };
}

/** The progress of the newest enrollment, which is the active one whenever one exists. */
export function getCurrentProgress(log: TrainingLog, today: LocalDate): ProgramProgress | null {
  const newest = log.enrollments.at(-1);
  if (newest === undefined || newest.status === 'abandoned') return null;
  return getProgramProgress(log, newest.programId, today);
}

export function getCalendarDayState(progress: ProgramProgress, day: ProgramDay): CalendarDayState {
  if (day.isRest) return 'rest';
  if (day.dayIndex <= progress.doneDayCount) return 'done';
  const isNext = progress.state === 'ready' && day.dayIndex === progress.nextDay.dayIndex;
  return isNext ? 'next' : 'locked';
}
