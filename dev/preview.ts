import { openDatabase } from '@/lib/db/database';
import { deviceAppState } from '@/lib/device/app-state';
import { createDeviceClock } from '@/lib/device/clock';
import { devicePreferences } from '@/lib/device/preferences';
import { deviceRegion } from '@/lib/device/region';
import { createDeviceSound } from '@/lib/device/sound';
import { openDeviceConnection } from '@/lib/device/sqlite';
import { toLocalDate } from '@/lib/domain/local-date';
import type { Services, SqlConnection } from '@/lib/services/types';
import {
  FakeBackButton,
  FakeHaptics,
  FakeKeepAwake,
  FakePreferences,
  FakeSystemSettings,
} from '@/test/fakes/device';
import { FakeNotificationScheduler } from '@/test/fakes/notification-scheduler';
import { ObservedConnection } from '@/test/fakes/observed-connection';
import { FakeTimePicker } from '@/test/fakes/time-picker';
import { seedDatabase } from '@/test/fixtures/seed';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { installProbes } from './bench/probes';
import { type Scenario, SCENARIOS } from './scenarios';

const SCENARIO_FILE_NAME = 'scenario.db';

/** NativeWind follows the system scheme by itself on a phone; in a browser it needs the class. */
function followColorScheme(): void {
  const darkQuery = window.matchMedia('(prefers-color-scheme: dark)');
  const applyScheme = (): void => {
    document.documentElement.classList.toggle('dark', darkQuery.matches);
  };
  applyScheme();
  darkQuery.addEventListener('change', applyScheme);
}

/** A browser rejects play() when a clip is paused while it loads, and expo-audio leaves that unhandled. */
function ignoreInterruptedPlayback(): void {
  window.addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && event.reason.name === 'AbortError')
      event.preventDefault();
  });
}

/** In a browser SQLite has no shared memory, so it uses the phone's WAL mode only under this lock. */
async function lockExclusively(connection: SqlConnection): Promise<SqlConnection> {
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}

/** Recreates the scenario database, which is separate from the preview's own. */
async function openScenarioConnection(scenario: Scenario): Promise<SqlConnection> {
  // Deleting a file that does not exist throws, so it is opened first.
  await (await openDatabaseAsync(SCENARIO_FILE_NAME)).closeAsync();
  await deleteDatabaseAsync(SCENARIO_FILE_NAME);

  const seedConnection = await openDatabaseAsync(SCENARIO_FILE_NAME);
  const database = await openDatabase(seedConnection);
  const seed = scenario.createSeed?.(toLocalDate(new Date())) ?? {};
  await database.runTransaction((sql) => seedDatabase(sql, seed));
  // The app gets a new connection, whose page cache is as cold as after a launch.
  await seedConnection.closeAsync();
  const connection = new ObservedConnection(
    await lockExclusively(await openDatabaseAsync(SCENARIO_FILE_NAME)),
  );
  await scenario.prepareConnection?.(connection);
  return connection;
}

function getScenarioServices(name: string): Partial<Services> {
  const scenario = SCENARIOS[name];
  if (scenario === undefined) {
    throw new Error(`scenario "${name}" is not one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return {
    openConnection: () => openScenarioConnection(scenario),
    preferences: new FakePreferences(),
    ...scenario.createServices?.(),
  };
}

/** The device adapters that work in a browser, and fakes for the rest. */
export function startPreview(): Services {
  followColorScheme();
  ignoreInterruptedPlayback();
  const scenarioName = new URLSearchParams(window.location.search).get('scenario');
  const notificationScheduler = new FakeNotificationScheduler();

  return installProbes({
    clock: createDeviceClock(),
    appState: deviceAppState,
    openConnection: async () => lockExclusively(await openDeviceConnection()),
    preferences: devicePreferences,
    region: deviceRegion,
    sound: createDeviceSound(),
    createId: randomUUID,
    logError: (error) => console.error(error),
    backButton: new FakeBackButton(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    notificationScheduler,
    notificationTaps: notificationScheduler.taps,
    systemSettings: new FakeSystemSettings(),
    TimePicker: FakeTimePicker,
    ...(scenarioName === null ? {} : getScenarioServices(scenarioName)),
  });
}
