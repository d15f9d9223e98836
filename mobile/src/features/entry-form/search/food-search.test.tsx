import { fireEvent, screen } from '@testing-library/react-native';
import { once } from 'es-toolkit/function';
import { buildMealEntry } from '../../../../dev/seeds/builders';
import type { SeedRecords } from '../../../../dev/seeds/seed-records';
import { buildFoodCatalog } from '../../../../scripts/food-catalog/build-food-catalog';
import { renderApp } from '../../../../test/render-app';
import { fillField, pressButton, selectOption } from '../../../../test/user-actions';
import { mealEntries, savedMeals } from '../../../database/schema';

const loadUsdaCatalog = once(() => buildFoodCatalog(null));

async function openAddEntry(records: SeedRecords = {}, loadCatalog = loadUsdaCatalog) {
  const { database } = await renderApp({
    records,
    now: new Date('2027-01-14T19:00'),
    serviceOverrides: { foodCatalog: { loadCatalog } },
  });
  await pressButton('Add entry');
  return { database, listMeals: () => database.select().from(mealEntries).all() };
}

async function focusAndFillField(label: string, text: string) {
  await fireEvent(await screen.findByLabelText(label), 'focus');
  await fillField(label, text);
}

async function openPortionEditor(query: string, resultName: RegExp) {
  await focusAndFillField('Name', query);
  await pressButton(resultName);
}

async function addPendingRice() {
  await openPortionEditor('rice', /^Rice, cooked/);
  await pressButton('Add another');
}

it('does not load the catalog before the first search', async () => {
  const loadCatalog = jest.fn(loadUsdaCatalog);

  await openAddEntry({}, loadCatalog);

  expect(loadCatalog).not.toHaveBeenCalled();
});

it('lists the user’s own foods before the catalog’s', async () => {
  await openAddEntry({ meals: [buildMealEntry({ name: 'Banana bread' })] });

  await focusAndFillField('Name', 'banana');
  await screen.findByText('Banana');

  const [firstButton, secondButton] = screen.getAllByRole('button', { name: /^Log Banana/ });
  expect(firstButton).toHaveAccessibleName('Log Banana bread');
  expect(secondButton).toHaveAccessibleName('Log Banana');
});

it('saves a typed meal while the catalog is still loading', async () => {
  const { listMeals } = await openAddEntry({}, () => new Promise(() => {}));

  await focusAndFillField('Name', 'Rice bowl');
  await focusAndFillField('Calories', '650');
  await pressButton('Save');

  expect(listMeals()).toMatchObject([{ name: 'Rice bowl', kcal: 650, source: 'manual' }]);
});

it('logs a result’s default portion through its plus button', async () => {
  const { listMeals } = await openAddEntry();
  await focusAndFillField('Name', 'rice');

  await pressButton('Log Rice, cooked');

  expect(listMeals()).toMatchObject([{ amountG: 150, kcal: 195, source: 'catalog' }]);
});

it('saves a typed amount in grams', async () => {
  const { listMeals } = await openAddEntry();
  await openPortionEditor('rice', /^Rice, cooked/);

  await fillField('Amount', '２５０');
  await pressButton('Save');

  expect(listMeals()).toMatchObject([{ name: 'Rice, cooked', slot: 'dinner', amountG: 250, kcal: 325 }]);
});

it('saves a household portion', async () => {
  const { listMeals } = await openAddEntry();
  await openPortionEditor('rice', /^Rice, cooked/);

  await selectOption('Large bowl');
  await pressButton('Save');

  expect(listMeals()).toMatchObject([{ amountG: 200, kcal: 260 }]);
});

it.each([
  ['0', 'Enter an amount from 0.1 to 5,000 g'],
  ['4000', 'That’s more than one entry can hold. Enter a smaller amount.'],
])('rejects the amount %s', async (text, expectedMessage) => {
  const { listMeals } = await openAddEntry();
  await openPortionEditor('rice', /^Rice, cooked/);

  await fillField('Amount', text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listMeals()).toEqual([]);
});

it('makes a favorite of the chosen portion', async () => {
  const { database } = await openAddEntry();
  await openPortionEditor('rice', /^Rice, cooked/);
  await selectOption('Small bowl');

  await pressButton('Add Rice, cooked to favorites');

  await screen.findByRole('button', { name: 'Remove Rice, cooked from favorites' });
  expect(database.select().from(savedMeals).all()).toMatchObject([
    { amountG: 100, kcal: 130, isFavorite: true },
  ]);
});

describe('after Add another', () => {
  it('saves both foods from the portion editor', async () => {
    const { listMeals } = await openAddEntry();
    await addPendingRice();
    await openPortionEditor('salmon', /^Salmon, grilled/);

    await pressButton('Save 2 foods');

    expect(listMeals()).toMatchObject([{ name: 'Rice, cooked' }, { name: 'Salmon, grilled' }]);
  });

  it('saves the pending food together with a typed one', async () => {
    const { listMeals } = await openAddEntry();
    await addPendingRice();
    await fillField('Name', 'Stew');
    await focusAndFillField('Calories', '300');

    await pressButton('Save 2 foods');

    expect(listMeals()).toMatchObject([{ name: 'Rice, cooked' }, { name: 'Stew' }]);
  });

  it('saves the pending food alone', async () => {
    const { listMeals } = await openAddEntry();
    await addPendingRice();

    await pressButton('Save 1 food');

    expect(listMeals()).toMatchObject([{ name: 'Rice, cooked' }]);
  });

  it('does not save a removed food', async () => {
    const { listMeals } = await openAddEntry();
    await addPendingRice();
    await openPortionEditor('salmon', /^Salmon, grilled/);

    await pressButton('Remove Rice, cooked');
    await pressButton('Save');

    expect(listMeals()).toMatchObject([{ name: 'Salmon, grilled' }]);
  });

  it('totals the logged and pending foods against the slot’s budget', async () => {
    await openAddEntry({
      meals: [buildMealEntry({ kcal: 1200 }), buildMealEntry({ slot: 'dinner', kcal: 100 })],
    });

    await addPendingRice();

    expect(await screen.findByText('295 of 800 kcal')).toBeOnTheScreen();
  });

  it('asks before closing', async () => {
    await openAddEntry();
    await addPendingRice();
    await pressButton('Back');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
