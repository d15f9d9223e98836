import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const KEY_ITEM_NAME = 'database-key';
const KEY_BYTE_COUNT = 32;
const KEY_PATTERN = /^[0-9a-f]{64}$/;

// Background tasks open the database while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Returns the key as 64 hex digits, or null. SQLCipher would accept a malformed key without an error. */
export async function readDatabaseKey(): Promise<string | null> {
  const key = await SecureStore.getItemAsync(KEY_ITEM_NAME, STORE_OPTIONS);
  return key !== null && KEY_PATTERN.test(key) ? key : null;
}

export async function createDatabaseKey(): Promise<string> {
  const bytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await SecureStore.setItemAsync(KEY_ITEM_NAME, key, STORE_OPTIONS);
  return key;
}
