import { expect, test, type Page } from '@playwright/test';
import { openScenario } from './open-scenario';

/** Opens Home at 1,130 kcal eaten, and counts each tap and each typed field from there. */
async function createCountingUser(page: Page) {
  await openScenario(page, 'home-usual-meal');
  let actionCount = 0;
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  return {
    getActionCount: () => actionCount,
    async tapButton(name: string | RegExp, holdDurationMs = 0) {
      actionCount++;
      await getButton(name).click({ delay: holdDurationMs });
    },
    async focusAndTypeField(name: string, text: string) {
      actionCount++;
      await getField(name).pressSequentially(text);
    },
    /** Requires the app to have focused the field and selected any text in it. */
    async typeInFocusedField(name: string, text: string) {
      actionCount++;
      await expect(getField(name)).toBeFocused();
      await expect(getField(name)).toHaveJSProperty('selectionStart', 0);
      await page.keyboard.type(text);
    },
    expectEatenOnHome: (kcalText: string) =>
      expect(getButton(new RegExp(`Eaten ${kcalText},`))).toBeVisible(),
  };
}

test('the usual meal takes 1 action', async ({ page }) => {
  const user = await createCountingUser(page);

  await user.tapButton(/^Your usual/);

  await user.expectEatenOnHome('1,645');
  expect(user.getActionCount()).toBe(1);
});

test('calories only take 3 actions', async ({ page }) => {
  const user = await createCountingUser(page);

  await user.tapButton('Add entry', 1000);
  await user.typeInFocusedField('Calories', '450');
  await user.tapButton('Save');

  await user.expectEatenOnHome('1,580');
  expect(user.getActionCount()).toBe(3);
});

test('two foods logged before take 4 actions', async ({ page }) => {
  const user = await createCountingUser(page);

  await user.tapButton('Add entry');
  await user.tapButton('Log Chicken and tofu hot pot');
  await user.tapButton('Log Side salad');
  await user.tapButton('Done');

  await user.expectEatenOnHome('1,645');
  expect(user.getActionCount()).toBe(4);
});

test('a barcode with a typed amount takes 4 actions', async ({ page }) => {
  const user = await createCountingUser(page);

  await user.tapButton('Add entry');
  await user.tapButton('Scan barcode');
  await user.typeInFocusedField('Amount', '75');
  await user.tapButton('Save');

  await user.expectEatenOnHome('1,460');
  expect(user.getActionCount()).toBe(4);
});

// USDA and MEXT agree on the energy of these two foods, so the total holds for either catalog.
test('two searched foods with typed grams take 9 actions', async ({ page }) => {
  const user = await createCountingUser(page);

  await user.tapButton('Add entry');
  await user.focusAndTypeField('Name', 'milk');
  await user.tapButton(/^Milk, whole \d/);
  await user.typeInFocusedField('Amount', '300');
  await user.tapButton('Add another');
  await user.typeInFocusedField('Name', 'grapes');
  await user.tapButton(/^Grapes \d/);
  await user.typeInFocusedField('Amount', '200');
  await user.tapButton('Save 2 foods');

  await user.expectEatenOnHome('1,451');
  expect(user.getActionCount()).toBe(9);
});
