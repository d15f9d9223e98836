import { screen, waitFor } from '@testing-library/react-native';
import { failWeightInserts, offerBackupFile } from '../../../dev/scenarios/backup-set-ups';
import { buildMealEntry, buildWeightEntry } from '../../../dev/seeds/builders';
import { seedRecords, type SeedRecords } from '../../../dev/seeds/seed-records';
import { confirmRestore, openBackupScreen, openPickedBackup } from '../../../test/backup-actions';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { eraseAllRows, readBackupRows } from '../../database/backup-tables';

const BACKUP_RECORDS = { meals: [buildMealEntry(), buildMealEntry()], weights: [buildWeightEntry()] };
const STORED_MEAL = buildMealEntry({ name: 'Toast', kcal: 200 });

/** The phone holds `STORED_MEAL`, and the picked file holds `backupRecords`. */
async function renderBackupScreen(backupRecords: SeedRecords = BACKUP_RECORDS) {
  const app = await renderApp({
    records: backupRecords,
    async setUp(context) {
      await offerBackupFile(context);
      eraseAllRows(context.database);
      seedRecords(context.database, { meals: [STORED_MEAL] });
    },
  });
  await openBackupScreen();
  return app;
}

it('shows the date and counts of the backup', async () => {
  await renderBackupScreen();

  await openPickedBackup();

  expect(screen.getByText('Jan 14, 2027 15:20')).toBeOnTheScreen();
  expect(screen.getByLabelText('Meals: 2')).toBeOnTheScreen();
});

it('changes nothing if the user does not confirm', async () => {
  const { database } = await renderBackupScreen();
  await openPickedBackup();

  await pressButton('Restore');
  await pressButton('Cancel');

  expect(readBackupRows(database).mealEntries).toEqual([STORED_MEAL]);
});

it('replaces the records and returns to Home', async () => {
  await renderBackupScreen();
  await openPickedBackup();

  await confirmRestore();

  expect(await screen.findByRole('button', { name: /Eaten 1,300,/ })).toBeOnTheScreen();
});

it('shows the restored records in the widget', async () => {
  const { services } = await renderBackupScreen();
  await openPickedBackup();

  await confirmRestore();

  await screen.findByText('Backup restored');
  await waitFor(() =>
    expect(services.homeWidget.getVisibleSnapshot()).toMatchObject({ intakeText: '1,300' }),
  );
});

it('asks for the permission that the restored reminders need', async () => {
  const { services } = await renderBackupScreen();
  services.notificationScheduler.setPermission('requestable');
  await openPickedBackup();

  await confirmRestore();

  await screen.findByText('Backup restored');
  await waitFor(async () => expect(await services.notificationScheduler.getPermission()).toBe('granted'));
});

it('switches to the language of the backup', async () => {
  await renderBackupScreen({ settings: { language: 'ja' } });
  await openPickedBackup();

  await confirmRestore();

  expect(await screen.findByLabelText('バックアップから復元しました')).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: '今日' })).toBeOnTheScreen();
});

it('says that the records are unchanged if the write fails', async () => {
  const { database } = await renderBackupScreen();
  await openPickedBackup();
  failWeightInserts(database);

  await confirmRestore();

  expect(await screen.findByText(/^Couldn’t restore. Your records are unchanged/)).toBeOnTheScreen();
  expect(readBackupRows(database).mealEntries).toEqual([STORED_MEAL]);
});

it.each([
  ['This isn’t a backup file', {}],
  ['This file couldn’t be read', { readText: () => Promise.reject(new Error('EIO')) }],
  ['This file is too large', { sizeBytes: 100_000_001 }],
])('shows “%s” and deletes its copy of the file', async (message, overrides) => {
  const { services } = await renderBackupScreen();
  const deleteCopy = jest.fn();
  services.filePicker.setFile('Date,Weight', { ...overrides, deleteCopy });

  await pressButton('Restore from a backup');
  await pressButton('Choose a file');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(deleteCopy).toHaveBeenCalledTimes(1);
});
