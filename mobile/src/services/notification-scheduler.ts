import type { MainMealSlot } from '../domain/meal-slots';

/**
 * `inexact`: Android shows notifications but may delay them, because exact alarms are not allowed.
 * `requestable`: the system will still show its dialog. `denied`: only the system settings can change it.
 */
export type NotificationPermission = 'granted' | 'inexact' | 'requestable' | 'denied';

export interface MealNotification {
  id: string;
  slot: MainMealSlot;
  /** Epoch milliseconds. Must be in the future. */
  triggerAt: number;
  title: string;
  body: string;
}

export interface NotificationScheduler {
  /** Creates or renames the Android channel. It must exist before a request or a notification. */
  setChannelName: (name: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** Asks for notifications and then, on Android, for exact alarms. */
  requestPermission: () => Promise<void>;
  /** Replaces the pending notification that has the same ID. */
  scheduleNotification: (notification: MealNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  dismissDeliveredNotifications: () => Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (slot: MainMealSlot) => void) => () => void;
}
