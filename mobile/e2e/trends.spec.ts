import { expect, test, type Locator, type Page } from '@playwright/test';
import { chunk } from 'es-toolkit/array';
import sharp from 'sharp';
import { COLORS } from '../src/ui/theme';
import { openScenario } from './open-scenario';

/** The colors of the Skia canvas shift slightly in a capture. */
const CHANNEL_TOLERANCE = 20;

/** Returns the path of the downloaded PNG. */
async function shareBalanceCard(page: Page) {
  await page.getByRole('button', { name: 'Balance options' }).click();
  await page.getByRole('button', { name: 'Share as an image' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).click();
  const imagePath = test.info().outputPath('shared.png');
  await (await downloadPromise).saveAs(imagePath);
  return imagePath;
}

async function countPixels(imagePath: string, hexColor: string) {
  const expectedChannels = Buffer.from(hexColor.slice(1), 'hex');
  const channels = await sharp(imagePath).removeAlpha().raw().toBuffer();
  const hasExpectedColor = (pixel: number[]) =>
    pixel.every(
      (channel, index) => Math.abs(channel - expectedChannels.readUInt8(index)) <= CHANNEL_TOLERANCE,
    );
  return chunk([...channels], 3).filter(hasExpectedColor).length;
}

/** Leaves the mouse button down. */
async function dragFromCenter(page: Page, locator: Locator, offset: { x: number; y: number }) {
  await locator.hover();
  const { x, y, width, height } = await locator.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 30 });
}

test.use({ deviceScaleFactor: 2 });

test('a shared image contains the bars of both signs', async ({ page }) => {
  await openScenario(page, 'trends-month');

  const imagePath = await shareBalanceCard(page);

  expect(await countPixels(imagePath, COLORS.light.expenditure)).toBeGreaterThan(8000);
  expect(await countPixels(imagePath, COLORS.light.intake)).toBeGreaterThan(800);
});

test('a shared image contains the line that Skia draws', async ({ page }) => {
  await openScenario(page, 'trends-running-total-year');

  const imagePath = await shareBalanceCard(page);

  // The icon, the legend and the end marker together have fewer than 1,000 pixels of this color.
  expect(await countPixels(imagePath, COLORS.light.expenditure)).toBeGreaterThan(2000);
});

test('dragging across a chart shows the day under the pointer', async ({ page }) => {
  await openScenario(page, 'trends-month');

  await dragFromCenter(page, page.getByRole('slider', { name: /^Balance chart/ }), { x: -160, y: 0 });

  await expect(page.getByText('Tue, Dec 1', { exact: true })).toBeVisible();
});

test('tapping a bar shows its day', async ({ page }) => {
  await openScenario(page, 'trends-week');

  await page.getByRole('slider', { name: /^Balance chart/ }).click({ position: { x: 60, y: 60 } });

  await expect(page.getByText('Tue, Jan 5')).toBeVisible();
});

test('dragging a row in Edit cards reorders the cards', async ({ page }) => {
  await openScenario(page, 'edit-cards');
  const getHandle = (title: string) => page.getByRole('button', { name: `Reorder ${title}`, exact: true });
  const getRowTop = (title: string) =>
    getHandle(title).evaluate((handle) => handle.getBoundingClientRect().top);

  // The list ignores a drag that moves before it has measured its rows and activated the gesture.
  await expect(async () => {
    await dragFromCenter(page, getHandle('Eaten'), { x: 0, y: -130 });
    await page.mouse.up();
    await expect
      .poll(async () => (await getRowTop('Eaten')) < (await getRowTop('Balance')), { timeout: 1000 })
      .toBe(true);
  }).toPass();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('slider').first()).toHaveAccessibleName(/^Eaten chart/);
});

test('a card mounts when it scrolls into view', async ({ page }) => {
  await openScenario(page, 'trends-year');
  const waterChart = page.getByRole('slider', { name: /^Water chart/ });
  await expect(waterChart).toHaveCount(0);

  await page.mouse.move(195, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(waterChart).toBeAttached({ timeout: 500 });
  }).toPass();
});
