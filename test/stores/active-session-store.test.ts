import {
  advanceClock,
  BEGINNER_DAY,
  FREE_HOLD,
  SIXTY_SECOND_HOLD,
  startSession,
} from '@/test/support/session-store';

describe('cues', () => {
  it('plays at the stored volume', async () => {
    const { sound } = await startSession(FREE_HOLD, { settings: { volume: 0.3 } });

    expect(sound.calls).toMatchObject([{ cue: 'hold', volume: 0.3 }]);
  });

  it('only vibrates when sound is off', async () => {
    const { sound, haptics } = await startSession(FREE_HOLD, { settings: { soundOn: false } });

    expect([sound.calls.length, haptics.calls.length]).toEqual([0, 1]);
  });

  it('only sounds when vibration is off', async () => {
    const { sound, haptics } = await startSession(FREE_HOLD, { settings: { vibrationOn: false } });

    expect([sound.calls.length, haptics.calls.length]).toEqual([1, 0]);
  });

  it('keeps timing when playback fails', async () => {
    const app = await startSession(SIXTY_SECOND_HOLD);
    jest.spyOn(app.sound, 'play').mockRejectedValue(new Error('audio session is unavailable'));

    await advanceClock(60_000);

    expect(app.getSession().measuredTimesMs).toEqual([60_000]);
  });
});

it('does not change its state between cues', async () => {
  const { store } = await startSession(SIXTY_SECOND_HOLD);
  const listener = jest.fn();
  store.subscribe(listener);

  await advanceClock(56_000);

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a second start', async () => {
  const app = await startSession(FREE_HOLD);

  await app.commands.start(SIXTY_SECOND_HOLD);

  expect(app.getSession().plan.origin.source).toBe('free');
});

it.each([
  ['running', () => undefined, true],
  ['paused', (commands) => commands.pause(), false],
  ['stopped', (commands) => commands.stop(), false],
  ['in the background', (commands) => commands.enterBackground(), false],
])('sets keep-awake for a timer that is %s', async (_title, runCommand, expected) => {
  const { commands, keepAwake } = await startSession(FREE_HOLD);

  runCommand(commands);

  expect(keepAwake.isActive).toBe(expected);
});

it('completes a session in which prep and rest were skipped', async () => {
  const { commands, dumpTables } = await startSession(BEGINNER_DAY, { settings: { prepSec: 5 } });
  for (let setIndex = 0; setIndex < 3; setIndex += 1) {
    commands.skip();
    await advanceClock(20_000);
  }

  await commands.save();

  expect((await dumpTables()).sessions).toMatchObject([
    { status: 'completed', total_hold_ms: 60_000 },
  ]);
});

it('dates a session by its start when it is saved after midnight', async () => {
  const { commands, dumpTables } = await startSession(BEGINNER_DAY, { now: '2027-03-10T23:58:00' });
  await advanceClock(360_000);

  await commands.save();

  expect((await dumpTables()).sessions).toMatchObject([{ local_date: '2027-03-10' }]);
});

it('writes no checkpoint for an edit that arrives during the save', async () => {
  const { commands, dumpTables } = await startSession(SIXTY_SECOND_HOLD);
  await advanceClock(60_000);

  const saving = commands.save();
  commands.editDraft((draft) => ({ ...draft, note: 'late' }));
  await saving;
  await advanceClock(0);

  expect((await dumpTables()).checkpoint).toEqual([]);
});

it('reports failing checkpoints once', async () => {
  const { connection, notices } = await startSession(FREE_HOLD);
  connection.failStatements(/INTO checkpoint/);

  await advanceClock(20_000);

  expect(notices).toEqual(['checkpointFailed']);
});
