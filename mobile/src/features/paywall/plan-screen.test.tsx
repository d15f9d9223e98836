import { act, screen } from '@testing-library/react-native';
import { renderSettingsWithStore, startTrial } from '../../../test/purchase-actions';
import { pressButton } from '../../../test/user-actions';

async function openPlanDuringTrial() {
  const app = await renderSettingsWithStore();
  await startTrial();
  await pressButton(/^Plan and points/);
  await screen.findByText('¥300');
  return app;
}

it('sells no point packs on the free plan', async () => {
  await renderSettingsWithStore();

  await pressButton(/^Plan and points/);

  expect(await screen.findByText('Buying points needs Plus')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

it('adds each point pack to the balance', async () => {
  await openPlanDuringTrial();

  await pressButton('Buy 50 points for ¥300');
  await pressButton('Buy 200 points for ¥980');

  expect(await screen.findByText('250 points')).toBeOnTheScreen();
});

it('shows the next renewal after the trial renews', async () => {
  const { billing } = await openPlanDuringTrial();

  await act(billing.renewSubscription);

  expect(await screen.findByText('Renews on Jan 28, 2028')).toBeOnTheScreen();
});

it('reports no lapse when the period ends offline', async () => {
  const { billing, services } = await openPlanDuringTrial();
  await act(() => services.network.setOnline(false));

  await act(billing.expireSubscription);

  expect(await screen.findByText(/^Plus was due to renew on Jan 28, 2027/)).toBeOnTheScreen();
});

it('shows a renewal that reaches the server a minute after the period has ended', async () => {
  const { billing, services } = await openPlanDuringTrial();
  await act(billing.expireSubscription);
  await screen.findByText(/^Plus ended on Jan 28, 2027/);
  services.account.updateEntitlement({ plan: 'plus', expiresAt: new Date('2028-01-28T15:20').getTime() });

  await act(() => services.clock.setNow(new Date('2027-01-28T15:21')));

  expect(await screen.findByText('Renews on Jan 28, 2028')).toBeOnTheScreen();
});

it('returns to the free allowance after a lapse', async () => {
  const { billing } = await openPlanDuringTrial();

  await act(billing.expireSubscription);

  expect(await screen.findByText('5 of 5 left today')).toBeOnTheScreen();
});

it('keeps points after a lapse', async () => {
  const { billing } = await openPlanDuringTrial();
  await pressButton('Buy 50 points for ¥300');

  await act(billing.expireSubscription);
  await screen.findByText('Buying points needs Plus');

  expect(screen.getByText('50 points')).toBeOnTheScreen();
});

it('ends Plus on the first foreground after a refund', async () => {
  const { billing, services } = await openPlanDuringTrial();
  billing.refundSubscription();

  await act(services.device.enterForeground);

  expect(await screen.findByText(/^Plus ended on Jan 14, 2027/)).toBeOnTheScreen();
});

it('opens the subscription settings of the store', async () => {
  const { services } = await openPlanDuringTrial();

  await pressButton('Manage subscription');

  expect(services.device.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
});
