import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/layout/app-providers';
import { FakeTimePicker } from '@/test/fakes/time-picker';

import { createTestDevice, type DeviceOptions, restartClock } from './device';

const FLUSH_ROUND_COUNT = 4;

/** Lets pending queries and renders finish without advancing the time. */
async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceClock(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Runs action, such as an event of a fake, and waits for its updates. */
export async function dispatchEvent(action) {
  await act(async () => void action());
  await flushUpdates();
}

/** Renders the real routes on device. */
export async function launchApp(device, url = '/') {
  const services = { ...device, TimePicker: FakeTimePicker };
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await flushUpdates();
}

export async function renderApp({ url, ...options }: DeviceOptions & { url?: string } = {}) {
  const device = await createTestDevice(options);
  await launchApp(device, url);
  return device;
}

/** Ends the process without warning and launches again after downtimeMs. */
export async function relaunchApp(device, { downtimeMs = 0, url = '/' } = {}) {
  screen.unmount();
  device.clock = restartClock(device.clock, downtimeMs);
  await launchApp(device, url);
}

/** Leaves the foreground for durationMs, during which no timeout fires. */
export async function backgroundApp(device, durationMs) {
  await dispatchEvent(() => device.appState.emit('background'));
  device.clock.shift({ monotonicMs: durationMs, wallMs: durationMs });
  await dispatchEvent(() => device.appState.emit('foreground'));
}

/** The last match, which is the one in a dialog when there is one. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export async function pressControl(name, role = 'button') {
  await dispatchEvent(() => fireEvent.press(getControl(name, role)));
}

export async function enterText(label, text) {
  await dispatchEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Holds a classic plank for holdMs after the default prep, and stops. Starts on Home. */
export async function runClassicHold(holdMs) {
  await pressControl(/^Classic plank/);
  await advanceClock(5000 + holdMs);
  await pressControl('Stop');
}

// The router's Reanimated mock lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

afterEach(() => {
  jest.clearAllTimers();
});
