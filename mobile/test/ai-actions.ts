import { createAiSetUp, type AiState } from '../dev/scenarios/ai-set-ups';
import { setUpNewUser } from '../dev/scenarios/set-ups';
import { renderApp } from './render-app';
import { fillField, pressButton } from './user-actions';

/** Renders the app for a user who has consented to AI. The default has no records. */
export function renderAppWithAi(state: AiState = {}) {
  return renderApp({ records: null, setUp: createAiSetUp({ setUpRecords: setUpNewUser, ...state }) });
}

/** With consent and a `name`, the estimate starts at once. */
export async function openAiEstimate(name = '') {
  await pressButton('Add entry');
  await fillField('Name', name);
  await pressButton('Estimate with AI');
}

export async function sendQuestion(text: string) {
  await fillField('Your question', text);
  await pressButton('Send');
}
