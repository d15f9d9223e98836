import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listHealthSyncStates } from '../database/health-sync-states';
import {
  listEnabledMetrics,
  type HealthMetric,
  type HealthMetricState,
  type HealthSyncState,
} from '../domain/health-metrics';
import { useLocalQuery } from './use-local-query';
import { useSettings } from './use-settings';

interface HealthAccess {
  getMetricState: (metric: HealthMetric) => HealthMetricState;
  /**
   * Returns why `metric` cannot be read, or null if it can: "Not allowed", "Not allowed, or no data
   * in Health" where iOS hides which, or "Not available" without a usable health store.
   */
  getDenialText: (metric: HealthMetric) => string | null;
  /** Opens the app's health settings, which offer the remedy for each state. */
  openHealthSettings: () => void;
}

/** Returns the state of each enabled metric that a sync has tried to read. */
export function useHealthSyncStates(): HealthSyncState[] {
  const states = useLocalQuery(['healthSyncStates'], listHealthSyncStates);
  return listEnabledMetrics(useSettings()).flatMap((metric) =>
    states.filter((state) => state.metric === metric),
  );
}

export function useHealthAccess(): HealthAccess {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enabledMetrics = listEnabledMetrics(useSettings());
  const syncStates = useHealthSyncStates();

  function getMetricState(metric: HealthMetric): HealthMetricState {
    if (!enabledMetrics.includes(metric)) return 'switchedOff';
    return syncStates.find((state) => state.metric === metric)?.status ?? 'pending';
  }

  function getDenialText(metric: HealthMetric): string | null {
    switch (getMetricState(metric)) {
      case 'switchedOff':
      case 'notRequested':
      case 'denied':
        return t('common.notAllowed');
      case 'deniedOrEmpty':
        return t('health.deniedOrEmpty');
      case 'unsupported':
      case 'updateRequired':
        return t('health.notAvailable');
      case 'pending':
      case 'synced':
      case 'failed':
        return null;
    }
  }

  return { getMetricState, getDenialText, openHealthSettings: () => navigation.navigate('Health') };
}
