import { screen, waitFor } from '@testing-library/react-native';
import { failWeightInserts } from '../../../dev/scenarios/backup-set-ups';
import { buildMealEntry } from '../../../dev/seeds/builders';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { countBackupRows, readBackupRows } from '../../database/backup-tables';

const DIARY_TEXT =
  'Date,Food,Calories,Weight (kg)\n2026-12-30,Stew,600,70.2\n2027-01-02,Toast,200,\n2027-01-03,Tea,,';

async function renderImportExportScreen() {
  const app = await renderApp({ records: { meals: [buildMealEntry()] } });
  await pressButton('Settings');
  await pressButton('Import and export');
  return app;
}

async function chooseFile(text: string) {
  const app = await renderImportExportScreen();
  app.services.filePicker.setFile(text);
  await pressButton(/^Import from a CSV file/);
  await pressButton('Choose a CSV file');
  return app;
}

it('previews the counts and the date range without writing', async () => {
  const { database } = await chooseFile(DIARY_TEXT);

  expect(await screen.findByText('Dec 30, 2026 – Jan 2, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Meals: 2')).toBeOnTheScreen();
  expect(countBackupRows(database).mealEntries).toBe(1);
});

it('lists a skipped row with its reason', async () => {
  await chooseFile(DIARY_TEXT);

  expect(await screen.findByText('No calories')).toBeOnTheScreen();
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
});

it('adds the entries after confirmation', async () => {
  const { database } = await chooseFile(DIARY_TEXT);

  await pressButton('Import 3 entries');

  expect(await screen.findByText('Imported 3 entries')).toBeOnTheScreen();
  expect(readBackupRows(database)).toMatchObject({
    mealEntries: [
      { name: 'Rice bowl' },
      { name: 'Stew', source: 'import' },
      { name: 'Toast', source: 'import' },
    ],
    weightEntries: [{ weightKg: 70.2, source: 'import' }],
  });
});

it('removes only the imported entries on Undo', async () => {
  const { database } = await chooseFile(DIARY_TEXT);
  await pressButton('Import 3 entries');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Meals.*1 entry/ })).toBeOnTheScreen();
  expect(readBackupRows(database)).toMatchObject({ mealEntries: [{ name: 'Rice bowl' }], weightEntries: [] });
});

it('adds nothing if the write fails halfway', async () => {
  const { database } = await chooseFile(DIARY_TEXT);
  failWeightInserts(database);

  await pressButton('Import 3 entries');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(countBackupRows(database).mealEntries).toBe(1);
});

it('applies the answers about the date order and the weight unit', async () => {
  await chooseFile('Date,Weight\n03/04/2026,160');

  await pressButton(/^Apr 3, 2026/);
  await pressButton(/^Pounds/);

  expect(await screen.findByText(/72\.6 kg/)).toBeOnTheScreen();
  expect(screen.getByText('Apr 3, 2026')).toBeOnTheScreen();
});

it('refuses a file over 50 MB without reading it', async () => {
  const { services } = await renderImportExportScreen();
  const readText = jest.fn();
  services.filePicker.setFile('', { sizeBytes: 50_000_001, readText });

  await pressButton(/^Import from a CSV file/);
  await pressButton('Choose a CSV file');

  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

it('deletes a shared export from the cache at the next launch', async () => {
  const { services, relaunchApp } = await renderImportExportScreen();
  await pressButton(/^Meals/);
  await waitFor(() => expect(services.fileSharer.cachedFileNames.size).toBe(1));

  await relaunchApp();

  expect(services.fileSharer.cachedFileNames.size).toBe(0);
});

it('shares an export as a dated CSV file', async () => {
  const { services } = await renderImportExportScreen();

  await pressButton(/^Meals/);

  await waitFor(() =>
    expect(services.fileSharer.sharedFiles).toEqual([
      {
        fileName: 'calorie-balance-meals-2027-01-14.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('Lunch,Rice bowl,,650'),
      },
    ]),
  );
});
