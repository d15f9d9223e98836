import fc from 'fast-check';
import { PLUS_ENTITLEMENT } from '../../dev/scenarios/account-set-ups';
import { failWeightInserts } from '../../dev/scenarios/backup-set-ups';
import { buildHealthDay, buildMealEntry, buildWeightEntry, NOW } from '../../dev/seeds/builders';
import type { SeedRecords } from '../../dev/seeds/seed-records';
import { backupRowsArbitrary } from '../../test/backup-arbitraries';
import { buildBackupDependencies, openBackupText, restoreBackupText } from '../../test/backup-dependencies';
import { createTestDatabase } from '../../test/test-database';
import { updateCachedAccount } from '../database/account-cache';
import { readBackupRows, replaceAllRows } from '../database/backup-tables';
import { createBackup } from './create-backup';

const PASSWORD = 'correct-password';

async function createPhone(records: SeedRecords = {}, token: string | null = null) {
  return buildBackupDependencies(await createTestDatabase(records), token);
}

it('restores arbitrary rows exactly and in order', async () => {
  const [oldPhone, newPhone] = [await createPhone(), await createPhone()];

  await fc.assert(
    fc.asyncProperty(
      backupRowsArbitrary,
      fc.string({ unit: 'grapheme', minLength: 1 }),
      async (rows, password) => {
        replaceAllRows(oldPhone.database, rows);

        await restoreBackupText(newPhone, await createBackup(oldPhone, password), password);

        const settingValues = [...rows.settingValues, { key: 'lastBackupAt', value: NOW.getTime() }];
        expect(readBackupRows(newPhone.database)).toEqual({ ...rows, settingValues });
      },
    ),
    { numRuns: 30 },
  );
});

it('restores future entries and health values outside the form limits', async () => {
  const meals = [buildMealEntry({ localDate: '2031-05-01' })];
  const weights = [buildWeightEntry({ weightKg: 4.2, bodyFatPercent: 99, source: 'health' })];
  const healthDays = [buildHealthDay({ activeKcal: 45_000, sleepMinutes: 2000 })];
  const text = await createBackup(await createPhone({ meals, weights, healthDays }), PASSWORD);
  const phone = await createPhone();

  await restoreBackupText(phone, text, PASSWORD);

  expect(readBackupRows(phone.database)).toMatchObject({
    mealEntries: meals,
    weightEntries: weights,
    healthDays,
  });
});

it('reports a wrong password', async () => {
  const text = await createBackup(await createPhone(), PASSWORD);

  expect(await openBackupText(text, 'wrong-password')).toEqual({ status: 'failed', reason: 'wrongPassword' });
});

it('rejects a changed ciphertext', async () => {
  const text = await createBackup(await createPhone(), PASSWORD);

  const result = await openBackupText(text.replace('"ciphertext":"', '"ciphertext":"AAAA'), PASSWORD);

  expect(result.status).toBe('failed');
});

it('reports progress after each batch of 500 rows', async () => {
  const meals = Array.from({ length: 1998 }, () => buildMealEntry());
  const text = await createBackup(await createPhone({ meals }), PASSWORD);
  const onProgress = jest.fn();

  await openBackupText(text, PASSWORD, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

it.each([
  ['replaces the token with that of the backup', 'old-phone-token', 'old-phone-token'],
  ['keeps the token if the backup has none', null, 'new-phone-token'],
])('%s', async (_, backupToken, expectedToken) => {
  const text = await createBackup(await createPhone({}, backupToken), PASSWORD);
  const phone = await createPhone({}, 'new-phone-token');

  await restoreBackupText(phone, text, PASSWORD);

  expect(await phone.installationStore.readToken()).toBe(expectedToken);
});

it.each([
  ['keeps the token of a phone whose points have no subscription', false, 'new-phone-token'],
  ['replaces the token of a phone whose subscription renews', true, 'old-phone-token'],
])('%s', async (_, willRenew, expectedToken) => {
  const text = await createBackup(await createPhone({}, 'old-phone-token'), PASSWORD);
  const phone = await createPhone({}, 'new-phone-token');
  updateCachedAccount(phone.database, {
    entitlement: { ...PLUS_ENTITLEMENT, willRenew },
    usage: { used: 0, allowance: 50, points: 35, resetsAt: 0 },
  });

  await restoreBackupText(phone, text, PASSWORD);

  expect(await phone.installationStore.readToken()).toBe(expectedToken);
});

it('changes neither the rows nor the token if the write fails halfway', async () => {
  const oldPhone = await createPhone(
    { meals: [buildMealEntry()], weights: [buildWeightEntry()] },
    'old-phone-token',
  );
  const text = await createBackup(oldPhone, PASSWORD);
  const phone = await createPhone({ meals: [buildMealEntry({ name: 'Toast' })] }, 'new-phone-token');
  const originalRows = readBackupRows(phone.database);
  failWeightInserts(phone.database);

  await expect(restoreBackupText(phone, text, PASSWORD)).rejects.toThrow('disk is full');

  expect(readBackupRows(phone.database)).toEqual(originalRows);
  expect(await phone.installationStore.readToken()).toBe('new-phone-token');
});
