import { useSyncExternalStore } from 'react';
import { useServices } from './use-services';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribeToChanges, network.isOnline);
}
