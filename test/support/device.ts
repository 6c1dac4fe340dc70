import { createActionContext } from '@/lib/actions/context';
import { openDatabase } from '@/lib/db/database';
import { i18n } from '@/lib/i18n/instance';
import { FakeClock } from '@/test/fakes/clock';
import {
  FakeAppState,
  FakeBackButton,
  FakeHaptics,
  FakeKeepAwake,
  FakePreferences,
  FakeRegion,
  FakeSound,
  FakeSystemSettings,
} from '@/test/fakes/device';
import { FakeNotificationScheduler } from '@/test/fakes/notification-scheduler';
import { ObservedConnection } from '@/test/fakes/observed-connection';
import { type Seed, seedDatabase } from '@/test/fixtures/seed';

import { createMemoryConnection, dumpTables } from './sql-js';

export interface DeviceOptions {
  /** Local time. The default is a Monday. */
  now?: string;
  seed?: Seed;
}

/** Fake services around a real database, with Jest's fake time set to now. */
export async function createTestDevice({
  now = '2027-03-01T18:00:00',
  seed = {},
}: DeviceOptions = {}) {
  const memoryConnection = await createMemoryConnection();
  const database = await openDatabase(memoryConnection);
  await database.runTransaction((sql) => seedDatabase(sql, seed));
  jest.useFakeTimers({ now: new Date(now) });

  const connection = new ObservedConnection(memoryConnection);
  const notificationScheduler = new FakeNotificationScheduler();
  let idCount = 0;
  return {
    clock: new FakeClock(),
    appState: new FakeAppState(),
    backButton: new FakeBackButton(),
    openConnection: async () => connection,
    preferences: new FakePreferences(),
    region: new FakeRegion(),
    sound: new FakeSound(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    notificationScheduler,
    notificationTaps: notificationScheduler.taps,
    systemSettings: new FakeSystemSettings(),
    createId: () => `id-${(idCount += 1)}`,
    logError: jest.fn(),

    connection,
    exportFile: memoryConnection.exportFile,
    dumpTables: () => dumpTables(memoryConnection),
  };
}

/** A test device with the context that actions take. */
export async function createTestContext(options?: DeviceOptions) {
  const device = await createTestDevice(options);
  await i18n.changeLanguage('en');
  return { ...device, context: await createActionContext(device, i18n) };
}

/** Drops every pending timeout and returns the clock of a process that starts after downtimeMs. */
export function restartClock(clock, downtimeMs) {
  // Read first: clearAllTimers also resets the fake time.
  const { wallMs } = clock.read();
  jest.clearAllTimers();
  jest.setSystemTime(wallMs + downtimeMs);
  return new FakeClock();
}

/** Formats recorded cues as "hold@5", with the time in seconds since startMs. */
export function formatCues(calls, startMs) {
  return calls.map(({ cue, timeMs }) => `${cue}@${(timeMs - startMs) / 1000}`);
}
