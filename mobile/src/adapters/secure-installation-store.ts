import * as SecureStore from 'expo-secure-store';
import type { InstallationStore } from '../services/installation-store';

const TOKEN_ITEM_NAME = 'installation-token';
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createSecureInstallationStore(): InstallationStore {
  return {
    readToken: () => SecureStore.getItemAsync(TOKEN_ITEM_NAME, STORE_OPTIONS),
    writeToken: (token) => SecureStore.setItemAsync(TOKEN_ITEM_NAME, token, STORE_OPTIONS),
  };
}
