import { BYTE_COUNTS, type CipherParameters } from '../../domain/backup-file';
import type { BackupCipher } from '../../services/backup-cipher';

type Bytes = Uint8Array<ArrayBuffer>;

interface GcmAlgorithm {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData: Bytes;
}

/** The part of SubtleCrypto that is used here. Each implementation has its own `Key` type. */
interface Subtle<Key> {
  importKey: (
    format: 'raw',
    data: Bytes,
    algorithm: 'PBKDF2',
    isExtractable: false,
    usages: ['deriveKey'],
  ) => Promise<Key>;
  deriveKey: (
    algorithm: { name: 'PBKDF2'; hash: 'SHA-256'; salt: Bytes; iterations: number },
    baseKey: Key,
    keyAlgorithm: { name: 'AES-GCM'; length: 256 },
    isExtractable: false,
    usages: ['encrypt', 'decrypt'],
  ) => Promise<Key>;
  encrypt: (algorithm: GcmAlgorithm, key: Key, data: Bytes) => Promise<ArrayBuffer>;
  decrypt: (algorithm: GcmAlgorithm, key: Key, data: Bytes) => Promise<ArrayBuffer>;
}

interface WebCrypto<Key> {
  subtle: Subtle<Key>;
  getRandomValues: (bytes: Bytes) => unknown;
}

interface Base64Codec {
  fromByteArray: (bytes: Uint8Array) => string;
  toByteArray: (text: string) => Uint8Array;
}

function encodeUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

function buildGcmAlgorithm(iv: Bytes, { additionalData }: CipherParameters): GcmAlgorithm {
  return { name: 'AES-GCM', iv, additionalData: encodeUtf8(additionalData) };
}

export function createWebCryptoCipher<Key>(crypto: WebCrypto<Key>, base64: Base64Codec): BackupCipher {
  function generateRandomBytes(byteCount: number): Bytes {
    const bytes = new Uint8Array(byteCount);
    crypto.getRandomValues(bytes);
    return bytes;
  }

  async function deriveKey(salt: Bytes, { password, iterations }: CipherParameters): Promise<Key> {
    const baseKey = await crypto.subtle.importKey('raw', encodeUtf8(password), 'PBKDF2', false, [
      'deriveKey',
    ]);
    return crypto.subtle.deriveKey(
      { name: 'PBKDF2', hash: 'SHA-256', salt, iterations },
      baseKey,
      { name: 'AES-GCM', length: 256 },
      false,
      ['encrypt', 'decrypt'],
    );
  }

  // WebCrypto appends the authentication tag to the ciphertext; the backup format keeps them apart.
  return {
    async encryptText(plaintext, parameters) {
      const salt = generateRandomBytes(BYTE_COUNTS.salt);
      const iv = generateRandomBytes(BYTE_COUNTS.iv);
      const key = await deriveKey(salt, parameters);
      const output = new Uint8Array(
        await crypto.subtle.encrypt(buildGcmAlgorithm(iv, parameters), key, encodeUtf8(plaintext)),
      );
      return {
        salt: base64.fromByteArray(salt),
        iv: base64.fromByteArray(iv),
        authTag: base64.fromByteArray(output.subarray(-BYTE_COUNTS.authTag)),
        ciphertext: base64.fromByteArray(output.subarray(0, -BYTE_COUNTS.authTag)),
      };
    },

    async decryptText(encrypted, parameters) {
      const key = await deriveKey(new Uint8Array(base64.toByteArray(encrypted.salt)), parameters);
      const algorithm = buildGcmAlgorithm(new Uint8Array(base64.toByteArray(encrypted.iv)), parameters);
      const ciphertext = base64.toByteArray(encrypted.ciphertext);
      const input = new Uint8Array(ciphertext.length + BYTE_COUNTS.authTag);
      input.set(ciphertext);
      input.set(base64.toByteArray(encrypted.authTag), ciphertext.length);
      const plaintext = await crypto.subtle.decrypt(algorithm, key, input).catch(() => null);
      return plaintext && new TextDecoder().decode(plaintext);
    },
  };
}
