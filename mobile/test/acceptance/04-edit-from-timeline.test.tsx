import { screen } from '@testing-library/react-native';
import { buildHealthDay, buildMealEntry } from '../../dev/seeds/builders';
import { renderApp } from '../render-app';
import { fillField, pressButton } from '../user-actions';

it('updates the balance when a meal is edited from Timeline', async () => {
  await renderApp({
    records: {
      meals: [buildMealEntry({ name: 'Rice bowl', kcal: 650 })],
      healthDays: [buildHealthDay({ restingKcal: 1000 })],
    },
  });
  await pressButton('Timeline');

  await pressButton(/^Rice bowl/);
  await fillField('Calories', '700');
  await pressButton('Save');
  await pressButton('Home');

  expect(await screen.findByRole('button', { name: /^Balance −300 kcal/ })).toBeOnTheScreen();
});
