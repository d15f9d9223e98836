import { act, screen } from '@testing-library/react-native';
import type { FakeStoreResponses } from '../../../dev/fakes/fake-billing';
import { renderSettingsWithStore, startTrial } from '../../../test/purchase-actions';
import { pressButton, selectOption } from '../../../test/user-actions';

async function openPaywall(storeResponses: Partial<FakeStoreResponses> = {}) {
  const app = await renderSettingsWithStore();
  Object.assign(app.billing.responses, storeResponses);
  await pressButton('See Plus');
  return app;
}

it('starts a 14-day trial', async () => {
  await openPaywall();

  await pressButton('Try 14 days free');

  expect(await screen.findByText('Free until Jan 28, 2027, then it renews')).toBeOnTheScreen();
});

it('states the price of the selected period below the button', async () => {
  await openPaywall();

  await selectOption(/^Monthly/);

  expect(screen.getByText('Then ¥580 a month. Renews until you cancel.')).toBeOnTheScreen();
});

it('buys the selected period', async () => {
  const { billing } = await openPaywall();

  await selectOption(/^Monthly/);
  await pressButton('Try 14 days free');
  await pressButton('Done');

  expect(billing.storeAccount.purchases).toMatchObject([{ productId: 'plus_monthly' }]);
});

it('offers no second trial after a lapse', async () => {
  const { billing } = await renderSettingsWithStore();
  await startTrial();
  await act(billing.expireSubscription);

  await pressButton('See Plus');

  expect(await screen.findByRole('button', { name: 'Subscribe to Plus' })).toBeOnTheScreen();
});

it.each([
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Cancelled. No charge.'],
  ['failed', 'The purchase didn’t go through'],
] as const)('explains a %s purchase', async (purchase, expectedText) => {
  await openPaywall({ purchase });

  await pressButton('Try 14 days free');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('activates Plus when a pending purchase is approved', async () => {
  const { billing } = await openPaywall({ purchase: 'pending' });
  await pressButton('Try 14 days free');

  await act(() => billing.approvePendingPurchase('plus_yearly'));

  expect(await screen.findByText('You’re on Plus')).toBeOnTheScreen();
});

it('confirms an unconfirmed purchase with Try again', async () => {
  const { services } = await openPaywall();
  services.purchaseClient.setFailure({ reason: 'timeout' });
  await pressButton('Try 14 days free');
  await screen.findByText('Your purchase is safe');
  services.purchaseClient.setFailure(null);

  await pressButton('Try again');

  expect(await screen.findByText('You’re on Plus')).toBeOnTheScreen();
});

it('loads the prices with Try again after the store was unavailable', async () => {
  const { billing } = await openPaywall({ catalog: 'unavailable' });
  await screen.findByText('Can’t reach the store');
  billing.responses.catalog = 'available';

  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /^Yearly.*¥400 a month.*¥4,800/ })).toBeChecked();
});

it('sells nothing outside Japan', async () => {
  await openPaywall({ catalog: 'outsideJapan' });

  await screen.findByText('Plus is offered in Japan');

  expect(screen.queryByRole('button', { name: 'Try 14 days free' })).toBeNull();
});

it('restores a subscription outside Japan', async () => {
  const { billing } = await openPaywall({ catalog: 'outsideJapan' });
  billing.addPurchaseFromOtherDevice('plus_yearly');

  await pressButton('Restore purchases');

  expect(await screen.findByText('You’re on Plus')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it.each([
  ['Terms', /^Eligible new subscribers get 14 days free/],
  ['Privacy', /^There is no account/],
])('opens the %s link in the app', async (linkName, expectedText) => {
  await openPaywall();

  await pressButton(linkName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
