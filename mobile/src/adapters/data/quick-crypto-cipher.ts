import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { getRandomValues, subtle } from 'react-native-quick-crypto';
import type { BackupCipher } from '../../services/backup-cipher';
import { createWebCryptoCipher } from './web-crypto-cipher';

/** Runs on OpenSSL, with PBKDF2 off the JavaScript thread. Hermes has no WebCrypto of its own. */
export function createQuickCryptoCipher(): BackupCipher {
  return createWebCryptoCipher({ subtle, getRandomValues }, { fromByteArray, toByteArray });
}
