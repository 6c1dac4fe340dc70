import { useEffect } from 'react';
import {
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/lib/domain/durations';
import { getCurrentPhase, getPhaseElapsedMs } from '@/lib/domain/timer/selectors';
import { useServices } from '@/lib/services/context';
import type { ActiveTimer } from '@/types/timer';

/** A free hold has no end, so its animation runs this far ahead. */
const FREE_HOLD_ANIMATION_MS = 24 * 60 * MS_PER_MINUTE;

/**
 * The phase's elapsed time on the UI thread, which drives the ring, the pulse and the set bar. It
 * restarts from the clock whenever timer changes. With Reduce Motion it steps once per second.
 */
export function useAnimatedElapsedMs(timer: ActiveTimer): DerivedValue<number> {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    const startMs = getPhaseElapsedMs(timer, clock.read().monotonicMs);
    elapsedMs.set(startMs);
    if (timer.status === 'paused') return;
    const endMs = getCurrentPhase(timer).durationMs ?? startMs + FREE_HOLD_ANIMATION_MS;
    elapsedMs.set(
      withTiming(endMs, {
        duration: endMs - startMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [clock, elapsedMs, timer]);

  return useDerivedValue(() =>
    isMotionReduced ? Math.floor(elapsedMs.get() / MS_PER_SECOND) * MS_PER_SECOND : elapsedMs.get(),
  );
}
