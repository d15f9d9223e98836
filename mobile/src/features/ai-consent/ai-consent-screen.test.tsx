import { screen } from '@testing-library/react-native';
import { openAiEstimate, renderAppWithAi, sendQuestion } from '../../../test/ai-actions';
import { renderApp } from '../../../test/render-app';
import { pressButton, setSwitch } from '../../../test/user-actions';
import { getSettings } from '../../database/settings';

it('names both providers before the first request is sent', async () => {
  const { services } = await renderApp();
  await openAiEstimate('Beef bowl');

  await pressButton('Estimate');

  expect(await screen.findAllByRole('heading', { name: /^(OpenAI|Anthropic)$/ })).toHaveLength(2);
  expect(services.aiClient.sentRequests).toEqual([]);
});

it('continues the request after consent', async () => {
  await renderApp();
  await openAiEstimate('Beef bowl');
  await pressButton('Estimate');

  await pressButton('Agree and continue');

  expect(await screen.findByText('710 kcal')).toBeOnTheScreen();
});

it('sends nothing and keeps the question when consent is declined', async () => {
  const { services } = await renderApp();
  await pressButton('Ask');
  await sendQuestion('Is natto salty?');

  await pressButton('Not now');

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Is natto salty?');
  expect(services.aiClient.sentRequests).toEqual([]);
});

it('withdraws consent from the privacy settings', async () => {
  const { database } = await renderAppWithAi();
  await pressButton('Settings');
  await pressButton(/^Privacy/);

  await setSwitch('Share with AI providers', false);

  await screen.findByText(/^Nothing is sent to OpenAI or Anthropic/);
  expect(getSettings(database).hasAiConsent).toBe(false);
});
