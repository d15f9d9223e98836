import type { CipherParameters, EncryptedText } from '../domain/backup-file';

/** AES-256-GCM with a key from PBKDF2-SHA256. Text is encoded as UTF-8. */
export interface BackupCipher {
  /** Uses a new random salt and IV. */
  encryptText: (plaintext: string, parameters: CipherParameters) => Promise<EncryptedText>;
  /** Resolves to null if authentication fails: the password is wrong or the data was changed. */
  decryptText: (encrypted: EncryptedText, parameters: CipherParameters) => Promise<string | null>;
}
