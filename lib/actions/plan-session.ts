import { listRecords } from '@/lib/db/records';
import { loadSettings } from '@/lib/db/settings';
import { loadTrainingLog } from '@/lib/db/statistics';
import { MS_PER_SECOND } from '@/lib/domain/durations';
import { toLocalDate } from '@/lib/domain/local-date';
import { getProgramProgress } from '@/lib/domain/program-progress';
import { findBestMs } from '@/lib/domain/records';
import { toPlannedSet } from '@/lib/domain/sets';
import { expandWorkout } from '@/lib/domain/workouts';
import type { SqlConnection } from '@/lib/services/types';
import type { SessionPlan } from '@/types/active-session';
import type { LocalDate } from '@/types/calendar';
import type { ProgramId } from '@/types/program';
import type { Exercise } from '@/types/variant';
import type { CustomWorkout } from '@/types/workout';

import type { ActionContext } from './context';
import { replaceActiveEnrollment } from './enrollment';

export type SessionRequest =
  | { source: 'free'; exercise: Exercise }
  | { source: 'program'; programId: ProgramId }
  | { source: 'custom'; workout: CustomWorkout };

type PlanContent = Pick<SessionPlan, 'origin' | 'sets' | 'recordMs'>;

const EMPTY_ORIGIN = { refId: null, programDayIndex: null, workoutName: null };

async function planFreeHold(sql: SqlConnection, exercise: Exercise): Promise<PlanContent> {
  return {
    origin: { ...EMPTY_ORIGIN, source: 'free' },
    sets: [{ ...exercise, targetMs: null, restAfterMs: 0 }],
    recordMs: findBestMs(await listRecords(sql), exercise.variantId),
  };
}

function planCustomWorkout(workout: CustomWorkout): PlanContent {
  return {
    origin: { ...EMPTY_ORIGIN, source: 'custom', refId: workout.id, workoutName: workout.name },
    sets: expandWorkout(workout).map(toPlannedSet),
    recordMs: null,
  };
}

/** Enrolls first when the program is not the active one. */
async function planProgramDay(
  context: ActionContext,
  sql: SqlConnection,
  programId: ProgramId,
  today: LocalDate,
): Promise<PlanContent> {
  const progress = getProgramProgress(await loadTrainingLog(sql), programId, today);
  if (progress.state !== 'ready') {
    throw new Error(`programId "${programId}" is in state "${progress.state}" on ${today}`);
  }
  const { id: refId } =
    progress.enrollment ?? (await replaceActiveEnrollment(context, sql, programId));
  const { dayIndex, sets } = progress.nextDay;
  return {
    origin: { ...EMPTY_ORIGIN, source: 'program', refId, programDayIndex: dayIndex },
    sets: sets.map(toPlannedSet),
    recordMs: null,
  };
}

export function planSession(context: ActionContext, request: SessionRequest): Promise<SessionPlan> {
  const { services, database } = context;
  const startedAt = services.clock.read().wallMs;
  const localDate = toLocalDate(services.clock.toLocalTime(startedAt));

  async function planContent(sql: SqlConnection): Promise<PlanContent> {
    switch (request.source) {
      case 'free':
        return planFreeHold(sql, request.exercise);
      case 'custom':
        return planCustomWorkout(request.workout);
      case 'program':
        return planProgramDay(context, sql, request.programId, localDate);
    }
  }

  return database.runTransaction(async (sql) => ({
    ...(await planContent(sql)),
    sessionId: services.createId(),
    startedAt,
    localDate,
    prepMs: (await loadSettings(sql)).prepSec * MS_PER_SECOND,
  }));
}
