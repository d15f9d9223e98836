import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthMetricSwitches } from '../../components/health-metric-switches';
import { METRIC_STYLES } from '../../components/icon-styles';
import { CORE_HEALTH_METRICS, type HealthMetric } from '../../domain/health-metrics';
import { useHealthAccess, useHealthSyncStates } from '../../hooks/use-health-access';
import { useHealthStoreActions } from '../../hooks/use-health-store';
import { Icon } from '../../ui/icon';
import { ListGroup, ListRow, SectionHeader } from '../../ui/list';

export function HealthMetricList(): ReactElement {
  const { t } = useTranslation();
  const { getMetricState, getDenialText } = useHealthAccess();
  const syncStates = useHealthSyncStates();
  const { requestAccess } = useHealthStoreActions();

  function hasRecords(metric: HealthMetric): boolean {
    const syncState = syncStates.find((candidate) => candidate.metric === metric);
    return syncState?.status === 'synced' && syncState.recordKeys.length > 0;
  }

  function describeState(metric: HealthMetric): string {
    const state = getMetricState(metric);
    if (state === 'switchedOff') return t('common.off');
    if (state === 'pending') return t('health.syncing');
    if (state === 'failed') return t('health.metricStates.failed');
    return (
      getDenialText(metric) ?? t(`health.metricStates.${hasRecords(metric) ? 'synced' : 'noRecentData'}`)
    );
  }

  return (
    <>
      <SectionHeader title={t('health.sections.core')} />
      <ListGroup>
        {CORE_HEALTH_METRICS.map((metric) => (
          <ListRow
            key={metric}
            iconStyle={METRIC_STYLES[metric]}
            title={t(`health.metrics.${metric}`)}
            subtitle={describeState(metric)}
            control={hasRecords(metric) && <Icon icon={Check} color="primary" />}
          />
        ))}
      </ListGroup>
      <HealthMetricSwitches describeState={describeState} onEnable={(metric) => requestAccess([metric])} />
    </>
  );
}
