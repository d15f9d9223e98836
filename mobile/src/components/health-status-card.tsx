import Download from 'lucide-react-native/icons/download';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthConnectionStatus } from '../domain/health-connection';
import { useHealthConnection } from '../hooks/use-health-connection';
import { useHealthStoreActions, useHealthStoreName } from '../hooks/use-health-store';
import { useSyncHealth } from '../hooks/use-health-sync';
import { Button } from '../ui/button';
import type { IconStyle } from '../ui/icon';
import { StateCard } from '../ui/state-card';

const STATUS_STYLES: Record<HealthConnectionStatus, IconStyle> = {
  pending: { icon: RefreshCw, color: 'expenditure' },
  connected: { icon: HeartPulse, color: 'expenditure' },
  notConnected: { icon: HeartPulse, color: 'salt' },
  noData: { icon: HeartPulse, color: 'salt' },
  failed: { icon: RefreshCwOff, color: 'danger' },
  updateRequired: { icon: Download, color: 'water' },
  unsupported: { icon: HeartOff, color: 'salt' },
};

/** Explains `status` and offers its next step. */
export function HealthStatusCard({ status }: { status: HealthConnectionStatus }): ReactElement {
  const { t } = useTranslation();
  const store = useHealthStoreName();
  const { isSyncing, syncText } = useHealthConnection();
  const { requestAccess, openSystemApp } = useHealthStoreActions();
  const syncHealth = useSyncHealth();
  const actions = {
    connected: syncHealth,
    failed: syncHealth,
    notConnected: requestAccess,
    noData: openSystemApp,
    updateRequired: openSystemApp,
  };
  const message = t(`health.connections.${status}.message`, { store });

  return (
    <StateCard
      {...STATUS_STYLES[status]}
      title={t(`health.connections.${status}.title`, { store })}
      message={status === 'connected' ? (syncText ?? message) : message}
    >
      {status !== 'pending' && status !== 'unsupported' && (
        <Button
          isCompact
          tone={status === 'notConnected' ? 'primary' : 'secondary'}
          label={t(`health.connections.${status}.action`)}
          isBusy={isSyncing}
          onPress={() => actions[status]()}
        />
      )}
    </StateCard>
  );
}
