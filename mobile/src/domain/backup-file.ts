import { attempt } from 'es-toolkit/util';
import Joi from 'joi';

/** Every value is base64. */
export interface EncryptedText {
  salt: string;
  iv: string;
  authTag: string;
  ciphertext: string;
}

export interface CipherParameters {
  password: string;
  iterations: number;
  additionalData: string;
}

export interface EncryptedBackup extends EncryptedText {
  iterations: number;
}

export type BackupFileFailure = 'foreign' | 'truncated' | 'newerVersion' | 'unsupportedIterations';

type ParsedBackupFile =
  { status: 'parsed'; backup: EncryptedBackup } | { status: 'failed'; reason: BackupFileFailure };

interface Envelope {
  format: string;
  version: number;
  kdf: { name: string; iterations: number; salt: string };
  cipher: { name: string; iv: string; authTag: string };
  ciphertext: string;
}

export const MAX_BACKUP_FILE_MB = 100;
export const MIN_PASSWORD_LENGTH = 8;
export const KDF_ITERATIONS = 200_000;
export const BYTE_COUNTS = { salt: 16, iv: 12, authTag: 16 };

const FORMAT_NAME = 'calorie-balance-backup';
const FORMAT_VERSION = 1;
const KDF_NAME = 'PBKDF2-SHA256';
const CIPHER_NAME = 'AES-256-GCM';
const MIN_ITERATIONS = 100_000;
const MAX_ITERATIONS = 2_000_000;
const FORMAT_NAME_SEARCH_LENGTH = 200;

function buildBase64Schema(byteCount: number): Joi.StringSchema {
  const digitCount = Math.ceil((byteCount * 4) / 3);
  return Joi.string()
    .base64()
    .pattern(new RegExp(`^[^=]{${digitCount}}=*$`));
}

// Joi's base64 pattern repeats a group, which overflows the stack on megabytes of text.
const ciphertextSchema = Joi.string()
  .pattern(/[^A-Za-z0-9+/=]|=[^=]|===/, { invert: true })
  .custom((text: string, helpers) => (text.length % 4 === 0 ? text : helpers.error('string.base64')));

const headerSchema = Joi.object<Pick<Envelope, 'format' | 'version'>>({
  format: Joi.valid(FORMAT_NAME),
  version: Joi.number().integer().min(1),
}).unknown();

const envelopeSchema = headerSchema.append<Envelope>({
  kdf: Joi.object({
    name: Joi.valid(KDF_NAME),
    iterations: Joi.number().integer().unsafe(),
    salt: buildBase64Schema(BYTE_COUNTS.salt),
  }),
  cipher: Joi.object({
    name: Joi.valid(CIPHER_NAME),
    iv: buildBase64Schema(BYTE_COUNTS.iv),
    authTag: buildBase64Schema(BYTE_COUNTS.authTag),
  }),
  ciphertext: ciphertextSchema,
});

export const STRICT_VALIDATION: Joi.ValidationOptions = { convert: false, presence: 'required' };

export function buildCipherParameters(password: string, iterations: number): CipherParameters {
  return {
    password: password.normalize('NFKC'),
    iterations,
    additionalData: `${FORMAT_NAME}:${FORMAT_VERSION}`,
  };
}

export function formatBackupFile({ iterations, salt, iv, authTag, ciphertext }: EncryptedBackup): string {
  const envelope: Envelope = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    kdf: { name: KDF_NAME, iterations, salt },
    cipher: { name: CIPHER_NAME, iv, authTag },
    ciphertext,
  };
  return JSON.stringify(envelope);
}

/** Checks everything that can be checked without the password. */
export function parseBackupFile(text: string): ParsedBackupFile {
  const [syntaxError, json] = attempt((): unknown => JSON.parse(text.trim()));
  if (syntaxError) {
    const startsAsBackup = text === '' || text.slice(0, FORMAT_NAME_SEARCH_LENGTH).includes(FORMAT_NAME);
    return { status: 'failed', reason: startsAsBackup ? 'truncated' : 'foreign' };
  }

  const header = headerSchema.validate(json, STRICT_VALIDATION);
  if (header.error) return { status: 'failed', reason: 'foreign' };
  if (header.value.version > FORMAT_VERSION) return { status: 'failed', reason: 'newerVersion' };

  const envelope = envelopeSchema.validate(json, STRICT_VALIDATION);
  if (envelope.error) return { status: 'failed', reason: 'truncated' };
  const { kdf, cipher, ciphertext } = envelope.value;
  if (kdf.iterations < MIN_ITERATIONS || kdf.iterations > MAX_ITERATIONS) {
    return { status: 'failed', reason: 'unsupportedIterations' };
  }
  return {
    status: 'parsed',
    backup: {
      iterations: kdf.iterations,
      salt: kdf.salt,
      iv: cipher.iv,
      authTag: cipher.authTag,
      ciphertext,
    },
  };
}
