import { screen } from '@testing-library/react-native';
import { buildWeightEntry } from '../../../dev/seeds/builders';
import { seedRecords } from '../../../dev/seeds/seed-records';
import { renderAppWithAi } from '../../../test/ai-actions';
import { openEntrySegment } from '../../../test/entry-actions';
import { fillField, pressButton } from '../../../test/user-actions';
import { exerciseEntries } from '../../database/schema';

async function estimateExercise(name: string, durationText: string) {
  await openEntrySegment('Exercise');
  await fillField('Name', name);
  await fillField('Duration', durationText);
  await pressButton('Estimate with AI');
}

it('saves the calories estimated from the name, the minutes and the latest weight', async () => {
  const { database } = await renderAppWithAi({
    setUpRecords: (context) =>
      seedRecords(context.database, { weights: [buildWeightEntry({ weightKg: 80 })] }),
  });
  await estimateExercise('Running', '30');
  await screen.findByText('280 kcal');

  await pressButton('Save');

  await screen.findByText('Running added');
  expect(database.select().from(exerciseEntries).all()).toMatchObject([{ kcal: 280, source: 'ai' }]);
});

it('sends nothing without a valid duration', async () => {
  const { services } = await renderAppWithAi();

  await estimateExercise('Running', '');

  expect(await screen.findByText('Enter a duration from 1 to 600 min')).toBeOnTheScreen();
  expect(services.aiClient.sentRequests).toEqual([]);
});

it('abandons a pending estimate when the duration changes', async () => {
  await renderAppWithAi({ failure: 'stalled' });
  await estimateExercise('Running', '30');
  await screen.findByText('Estimating…');

  await fillField('Duration', '45');

  expect(await screen.findByRole('button', { name: 'Estimate with AI' })).toBeEnabled();
});
