import * as fc from 'fast-check';

import {
  advanceTimer,
  pauseTimer,
  resumeTimer,
  skipPhase,
  stopTimer,
} from '@/lib/domain/timer/engine';
import { addSleepTime } from '@/lib/domain/timer/suspension';
import { createTimerFixture } from '@/test/fixtures/timers';

const PARAMETERS = { seed: 20_270_301, numRuns: 300 };
const TRANSITIONS = { tick: advanceTimer, pause: pauseTimer, resume: resumeTimer, skip: skipPhase };

const planArbitrary = fc.record({
  prepSec: fc.constantFrom(0, 3, 5, 10),
  sets: fc.array(fc.tuple(fc.integer({ min: 5, max: 30 }), fc.integer({ min: 0, max: 8 })), {
    minLength: 1,
    maxLength: 8,
  }),
});
const eventsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('tick', 'pause', 'resume', 'resume', 'skip', 'sleep'),
    // Whole seconds land exactly on cues and phase boundaries.
    durationMs: fc.oneof(
      fc.nat(12_000),
      fc.nat(12).map((seconds) => seconds * 1000),
    ),
  }),
  { maxLength: 30, size: 'max' },
);
const tickSpacingArbitrary = fc.integer({ min: 40, max: 3000 });

/** Applies events, with a tick every tickSpacingMs between them, and then stops the timer. */
function simulateSession(plan, events, tickSpacingMs) {
  let timer = createTimerFixture(plan);
  let nowMs = 0;
  const cueIds = [];

  function applyTransition(transition, atMs) {
    if (timer.status === 'finished') return;
    const update = transition(timer, atMs);
    timer = update.timer;
    if (update.cue !== null)
      cueIds.push(`${update.cue} ${timer.phaseIndex} ${timer.consumedCueCount}`);
  }

  for (const { type, durationMs } of events) {
    if (timer.status === 'finished') break;
    if (type === 'sleep') {
      timer = addSleepTime(
        timer,
        { monotonicMs: nowMs, wallMs: 0 },
        { monotonicMs: nowMs, wallMs: durationMs },
      );
      continue;
    }
    for (let tickMs = tickSpacingMs; tickMs < durationMs; tickMs += tickSpacingMs) {
      applyTransition(advanceTimer, nowMs + tickMs);
    }
    nowMs += durationMs;
    applyTransition(TRANSITIONS[type], nowMs);
  }
  applyTransition(stopTimer, nowMs);
  return { holdTimesMs: timer.holdTimesMs, cueIds };
}

function assertProperty(checkSession) {
  fc.assert(
    fc.property(planArbitrary, eventsArbitrary, tickSpacingArbitrary, checkSession),
    PARAMETERS,
  );
}

it('gives the same hold times for any tick spacing', () => {
  assertProperty((plan, events, tickSpacingMs) => {
    expect(simulateSession(plan, events, tickSpacingMs).holdTimesMs).toEqual(
      simulateSession(plan, events, Infinity).holdTimesMs,
    );
  });
});

it('keeps every hold between 0 and its target', () => {
  assertProperty((plan, events, tickSpacingMs) => {
    const { holdTimesMs } = simulateSession(plan, events, tickSpacingMs);

    expect(
      holdTimesMs.filter((timeMs, index) => timeMs < 0 || timeMs > plan.sets[index][0] * 1000),
    ).toEqual([]);
  });
});

it('plays no cue twice', () => {
  assertProperty((plan, events, tickSpacingMs) => {
    const { cueIds } = simulateSession(plan, events, tickSpacingMs);

    expect(cueIds).toEqual([...new Set(cueIds)]);
  });
});
