import { expect, test } from '@playwright/test';
import { openScenario } from './open-scenario';

// The part of a 375 × 667 point screen that a 260 point keyboard leaves free.
test.use({ viewport: { width: 375, height: 407 } });

test('three search results fit above the keyboard of a small phone', async ({ page }) => {
  await openScenario(page, 'food-search');

  const thirdResult = page.getByRole('button', { name: /^Rice, cooked/ });

  await expect(thirdResult).toBeInViewport({ ratio: 1 });
});
