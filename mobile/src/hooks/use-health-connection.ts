import { useTranslation } from 'react-i18next';
import { buildEntryTime } from '../domain/entry-time';
import { summarizeConnection, type HealthConnection } from '../domain/health-connection';
import { useHealthSyncStates } from './use-health-access';
import { useIsSyncingHealth } from './use-health-sync';
import { useRelativeDates } from './use-relative-dates';

interface HealthConnectionState extends HealthConnection {
  isSyncing: boolean;
  /** "Syncing…" or the time of the last sync. Null if there has been none. */
  syncText: string | null;
}

export function useHealthConnection(): HealthConnectionState {
  const { t } = useTranslation();
  const { formatRelativeTime } = useRelativeDates();
  const { status, lastSyncedAt } = summarizeConnection(useHealthSyncStates());
  const isSyncing = useIsSyncingHealth();
  const lastSyncText =
    lastSyncedAt === null
      ? null
      : t('health.lastSync', { time: formatRelativeTime(buildEntryTime(new Date(lastSyncedAt))) });
  return { status, lastSyncedAt, isSyncing, syncText: isSyncing ? t('health.syncing') : lastSyncText };
}
