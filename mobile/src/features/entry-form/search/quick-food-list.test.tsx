import { screen } from '@testing-library/react-native';
import { buildMealEntry } from '../../../../dev/seeds/builders';
import { getDemoFood } from '../../../../dev/seeds/demo-menu';
import type { SeedRecords } from '../../../../dev/seeds/seed-records';
import { renderApp } from '../../../../test/render-app';
import { fillField, pressButton, selectOption } from '../../../../test/user-actions';
import { listMealEntries } from '../../../database/meal-entries';
import { getSingleDayRange } from '../../../domain/local-date';

const YESTERDAYS_MEALS = {
  meals: [
    buildMealEntry({ localDate: '2027-01-13', time: '07:00', slot: 'breakfast', name: 'Toast' }),
    buildMealEntry({ localDate: '2027-01-13', time: '12:00', name: 'Soba' }),
    buildMealEntry({ localDate: '2027-01-13', time: '12:10', name: 'Salad' }),
  ],
};

async function openAddEntryAtNoon(records: SeedRecords) {
  const { database } = await renderApp({ records, now: new Date('2027-01-14T12:00') });
  await pressButton('Add entry');
  return () => listMealEntries(database, getSingleDayRange('2027-01-14'));
}

it('logs yesterday’s meal of the slot', async () => {
  const listTodaysMeals = await openAddEntryAtNoon(YESTERDAYS_MEALS);

  await pressButton('Log Yesterday’s lunch');

  expect(listTodaysMeals()).toMatchObject([
    { name: 'Soba', slot: 'lunch' },
    { name: 'Salad', slot: 'lunch' },
  ]);
});

it('logs a part of yesterday’s meal', async () => {
  const listTodaysMeals = await openAddEntryAtNoon(YESTERDAYS_MEALS);
  await pressButton(/^Yesterday’s lunch/);

  await pressButton('Remove Soba');
  await pressButton('Save 1 food');

  expect(listTodaysMeals()).toMatchObject([{ name: 'Salad' }]);
});

it('does not offer yesterday’s meal again while its foods are pending', async () => {
  await openAddEntryAtNoon(YESTERDAYS_MEALS);

  await pressButton(/^Yesterday’s lunch/);

  expect(screen.queryByRole('button', { name: 'Log Yesterday’s lunch' })).not.toBeOnTheScreen();
});

it('saves the edited calories of a food that filled the form', async () => {
  const listTodaysMeals = await openAddEntryAtNoon(YESTERDAYS_MEALS);
  await pressButton(/^Soba/);

  await fillField('Calories', '500');
  await pressButton('Save');

  expect(listTodaysMeals()).toMatchObject([{ name: 'Soba', kcal: 500 }]);
});

it('applies each multiplier to the original food', async () => {
  await openAddEntryAtNoon(YESTERDAYS_MEALS);
  await pressButton(/^Soba/);
  await selectOption('2×');

  await selectOption('0.5×');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('325');
});

it('logs only the typed number of servings from Other amount', async () => {
  const listTodaysMeals = await openAddEntryAtNoon(YESTERDAYS_MEALS);
  await pressButton(/^Soba/);
  await pressButton('Other amount');

  await fillField('Servings', '1.2');
  await pressButton('Save');

  expect(listTodaysMeals()).toMatchObject([{ name: 'Soba ×1.2', kcal: 780 }]);
});

it('lists the foods again after the form is cleared', async () => {
  await openAddEntryAtNoon(YESTERDAYS_MEALS);
  await pressButton(/^Soba/);

  await pressButton('Clear and choose another');

  expect(screen.getByRole('button', { name: 'Log Toast' })).toBeOnTheScreen();
});

it('keeps the order of the foods after one is logged', async () => {
  await openAddEntryAtNoon(YESTERDAYS_MEALS);

  await pressButton('Log Toast');
  await screen.findByText('Toast added');

  expect(screen.getAllByRole('button', { name: /^Log (Salad|Toast)/ })[0]).toHaveAccessibleName('Log Salad');
});

it('multiplies a saved item', async () => {
  const listTodaysMeals = await openAddEntryAtNoon({
    savedItems: [
      { kind: 'meal', id: 'curry', isFavorite: false, barcode: null, ...getDemoFood('curry', 'en') },
    ],
  });
  await pressButton(/^Vegetable curry/);

  await selectOption('1.5×');
  await pressButton('Save');

  expect(listTodaysMeals()).toMatchObject([
    { name: 'Vegetable curry ×1.5', kcal: 1020, proteinG: 24, source: 'saved' },
  ]);
});
