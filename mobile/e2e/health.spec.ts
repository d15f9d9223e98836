import { expect, test } from '@playwright/test';
import { finishOnboarding } from './onboarding-steps';

test('a health connection made after onboarding survives a reload', async ({ page }) => {
  await finishOnboarding(page);
  await page.getByRole('button', { name: 'Steps Not allowed' }).click();
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(page.getByText('Connected to Health Connect')).toBeVisible();

  await page.reload();

  await expect(page.getByText(/^Last synced: Today/)).toBeVisible();
  await expect(page.getByText('Not allowed')).toHaveCount(0);
});
