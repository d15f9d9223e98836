import { useIsMutating, useMutation } from '@tanstack/react-query';
import { syncHealthData } from '../actions/sync-health-data';
import { useLocalWrite } from './use-local-write';

const SYNC_KEY = 'healthSync';

/** Returns a stable function that syncs after any sync in progress. It never rejects. */
export function useSyncHealth(): () => Promise<boolean> {
  const runWrite = useLocalWrite();
  const { mutateAsync } = useMutation({
    mutationKey: [SYNC_KEY],
    scope: { id: SYNC_KEY },
    mutationFn: () => runWrite(syncHealthData),
  });
  return mutateAsync;
}

export function useIsSyncingHealth(): boolean {
  return useIsMutating({ mutationKey: [SYNC_KEY] }) > 0;
}
