import { act, screen } from '@testing-library/react-native';
import { setUpPlus } from '../../dev/scenarios/account-set-ups';
import { renderSettingsWithStore, startTrial } from '../../test/purchase-actions';
import { pressButton } from '../../test/user-actions';

it('delivers an interrupted point purchase on the next launch', async () => {
  const { billing, relaunchApp } = await renderSettingsWithStore();
  billing.addInterruptedPurchase('points_200');

  await relaunchApp();
  await pressButton('Settings');

  expect(await screen.findByText('200 points')).toBeOnTheScreen();
});

it('delivers an interrupted point purchase on the next foreground', async () => {
  const { billing, services } = await renderSettingsWithStore();
  billing.addInterruptedPurchase('points_200');

  await act(services.device.enterForeground);

  expect(await screen.findByText('200 points')).toBeOnTheScreen();
});

it('delivers an interrupted point purchase when the connection returns', async () => {
  const { billing, services } = await renderSettingsWithStore();
  await act(() => services.network.setOnline(false));
  billing.addInterruptedPurchase('points_200');

  await act(() => services.network.setOnline(true));

  expect(await screen.findByText('200 points')).toBeOnTheScreen();
});

it('finds the subscription of the store account on launch', async () => {
  const { billing, relaunchApp } = await renderSettingsWithStore();
  billing.addPurchaseFromOtherDevice('plus_yearly');

  await relaunchApp();
  await pressButton('Settings');

  expect(await screen.findByText('Plus trial')).toBeOnTheScreen();
});

it('sends the subscription of the store account when the server withdraws the cached Plus', async () => {
  const { billing, database, services, relaunchApp } = await renderSettingsWithStore();
  await setUpPlus({ database, services, language: 'en' });
  billing.addPurchaseFromOtherDevice('plus_monthly');
  services.account.updateEntitlement({ plan: 'free', productId: null, expiresAt: null });

  await relaunchApp();
  await pressButton('Settings');
  await pressButton(/^Plan and points/);

  expect(await screen.findByText('Renews on Feb 14, 2027')).toBeOnTheScreen();
});

it('keeps Plus after an offline launch', async () => {
  const { services, relaunchApp } = await renderSettingsWithStore();
  await startTrial();
  await act(() => services.network.setOnline(false));

  await relaunchApp();
  await pressButton('Settings');

  expect(await screen.findByText('Plus trial')).toBeOnTheScreen();
});

it('does not register with the server when the store has no purchases', async () => {
  const { services } = await renderSettingsWithStore();

  expect(await services.installationStore.readToken()).toBeNull();
});
