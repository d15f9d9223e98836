import type { Network } from '../../src/services/network';
import { createListenerSet } from './listener-set';

export interface FakeNetwork extends Network {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const { addListener, emitEvent } = createListenerSet();
  let isConnected = true;
  return {
    isOnline: () => isConnected,
    subscribeToChanges: addListener,
    setOnline(isOnline) {
      isConnected = isOnline;
      emitEvent();
    },
  };
}
