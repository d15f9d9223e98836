import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { buildMealEntry, NOW } from '../../dev/seeds/builders';
import { buildBackupDependencies } from '../../test/backup-dependencies';
import { createTestDatabase } from '../../test/test-database';
import { createBackup } from './create-backup';

/** Follows docs/file-formats.md, without any of the app's code. */
function decryptWithNode({ kdf, cipher, ciphertext }, password: string) {
  const key = pbkdf2Sync(password, Buffer.from(kdf.salt, 'base64'), kdf.iterations, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(cipher.iv, 'base64'))
    .setAAD(Buffer.from('calorie-balance-backup:1'))
    .setAuthTag(Buffer.from(cipher.authTag, 'base64'));
  return JSON.parse(decipher.update(ciphertext, 'base64', 'utf8') + decipher.final('utf8'));
}

async function createEnvelope(password = 'password') {
  const database = await createTestDatabase({ meals: [buildMealEntry({ name: '牛丼' })] });
  return JSON.parse(await createBackup(buildBackupDependencies(database, 'token-1'), password));
}

it('writes the version 1 envelope', async () => {
  expect(await createEnvelope()).toEqual({
    format: 'calorie-balance-backup',
    version: 1,
    kdf: { name: 'PBKDF2-SHA256', iterations: 200_000, salt: expect.stringMatching(/^.{22}==$/) },
    cipher: {
      name: 'AES-256-GCM',
      iv: expect.stringMatching(/^.{16}$/),
      authTag: expect.stringMatching(/^.{22}==$/),
    },
    ciphertext: expect.any(String),
  });
});

it('writes a file that another implementation decrypts with the NFKC form of the password', async () => {
  const envelope = await createEnvelope('ﾊﾟｽﾜｰﾄﾞ１２３');

  expect(decryptWithNode(envelope, 'パスワード123')).toMatchObject({
    createdAt: NOW.getTime(),
    installationToken: 'token-1',
    tables: { mealEntries: [{ name: '牛丼', kcal: 650 }] },
  });
});

it('uses a new salt and IV for each file', async () => {
  const [first, second] = [await createEnvelope(), await createEnvelope()];

  expect(new Set([first.kdf.salt, first.cipher.iv, second.kdf.salt, second.cipher.iv]).size).toBe(4);
});
