import { screen, waitFor } from '@testing-library/react-native';
import { buildMealEntry } from '../../../dev/seeds/builders';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { listMealEntries } from '../../database/meal-entries';
import type { MealEntry } from '../../domain/entries';
import { getSingleDayRange } from '../../domain/local-date';

/** Opens Home in the morning, after two days with the same meal. */
async function openHomeAfterTwoDays(meal: Partial<MealEntry>) {
  const meals = ['2027-01-12', '2027-01-13'].map((localDate) => buildMealEntry({ localDate, ...meal }));
  const { database } = await renderApp({ records: { meals }, now: new Date('2027-01-14T07:00') });
  return () => listMealEntries(database, getSingleDayRange('2027-01-14'));
}

it('logs the next slot’s usual meal with one tap', async () => {
  const listTodaysMeals = await openHomeAfterTwoDays({ slot: 'breakfast', name: 'Toast', kcal: 180 });

  await pressButton(/^Your usual · 180 kcal/);

  await screen.findByRole('button', { name: /Eaten 180,/ });
  expect(listTodaysMeals()).toMatchObject([{ slot: 'breakfast', name: 'Toast', kcal: 180 }]);
});

it('removes the usual meal through Undo', async () => {
  const listTodaysMeals = await openHomeAfterTwoDays({ slot: 'breakfast' });
  await pressButton(/^Your usual/);

  await pressButton('Undo');

  await waitFor(() => expect(listTodaysMeals()).toEqual([]));
});

it.each([
  ['another slot’s meal', { slot: 'dinner' }],
  ['a calories-only entry', { slot: 'breakfast', name: 'Quick calories' }],
] as const)('does not offer %s', async (_, meal) => {
  await openHomeAfterTwoDays(meal);

  expect(screen.queryByRole('button', { name: /^Your usual/ })).toBeNull();
});
