import { expect, test, type Page } from '@playwright/test';
import { finishOnboarding } from './onboarding-steps';

function getPlanButton(page: Page) {
  return page.getByRole('button', { name: /^Plan and points/ });
}

async function openSettings(page: Page) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
}

/** Ends on the Plan and points screen. */
async function startTrial(page: Page) {
  await finishOnboarding(page);
  await openSettings(page);
  await page.getByRole('button', { name: 'See Plus' }).click();
  await page.getByRole('button', { name: 'Try 14 days free' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await getPlanButton(page).click();
}

/** Deletes the app's database and token. The account of the fake store remains. */
async function uninstallApp(page: Page) {
  await page.evaluate(() => {
    localStorage.removeItem('installation-token');
    indexedDB.deleteDatabase('keyval-store');
  });
}

test('a trial raises the daily allowance to 50', async ({ page }) => {
  await startTrial(page);

  await expect(page.getByText('50 of 50 left today')).toBeVisible();
});

test('the trial and purchased points survive a reinstall', async ({ page }) => {
  await startTrial(page);
  await page.getByRole('button', { name: 'Buy 200 points for ¥980' }).click();
  await expect(page.getByText('200 points added')).toBeVisible();

  await uninstallApp(page);
  await finishOnboarding(page);
  await openSettings(page);

  await expect(getPlanButton(page)).toHaveAccessibleName(/Plus trial, 200 points,/);
});

test('a point pack whose response is lost is credited once after a relaunch', async ({ page }) => {
  await startTrial(page);
  await page.route('**/v1/purchases', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Buy 50 points for ¥300' }).click();
  await expect(page.getByRole('dialog', { name: 'Your purchase is safe' })).toBeVisible();

  await Promise.all([page.waitForResponse('**/v1/purchases'), page.reload()]);
  await openSettings(page);

  await expect(getPlanButton(page)).toHaveAccessibleName(/, 50 points,/);
});
