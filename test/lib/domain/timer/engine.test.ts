import {
  advanceTimer,
  pauseTimer,
  resumeTimer,
  skipPhase,
  stopTimer,
} from '@/lib/domain/timer/engine';
import { buildPhases } from '@/lib/domain/timer/phases';
import {
  getCurrentPhase,
  getNextEventMs,
  getPhaseElapsedMs,
  getSessionRemainingMs,
} from '@/lib/domain/timer/selectors';
import { createPlanFixture, createTimerFixture } from '@/test/fixtures/timers';

const DAY_1_SETS = [
  [20, 30],
  [20, 30],
  [20, 30],
];

/** Advances from event to event, as the scheduler does. */
function collectCues(initialTimer) {
  const cues = [];
  let timer = initialTimer;
  while (timer.status === 'running' && Number.isFinite(getNextEventMs(timer))) {
    const nowMs = getNextEventMs(timer);
    const update = advanceTimer(timer, nowMs);
    cues.push(`${update.cue}@${nowMs / 1000}`);
    timer = update.timer;
  }
  return cues.join(' ');
}

function listPhaseKinds(options) {
  return buildPhases(createPlanFixture(options)).map((phase) => phase.kind);
}

describe('phases', () => {
  it('runs prep once and no rest after the last set', () => {
    expect(listPhaseKinds({ prepSec: 5, sets: DAY_1_SETS })).toEqual([
      'prep',
      'hold',
      'rest',
      'hold',
      'rest',
      'hold',
    ]);
  });

  it('has no phase for a zero-length prep or rest', () => {
    expect(
      listPhaseKinds({
        sets: [
          [20, 0],
          [20, 0],
        ],
      }),
    ).toEqual(['hold', 'hold']);
  });

  it('starts a phase where the previous one ended, not at the late tick', () => {
    const { timer } = advanceTimer(createTimerFixture({ sets: DAY_1_SETS }), 20_340);

    expect(getPhaseElapsedMs(timer, 20_340)).toBe(340);
  });

  it.each([
    [19_999, 'hold'],
    [20_000, 'rest'],
  ])('is at %i ms in the %s phase', (nowMs, expected) => {
    const { timer } = advanceTimer(createTimerFixture({ sets: DAY_1_SETS }), nowMs);

    expect(getCurrentPhase(timer).kind).toBe(expected);
  });

  it('caps each hold at its target after a long suspension', () => {
    const { timer } = advanceTimer(createTimerFixture({ sets: DAY_1_SETS }), 600_000);

    expect(timer).toEqual({ status: 'finished', holdTimesMs: [20_000, 20_000, 20_000] });
  });

  it('excludes prep from the remaining session time', () => {
    expect(getSessionRemainingMs(createTimerFixture({ prepSec: 5, sets: DAY_1_SETS }), 1000)).toBe(
      120_000,
    );
  });
});

describe('cues', () => {
  it('merges a countdown beep into the start cue of a 3 s prep', () => {
    expect(collectCues(createTimerFixture({ prepSec: 3, sets: [[null]] }))).toBe(
      'prep@0 countdown@1 countdown@2 hold@3',
    );
  });

  it('gives one cue between two holds with no rest', () => {
    expect(
      collectCues(
        createTimerFixture({
          sets: [
            [20, 0],
            [20, 0],
          ],
        }),
      ),
    ).toBe(
      'hold@0 countdown@17 countdown@18 countdown@19 hold@20 countdown@37 countdown@38 countdown@39 finish@40',
    );
  });

  it('sounds once when a free hold passes the record', () => {
    expect(collectCues(createTimerFixture({ sets: [[null]], recordMs: 40_000 }))).toBe(
      'hold@0 record@40.1',
    );
  });

  it.each([
    [20_499, 'rest'],
    [20_500, null],
    [120_499, 'finish'],
    [120_500, null],
  ])('plays only the newest cue, and only under 500 ms late: at %i ms, %s', (nowMs, expected) => {
    expect(advanceTimer(createTimerFixture({ sets: DAY_1_SETS }), nowMs).cue).toBe(expected);
  });

  it('does not repeat a cue on resume', () => {
    const { timer } = pauseTimer(createTimerFixture(), 57_000);

    expect(resumeTimer(timer, 58_000).cue).toBeNull();
  });
});

describe('commands', () => {
  it('does not count paused time', () => {
    const paused = pauseTimer(createTimerFixture(), 10_000).timer;

    const resumed = resumeTimer(paused, 500_000).timer;

    expect(getPhaseElapsedMs(resumed, 502_000)).toBe(12_000);
  });

  it('floors a skipped hold to 100 ms', () => {
    expect(skipPhase(createTimerFixture({ sets: DAY_1_SETS }), 12_399).timer.holdTimesMs).toEqual([
      12_300,
    ]);
  });

  it.each([
    [50_399, 'hold'],
    [50_400, 'rest'],
  ])('ignores a skip in the first 400 ms of a hold: at %i ms it is in %s', (nowMs, expected) => {
    const { timer } = skipPhase(createTimerFixture({ sets: DAY_1_SETS }), nowMs);

    expect(getCurrentPhase(timer).kind).toBe(expected);
  });

  it('treats a hold with no time yet as not reached on a stop', () => {
    expect(stopTimer(createTimerFixture({ sets: DAY_1_SETS }), 50_099).timer.holdTimesMs).toEqual([
      20_000,
    ]);
  });

  it('finishes when the last hold is skipped', () => {
    expect(skipPhase(createTimerFixture(), 9000)).toEqual({
      timer: { status: 'finished', holdTimesMs: [9000] },
      cue: 'finish',
    });
  });

  it('stays paused at the start of the next phase after a skip', () => {
    const paused = pauseTimer(createTimerFixture({ sets: DAY_1_SETS }), 10_000).timer;

    expect(skipPhase(paused, 15_000).timer).toMatchObject({
      status: 'paused',
      phaseIndex: 1,
      phaseElapsedMs: 0,
    });
  });

  it('plays the start cue on resume after a paused skip', () => {
    const paused = pauseTimer(createTimerFixture({ sets: DAY_1_SETS }), 10_000).timer;

    expect(resumeTimer(skipPhase(paused, 15_000).timer, 16_000).cue).toBe('rest');
  });

  it('keeps only the reached holds on a stop during rest', () => {
    expect(stopTimer(createTimerFixture({ sets: DAY_1_SETS }), 30_000).timer.holdTimesMs).toEqual([
      20_000,
    ]);
  });

  it('ends silently with no hold on a stop during prep', () => {
    expect(stopTimer(createTimerFixture({ prepSec: 5 }), 2000)).toEqual({
      timer: { status: 'finished', holdTimesMs: [] },
      cue: null,
    });
  });
});
