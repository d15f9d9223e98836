import { readFile, writeFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { finishOnboarding } from './onboarding-steps';

const PASSWORD = 'パスワード-1234';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function uploadFile(page: Page, buttonName: string, path: string) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(path);
}

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

/** Starts a fresh install, imports one meal and ends on the "Import and export" screen. */
async function importMeal(page: Page) {
  const path = test.info().outputPath('diary.csv');
  await writeFile(path, '日付;食品名;カロリー\r\n2020/3/14;牛丼;650\r\n');
  await finishOnboarding(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Import and export');
  await pressButton(page, /^Import from a CSV file/);
  await uploadFile(page, 'Choose a CSV file', path);
  await pressButton(page, 'Import 1 entry');
  await expect(page.getByRole('button', { name: /^Meals.*1 entry/ })).toBeVisible();
}

test('an imported meal appears in the exported file', async ({ page }) => {
  await importMeal(page);

  const path = await downloadFile(page, /^Meals/);

  expect(await readFile(path, 'utf8')).toMatch(/^\uFEFFDate,.*\r\n2020-03-14,12:00:00,.*,牛丼,,650,/);
});

test('a downloaded backup restores the records after they are deleted', async ({ page }) => {
  await importMeal(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Backup and restore');
  await pressButton(page, 'Create a backup');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Password again').fill(PASSWORD);
  const path = await downloadFile(page, 'Create backup');
  await pressButton(page, 'Done');
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();

  await pressButton(page, 'Restore from a backup');
  await uploadFile(page, 'Choose a file', path);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(page, 'Open backup');
  await pressButton(page, 'Restore');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Import and export');
  await expect(page.getByRole('button', { name: /^Meals.*1 entry/ })).toBeVisible();
});
