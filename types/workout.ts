import type { Timestamp } from './calendar';
import type { SetSpec, Side } from './variant';

export type StepSide = Side | 'both';

export interface WorkoutStep extends Omit<SetSpec, 'side'> {
  side: StepSide | null;
}

export interface WorkoutDefinition {
  name: string;
  rounds: number;
  steps: WorkoutStep[];
}

export interface CustomWorkout extends WorkoutDefinition {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}
