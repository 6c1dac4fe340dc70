import { deleteReminder, rescheduleReminders, saveReminder } from '@/lib/actions/reminders';
import { saveLanguage } from '@/lib/actions/settings';
import { listReminders } from '@/lib/db/reminders';
import { createRange } from '@/lib/domain/arrays';
import { createReminderFixture } from '@/test/fixtures/entities';
import { createProgramSeed } from '@/test/fixtures/seed';
import { createTestContext } from '@/test/support/device';

const MONDAY_WEDNESDAY = createReminderFixture();

async function setUpReminder(overrides = {}, options = {}) {
  const device = await createTestContext(options);
  await saveReminder(device.context, createReminderFixture(overrides));
  return { ...device, scheduler: device.notificationScheduler };
}

function listTexts(scheduler) {
  return scheduler.scheduled.map((notification) => notification.text);
}

describe('saveReminder', () => {
  it('stores ISO weekdays with their notification ids', async () => {
    const { connection } = await setUpReminder();

    expect(await listReminders(connection)).toMatchObject([
      { weekdays: [1, 3], enabled: true, notificationIds: ['notification-1', 'notification-2'] },
    ]);
  });

  it('replaces the notifications on an edit', async () => {
    const { context, scheduler } = await setUpReminder();

    await saveReminder(context, { ...MONDAY_WEDNESDAY, hour: 19, weekdays: [5] });

    expect(scheduler.scheduled).toMatchObject([{ weekday: 5, hour: 19 }]);
  });

  it('cancels the notifications when the reminder is turned off', async () => {
    const { context, scheduler } = await setUpReminder();

    await saveReminder(context, { ...MONDAY_WEDNESDAY, enabled: false });

    expect(scheduler.scheduled).toEqual([]);
  });

  it('requests permission only for the first reminder that is turned on', async () => {
    const { context, scheduler } = await setUpReminder();

    await saveReminder(context, createReminderFixture({ id: 'second' }));

    expect(scheduler.calls.filter((call) => call === 'requestPermission')).toHaveLength(1);
  });

  it('leaves the reminder off and nothing scheduled when the third of five calls throws', async () => {
    const { context, connection, notificationScheduler } = await createTestContext();
    notificationScheduler.failSchedulingCall(3);

    const outcome = await saveReminder(
      context,
      createReminderFixture({ weekdays: [1, 2, 3, 4, 5] }),
    );

    expect(outcome).toBe('schedulingFailed');
    expect(notificationScheduler.scheduled).toEqual([]);
    expect(await listReminders(connection)).toMatchObject([
      { enabled: false, notificationIds: [] },
    ]);
  });

  it('keeps the old notifications when the write fails', async () => {
    const { context, connection, scheduler } = await setUpReminder();
    connection.failStatements(/INTO reminders/);

    await expect(saveReminder(context, { ...MONDAY_WEDNESDAY, hour: 19 })).rejects.toThrow(
      'injected failure',
    );
    expect(scheduler.scheduled).toMatchObject([{ hour: 7 }, { hour: 7 }]);
  });

  it('refuses a tenth reminder', async () => {
    const reminders = createRange(9).map((index) =>
      createReminderFixture({ id: `reminder-${index}` }),
    );
    const { context } = await createTestContext({ seed: { reminders } });

    await expect(saveReminder(context, MONDAY_WEDNESDAY)).rejects.toThrow('maximum of 9');
  });
});

it('cancels the notifications of a deleted reminder', async () => {
  const { context, scheduler } = await setUpReminder();

  await deleteReminder(context, 'reminder');

  expect(scheduler.scheduled).toEqual([]);
});

describe('notification text, on Monday at 18:00', () => {
  const fiveDays = { seed: createProgramSeed({ firstDate: '2027-02-25', dayCount: 5 }) };
  const STREAK_5 = 'Time for your plank – keep your 5-day streak';

  it('has the streak on Tuesday and none on Wednesday', async () => {
    const { scheduler } = await setUpReminder({ weekdays: [2, 3] }, fiveDays);

    expect(listTexts(scheduler)).toEqual([STREAK_5, 'Time for your plank']);
  });

  it.each([
    [18, 1, STREAK_5],
    [18, 0, 'Time for your plank'],
  ])('treats Monday %i:%i as today only if it is still to come', async (hour, minute, expected) => {
    const { scheduler } = await setUpReminder({ weekdays: [1], hour, minute }, fiveDays);

    expect(listTexts(scheduler)).toEqual([expected]);
  });

  it('keeps the streak over a rest date', async () => {
    const seed = createProgramSeed({ firstDate: '2027-02-24', dayCount: 6 });

    const { scheduler } = await setUpReminder({ weekdays: [3] }, { seed });

    expect(listTexts(scheduler)).toEqual(['Time for your plank – keep your 6-day streak']);
  });

  it('follows the language', async () => {
    const { context, scheduler } = await setUpReminder({ weekdays: [2] }, fiveDays);

    await saveLanguage(context, 'sr');
    await rescheduleReminders(context);

    expect(listTexts(scheduler)).toEqual(['Vreme je za plank – sačuvaj svoj niz od 5 dana']);
  });
});

describe('rescheduleReminders', () => {
  it('leaves no duplicate when calls overlap', async () => {
    const { context, scheduler } = await setUpReminder();

    await Promise.all([
      rescheduleReminders(context),
      saveReminder(context, MONDAY_WEDNESDAY),
      rescheduleReminders(context),
    ]);

    expect(scheduler.scheduled).toMatchObject([{ weekday: 1 }, { weekday: 3 }]);
  });

  it('leaves the reminder on after a failure, so the next call schedules it', async () => {
    const { context, scheduler } = await setUpReminder();
    scheduler.failSchedulingCall(2);
    await rescheduleReminders(context);

    await rescheduleReminders(context);

    expect(scheduler.scheduled).toMatchObject([{ weekday: 1 }, { weekday: 3 }]);
  });

  it('never requests permission', async () => {
    const { context, notificationScheduler } = await createTestContext({
      seed: { reminders: [MONDAY_WEDNESDAY] },
    });

    await rescheduleReminders(context);

    expect(notificationScheduler.calls).toEqual(['getPermission']);
  });
});
