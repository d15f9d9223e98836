import { screen } from '@testing-library/react-native';
import { openAiEstimate, renderAppWithAi, sendQuestion } from '../ai-actions';
import { pressButton } from '../user-actions';

it('shows the limit message for a sixth request and does not send it', async () => {
  const { services } = await renderAppWithAi({ usedCount: 5 });

  await openAiEstimate('Beef bowl');

  expect(await screen.findByText('You’ve used today’s 5 AI requests')).toBeOnTheScreen();
  expect(services.aiClient.sentRequests).toEqual([]);
});

it('counts Ask messages and estimates against one allowance', async () => {
  const { services } = await renderAppWithAi({ usedCount: 4 });
  await pressButton('Ask');
  await sendQuestion('What should I have for dinner?');
  await screen.findByText(/^0 of 5 left today/);
  await pressButton('Back');

  await openAiEstimate('Beef bowl');

  expect(await screen.findByText('You’ve used today’s 5 AI requests')).toBeOnTheScreen();
  expect(services.aiClient.sentRequests).toHaveLength(1);
});
