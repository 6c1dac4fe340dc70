import { screen } from '@testing-library/react-native';

import { createFreeDraft } from '@/test/fixtures/drafts';
import { getControl, launchApp, pressControl, renderApp } from '@/test/support/app';
import { createTestDevice } from '@/test/support/device';

const seed = { drafts: [createFreeDraft()] };

it('opens the stored data on Retry after the database failed to open', async () => {
  const device = await createTestDevice({ seed });
  device.connection.failStatements(/user_version/);
  await launchApp(device);
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  device.connection.failStatements(null);
  await pressControl('Retry');

  expect(getControl('Classic plank, best 0:30.0')).toBeOnTheScreen();
});

it('asks for an update when the database is newer', async () => {
  const device = await createTestDevice({ seed });
  await device.connection.execAsync('PRAGMA user_version = 99');

  await launchApp(device);

  expect(screen.getByText('Update Plankline')).toBeOnTheScreen();
});

it('loads a screen on Retry after a failed read', async () => {
  const device = await renderApp({ seed });
  device.connection.failStatements(/FROM sessions/);
  await pressControl('History', 'tab');
  expect(screen.getByText("Couldn't load this screen")).toBeOnTheScreen();

  device.connection.failStatements(null);
  await pressControl('Retry');

  expect(getControl('Today', 'heading')).toBeOnTheScreen();
});

it.each([
  '/missing',
  '/program/missing',
  '/session/missing',
  '/workout/missing',
  '/reminders/missing',
])('leads from the link %s to Home', async (url) => {
  await renderApp({ url });

  await pressControl('Go to Home');

  expect(screen.getByText('Start your first hold')).toBeOnTheScreen();
});
