import type * as Notifications from 'expo-notifications';
import { createExpoNotificationScheduler } from './expo-notification-scheduler';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const notifications = jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');
const scheduler = createExpoNotificationScheduler();

function buildResponse(slot: string) {
  return { notification: { request: { identifier: `2027-01-14-${slot}`, content: { data: { slot } } } } };
}

function emitResponse(slot: string) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(slot));
}

beforeEach(() => jest.resetAllMocks());

it.each([
  ['granted', { granted: true, canAskAgain: true }, true],
  ['inexact', { granted: true, canAskAgain: true }, false],
  ['requestable', { granted: false, canAskAgain: true }, false],
  ['denied', { granted: false, canAskAgain: false }, true],
])('reports the permission %s', async (expectedPermission, response, hasExactAlarms) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);
  notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: hasExactAlarms });

  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

it.each([
  [true, 1],
  [false, 0],
])('with notifications granted %s asks for exact alarms %d times', async (granted, expectedCount) => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  await scheduler.requestPermission();

  expect(notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

it('schedules a date trigger that carries the slot', async () => {
  await scheduler.scheduleNotification({
    id: 'id-1',
    slot: 'lunch',
    triggerAt: 1000,
    title: 'Title',
    body: 'Body',
  });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { slot: 'lunch' } },
    trigger: { type: 'date', date: 1000, channelId: 'meal-reminders' },
  });
});

it('reports the launching tap once when it also arrives as an event', () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue(buildResponse('lunch'));
  scheduler.subscribeToTaps(listener);

  emitResponse('lunch');
  emitResponse('dinner');

  expect(listener.mock.calls).toEqual([['lunch'], ['dinner']]);
});

it('ignores a tap without a known slot', () => {
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);

  emitResponse('brunch');

  expect(listener).not.toHaveBeenCalled();
});
