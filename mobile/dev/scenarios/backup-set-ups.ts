import { sql } from 'drizzle-orm';
import { createBackup } from '../../src/actions/create-backup';
import { eraseAllRows } from '../../src/database/backup-tables';
import type { Database } from '../../src/database/database';
import {
  buildCipherParameters,
  formatBackupFile,
  KDF_ITERATIONS,
  MAX_BACKUP_FILE_MB,
} from '../../src/domain/backup-file';
import { BYTES_PER_MB } from '../../src/domain/file-size';
import { TODAY } from '../seeds/builders';
import type { ScenarioContext } from './scenario';
import { setUpDemo } from './set-ups';

export const BACKUP_PASSWORD = 'demo-password';

const FILE_NAME = `calorie-balance-backup-${TODAY}.json`;

/** Makes a backup of the database the file that the user picks. `editText` can damage it first. */
export async function offerBackupFile(
  { services, database }: ScenarioContext,
  editText = (text: string): string => text,
): Promise<void> {
  const text = await createBackup({ ...services, database }, BACKUP_PASSWORD);
  services.filePicker.setFile(editText(text), { name: FILE_NAME });
}

/** Offers a backup of the demo history, and leaves the database empty. */
export async function offerDemoBackup(context: ScenarioContext): Promise<void> {
  setUpDemo(context);
  await offerBackupFile(context);
  eraseAllRows(context.database);
}

/** Offers a file that `BACKUP_PASSWORD` decrypts to something other than records. */
export async function offerInvalidBackup({ services }: ScenarioContext): Promise<void> {
  const encrypted = await services.backupCipher.encryptText(
    '{}',
    buildCipherParameters(BACKUP_PASSWORD, KDF_ITERATIONS),
  );
  services.filePicker.setFile(formatBackupFile({ ...encrypted, iterations: KDF_ITERATIONS }), {
    name: FILE_NAME,
  });
}

/** Makes the cipher pad every backup past the size that a restore accepts. */
export function exceedBackupSizeLimit({ services: { backupCipher } }: ScenarioContext): void {
  const { encryptText } = backupCipher;
  backupCipher.encryptText = async (...parameters) => ({
    ...(await encryptText(...parameters)),
    ciphertext: 'A'.repeat(MAX_BACKUP_FILE_MB * BYTES_PER_MB),
  });
}

/** Makes a restore or an import fail after it has written the meals, as a full disk would. */
export function failWeightInserts(database: Database): void {
  database.run(
    sql`CREATE TRIGGER fail_weight_inserts BEFORE INSERT ON weight_entries BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
}
