// These tests use no scenario, so the app talks to the dev server and its PostgreSQL database.
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { finishOnboarding } from './onboarding-steps';

async function clickButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function openAiEstimate(page: Page) {
  await finishOnboarding(page);
  await clickButton(page, 'Log your first meal');
  await clickButton(page, 'Estimate with AI');
}

test('an estimate, its refinement and a question go through the server', async ({ page }) => {
  await openAiEstimate(page);
  await page.getByRole('textbox', { name: 'What did you eat?' }).fill('Ramen');
  await clickButton(page, 'Estimate');
  await clickButton(page, 'Agree and continue');
  await clickButton(page, 'Large size');
  await expect(page.getByText('+156 after “Large size”')).toBeVisible();
  await clickButton(page, 'Use this estimate');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Eaten 676,/ })).toBeVisible();

  await clickButton(page, 'Ask');
  await page.getByRole('textbox', { name: 'Your question' }).fill('How am I doing today?');
  await clickButton(page, 'Send');

  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await expect(page.getByText(/^2 of 5 left today/)).toBeVisible();
});

test('a photo reaches the server as a 1024 px JPEG without EXIF data', async ({ page }) => {
  const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'tan' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } })
    .jpeg()
    .toBuffer();
  await openAiEstimate(page);
  const fileChooser = page.waitForEvent('filechooser');
  const estimateRequest = page.waitForRequest('**/v1/estimates/meal');

  await clickButton(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
  await clickButton(page, 'Agree and continue');

  const { photoBase64 } = (await estimateRequest).postDataJSON();
  const { format, width, height, exif } = await sharp(Buffer.from(photoBase64, 'base64')).metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1024,
    height: 768,
    exif: undefined,
  });
  await expect(page.getByRole('heading', { name: 'Grilled salmon set meal' })).toBeVisible();
});
