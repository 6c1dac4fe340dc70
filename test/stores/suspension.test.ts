import {
  advanceClock,
  BEGINNER_DAY,
  FREE_HOLD,
  restartProcess,
  SIXTY_SECOND_HOLD,
  startSession,
} from '@/test/support/session-store';

const THIRTY_MINUTES_MS = 1_800_000;
const ONE_HOUR_MS = 3_600_000;

async function pauseAfter(request, durationMs, options) {
  const app = await startSession(request, options);
  await advanceClock(durationMs);
  app.commands.pause();
  return app;
}

describe('background', () => {
  it.each([
    ['the device slept', 2000, 20_000],
    ['the wall clock was set back', 20_000, -ONE_HOUR_MS],
    ['both clocks agree', 20_000, 20_000],
  ])('counts 20 s when %s', async (_title, monotonicMs, wallMs) => {
    const app = await startSession(SIXTY_SECOND_HOLD);

    await app.suspendApp(monotonicMs, wallMs);

    expect(app.getElapsedMs()).toBe(20_000);
  });

  it('counts an interval once when its events repeat', async () => {
    const app = await startSession(SIXTY_SECOND_HOLD);
    app.commands.enterBackground();
    app.clock.shift({ wallMs: 10_000 });

    await app.suspendApp(0, 10_000);
    app.commands.enterForeground();

    expect(app.getElapsedMs()).toBe(20_000);
  });

  it('ignores a wall-clock change in the foreground', async () => {
    const app = await startSession(SIXTY_SECOND_HOLD);

    app.clock.shift({ wallMs: ONE_HOUR_MS });
    await advanceClock(10_000);

    expect(app.getElapsedMs()).toBe(10_000);
  });

  it('opens the summary with 3 × 20 s and plays nothing after 10 minutes', async () => {
    const app = await startSession(BEGINNER_DAY);
    await advanceClock(5000);

    await app.suspendApp(600_000);

    expect(app.getSession().measuredTimesMs).toEqual([20_000, 20_000, 20_000]);
    expect(app.sound.calls.map((call) => call.cue)).toEqual(['hold']);
  });

  it('plays nothing while timeouts still fire in the background', async () => {
    const { commands, sound } = await startSession(BEGINNER_DAY);

    commands.enterBackground();
    await advanceClock(25_000);

    expect(sound.calls.map((call) => call.cue)).toEqual(['hold']);
  });

  it('stops a clip that is playing', async () => {
    const { commands, sound } = await startSession(FREE_HOLD);

    commands.enterBackground();

    expect(sound.stopCount).toBe(1);
  });
});

describe('the background time of a free hold', () => {
  it.each([
    ['is 0 when the hold began in the background', 600_000, 0],
    ['is absent when the app returned during prep', 1000, null],
  ])('%s', async (_title, backgroundMs, expected) => {
    const app = await startSession(FREE_HOLD, { settings: { prepSec: 5 } });
    await advanceClock(3000);

    await app.suspendApp(backgroundMs);

    expect(app.getSession().backgroundHoldMs).toBe(expected);
  });

  it('is absent when the process ended in the background', async () => {
    const app = await startSession(FREE_HOLD);
    await advanceClock(10_000);
    app.commands.enterBackground();

    const restarted = await restartProcess(app, 60_000);

    expect(restarted.getSession().backgroundHoldMs).toBeNull();
  });
});

describe('pause limit', () => {
  it('resumes after exactly 30 minutes', async () => {
    const app = await pauseAfter(FREE_HOLD, 40_000);
    await advanceClock(THIRTY_MINUTES_MS);

    app.commands.resume();

    expect(app.getSession().timer.status).toBe('running');
  });

  it('saves once as partial, with a notice, on Resume a second later', async () => {
    const app = await pauseAfter(FREE_HOLD, 40_000);
    await advanceClock(THIRTY_MINUTES_MS + 1000);

    app.commands.resume();
    app.commands.resume();
    await advanceClock(0);

    expect((await app.dumpTables()).sessions).toMatchObject([
      { status: 'partial', total_hold_ms: 40_000 },
    ]);
    expect(app.notices).toEqual(['savedAfterPause']);
  });

  it('is checked on foreground, with device sleep counted', async () => {
    const app = await pauseAfter(FREE_HOLD, 40_000);

    await app.suspendApp(1000, THIRTY_MINUTES_MS + 1000);

    expect((await app.dumpTables()).sessions).toMatchObject([{ status: 'partial' }]);
  });

  it('counts from the pause, not from a later checkpoint, on launch', async () => {
    const app = await pauseAfter(FREE_HOLD, 40_000);
    await advanceClock(THIRTY_MINUTES_MS);
    app.commands.enterBackground();

    await restartProcess(app, 1000);

    expect((await app.dumpTables()).sessions).toMatchObject([{ status: 'partial' }]);
  });

  it('counts from the launch when the wall clock was set back before it', async () => {
    const restarted = await restartProcess(await pauseAfter(FREE_HOLD, 40_000), -ONE_HOUR_MS);

    await restarted.suspendApp(THIRTY_MINUTES_MS + 1000);

    expect(restarted.notices).toEqual(['savedAfterPause']);
  });

  it('is not reached by a wall-clock change in the foreground', async () => {
    const app = await pauseAfter(FREE_HOLD, 40_000);
    app.clock.shift({ wallMs: ONE_HOUR_MS });

    app.commands.resume();

    expect(app.getSession().timer.status).toBe('running');
  });

  it('saves nothing when there is no hold time', async () => {
    const app = await pauseAfter(FREE_HOLD, 2000, { settings: { prepSec: 5 } });

    await app.suspendApp(ONE_HOUR_MS);

    expect(await app.dumpTables()).toMatchObject({ sessions: [], checkpoint: [] });
  });

  it('opens the summary when the automatic save fails', async () => {
    const app = await pauseAfter(FREE_HOLD, 40_000);
    app.connection.failStatements(/INTO sessions/);

    await app.suspendApp(ONE_HOUR_MS);

    expect(app.getSession()).toMatchObject({
      stage: 'summary',
      isExpired: true,
      actualTimesMs: [40_000],
    });
  });
});

describe('process death', () => {
  it.each([
    ['the start', 3000, { phaseIndex: 0, phaseElapsedMs: 0 }],
    ['the last 5 s checkpoint', 14_000, { phaseIndex: 0, phaseElapsedMs: 10_000 }],
  ])('returns paused at %s', async (_title, runMs, expected) => {
    const app = await startSession(BEGINNER_DAY);
    await advanceClock(runMs);

    const restarted = await restartProcess(app, 60_000);

    expect(restarted.getSession().timer).toMatchObject({ status: 'paused', ...expected });
  });

  it('returns to the last phase change', async () => {
    const app = await startSession(BEGINNER_DAY);
    await advanceClock(7000);
    app.commands.skip();

    const restarted = await restartProcess(app, 60_000);

    expect(restarted.getSession().timer).toMatchObject({ phaseIndex: 1, holdTimesMs: [7000] });
  });

  it.each(['pause', 'enterBackground'])('returns to the time of %s', async (command) => {
    const app = await startSession(BEGINNER_DAY);
    await advanceClock(7300);
    app.commands[command]();

    const restarted = await restartProcess(app, 60_000);

    expect(restarted.getElapsedMs()).toBe(7300);
  });

  it('continues on the monotonic clock of the new process', async () => {
    const restarted = await restartProcess(await pauseAfter(FREE_HOLD, 12_000), 60_000);

    restarted.commands.resume();
    await advanceClock(3000);

    expect(restarted.getElapsedMs()).toBe(15_000);
  });

  it('reopens a summary with its note and effort, however late', async () => {
    const app = await startSession(SIXTY_SECOND_HOLD);
    await advanceClock(60_000);
    app.commands.editDraft((draft) => ({ ...draft, note: 'Shaky', effort: 4 }));

    const restarted = await restartProcess(app, 1000 * ONE_HOUR_MS);

    expect(restarted.getSession()).toMatchObject({
      stage: 'summary',
      note: 'Shaky',
      effort: 4,
      isExpired: false,
    });
  });

  it('does not reopen a discarded session', async () => {
    const app = await startSession(SIXTY_SECOND_HOLD);
    await advanceClock(60_000);
    await app.commands.discard();

    expect((await restartProcess(app, 0)).getSession()).toBeNull();
  });
});
