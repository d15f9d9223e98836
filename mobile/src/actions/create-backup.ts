import { delay } from 'es-toolkit/promise';
import { readBackupRows } from '../database/backup-tables';
import type { BackupContents } from '../database/backup-validation';
import { buildCipherParameters, formatBackupFile, KDF_ITERATIONS } from '../domain/backup-file';
import type { AppDependencies } from '../services/services';

export type BackupStage = 'reading' | 'encrypting';

/** Returns the text of a backup file with every record and setting. */
export async function createBackup(
  {
    database,
    backupCipher,
    clock,
    installationStore,
  }: Pick<AppDependencies, 'database' | 'backupCipher' | 'clock' | 'installationStore'>,
  password: string,
  onStage?: (stage: BackupStage) => void,
): Promise<string> {
  async function startStage(stage: BackupStage): Promise<void> {
    onStage?.(stage);
    await delay(0);
  }

  await startStage('reading');
  const contents: BackupContents = {
    createdAt: clock.getNow().getTime(),
    installationToken: await installationStore.readToken(),
    tables: readBackupRows(database),
  };

  await startStage('encrypting');
  const parameters = buildCipherParameters(password, KDF_ITERATIONS);
  const encrypted = await backupCipher.encryptText(JSON.stringify(contents), parameters);
  return formatBackupFile({ ...encrypted, iterations: KDF_ITERATIONS });
}
