import { sortBy } from 'es-toolkit/array';
import { asyncNoop } from 'es-toolkit/function';
import type { MainMealSlot } from '../../src/domain/meal-slots';
import type { Clock } from '../../src/services/clock';
import type {
  MealNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../../src/services/notification-scheduler';

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** `answer` is the permission after the next request. */
  setPermission: (permission: NotificationPermission, answer?: NotificationPermission) => void;
  listPendingNotifications: () => MealNotification[];
  /** The notifications whose time the clock has reached. */
  deliveredNotifications: MealNotification[];
  /** Without a subscriber, acts as the tap that launches the app. */
  tapNotification: (slot: MainMealSlot) => void;
}

const IOS_MAX_PENDING_COUNT = 64;

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const pendingById = new Map<string, MealNotification>();
  const deliveredNotifications: MealNotification[] = [];
  let permission: NotificationPermission = 'granted';
  let requestAnswer: NotificationPermission = 'granted';
  let tapListener: ((slot: MainMealSlot) => void) | null = null;
  let launchSlot: MainMealSlot | null = null;

  const listPendingNotifications = (): MealNotification[] => sortBy([...pendingById.values()], ['triggerAt']);
  const isDue = ({ triggerAt }: MealNotification): boolean => triggerAt <= clock.getNow().getTime();

  clock.subscribeToMinutes(() => {
    for (const notification of listPendingNotifications().filter(isDue)) {
      pendingById.delete(notification.id);
      deliveredNotifications.push(notification);
    }
  });

  return {
    setChannelName: asyncNoop,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission !== 'denied') permission = requestAnswer;
    },
    async scheduleNotification(notification) {
      if (isDue(notification))
        throw new RangeError(`triggerAt must be in the future, received ${notification.triggerAt}`);
      if (pendingById.has(notification.id) || pendingById.size < IOS_MAX_PENDING_COUNT)
        pendingById.set(notification.id, notification);
    },
    cancelNotification: async (id) => void pendingById.delete(id),
    cancelAllNotifications: async () => pendingById.clear(),
    dismissDeliveredNotifications: async () => void deliveredNotifications.splice(0),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchSlot) listener(launchSlot);
      launchSlot = null;
      return () => void (tapListener = null);
    },
    setPermission(newPermission, answer = 'granted') {
      permission = newPermission;
      requestAnswer = answer;
    },
    listPendingNotifications,
    deliveredNotifications,
    tapNotification(slot) {
      if (tapListener) tapListener(slot);
      else launchSlot = slot;
    },
  };
}
