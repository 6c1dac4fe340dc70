import { fireEvent, screen } from '@testing-library/react-native';

import { createProgramSeed } from '@/test/fixtures/seed';
import {
  dispatchEvent,
  getControl,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '@/test/support/app';
import { createTestDevice } from '@/test/support/device';

async function openSettings(seed = {}) {
  const device = await renderApp({ seed });
  await pressControl('Settings');
  return device;
}

it.each([
  ['Sound', 'switch', false],
  ['Vibration', 'switch', false],
  ['10 s', 'radio', true],
])('keeps the changed %s %s after a restart', async (name, role, checked) => {
  const device = await openSettings();
  await pressControl(name, role);

  await relaunchApp(device, { url: '/settings' });

  expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
});

it('applies the prep countdown to the next session', async () => {
  await openSettings();
  await pressControl('3 s', 'radio');

  await pressControl('Back');
  await pressControl(/^Classic plank/);

  expect(screen.getByRole('timer')).toHaveTextContent('00:03.0');
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with vibrationOn %s, gives touch feedback %i times for a selection',
  async (vibrationOn, expected) => {
    const { haptics } = await openSettings({ settings: { vibrationOn } });

    await pressControl('3 s', 'radio');

    expect(haptics.selectionFeedbackCount).toBe(expected);
  },
);

it('plays a sample at a changed volume', async () => {
  const { sound } = await openSettings();

  await dispatchEvent(() =>
    fireEvent(screen.getByLabelText('Beep volume'), 'valueChange', 0.30000001),
  );

  expect(sound.calls).toMatchObject([{ cue: 'countdown', volume: 0.3 }]);
});

it('reverts a setting and shows a message when its write fails', async () => {
  const { connection } = await openSettings();
  connection.failStatements(/UPDATE settings/);

  await pressControl('Sound', 'switch');

  expect(getControl('Sound', 'switch')).toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent("That didn't go through. Try again.");
});

describe('language', () => {
  it('changes at once', async () => {
    await openSettings();

    await pressControl('Srpski', 'radio');

    expect(getControl('Podešavanja', 'heading')).toBeOnTheScreen();
  });

  it('follows the phone by default', async () => {
    const device = await createTestDevice();
    device.region.settings = { ...device.region.settings, language: 'sr' };

    await launchApp(device);

    expect(screen.getByText('Započni prvi izdržaj')).toBeOnTheScreen();
  });

  it("overrides the phone's language after a restart", async () => {
    const device = await openSettings();
    await pressControl('Srpski', 'radio');

    await relaunchApp(device);

    expect(screen.getByLabelText('0 dana u nizu')).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  const seed = createProgramSeed({ dayCount: 1 });

  it('erases nothing after only the first confirmation', async () => {
    const device = await openSettings(seed);

    await pressControl('Erase all data');
    await pressControl('Continue');
    await pressControl('Cancel');

    expect((await device.dumpTables()).sessions).toHaveLength(1);
  });

  it('leaves Home as on first launch after both confirmations', async () => {
    await openSettings(seed);

    await pressControl('Erase all data');
    await pressControl('Continue');
    await pressControl('Erase everything');
    await pressControl('Back');

    expect(screen.getByText('Start your first hold')).toBeOnTheScreen();
    expect(screen.queryByText(/^Longest/)).toBeNull();
  });
});
