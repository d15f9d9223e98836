import { screen, waitFor } from '@testing-library/react-native';
import { buildExerciseEntry, buildHealthDay, buildMealEntry } from '../../dev/seeds/builders';
import { renderApp } from '../render-app';
import { performAccessibilityAction, pressButton } from '../user-actions';

const records = {
  meals: [buildMealEntry()],
  exercises: [buildExerciseEntry({ name: 'Running', kcal: 400 })],
  healthDays: [buildHealthDay({ restingKcal: 1000 })],
};

async function deleteRun() {
  await pressButton('Timeline');
  await performAccessibilityAction(/^Running/, 'delete');
  await pressButton('Delete');
  await screen.findByText('Running deleted');
}

it('removes a deleted exercise from Timeline', async () => {
  await renderApp({ records });

  await deleteRun();

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Running/ })).not.toBeOnTheScreen());
});

it('lowers the expenditure by a deleted exercise', async () => {
  await renderApp({ records });
  await screen.findByRole('button', { name: /burned 1,400/ });

  await deleteRun();
  await pressButton('Home');

  expect(await screen.findByRole('button', { name: /burned 1,000/ })).toBeOnTheScreen();
});
