import { fireEvent, waitFor } from '@testing-library/dom';
import { delay } from 'es-toolkit/promise';
import { WORD_JOINER } from '../../src/ui/join-last-phrase';
import type { ScenarioStep } from '../scenarios/scenario';

const STEP_TIMEOUT_MS = 30_000;
const SETTLE_DELAY_MS = 80;
const LONG_PRESS_DURATION_MS = 800;
const CONTROL_SELECTOR = 'button, [role=button], [role=radio], [role=switch], [role=link]';
const TEXT_SELECTOR = '[dir]';

function listVisibleElements(selector: string): HTMLElement[] {
  const elements = document.querySelectorAll<HTMLElement>(`#root :is(${selector})`);
  return [...elements].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
}

function getElement(selector: string, name: string): HTMLElement {
  const elements = listVisibleElements(selector);
  const listNames = (element: HTMLElement): string[] => [
    element.ariaLabel ?? '',
    element.textContent.replaceAll(WORD_JOINER, ''),
  ];
  const match =
    elements.find((element) => listNames(element).includes(name)) ??
    elements.find((element) => listNames(element).some((text) => text.startsWith(name)));
  if (!match) throw new Error(`No visible element matches name "${name}"`);
  return match;
}

function findElement(selector: string, name: string): Promise<HTMLElement> {
  return waitFor(() => getElement(selector, name), { timeout: STEP_TIMEOUT_MS, onTimeout: (error) => error });
}

/** Scrolls down until the text exists, because lists mount their rows as they come into view. */
async function scrollToText(text: string): Promise<void> {
  const intervalId = setInterval(() => {
    for (const element of listVisibleElements('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop += element.clientHeight / 2;
    }
  }, 200);
  const element = await findElement(TEXT_SELECTOR, text).finally(() => clearInterval(intervalId));
  element.style.scrollMarginTop = '28px';
  element.scrollIntoView();
}

async function performStep(step: ScenarioStep): Promise<void> {
  if ('press' in step) {
    (await findElement(CONTROL_SELECTOR, step.press)).click();
  } else if ('longPress' in step) {
    const element = await findElement(CONTROL_SELECTOR, step.longPress);
    fireEvent.mouseDown(element, { buttons: 1 });
    await delay(LONG_PRESS_DURATION_MS);
    fireEvent.mouseUp(element);
  } else if ('fill' in step) {
    const element = await findElement('input, textarea', step.fill);
    element.focus();
    // A number field selects its text shortly after it gets the focus.
    await delay(SETTLE_DELAY_MS);
    fireEvent.change(element, { target: { value: step.text } });
  } else if ('scrollTo' in step) {
    await scrollToText(step.scrollTo);
  } else {
    await findElement(TEXT_SELECTOR, step.waitFor);
  }
}

/** Performs `steps`, then sets `data-scenario-status` on the page to "ready" or to the error. */
export async function performSteps(steps: ScenarioStep[]): Promise<void> {
  const { dataset } = document.documentElement;
  try {
    await findElement(TEXT_SELECTOR, '');
    for (const step of steps) {
      await performStep(step);
      await delay(SETTLE_DELAY_MS);
    }
    dataset.scenarioStatus = 'ready';
  } catch (error) {
    dataset.scenarioStatus = String(error);
    throw error;
  }
}
