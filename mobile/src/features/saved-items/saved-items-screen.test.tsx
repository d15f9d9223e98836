import { screen } from '@testing-library/react-native';
import { getDemoFood } from '../../../dev/seeds/demo-menu';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption } from '../../../test/user-actions';

beforeEach(async () => {
  await renderApp({
    records: {
      savedItems: [
        { kind: 'meal', id: 'banana', isFavorite: false, barcode: null, ...getDemoFood('banana', 'en') },
      ],
    },
  });
  await pressButton('Settings');
  await pressButton(/^Saved items/);
});

it('creates an exercise', async () => {
  await selectOption('Exercises');
  await pressButton('New item');
  await fillField('Name', 'Swim');
  await fillField('Duration', '30');
  await fillField('Calories burned', '250');
  await pressButton('Save');

  expect(await screen.findByText('250 kcal · 30 min')).toBeOnTheScreen();
});

it('edits a meal', async () => {
  await pressButton(/^Banana/);
  await fillField('Calories', '120');
  await pressButton('Save');

  expect(await screen.findByText(/^120 kcal/)).toBeOnTheScreen();
});

it('marks a favorite', async () => {
  await pressButton('Add Banana to favorites');

  expect(await screen.findByRole('button', { name: 'Remove Banana from favorites' })).toBeOnTheScreen();
});

it('deletes an item after confirmation', async () => {
  await pressButton(/^Banana/);
  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('No saved meals yet')).toBeOnTheScreen();
});
