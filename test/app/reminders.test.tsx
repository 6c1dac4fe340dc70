import { screen } from '@testing-library/react-native';

import { createRange } from '@/lib/domain/arrays';
import { FakeSystemSettings } from '@/test/fakes/device';
import { createReminderFixture } from '@/test/fixtures/entities';
import {
  backgroundApp,
  dispatchEvent,
  getControl,
  launchApp,
  pressControl,
  runClassicHold,
} from '@/test/support/app';
import { createTestDevice } from '@/test/support/device';

async function launchWithReminders({
  url = '/reminders',
  permission = 'granted',
  reminders = [createReminderFixture()],
  ...services
} = {}) {
  const device = { ...(await createTestDevice({ seed: { reminders } })), ...services };
  device.notificationScheduler.setPermission(permission);
  await launchApp(device, url);
  return { ...device, scheduler: device.notificationScheduler };
}

describe('editing', () => {
  it('reschedules at the new time', async () => {
    const { scheduler } = await launchWithReminders();
    await pressControl(/^Edit reminder at 07:00/);

    await pressControl('+1 h');
    await pressControl('Save');

    expect(scheduler.scheduled).toMatchObject([{ hour: 8 }, { hour: 8 }]);
    expect(getControl('Reminder at 08:00', 'switch')).toBeChecked();
  });

  it('blocks saving with no weekday', async () => {
    await launchWithReminders({ url: '/reminders/reminder' });

    await pressControl('Monday', 'checkbox');
    await pressControl('Wednesday', 'checkbox');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
    expect(getControl('Save')).toBeDisabled();
  });

  it('deletes a reminder after the confirmation', async () => {
    await launchWithReminders();
    await pressControl(/^Edit reminder/);

    await pressControl('Delete reminder');
    await pressControl('Delete');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  it('replaces Add with a message at 9 reminders', async () => {
    await launchWithReminders({
      reminders: createRange(9).map((index) => createReminderFixture({ id: `${index}` })),
    });

    expect(screen.getByText(/up to 9 reminders/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add reminder' })).toBeNull();
  });

  it('stays off with an inline error when scheduling throws', async () => {
    const { scheduler } = await launchWithReminders({
      reminders: [createReminderFixture({ enabled: false })],
    });
    scheduler.failSchedulingCall(2);

    await pressControl('Reminder at 07:00', 'switch');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't schedule this reminder/);
    expect(getControl('Reminder at 07:00', 'switch')).not.toBeChecked();
  });
});

describe('permission', () => {
  it('shows no banner before a reminder has been turned on', async () => {
    await launchWithReminders({
      permission: 'denied',
      reminders: [createReminderFixture({ enabled: false })],
    });

    expect(screen.queryByText('Open settings')).toBeNull();
  });

  it('shows the banner after a new reminder is denied', async () => {
    await launchWithReminders({ permission: 'denied', reminders: [] });

    await pressControl('Add reminder');
    await pressControl('Save');

    expect(getControl('Open settings')).toBeOnTheScreen();
  });

  it('opens the system settings from the banner after a revocation', async () => {
    const device = await launchWithReminders();
    device.scheduler.setPermission('denied');
    await backgroundApp(device, 1000);

    await pressControl('Open settings');

    expect(device.systemSettings.openedScreens).toEqual(['app']);
  });

  it('links to the exact-alarm setting where the phone has one', async () => {
    const systemSettings = new FakeSystemSettings({ hasExactAlarmSetting: true });
    await launchWithReminders({ systemSettings });

    await pressControl('Allow alarms');

    expect(systemSettings.openedScreens).toEqual(['exactAlarms']);
  });
});

describe('rescheduling', () => {
  const reminders = [createReminderFixture({ weekdays: [2] })];

  it('puts the streak in the text after a save', async () => {
    const { scheduler } = await launchWithReminders({ url: '/', reminders });

    await runClassicHold(5000);
    await pressControl('Save');

    expect(scheduler.scheduled).toMatchObject([
      { text: 'Time for your plank – keep your 1-day streak' },
    ]);
  });

  it('translates the text after a language change', async () => {
    const { scheduler } = await launchWithReminders({ url: '/settings', reminders });

    await pressControl('Srpski', 'radio');

    expect(scheduler.scheduled).toMatchObject([{ text: 'Vreme je za plank' }]);
  });

  it('schedules on foreground once permission is back', async () => {
    const device = await launchWithReminders({ permission: 'denied', reminders });
    device.scheduler.setPermission('granted');

    await backgroundApp(device, 1000);

    expect(device.scheduler.scheduled).toHaveLength(1);
  });
});

describe('a notification tap', () => {
  it.each([
    ['another tab', () => pressControl('History', 'tab')],
    ['a stacked screen', () => pressControl('Settings')],
    [
      'a screen above another tab',
      async () => {
        await pressControl('Programs', 'tab');
        await pressControl('Start: Beginner 30-day');
      },
    ],
  ])('opens Home from %s', async (_title, navigate) => {
    const { notificationTaps } = await launchWithReminders({ url: '/' });
    await navigate();

    await dispatchEvent(() => notificationTaps.emit());

    expect(getControl('Home', 'tab')).toBeSelected();
  });
});
