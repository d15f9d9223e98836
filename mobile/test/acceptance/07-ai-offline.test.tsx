import { act, screen } from '@testing-library/react-native';
import { openAiEstimate, renderAppWithAi } from '../ai-actions';

it('disables the estimate button with "Needs connection" while offline', async () => {
  const { services } = await renderAppWithAi({ isOnline: false });

  await openAiEstimate('Beef bowl');

  expect(await screen.findByRole('button', { name: 'Needs connection' })).toBeDisabled();
  expect(services.aiClient.sentRequests).toEqual([]);
});

it('enables the estimate button when the connection returns', async () => {
  const { services } = await renderAppWithAi({ isOnline: false });
  await openAiEstimate('Beef bowl');

  await act(() => services.network.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Estimate' })).toBeEnabled();
});
