import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios/scenario-groups';
import { openScenario } from './open-scenario';

function collectConsoleErrors(page: Page) {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => message.type() === 'error' && messages.push(message.text()));
  return messages;
}

/** Lists the text that reaches past the screen's sides without being in a horizontal scroll view. */
function listOverflowingTexts(page: Page) {
  return page.locator('#root [dir]:visible').evaluateAll((elements) => {
    const isInHorizontalScrollView = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScrollView(element.parentElement));
    const isOutsideScreen = ({ left, right }: DOMRect) => left < -1 || right > window.innerWidth + 1;
    return elements
      .filter((element) => !element.closest('[aria-hidden=true]') && !isInHorizontalScrollView(element))
      .filter((element) => isOutsideScreen(element.getBoundingClientRect()))
      .map((element) => element.textContent);
  });
}

async function listSeriousAxeFindings(page: Page) {
  // A phone scrolls by touch and by screen reader, so scroll views need no keyboard focus.
  const { violations } = await new AxeBuilder({ page }).disableRules('scrollable-region-focusable').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

test.use({ viewport: { width: 320, height: 693 } });

for (const [name, { logsError }] of Object.entries(SCENARIOS)) {
  test(`scenario ${name} renders without defects`, async ({ page }) => {
    const consoleErrors = logsError ? [] : collectConsoleErrors(page);

    await openScenario(page, name);

    const defects = {
      overflowingTexts: await listOverflowingTexts(page),
      axeFindings: await listSeriousAxeFindings(page),
      consoleErrors,
    };
    expect(defects).toEqual({ overflowingTexts: [], axeFindings: [], consoleErrors: [] });
  });
}
