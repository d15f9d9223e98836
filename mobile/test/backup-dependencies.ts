import { createFakeBackupCipher } from '../dev/fakes/fake-backup-cipher';
import { createFakeClock } from '../dev/fakes/fake-clock';
import { createFakeInstallationStore } from '../dev/fakes/fake-installation-store';
import { NOW } from '../dev/seeds/builders';
import { openBackup, restoreBackup } from '../src/actions/restore-backup';
import type { Database } from '../src/database/database';
import { parseBackupFile } from '../src/domain/backup-file';

export function buildBackupDependencies(database: Database, token: string | null = null) {
  return {
    database,
    backupCipher: createFakeBackupCipher(),
    clock: createFakeClock(NOW),
    installationStore: createFakeInstallationStore(token),
  };
}

export async function openBackupText(
  text: string,
  password: string,
  onProgress?: (fraction: number) => void,
) {
  const file = parseBackupFile(text);
  return file.status === 'failed'
    ? file
    : openBackup({ backupCipher: createFakeBackupCipher() }, file.backup, password, onProgress);
}

export async function restoreBackupText(
  dependencies: Parameters<typeof restoreBackup>[0],
  text: string,
  password: string,
) {
  const result = await openBackupText(text, password);
  if (result.status === 'failed') throw new Error(`Opening the backup failed with reason ${result.reason}`);
  await restoreBackup(dependencies, result.contents);
}
