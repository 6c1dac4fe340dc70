import type { PlannedSet } from '@/types/active-session';
import type { SetSpec } from '@/types/variant';

import { sumValues } from './arrays';
import { MS_PER_SECOND } from './durations';

interface SetGroup {
  set: SetSpec;
  count: number;
}

export function toPlannedSet({ variantId, side, holdSec, restAfterSec }: SetSpec): PlannedSet {
  return {
    variantId,
    side,
    targetMs: holdSec * MS_PER_SECOND,
    restAfterMs: restAfterSec * MS_PER_SECOND,
  };
}

export function calculateHoldMs(sets: readonly SetSpec[]): number {
  return sumValues(sets.map((set) => set.holdSec)) * MS_PER_SECOND;
}

/** Holds and rests, without prep and without the rest of the last set, which never runs. */
export function calculateDurationMs(sets: readonly SetSpec[]): number {
  const restSec = sumValues(sets.slice(0, -1).map((set) => set.restAfterSec));
  return calculateHoldMs(sets) + restSec * MS_PER_SECOND;
}

/** Merges consecutive identical holds, for display as "3 × 0:40". */
export function groupRepeatedSets(sets: readonly SetSpec[]): SetGroup[] {
  const groups: SetGroup[] = [];
  for (const set of sets) {
    const group = groups.at(-1);
    if (
      group?.set.variantId === set.variantId &&
      group.set.side === set.side &&
      group.set.holdSec === set.holdSec
    ) {
      group.count += 1;
    } else {
      groups.push({ set, count: 1 });
    }
  }
  return groups;
}
