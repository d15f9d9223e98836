import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../services/network';

export function createExpoNetwork(): Network {
  const listeners = new Set<() => void>();
  // An unknown state counts as online: a request then fails with its own message.
  let isConnected = true;

  function updateState(state: NetworkState): void {
    isConnected = state.isConnected !== false;
    listeners.forEach((listener) => listener());
  }

  addNetworkStateListener(updateState);
  getNetworkStateAsync().then(updateState, () => updateState({}));

  return {
    isOnline: () => isConnected,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
