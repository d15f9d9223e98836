import { act, screen } from '@testing-library/react-native';
import { buildRejection } from '../../dev/fakes/fake-ai-client';
import { openAiEstimate, renderAppWithAi } from '../../test/ai-actions';
import { fillField, pressButton } from '../../test/user-actions';
import type { ServerFailure } from '../services/server-result';

it.each<[string, ServerFailure]>([
  ['That took too long', { reason: 'timeout' }],
  ['Still working on it', buildRejection('request_in_progress')],
])('repeats the request ID on a retry after "%s"', async (failureTitle, failure) => {
  const { services } = await renderAppWithAi({ failure });
  await openAiEstimate('Beef bowl');
  await screen.findByText(failureTitle);
  services.aiClient.setFailure(null);

  await pressButton('Try again');

  await screen.findByText('710 kcal');
  const [firstRequest, secondRequest] = services.aiClient.sentRequests;
  expect(secondRequest).toEqual(firstRequest);
});

it('repeats the request ID when Estimate is pressed after a failure', async () => {
  const { services } = await renderAppWithAi({ failure: { reason: 'timeout' } });
  await openAiEstimate('Beef bowl');
  await screen.findByText('That took too long');

  await pressButton('Estimate');

  const [firstRequest, secondRequest] = services.aiClient.sentRequests;
  expect(secondRequest).toEqual(firstRequest);
});

it('sends a retry although its first attempt spent the last request', async () => {
  const { services } = await renderAppWithAi({ usedCount: 4, failure: { reason: 'offline' } });
  await openAiEstimate('Beef bowl');
  services.account.setUsedCount(5);
  await act(services.device.enterForeground);
  await screen.findByText('0 of 5 left');

  await pressButton('Try again');

  expect(services.aiClient.sentRequests).toHaveLength(2);
});

it('uses a new request ID after too_many_attempts', async () => {
  const { services } = await renderAppWithAi({ failure: buildRejection('too_many_attempts') });
  await openAiEstimate('Beef bowl');

  await pressButton('Try again');

  await screen.findByText('Too many requests');
  expect(new Set(services.aiClient.sentRequests.map(({ requestId }) => requestId)).size).toBe(2);
});

it('cancels a pending request without spending allowance', async () => {
  await renderAppWithAi({ failure: 'stalled' });
  await openAiEstimate('Beef bowl');

  await pressButton('Cancel');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('5 of 5 left')).toBeOnTheScreen();
});

it('keeps the typed text for manual entry after an invalid response', async () => {
  await renderAppWithAi({ failure: { reason: 'invalidResponse' } });
  await openAiEstimate();
  await fillField('What did you eat?', 'Lentil stew');
  await pressButton('Estimate');
  await screen.findByText('Couldn’t estimate');

  await pressButton('Enter by hand');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lentil stew');
});

it('keeps the estimate when its refinement fails', async () => {
  const { services } = await renderAppWithAi();
  await openAiEstimate('Beef bowl');
  await screen.findByText('710 kcal');
  services.aiClient.setFailure(buildRejection('provider_unavailable'));

  await pressButton('Large size');

  expect(await screen.findByText('Something went wrong on our side')).toBeOnTheScreen();
  expect(screen.getByText('710 kcal')).toBeOnTheScreen();
});

it('caches the usage of an allowance_exhausted response', async () => {
  const { services } = await renderAppWithAi();
  services.account.setUsedCount(5);

  await openAiEstimate('Beef bowl');

  expect(await screen.findByText('You’ve used today’s 5 AI requests')).toBeOnTheScreen();
  expect(await screen.findByText('0 of 5 left')).toBeOnTheScreen();
});

it('spends a point beyond the allowance', async () => {
  await renderAppWithAi({ hasPlus: true, usedCount: 50, points: 3 });

  await openAiEstimate('Beef bowl');

  expect(await screen.findByText('2 points left')).toBeOnTheScreen();
});

it('offers points to a Plus user at the limit', async () => {
  await renderAppWithAi({ hasPlus: true, usedCount: 50 });

  await openAiEstimate('Beef bowl');

  expect(await screen.findByRole('button', { name: 'Get points' })).toBeOnTheScreen();
});

it('disables Estimate at the limit', async () => {
  await renderAppWithAi({ usedCount: 5 });

  await openAiEstimate('Beef bowl');

  expect(await screen.findByRole('button', { name: 'Estimate' })).toBeDisabled();
});

it('removes the limit message at midnight', async () => {
  const { services } = await renderAppWithAi({ usedCount: 5 });
  await openAiEstimate('Beef bowl');
  await screen.findByText('You get 5 more at midnight.');

  await act(() => services.clock.setNow(new Date('2027-01-15T00:00')));

  expect(screen.queryByText('You get 5 more at midnight.')).not.toBeOnTheScreen();
});
