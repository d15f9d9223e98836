import ExternalLink from 'lucide-react-native/icons/external-link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthStatusCard } from '../../components/health-status-card';
import { StackScreen } from '../../components/stack-screen';
import { useHealthSyncStates } from '../../hooks/use-health-access';
import { useHealthConnection } from '../../hooks/use-health-connection';
import { useHealthStoreActions, useHealthStoreName } from '../../hooks/use-health-store';
import { useServices } from '../../hooks/use-services';
import { Footnote, ListGroup, ListRow } from '../../ui/list';
import { HealthFallbackList } from './health-fallback-list';
import { HealthMetricList } from './health-metric-list';

function PermissionRows(): ReactElement {
  const { t } = useTranslation();
  const platform = useServices().healthStore.getPlatform();
  const store = useHealthStoreName();
  const { requestAccess, openSystemApp } = useHealthStoreActions();
  const syncStates = useHealthSyncStates();
  const missingMetrics = syncStates
    .filter(({ status }) => status === 'denied' || status === 'notRequested')
    .map(({ metric }) => metric);
  // With every metric missing, the status card already offers the same request.
  const isPartlyAllowed = missingMetrics.length > 0 && missingMetrics.length < syncStates.length;

  return (
    <ListGroup>
      {isPartlyAllowed && (
        <ListRow
          hasChevron
          iconStyle={{ icon: LockOpen, color: 'primary' }}
          title={t('health.permissions.requestMissing')}
          subtitle={missingMetrics.map((metric) => t(`health.metrics.${metric}`)).join(t('common.separator'))}
          onPress={() => requestAccess(missingMetrics)}
        />
      )}
      <ListRow
        hasChevron
        iconStyle={{ icon: ExternalLink, color: 'salt' }}
        title={t('health.permissions.open', { store })}
        subtitle={t(`health.permissions.paths.${platform}`)}
        onPress={openSystemApp}
      />
    </ListGroup>
  );
}

export function HealthScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useHealthStoreName();
  const { status } = useHealthConnection();
  const isAvailable = status !== 'unsupported' && status !== 'updateRequired';
  return (
    <StackScreen title={t('settings.rows.health')}>
      <HealthStatusCard status={status} />
      {isAvailable ? (
        <>
          <PermissionRows />
          <HealthMetricList />
          <Footnote>{t('health.readOnlyNote', { store })}</Footnote>
        </>
      ) : (
        <HealthFallbackList />
      )}
    </StackScreen>
  );
}
