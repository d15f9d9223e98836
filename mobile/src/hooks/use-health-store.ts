import { useTranslation } from 'react-i18next';
import { getSettings } from '../database/settings';
import { listEnabledMetrics, type HealthMetric } from '../domain/health-metrics';
import { useSyncHealth } from './use-health-sync';
import { useReportFailure } from './use-report-failure';
import { useAppDependencies, useServices } from './use-services';

/** Each function resolves to false, after telling the user, if the system's screen did not open. */
interface HealthStoreActions {
  /** Shows the system's permission dialog, by default for every enabled metric, and then syncs. */
  requestAccess: (metrics?: readonly HealthMetric[]) => Promise<boolean>;
  openSystemApp: () => Promise<boolean>;
}

/** Returns "Apple Health" or "Health Connect" in the user's language. */
export function useHealthStoreName(): string {
  const { t } = useTranslation();
  return t(`health.stores.${useServices().healthStore.getPlatform()}`);
}

export function useHealthStoreActions(): HealthStoreActions {
  const { t } = useTranslation();
  const { database, healthStore } = useAppDependencies();
  const store = useHealthStoreName();
  const reportFailure = useReportFailure();
  const syncHealth = useSyncHealth();

  function handleFailure(error: unknown): false {
    reportFailure(error, t('health.requestFailed', { store }));
    return false;
  }

  return {
    requestAccess: (metrics = listEnabledMetrics(getSettings(database))) =>
      healthStore.requestPermissions(metrics).then(() => syncHealth(), handleFailure),
    openSystemApp: () => healthStore.openSystemApp().then(() => true, handleFailure),
  };
}
