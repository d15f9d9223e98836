import { attempt } from 'es-toolkit/util';
import { getCachedAccount } from '../database/account-cache';
import { replaceAllRows } from '../database/backup-tables';
import { validateBackupContents, type BackupContents } from '../database/backup-validation';
import type { Database } from '../database/database';
import { updateSettings } from '../database/settings';
import { buildCipherParameters, type EncryptedBackup } from '../domain/backup-file';
import type { AppDependencies } from '../services/services';
import { runBatchedTask, type ProgressListener } from './run-batched-task';

type OpenBackupResult =
  | { status: 'opened'; contents: BackupContents }
  | { status: 'failed'; reason: 'wrongPassword' | 'invalidContents' };

/** Decrypts and validates a backup. It needs no database and changes nothing. */
export async function openBackup(
  { backupCipher }: Pick<AppDependencies, 'backupCipher'>,
  backup: EncryptedBackup,
  password: string,
  onProgress?: ProgressListener,
): Promise<OpenBackupResult> {
  const plaintext = await backupCipher.decryptText(
    backup,
    buildCipherParameters(password, backup.iterations),
  );
  if (plaintext === null) return { status: 'failed', reason: 'wrongPassword' };
  const [, json] = attempt((): unknown => JSON.parse(plaintext));
  const contents = await runBatchedTask(validateBackupContents(json), onProgress);
  return contents ? { status: 'opened', contents } : { status: 'failed', reason: 'invalidContents' };
}

/** A renewing subscription identifies its account to the server. Without one, only the token does. */
function hasPointsWithoutSubscription(database: Database): boolean {
  const { entitlement, usage } = getCachedAccount(database);
  return (usage?.points ?? 0) > 0 && !entitlement?.willRenew;
}

/** Replaces all records, the settings and the installation token. If it rejects, the records are unchanged. */
export async function restoreBackup(
  { database, installationStore }: Pick<AppDependencies, 'database' | 'installationStore'>,
  { createdAt, installationToken, tables }: BackupContents,
): Promise<void> {
  // The token is written first because that write can be reverted, and a committed transaction cannot.
  const previousToken = await installationStore.readToken();
  if (installationToken !== null && !hasPointsWithoutSubscription(database)) {
    await installationStore.writeToken(installationToken);
  }
  try {
    database.transaction((transaction) => {
      replaceAllRows(transaction, tables);
      updateSettings(transaction, { lastBackupAt: createdAt });
    });
  } catch (error) {
    if (previousToken !== null) await installationStore.writeToken(previousToken);
    throw error;
  }
}
