import { isEqual } from 'es-toolkit/predicate';
import { getDailySummary } from '../database/daily-summaries';
import { listLoggedSlots } from '../database/meal-entries';
import { findProfile } from '../database/profile';
import { getSettings } from '../database/settings';
import { calculateRemainingKcal } from '../domain/daily-guide';
import { getLocalDate } from '../domain/local-date';
import { listMealReminders, type MealReminder } from '../domain/meal-reminders';
import type { Language } from '../domain/settings';
import type {
  MealNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../services/notification-scheduler';
import type { AppDependencies } from '../services/services';
import { getLocalization, type Localization } from './localization';

type Dependencies = Pick<AppDependencies, 'database' | 'clock' | 'device' | 'notificationScheduler'>;

interface Schedule {
  language: Language;
  permission: NotificationPermission;
  remindersById: Map<string, MealReminder>;
}

// Kept in memory, so that every launch schedules afresh: Android drops a force-stopped app's alarms.
const currentSchedules = new WeakMap<NotificationScheduler, Schedule>();

function getNotificationId({ localDate, slot }: MealReminder): string {
  return `${localDate}-${slot}`;
}

function buildNotification(
  reminder: MealReminder,
  { t, formatNumber, formatTime }: Localization,
): MealNotification {
  const { slot, triggerAt, mealMinuteOfDay, budgetKcal, excessKcal } = reminder;
  return {
    id: getNotificationId(reminder),
    slot,
    triggerAt,
    title: t('reminders.notification.title', {
      meal: t(`common.slots.${slot}`),
      time: formatTime(mealMinuteOfDay),
    }),
    body:
      excessKcal > 0
        ? t('reminders.notification.overGoal', { kcal: formatNumber(excessKcal) })
        : t(`reminders.notification.budgets.${slot}`, { kcal: formatNumber(budgetKcal) }),
  };
}

function listUpcomingReminders({ database, clock }: Dependencies): MealReminder[] {
  const { areRemindersEnabled, mealTimes } = getSettings(database);
  if (!areRemindersEnabled || findProfile(database) === null) return [];
  const now = clock.getNow();
  const summary = getDailySummary(database, getLocalDate(now), now);
  const todayProgress = {
    remainingKcal: calculateRemainingKcal(summary),
    loggedSlots: listLoggedSlots(database, summary.localDate),
  };
  return listMealReminders({ now, mealTimes, intakeGoalKcal: summary.goals.intakeKcal, todayProgress });
}

/** Schedules the reminders that changed and cancels those that no longer apply. Calls must not overlap. */
export async function scheduleMealNotifications(dependencies: Dependencies): Promise<void> {
  const { notificationScheduler: scheduler } = dependencies;
  const permission = await scheduler.getPermission();
  const localization = getLocalization(dependencies);
  const { language } = localization;

  const previous = currentSchedules.get(scheduler);
  const canReuse = previous?.language === language && previous.permission === permission;
  const previousReminders = canReuse ? previous.remindersById : new Map<string, MealReminder>();
  // If a call below fails, the next run finds no schedule and starts over.
  currentSchedules.delete(scheduler);
  if (!canReuse) {
    await scheduler.cancelAllNotifications();
    await scheduler.setChannelName(localization.t('reminders.title'));
  }

  const isAllowed = permission === 'granted' || permission === 'inexact';
  const reminders = isAllowed ? listUpcomingReminders(dependencies) : [];
  const remindersById = new Map(reminders.map((reminder) => [getNotificationId(reminder), reminder]));
  for (const [id, reminder] of remindersById) {
    if (isEqual(reminder, previousReminders.get(id))) continue;
    await scheduler.scheduleNotification(buildNotification(reminder, localization));
  }
  for (const id of previousReminders.keys()) {
    if (!remindersById.has(id)) await scheduler.cancelNotification(id);
  }
  currentSchedules.set(scheduler, { language, permission, remindersById });
  // After "Delete all data", a delivered reminder would still show the deleted kcal.
  if (findProfile(dependencies.database) === null) await scheduler.dismissDeliveredNotifications();
}
