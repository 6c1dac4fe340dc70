import { saveReminder } from '@/lib/actions/reminders';
import { eraseAllData } from '@/lib/actions/settings';
import { createFreeDraft } from '@/test/fixtures/drafts';
import { createReminderFixture, createWorkoutFixture } from '@/test/fixtures/entities';
import { createProgramSeed } from '@/test/fixtures/seed';
import { createTestContext } from '@/test/support/device';

const SETTINGS = { soundOn: false, volume: 0.3, vibrationOn: false, prepSec: 10 };

async function eraseFullDatabase() {
  const device = await createTestContext({
    seed: {
      ...createProgramSeed({ dayCount: 3 }),
      workouts: [createWorkoutFixture({ name: 'PRIVATE-TEXT' })],
      checkpoint: { ...createFreeDraft(), note: 'PRIVATE-TEXT' },
      settings: SETTINGS,
    },
  });
  await saveReminder(device.context, createReminderFixture());
  await eraseAllData(device.context);
  return device;
}

it('leaves a new database with the same settings', async () => {
  const newDevice = await createTestContext({ seed: { settings: SETTINGS } });

  const { dumpTables } = await eraseFullDatabase();

  expect(await dumpTables()).toEqual(await newDevice.dumpTables());
});

it('cancels all notifications', async () => {
  const { notificationScheduler } = await eraseFullDatabase();

  expect(notificationScheduler.calls.at(-1)).toBe('cancelAll');
});

it('leaves no deleted text in the database file', async () => {
  const { exportFile } = await eraseFullDatabase();

  expect(Buffer.from(exportFile()).includes('PRIVATE-TEXT')).toBe(false);
});
