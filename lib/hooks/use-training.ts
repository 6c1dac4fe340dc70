import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { restartProgram } from '@/lib/actions/enrollment';
import { listRecords } from '@/lib/db/records';
import { loadTrainingOverview } from '@/lib/db/statistics';
import { calculateStreak, type Streak } from '@/lib/domain/streak';
import type { ProgramId, TrainingLog } from '@/types/program';
import type { TrainingOverview, VariantRecord } from '@/types/session';

import { useCalendar } from './use-calendar';
import { type Mutation, useAction, useStoredQuery } from './use-stored-data';

/** Independent of today's date, so midnight needs no refetch. */
export function useTrainingOverview(): UseQueryResult<TrainingOverview> {
  return useStoredQuery(['training', 'overview'], loadTrainingOverview);
}

export function useRecords(): UseQueryResult<VariantRecord[]> {
  return useStoredQuery(['training', 'records'], listRecords);
}

export function useStreak(log: TrainingLog): Streak {
  const { today } = useCalendar();
  return useMemo(() => calculateStreak(log, today), [log, today]);
}

export function useRestartProgram(): Mutation<ProgramId> {
  return useAction(['training'], restartProgram);
}
