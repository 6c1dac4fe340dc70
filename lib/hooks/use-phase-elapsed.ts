import { useCallback, useSyncExternalStore } from 'react';

import { floorToStep } from '@/lib/domain/durations';
import { getNextEventMs, getPhaseElapsedMs } from '@/lib/domain/timer/selectors';
import { useServices } from '@/lib/services/context';
import type { ActiveTimer } from '@/types/timer';

/**
 * The phase's elapsed time, floored to stepMs. The caller re-renders once per step, so only leaf
 * components use this. Each value is read from the clock; nothing accumulates.
 */
export function usePhaseElapsedMs(timer: ActiveTimer, stepMs: number): number {
  const { clock } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function scheduleNextStep(): void {
        if (timer.status === 'paused') return;
        const sinceStepMs = (clock.read().monotonicMs - timer.phaseStartMs) % stepMs;
        timeout = setTimeout(() => {
          scheduleNextStep();
          // A due cue must not wait behind this render. Its state change renders the step instead.
          if (clock.read().monotonicMs < getNextEventMs(timer)) onChange();
        }, stepMs - sinceStepMs);
      }
      scheduleNextStep();
      return () => clearTimeout(timeout);
    },
    [clock, timer, stepMs],
  );

  return useSyncExternalStore(subscribe, () =>
    floorToStep(getPhaseElapsedMs(timer, clock.read().monotonicMs), stepMs),
  );
}
