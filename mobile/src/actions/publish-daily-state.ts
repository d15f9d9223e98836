import { Mutex } from 'es-toolkit/promise';
import type { AppDependencies } from '../services/services';
import { refreshWidget } from './refresh-widget';
import { scheduleMealNotifications } from './schedule-meal-notifications';

type Dependencies = Pick<
  AppDependencies,
  'database' | 'clock' | 'device' | 'homeWidget' | 'notificationScheduler' | 'crashReporter'
>;

const publishMutex = new Mutex();

/** Rewrites the widget and the meal notifications from the database. Calls run in turn and never reject. */
export async function publishDailyState(dependencies: Dependencies): Promise<void> {
  await publishMutex.acquire();
  for (const publishOutput of [refreshWidget, scheduleMealNotifications]) {
    try {
      await publishOutput(dependencies);
    } catch (error) {
      dependencies.crashReporter.reportError(error);
    }
  }
  publishMutex.release();
}
