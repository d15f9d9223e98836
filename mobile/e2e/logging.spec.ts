import { expect, test, type Locator, type Page } from '@playwright/test';
import { finishOnboarding } from './onboarding-steps';
import { openScenario } from './open-scenario';

async function swipeHorizontally(page: Page, locator: Locator, distance: number) {
  const { x, y } = await locator.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 12 });
  await page.mouse.up();
}

test('a logged meal survives a reload', async ({ page }) => {
  await finishOnboarding(page);
  await page.getByRole('button', { name: 'Log your first meal' }).click();
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Rice bowl');
  await page.getByRole('textbox', { name: 'Calories' }).fill('650');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /Eaten 650,/ })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Timeline' }).click();

  await expect(page.getByRole('button', { name: /^Rice bowl.*650/ })).toBeVisible();
});

test('swiping an entry asks before deleting it', async ({ page }) => {
  await openScenario(page, 'timeline');

  await swipeHorizontally(page, page.getByRole('button', { name: /^Rice bowl/ }), -140);

  await expect(page.getByRole('dialog', { name: 'Delete “Rice bowl”?' })).toBeVisible();
});

test('swiping the week strip to the right shows the previous week', async ({ page }) => {
  await openScenario(page, 'timeline');

  await swipeHorizontally(page, page.getByRole('radiogroup', { name: 'Date' }), 140);

  await expect(page.getByRole('radio', { name: /January 7/ })).toBeChecked();
});
