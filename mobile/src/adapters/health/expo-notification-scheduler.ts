import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { MAIN_MEAL_SLOTS, type MainMealSlot } from '../../domain/meal-slots';
import type {
  MealNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../../services/notification-scheduler';

const CHANNEL_ID = 'meal-reminders';

async function setChannelName(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'requestable' : 'denied';
  return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

async function requestPermission(): Promise<void> {
  const { granted } = await Notifications.requestPermissionsAsync();
  // Resolves at once on iOS, and on Android if exact alarms are already allowed.
  if (granted) await Notifications.requestExactAlarmPermissionsAsync();
}

async function scheduleNotification({ id, slot, triggerAt, title, body }: MealNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { slot } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (slot: MainMealSlot) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const slot = MAIN_MEAL_SLOTS.find((candidate) => candidate === notification.request.content.data?.slot);
    if (slot) listener(slot);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    // The tap that launched the app can also arrive as an event.
    const isLaunchResponse =
      response.notification.request.identifier === launchResponse?.notification.request.identifier;
    if (!isLaunchResponse) handleResponse(response);
  });
  return () => subscription.remove();
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  return {
    setChannelName,
    getPermission,
    requestPermission,
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
    dismissDeliveredNotifications: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
