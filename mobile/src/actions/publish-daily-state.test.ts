import { buildMealEntry, TODAY } from '../../dev/seeds/builders';
import { seedRecords } from '../../dev/seeds/seed-records';
import { createHealthTestContext } from '../../test/health-test-context';
import { profiles } from '../database/schema';
import { updateSettings } from '../database/settings';
import { publishDailyState } from './publish-daily-state';

/** The state has been published once at 09:00, with nothing logged and a goal of 2,000 kcal. */
async function createPublishedContext() {
  const context = await createHealthTestContext({}, new Date(`${TODAY}T09:00`));
  await publishDailyState(context);
  return context;
}

it('reschedules only the notifications whose text has changed', async () => {
  const context = await createPublishedContext();
  const scheduleSpy = jest.spyOn(context.notificationScheduler, 'scheduleNotification');
  seedRecords(context.database, { meals: [buildMealEntry({ time: '07:30', slot: 'breakfast', kcal: 500 })] });

  await publishDailyState(context);

  expect(scheduleSpy.mock.calls.map(([{ body }]) => body)).toEqual([
    'You have 750 kcal left for lunch.',
    'You have 1,500 kcal left for dinner.',
  ]);
});

it('cancels the notification of a meal that is logged', async () => {
  const context = await createPublishedContext();
  seedRecords(context.database, { meals: [buildMealEntry({ time: '08:55', slot: 'lunch' })] });

  await publishDailyState(context);

  expect(context.notificationScheduler.listPendingNotifications()[0]).toMatchObject({
    title: 'Dinner at 19:00',
  });
});

it('states the excess once the intake is over the goal', async () => {
  const context = await createHealthTestContext({ meals: [buildMealEntry({ kcal: 2120 })] });

  await publishDailyState(context);

  expect(context.notificationScheduler.listPendingNotifications()[0]).toMatchObject({
    body: 'You’re 120 kcal over today’s goal.',
  });
});

it('rewrites the notifications in a newly chosen language', async () => {
  const context = await createPublishedContext();
  updateSettings(context.database, { language: 'ja' });

  await publishDailyState(context);

  expect(context.notificationScheduler.listPendingNotifications().at(-1)).toMatchObject({
    title: 'もうすぐ朝食（7:30）',
    body: '朝食に使えるのは、あと600 kcalです。',
  });
});

it('reschedules everything once exact alarms are allowed', async () => {
  const context = await createHealthTestContext();
  context.notificationScheduler.setPermission('inexact');
  await publishDailyState(context);
  context.notificationScheduler.setPermission('granted');
  const scheduleSpy = jest.spyOn(context.notificationScheduler, 'scheduleNotification');

  await publishDailyState(context);

  expect(scheduleSpy).toHaveBeenCalledTimes(42);
});

it('schedules each notification once when calls overlap', async () => {
  const context = await createHealthTestContext();
  const scheduleSpy = jest.spyOn(context.notificationScheduler, 'scheduleNotification');

  await Promise.all([publishDailyState(context), publishDailyState(context)]);

  expect(scheduleSpy).toHaveBeenCalledTimes(42);
});

it('cancels every notification when reminders are switched off', async () => {
  const context = await createPublishedContext();
  updateSettings(context.database, { areRemindersEnabled: false });

  await publishDailyState(context);

  expect(context.notificationScheduler.listPendingNotifications()).toEqual([]);
});

it('completes the schedule on the call after a failure', async () => {
  const context = await createHealthTestContext();
  jest
    .spyOn(context.notificationScheduler, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('Simulated failure'));
  await publishDailyState(context);

  await publishDailyState(context);

  expect(context.notificationScheduler.listPendingNotifications()).toHaveLength(42);
});

it('reports a widget failure and still schedules the notifications', async () => {
  const context = await createHealthTestContext();
  jest.spyOn(context.homeWidget, 'setTimeline').mockImplementation(() => {
    throw new Error('Simulated failure');
  });

  await publishDailyState(context);

  expect(context.crashReporter.reportError).toHaveBeenCalledWith(new Error('Simulated failure'));
  expect(context.notificationScheduler.listPendingNotifications()).toHaveLength(42);
});

describe('without a profile', () => {
  it('cancels the scheduled notifications', async () => {
    const context = await createPublishedContext();
    context.database.delete(profiles).run();

    await publishDailyState(context);

    expect(context.notificationScheduler.listPendingNotifications()).toEqual([]);
  });

  it('dismisses the delivered notifications', async () => {
    const context = await createPublishedContext();
    context.clock.setNow(new Date(`${TODAY}T11:30`));
    context.database.delete(profiles).run();

    await publishDailyState(context);

    expect(context.notificationScheduler.deliveredNotifications).toEqual([]);
  });

  it('clears the widget', async () => {
    const context = await createPublishedContext();
    context.database.delete(profiles).run();

    await publishDailyState(context);

    expect(context.homeWidget.getVisibleSnapshot()).toMatchObject({
      balanceText: '–',
      remainingText: '',
      headline: 'Open the app',
    });
  });
});
