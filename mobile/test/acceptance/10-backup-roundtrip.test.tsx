import { screen } from '@testing-library/react-native';
import { buildExerciseEntry, buildMealEntry, buildWeightEntry } from '../../dev/seeds/builders';
import { readBackupRows } from '../../src/database/backup-tables';
import { createBackupFile, deleteAllData, submitBackupPassword } from '../backup-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const RECORDS = {
  meals: [buildMealEntry()],
  exercises: [buildExerciseEntry()],
  weights: [buildWeightEntry()],
};

async function backUpDeleteAndChooseFile() {
  const { services, database } = await renderApp({ records: RECORDS });
  await createBackupFile();
  await pressButton('Done');
  await deleteAllData();
  services.filePicker.setFile(String(services.fileSharer.sharedFiles[0].content));
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');
  return database;
}

it('restores nothing with the wrong password', async () => {
  const database = await backUpDeleteAndChooseFile();

  await submitBackupPassword('wrong-password');

  expect(await screen.findByText('Password incorrect')).toBeOnTheScreen();
  expect(readBackupRows(database)).toMatchObject({ mealEntries: [], exerciseEntries: [], weightEntries: [] });
});

it('restores all entries with the right password after a wrong one', async () => {
  const database = await backUpDeleteAndChooseFile();
  await submitBackupPassword('wrong-password');
  await screen.findByText('Password incorrect');

  await submitBackupPassword();
  await pressButton('Restore');

  expect(await screen.findByRole('button', { name: /Eaten 650,/ })).toBeOnTheScreen();
  expect(readBackupRows(database)).toMatchObject({
    mealEntries: RECORDS.meals,
    exerciseEntries: RECORDS.exercises,
    weightEntries: RECORDS.weights,
  });
});
