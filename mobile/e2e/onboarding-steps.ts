import { expect, type Page } from '@playwright/test';

/** Opens the preview without a scenario and goes through onboarding to Home. */
export async function finishOnboarding(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1990');
  await page.getByRole('textbox', { name: 'Height' }).fill('162');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('textbox', { name: 'Target weight' }).fill('56');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Start tracking' }).click();
  await expect(page.getByRole('button', { name: 'Log your first meal' })).toBeVisible();
}
