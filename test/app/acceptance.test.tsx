import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { createFreeDraft } from '@/test/fixtures/drafts';
import { createReminderFixture, createWorkoutFixture } from '@/test/fixtures/entities';
import { createProgramSeed } from '@/test/fixtures/seed';
import {
  advanceClock,
  backgroundApp,
  enterText,
  getControl,
  pressControl,
  renderApp,
  runClassicHold,
} from '@/test/support/app';
import { formatCues } from '@/test/support/device';

const MS_PER_DAY = 86_400_000;

describe('check 1: fresh install', () => {
  it('shows a streak of 0 and no records on Home', async () => {
    await renderApp();

    expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /no record yet/ })).toHaveLength(4);
    expect(screen.getByText('Start your first hold')).toBeOnTheScreen();
    expect(screen.getByText('No active program')).toBeOnTheScreen();
  });

  it.each([
    ['History', 'No sessions yet'],
    ['Workouts', 'Create your first interval workout'],
    ['Progress', 'Save a hold to start your chart'],
  ])('shows the empty state on %s', async (tab, hint) => {
    await renderApp();

    await pressControl(tab, 'tab');

    expect(screen.getByText(hint)).toBeOnTheScreen();
  });
});

describe('check 2: program countdown', () => {
  async function runBeginnerDay1() {
    const device = await renderApp({ url: '/programs' });
    await pressControl('Start: Beginner 30-day');
    const startMs = Date.now();
    await pressControl('Start day 1');
    await advanceClock(125_000);
    return { device, startMs };
  }

  it('beeps at each phase start and in the last 3 s of 3 holds of 20 s and 2 rests of 30 s', async () => {
    const { device, startMs } = await runBeginnerDay1();

    expect(formatCues(device.sound.calls, startMs).join(' ')).toBe(
      'prep@0 countdown@2 countdown@3 countdown@4 ' +
        'hold@5 countdown@22 countdown@23 countdown@24 rest@25 countdown@52 countdown@53 countdown@54 ' +
        'hold@55 countdown@72 countdown@73 countdown@74 rest@75 countdown@102 countdown@103 countdown@104 ' +
        'hold@105 countdown@122 countdown@123 countdown@124 finish@125',
    );
  });

  it('vibrates at each phase change', async () => {
    const { device, startMs } = await runBeginnerDay1();

    expect(formatCues(device.haptics.calls, startMs).join(' ')).toBe(
      'prep@0 hold@5 rest@25 hold@55 rest@75 hold@105 finish@125',
    );
  });

  it('sets nextDayIndex to 2 on save', async () => {
    const { device } = await runBeginnerDay1();

    await pressControl('Save');

    expect((await device.dumpTables()).enrollments).toMatchObject([{ next_day_index: 2 }]);
  });
});

describe('check 3: one program day per date', () => {
  it('shows day 2 as locked until tomorrow', async () => {
    await renderApp({ url: '/program/beginner-30', seed: createProgramSeed({ dayCount: 1 }) });

    expect(getControl('Day 2, Locked')).toBeOnTheScreen();
    expect(screen.getByText('Day 2 is locked until tomorrow')).toBeOnTheScreen();
    expect(getControl('Start day 2')).toBeDisabled();
  });
});

describe('checks 4 and 5: records', () => {
  async function holdPastRecord() {
    await renderApp({ seed: { drafts: [createFreeDraft({ holdMs: 40_000 })] } });
    await pressControl('Quick hold');
    await runClassicHold(45_000);
  }

  it('shows the badge for a 45 s hold when the record is 40 s', async () => {
    await holdPastRecord();

    expect(screen.getByText('New record!')).toBeOnTheScreen();
  });

  it('shows the 45 s record on Home after saving', async () => {
    await holdPastRecord();

    await pressControl('Save');

    expect(getControl('Classic plank, best 0:45.0')).toBeOnTheScreen();
  });

  it('reverts the record to 40 s when the 45 s session is deleted', async () => {
    await holdPastRecord();
    await pressControl('Save');

    await pressControl('History', 'tab');
    await pressControl(/0:45.0/);
    await pressControl('Delete session');
    await pressControl('Delete');
    await pressControl('Home', 'tab');

    expect(getControl('Classic plank, best 0:40.0')).toBeOnTheScreen();
  });
});

describe('check 6: streak count and reset', () => {
  const drafts = ['2027-02-26', '2027-02-27', '2027-02-28'].map((date) =>
    createFreeDraft({ date }),
  );

  it('counts the previous 3 days when today has no session', async () => {
    await renderApp({ seed: { drafts } });

    expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
  });

  it('resets to 0 two days later', async () => {
    await renderApp({ seed: { drafts } });

    await advanceClock(2 * MS_PER_DAY);

    expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
  });
});

describe('check 7: workout validation', () => {
  it('shows an inline error and disables Save for a 3 s hold', async () => {
    await renderApp({ url: '/workout/new' });
    await enterText('Name', 'Core');

    await enterText('Step 1, Hold (s)', '3');

    expect(screen.getByRole('alert')).toHaveTextContent('Hold for 5 to 600 whole seconds.');
    expect(getControl('Save')).toBeDisabled();
  });
});

describe('check 8: custom workout run', () => {
  async function runTwoRounds() {
    const steps = [
      { variantId: 'classic', side: null, holdSec: 10, restAfterSec: 5 },
      { variantId: 'pushup', side: null, holdSec: 20, restAfterSec: 15 },
    ];
    const seed = {
      workouts: [createWorkoutFixture({ steps, rounds: 2 })],
      settings: { prepSec: 0 },
    };
    const device = await renderApp({ url: '/workouts', seed });
    const startMs = Date.now();
    await pressControl('Start: Core');
    await advanceClock(85_000);
    return { device, startMs };
  }

  it('rests only between holds', async () => {
    const { device, startMs } = await runTwoRounds();

    expect(formatCues(device.haptics.calls, startMs).join(' ')).toBe(
      'hold@0 rest@10 hold@15 rest@35 hold@50 rest@60 hold@65 finish@85',
    );
  });

  it('runs 4 holds in order', async () => {
    await runTwoRounds();

    expect(
      screen.getAllByRole('button', { name: /^Set \d/ }).map((row) => row.props.accessibilityLabel),
    ).toEqual([
      'Set 1, Classic, target 0:10, held 0:10.0',
      'Set 2, Push-up, target 0:20, held 0:20.0',
      'Set 3, Classic, target 0:10, held 0:10.0',
      'Set 4, Push-up, target 0:20, held 0:20.0',
    ]);
  });
});

describe('check 9: reminder permission denied', () => {
  it('reverts the toggle and shows the settings banner', async () => {
    const seed = { reminders: [createReminderFixture({ enabled: false })] };
    const device = await renderApp({ url: '/reminders', seed });
    device.notificationScheduler.setPermission('denied');

    await pressControl('Reminder at 07:00', 'switch');

    expect(getControl('Reminder at 07:00', 'switch')).not.toBeChecked();
    expect(getControl('Open settings')).toBeOnTheScreen();
  });
});

describe('check 10: reminder fires', () => {
  async function addMondayWednesdayReminder() {
    const { notificationScheduler } = await renderApp({ url: '/reminders' });
    notificationScheduler.setPermission('granted');
    await pressControl('Add reminder');
    for (const day of ['Tuesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'])
      await pressControl(day, 'checkbox');
    await pressControl('Save');
    return notificationScheduler;
  }

  it('schedules two notifications for Mon/Wed at 07:00', async () => {
    const scheduler = await addMondayWednesdayReminder();

    expect(scheduler.scheduled).toMatchObject([
      { weekday: 1, hour: 7, minute: 0 },
      { weekday: 3, hour: 7, minute: 0 },
    ]);
  });

  it('fires one on Monday at 07:00', async () => {
    const scheduler = await addMondayWednesdayReminder();

    expect(scheduler.fireAt(new Date('2027-03-08T07:00'))).toEqual(['Time for your plank']);
  });
});

describe('check 11: timer in background', () => {
  it('leaves 40 s of a 60 s hold after 20 s in the background', async () => {
    const seed = { workouts: [createWorkoutFixture()], settings: { prepSec: 0 } };
    const device = await renderApp({ url: '/workouts', seed });
    await pressControl('Start: Core');

    await backgroundApp(device, 20_000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:40.0');
  });
});

describe('check 12: offline operation', () => {
  const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);

  afterEach(() => {
    onlineManager.setOnline(true);
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(globalThis, name, originalDescriptors[name] ?? { value: undefined });
    }
  });

  it('completes a session and shows it on Progress with no network request', async () => {
    const requestNetwork = jest.fn();
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(globalThis, name, { value: requestNetwork, configurable: true });
    }
    onlineManager.setOnline(false);
    await renderApp();

    await runClassicHold(30_000);
    await pressControl('Save');
    await pressControl('Progress', 'tab');

    expect(
      getControl('Line chart with 1 training day. Best 0:30.0 on 1 Mar.', 'img'),
    ).toBeOnTheScreen();
    expect(requestNetwork).not.toHaveBeenCalled();
  });
});
