import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { publishDailyState } from '../actions/publish-daily-state';
import type { Database } from '../database/database';
import type { NotificationPermission } from '../services/notification-scheduler';
import { useForegroundQuery } from './use-foreground-query';
import { useReportFailure } from './use-report-failure';
import { useAppDependencies, useServices } from './use-services';

const QUERY_KEY = ['notificationPermission'];

export function useNotificationPermission(): NotificationPermission | undefined {
  return useForegroundQuery(QUERY_KEY, useServices().notificationScheduler.getPermission);
}

/** Like `useRequestNotificationPermission`, for a caller that renders before the database is open. */
export function useRequestNotificationPermissionWithDatabase(): (database: Database) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const reportFailure = useReportFailure();

  return async (database) => {
    try {
      await services.notificationScheduler.setChannelName(t('reminders.title'));
      await services.notificationScheduler.requestPermission();
    } catch (error) {
      reportFailure(error, t('reminders.requestFailed'));
    }
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    await publishDailyState({ ...services, database });
  };
}

/** Returns a function that shows the system's dialogs and schedules what they allow. It never rejects. */
export function useRequestNotificationPermission(): () => Promise<void> {
  const { database } = useAppDependencies();
  const requestPermission = useRequestNotificationPermissionWithDatabase();
  return () => requestPermission(database);
}
