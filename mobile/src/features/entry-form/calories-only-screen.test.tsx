import { renderApp } from '../../../test/render-app';
import { fillField, performAccessibilityAction, pressButton } from '../../../test/user-actions';
import { mealEntries } from '../../database/schema';

it('saves typed calories under the prefilled name', async () => {
  const { database } = await renderApp();
  await performAccessibilityAction('Add entry', 'caloriesOnly');

  await fillField('Calories', '450');
  await pressButton('Save');

  expect(database.select().from(mealEntries).all()).toMatchObject([
    { name: 'Quick calories', kcal: 450, proteinG: null },
  ]);
});
