import * as Notifications from 'expo-notifications';

import {
  createDeviceNotificationScheduler,
  deviceNotificationTaps,
} from '@/lib/device/notifications';

jest.mock('expo-notifications', () => ({
  // Only the enums: the package's index loads native modules.
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
  scheduleNotificationAsync: jest.fn(async () => 'library-id'),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function createScheduler() {
  jest.clearAllMocks();
  return createDeviceNotificationScheduler(() => 'Podsetnici');
}

it.each([
  [1, 2],
  [3, 4],
  [7, 1],
])('passes ISO weekday %i as weekday %i of a weekly trigger', async (isoWeekday, weekday) => {
  await createScheduler().scheduleWeekly(isoWeekday, 7, 30, 'Text');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Plankline', body: 'Text', sound: true },
    trigger: { type: 'weekly', channelId: 'reminders', weekday, hour: 7, minute: 30 },
  });
});

it("returns the library's id", async () => {
  expect(await createScheduler().scheduleWeekly(1, 7, 0, 'Text')).toBe('library-id');
});

it('creates the named channel before it requests permission', async () => {
  await createScheduler().requestPermission();

  const { setNotificationChannelAsync: setChannel, requestPermissionsAsync: request } =
    Notifications;
  expect(setChannel).toHaveBeenCalledWith(
    'reminders',
    expect.objectContaining({ name: 'Podsetnici' }),
  );
  expect(setChannel.mock.invocationCallOrder[0]).toBeLessThan(request.mock.invocationCallOrder[0]);
});

it.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (status) => {
  const scheduler = createScheduler();
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });

  expect(await scheduler.getPermission()).toBe(status);
});

it('shows a notification that fires in the foreground', async () => {
  createScheduler();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('cancels each id', async () => {
  await createScheduler().cancel(['first', 'second']);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ['first'],
    ['second'],
  ]);
});

it('cancels all', async () => {
  await createScheduler().cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('forwards a tap', () => {
  const listener = jest.fn();
  deviceNotificationTaps.subscribe(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({});

  expect(listener).toHaveBeenCalledTimes(1);
});
