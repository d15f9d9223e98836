import { useQuery } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { openMigratedDatabase } from '../actions/open-migrated-database';
import { RenderErrorBoundary } from '../components/render-error-boundary';
import { SettingsProvider } from '../components/settings-provider';
import { getSettings } from '../database/settings';
import { RecoveryScreen } from '../features/backup/recovery-screen';
import { useLocalQuery } from '../hooks/use-local-query';
import { DatabaseContext, useServices } from '../hooks/use-services';

function StoredSettingsProvider({ children }: PropsWithChildren): ReactElement {
  return <SettingsProvider settings={useLocalQuery(['settings'], getSettings)}>{children}</SettingsProvider>;
}

/** Renders `children` with the open database and its settings, or the recovery screen. */
export function DatabaseGate({ children }: PropsWithChildren): ReactElement | null {
  const { databaseFile, device } = useServices();
  const { data: result, refetch } = useQuery({
    queryKey: ['database'],
    queryFn: () => openMigratedDatabase(databaseFile),
    staleTime: Infinity,
    structuralSharing: false,
  });

  useEffect(() => {
    if (result) device.hideSplashScreen();
  }, [result, device]);

  async function reopenDatabase(): Promise<boolean> {
    const { data } = await refetch();
    return data?.status === 'opened';
  }

  if (!result) return null;
  if (result.status === 'failed') return <RecoveryScreen reason={result.reason} onReopen={reopenDatabase} />;
  return (
    <DatabaseContext value={result.database}>
      <StoredSettingsProvider>
        <RenderErrorBoundary>{children}</RenderErrorBoundary>
      </StoredSettingsProvider>
    </DatabaseContext>
  );
}
