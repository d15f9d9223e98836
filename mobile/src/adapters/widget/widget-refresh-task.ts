import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-widget';
const MIN_INTERVAL_MINUTES = 30;

/** Call it while the entry module loads: the system runs the task without mounting any component. */
export async function registerWidgetRefreshTask(refreshWidget: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    refreshWidget().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
