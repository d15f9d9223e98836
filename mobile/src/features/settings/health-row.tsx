import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMinuteOfDay } from '../../domain/local-date';
import { useFormatters } from '../../hooks/use-formatters';
import { useHealthConnection } from '../../hooks/use-health-connection';
import { ListRow } from '../../ui/list';

function useStatusText(): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { status, lastSyncedAt, isSyncing } = useHealthConnection();
  if (isSyncing || status === 'pending') return t('health.syncing');
  switch (status) {
    case 'connected':
      return lastSyncedAt === null ? t('common.on') : formatTime(getMinuteOfDay(new Date(lastSyncedAt)));
    case 'notConnected':
      return t('health.connections.notConnected.title');
    case 'noData':
      return t('health.metricStates.noRecentData');
    case 'failed':
      return t('health.metricStates.failed');
    case 'updateRequired':
    case 'unsupported':
      return t('health.notAvailable');
  }
}

export function HealthRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      hasChevron
      iconStyle={{ icon: HeartPulse, color: 'expenditure' }}
      title={t('settings.rows.health')}
      value={useStatusText()}
      onPress={() => navigate('Health')}
    />
  );
}
