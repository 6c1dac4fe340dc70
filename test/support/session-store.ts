import { getPhaseElapsedMs } from '@/lib/domain/timer/selectors';
import { createActiveSessionStore } from '@/stores/active-session-store';
import { createWorkoutFixture } from '@/test/fixtures/entities';

import { createTestContext, restartClock } from './device';

export const FREE_HOLD = { source: 'free', exercise: { variantId: 'classic', side: null } };
export const SIXTY_SECOND_HOLD = { source: 'custom', workout: createWorkoutFixture() };
export const BEGINNER_DAY = { source: 'program', programId: 'beginner-30' };

export function advanceClock(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function createProcess(device) {
  const notices = [];
  const store = createActiveSessionStore(device.context, {
    onTrainingChange: jest.fn(),
    onNotice: (kind) => notices.push(kind),
  });
  const { commands } = store.getState();
  const getSession = () => store.getState().session;
  return {
    ...device,
    store,
    commands,
    notices,
    getSession,
    getElapsedMs: () => getPhaseElapsedMs(getSession().timer, device.clock.read().monotonicMs),
    /** A background interval in which the two clocks move by the given amounts. */
    async suspendApp(monotonicMs, wallMs = monotonicMs) {
      commands.enterBackground();
      device.clock.shift({ monotonicMs, wallMs });
      commands.enterForeground();
      await advanceClock(0);
    },
  };
}

/** Starts request at 18:00:00, with no prep unless settings sets one. */
export async function startSession(request, { settings, now } = {}) {
  const app = createProcess(
    await createTestContext({ now, seed: { settings: { prepSec: 0, ...settings } } }),
  );
  await app.commands.start(request);
  return app;
}

/** Ends the process without warning and starts a new one after downtimeMs. */
export async function restartProcess(app, downtimeMs) {
  await advanceClock(0);
  const clock = restartClock(app.clock, downtimeMs);
  const restarted = createProcess({
    ...app,
    clock,
    context: { ...app.context, services: { ...app.context.services, clock } },
  });
  await restarted.commands.restore();
  return restarted;
}
