import { getNextEventMs } from '@/lib/domain/timer/selectors';
import type { Services } from '@/lib/services/types';
import type { RunningTimer } from '@/types/timer';

const CHECKPOINT_INTERVAL_MS = 5000;

interface TimerCallbacks {
  onEventDue: () => void;
  onCheckpointDue: () => void;
}

interface TimerScheduler {
  /** Schedules one timeout for timer's next event and keeps the screen on. null releases both. */
  schedule(timer: RunningTimer | null): void;
}

export function createTimerScheduler(
  { clock, keepAwake, logError }: Services,
  { onEventDue, onCheckpointDue }: TimerCallbacks,
): TimerScheduler {
  let eventTimeout: ReturnType<typeof setTimeout> | undefined;
  let checkpointInterval: ReturnType<typeof setInterval> | null = null;

  function acquireResources(): void {
    if (checkpointInterval !== null) return;
    checkpointInterval = setInterval(onCheckpointDue, CHECKPOINT_INTERVAL_MS);
    keepAwake.activate().catch(logError);
  }

  function releaseResources(): void {
    if (checkpointInterval === null) return;
    clearInterval(checkpointInterval);
    checkpointInterval = null;
    keepAwake.deactivate().catch(logError);
  }

  return {
    schedule(timer) {
      clearTimeout(eventTimeout);
      if (timer === null) {
        releaseResources();
        return;
      }
      acquireResources();
      const delayMs = getNextEventMs(timer) - clock.read().monotonicMs;
      if (Number.isFinite(delayMs)) eventTimeout = setTimeout(onEventDue, delayMs);
    },
  };
}
