import { expect, test, type Page } from '@playwright/test';
import { finishOnboarding } from './onboarding-steps';

// Chromium allows one time zone override at a time, so these tests set their own.
test.use({ timezoneId: '' });

async function logMeal(page: Page, name: string, kcalText: string) {
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially(name);
  await page.getByRole('textbox', { name: 'Calories' }).fill(kcalText);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

/** Logs a meal at 08:00 on January 14 in Tokyo, and returns to the app in Honolulu at 20:00 on January 13. */
async function travelAcrossDateLine(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await page.clock.install({ time: '2027-01-14T08:00+09:00' });
  await finishOnboarding(page);
  await logMeal(page, 'Airport soba', '480');
  await expect(page.getByRole('button', { name: /Eaten 480,/ })).toBeVisible();

  await page.clock.setSystemTime('2027-01-13T20:00-10:00');
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('a meal logged after a change of time zone belongs to the local date', async ({ page }) => {
  await travelAcrossDateLine(page);

  await logMeal(page, 'Poke bowl', '620');

  await expect(page.getByText('Wednesday, January 13')).toBeVisible();
  await expect(page.getByRole('button', { name: /Eaten 620,/ })).toBeVisible();
});

test('a meal logged before a change of time zone keeps its date and clock time', async ({ page }) => {
  await travelAcrossDateLine(page);

  await page.clock.fastForward('14:00:00');
  await page.getByRole('button', { name: 'Timeline' }).click();

  await expect(page.getByRole('radio', { name: /January 14/ })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Airport soba.*8:0\d.*480/ })).toBeVisible();
});
