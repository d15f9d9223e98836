import { expect, type Page } from '@playwright/test';

/** Opens a scenario and waits until its steps are done. `parameters` are added to the query string. */
export async function openScenario(page: Page, scenario: string, parameters: Record<string, string> = {}) {
  await page.goto(`/?${new URLSearchParams({ scenario, ...parameters })}`);
  const status = await page.locator('html[data-scenario-status]').getAttribute('data-scenario-status');
  expect(status).toBe('ready');
}
