import { fireEvent, screen } from '@testing-library/react-native';
import { buildRejection } from '../../../dev/fakes/fake-ai-client';
import type { ScenarioContext } from '../../../dev/scenarios/scenario';
import { setUpDemoDay, setUpNewUser } from '../../../dev/scenarios/set-ups';
import { seedThreads } from '../../../dev/seeds/demo-threads';
import { renderAppWithAi, sendQuestion } from '../../../test/ai-actions';
import { fillField, pressButton, selectOption } from '../../../test/user-actions';

const QUESTION = 'What should I have for dinner?';
const ANSWER = 'Three ideas with plenty of protein:';

function setUpLongThread(context: ScenarioContext) {
  setUpNewUser(context);
  seedThreads(context.database, 'en', [
    { questions: Array.from({ length: 20 }, (_, index) => `Question ${index + 1}?`) },
  ]);
}

async function openThread(title: RegExp) {
  await pressButton('Ask');
  await pressButton('History');
  await pressButton(title);
}

it('shows the answer and clears the input', async () => {
  await renderAppWithAi();
  await pressButton('Ask');

  await sendQuestion(QUESTION);

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
});

it('suggests a question with the calories left for the next meal', async () => {
  await renderAppWithAi({ setUpRecords: setUpDemoDay });

  await pressButton('Ask');

  expect(await screen.findByRole('button', { name: 'Dinner under 770 kcal?' })).toBeOnTheScreen();
});

it('shows the same summary under "Exact data" as the request contains', async () => {
  const { services } = await renderAppWithAi({ setUpRecords: setUpDemoDay });
  await pressButton('Ask');
  await sendQuestion(QUESTION);
  await screen.findByText(ANSWER);

  await pressButton(/^Last 28 days/);
  await selectOption('Exact data');

  const shownData = JSON.parse(screen.getByText(/"summary"/).props.children);
  expect(services.aiClient.sentRequests).toEqual([expect.objectContaining(shownData)]);
});

it('copies an answer without Markdown', async () => {
  const { services } = await renderAppWithAi();
  await pressButton('Ask');
  await sendQuestion('How am I doing?');

  await pressButton('Copy');

  await screen.findByText('Copied');
  expect(services.clipboard.copiedTexts).toEqual([
    'There aren’t enough records to say yet. Log a few days of meals, then ask again.',
  ]);
});

it('opens a source', async () => {
  const { services } = await renderAppWithAi({ hasPlus: true });
  await pressButton('Ask');
  await sendQuestion(QUESTION);

  await fireEvent.press(await screen.findByRole('link', { name: /^A guide to portions and salt/ }));

  expect(services.device.openedUrls).toEqual(['https://nutrition.example/articles/2']);
});

it('retries a failed question after a relaunch', async () => {
  const { services, relaunchApp } = await renderAppWithAi({ failure: buildRejection('internal_error') });
  await pressButton('Ask');
  await sendQuestion(QUESTION);
  await screen.findByRole('button', { name: 'Try again' });
  services.aiClient.setFailure(null);
  await relaunchApp();
  await openThread(/^What should I have/);

  await pressButton('Retry');

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

it('keeps the typed question at the limit', async () => {
  await renderAppWithAi({ usedCount: 5 });
  await pressButton('Ask');

  await sendQuestion(QUESTION);

  await screen.findByText('You’ve used today’s 5 AI requests');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
});

it('disables sending while offline', async () => {
  await renderAppWithAi({ isOnline: false });
  await pressButton('Ask');

  await fillField('Your question', QUESTION);

  expect(screen.getByRole('button', { name: 'Needs connection' })).toBeDisabled();
});

it('starts an empty thread with "New conversation"', async () => {
  await renderAppWithAi();
  await pressButton('Ask');
  await sendQuestion(QUESTION);
  await screen.findByText(ANSWER);

  await pressButton('New conversation');

  expect(await screen.findByText('Try asking')).toBeOnTheScreen();
});

it('answers in a thread that exceeds the message limit of a request', async () => {
  await renderAppWithAi({ setUpRecords: setUpLongThread });
  await openThread(/^Question 1\?/);

  await sendQuestion(QUESTION);

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

it('shows the start of a long thread on request', async () => {
  await renderAppWithAi({ setUpRecords: setUpLongThread });
  await openThread(/^Question 1\?/);

  await pressButton('Show earlier messages');

  expect(await screen.findByText('Question 1?')).toBeOnTheScreen();
});
