import { fromByteArray, toByteArray } from 'base64-js';
import { noop } from 'es-toolkit/function';
import { createWebCryptoCipher } from '../../src/adapters/data/web-crypto-cipher';
import type { BackupCipher } from '../../src/services/backup-cipher';

export interface FakeBackupCipher extends BackupCipher {
  /** Makes later calls never settle, which keeps a progress state on screen. */
  suspendCalls: () => void;
}

/** Encrypts for real, with the WebCrypto of Node or the browser. */
export function createFakeBackupCipher(): FakeBackupCipher {
  const cipher = createWebCryptoCipher<CryptoKey>(globalThis.crypto, { fromByteArray, toByteArray });
  let isSuspended = false;
  return {
    encryptText: (...parameters) => (isSuspended ? new Promise(noop) : cipher.encryptText(...parameters)),
    decryptText: (...parameters) => (isSuspended ? new Promise(noop) : cipher.decryptText(...parameters)),
    suspendCalls() {
      isSuspended = true;
    },
  };
}
