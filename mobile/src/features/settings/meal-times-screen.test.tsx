import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { pressButton, setSwitch } from '../../../test/user-actions';
import type { NotificationPermission } from '../../services/notification-scheduler';

async function openMealTimes(permission: NotificationPermission, areRemindersEnabled = true) {
  const app = await renderApp({
    records: { settings: { areRemindersEnabled } },
    setUp: ({ services }) => services.notificationScheduler.setPermission(permission),
  });
  await pressButton('Settings');
  await pressButton(/^Meal times and reminders/);
  return app;
}

it('requests permission and schedules when reminders are switched on', async () => {
  const { services } = await openMealTimes('requestable', false);

  await setSwitch('Meal reminders', true);

  await waitFor(() => expect(services.notificationScheduler.listPendingNotifications()).toHaveLength(42));
});

it('links to the system settings after a denial', async () => {
  const { services } = await openMealTimes('denied');

  await pressButton('Open Settings');

  expect(services.device.openedUrls).toEqual(['app-settings:']);
});

it('schedules once notifications are allowed in the system settings', async () => {
  const { services } = await openMealTimes('denied');
  await screen.findByText('Notifications are turned off');
  services.notificationScheduler.setPermission('granted');

  await act(async () => services.device.enterForeground());

  await waitFor(() => expect(screen.queryByText('Notifications are turned off')).toBeNull());
  expect(services.notificationScheduler.listPendingNotifications()).toHaveLength(42);
});

it('drops the warning about late reminders once exact alarms are allowed', async () => {
  await openMealTimes('inexact');

  await pressButton('Allow on-time reminders');

  await waitFor(() => expect(screen.queryByText('Reminders may arrive late')).toBeNull());
});
