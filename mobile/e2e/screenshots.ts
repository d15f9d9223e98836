import { test } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios/scenario-groups';
import { openScenario } from './open-scenario';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 693 };
const CHART_PAINT_DELAY_MS = 400;

const VARIANTS = [
  { name: 'en-light', language: 'en', colorScheme: 'light', viewport: REGULAR_VIEWPORT, fontScale: '1' },
  { name: 'en-dark', language: 'en', colorScheme: 'dark', viewport: REGULAR_VIEWPORT, fontScale: '1' },
  { name: 'ja-light', language: 'ja', colorScheme: 'light', viewport: REGULAR_VIEWPORT, fontScale: '1' },
  { name: 'ja-dark', language: 'ja', colorScheme: 'dark', viewport: REGULAR_VIEWPORT, fontScale: '1' },
  { name: 'narrow', language: 'ja', colorScheme: 'light', viewport: SMALL_VIEWPORT, fontScale: '1' },
  { name: 'large-text', language: 'en', colorScheme: 'light', viewport: SMALL_VIEWPORT, fontScale: '2' },
] as const;

for (const { name, language, fontScale, ...contextOptions } of VARIANTS) {
  test.describe(name, () => {
    test.use(contextOptions);

    for (const scenario of Object.keys(SCENARIOS)) {
      test(scenario, async ({ page }) => {
        await openScenario(page, scenario, { language, fontScale });
        await page.waitForTimeout(CHART_PAINT_DELAY_MS);
        await page.screenshot({ path: `e2e/output/screenshots/${name}/${scenario}.png` });
      });
    }
  });
}
