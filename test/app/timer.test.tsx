import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { createFreeDraft } from '@/test/fixtures/drafts';
import { createProgramSeed } from '@/test/fixtures/seed';
import {
  advanceClock,
  backgroundApp,
  dispatchEvent,
  getControl,
  pressControl,
  relaunchApp,
  renderApp,
} from '@/test/support/app';

async function startDay1(prepSec = 0) {
  const device = await renderApp({
    seed: { ...createProgramSeed({ dayCount: 0 }), settings: { prepSec } },
  });
  await pressControl('Start day 1');
  return device;
}

async function startFreeHold(drafts = []) {
  const device = await renderApp({ seed: { drafts, settings: { prepSec: 0 } } });
  await pressControl(/^Classic plank/);
  return device;
}

describe('starting', () => {
  it('opens the picker from the Side tile and holds on the chosen side', async () => {
    await renderApp();

    await pressControl(/^Side plank/);
    await pressControl('Right', 'radio');
    await pressControl(/^Side plank/);

    expect(getControl('Side plank · right', 'heading')).toBeOnTheScreen();
  });

  it('begins with a 5 s prep by default', async () => {
    await renderApp();

    await pressControl(/^Push-up plank/);

    expect(screen.getByText('Get ready')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('00:05.0');
  });
});

describe('display', () => {
  it('changes every 100 ms', async () => {
    await startFreeHold();

    await advanceClock(1299);
    expect(screen.getByRole('timer')).toHaveTextContent('00:01.2');
    await advanceClock(1);
    expect(screen.getByRole('timer')).toHaveTextContent('00:01.3');
  });

  it('shows the upcoming set during rest', async () => {
    await startDay1();

    await advanceClock(22_000);

    expect(screen.getByText('Rest')).toBeOnTheScreen();
    expect(screen.getByText('Set 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('1:38 left')).toBeOnTheScreen();
  });

  it('shows the margin past the record', async () => {
    await startFreeHold([createFreeDraft({ holdMs: 6000 })]);

    await advanceClock(9400);

    expect(screen.getByText('+3.4 s')).toBeOnTheScreen();
  });

  it('announces phase changes and no ticks', async () => {
    await startDay1();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await advanceClock(25_000);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Rest. Classic plank. Set 2 of 3'],
    ]);
  });
});

describe('controls', () => {
  it('freezes the time between Pause and Resume', async () => {
    await startDay1();
    await advanceClock(3000);

    await pressControl('Pause');
    await advanceClock(60_000);
    await pressControl('Resume');

    expect(screen.getByRole('timer')).toHaveTextContent('00:17.0');
  });

  it('moves to the next phase on Skip', async () => {
    await startDay1();

    await pressControl('Skip');

    expect(screen.getByRole('timer')).toHaveTextContent('00:30.0');
  });
});

describe('leaving', () => {
  it.each([
    ['Stop in a timed session', startDay1, () => pressControl('Stop')],
    [
      'Back in a timed session',
      startDay1,
      (device) => dispatchEvent(() => device.backButton.emit()),
    ],
    [
      'Back in a free hold',
      startFreeHold,
      (device) => dispatchEvent(() => device.backButton.emit()),
    ],
  ])('pauses and asks on %s', async (_title, start, leave) => {
    const device = await start();
    await advanceClock(3000);

    await leave(device);

    expect(screen.getByText('Stop this session?')).toBeOnTheScreen();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('resumes on Keep going', async () => {
    await startDay1();
    await pressControl('Stop');

    await pressControl('Keep going');
    await advanceClock(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:18.0');
  });

  it('opens a partial summary on a confirmed stop', async () => {
    await startDay1();
    await advanceClock(3000);
    await pressControl('Stop');

    await pressControl('Stop session');

    expect(getControl('Partial session', 'heading')).toBeOnTheScreen();
  });

  it('returns Home with nothing saved on Stop during prep', async () => {
    const device = await startDay1(5);

    await pressControl('Stop');

    expect(getControl('Start day 1')).toBeOnTheScreen();
    expect(await device.dumpTables()).toMatchObject({ sessions: [], checkpoint: [] });
  });

  it.each([
    ['a link', () => router.navigate('/settings')],
    ['a notification tap', (device) => device.notificationTaps.emit()],
  ])('stays on the timer after %s', async (_title, interrupt) => {
    const device = await startFreeHold();

    await dispatchEvent(() => interrupt(device));

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  it('restores a session paused after process death', async () => {
    const device = await startDay1();
    await advanceClock(12_000);

    await relaunchApp(device);

    expect(screen.getByText('Session restored')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('00:10.0');
  });

  it('shows a notice on Home after the pause limit', async () => {
    const device = await startFreeHold();
    await advanceClock(8000);
    await pressControl('Pause');

    await backgroundApp(device, 1_801_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/saved as partial/);
    expect(getControl('Classic plank, best 0:08.0')).toBeOnTheScreen();
  });

  it('keeps the session through a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await startDay1();
    AccessibilityInfo.announceForAccessibility.mockImplementationOnce(() => {
      throw new Error('injected render error');
    });
    await advanceClock(20_000);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await advanceClock(60_000);

    await pressControl('Retry');

    expect(screen.getByRole('timer')).toHaveTextContent('00:30.0');
    consoleError.mockRestore();
  });
});
