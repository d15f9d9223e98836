import { act, screen } from '@testing-library/react-native';
import { setUpPlus } from '../../dev/scenarios/account-set-ups';
import { renderApp } from '../../test/render-app';
import { pressButton } from '../../test/user-actions';

it.each(['Trends', 'Reports'])('shows a banner on %s on the free plan', async (tabName) => {
  await renderApp();

  await pressButton(tabName);

  expect(await screen.findByText('Ad')).toBeOnTheScreen();
});

it('does not start the ads SDK on Home', async () => {
  const { services } = await renderApp();

  expect(services.ads.state.isSdkStarted).toBe(false);
});

it('does not start the ads SDK on Plus', async () => {
  const { services } = await renderApp({ setUp: setUpPlus });

  await pressButton('Reports');

  expect(services.ads.state.isSdkStarted).toBe(false);
});

it('does not start the ads SDK before the server has confirmed a lapse', async () => {
  const { services } = await renderApp({ setUp: setUpPlus });
  jest.spyOn(services.aiClient, 'getUsage').mockResolvedValue({ status: 'failed', reason: 'timeout' });
  await pressButton('Reports');

  await act(() => services.clock.setNow(new Date('2027-11-02T09:00')));

  expect(services.ads.state.isSdkStarted).toBe(false);
});

it.each([{ consent: 'missing' }, { hasInventory: false }])('shows nothing in the state %j', async (state) => {
  const { services } = await renderApp();
  Object.assign(services.ads.state, state);

  await pressButton('Reports');

  expect(screen.queryByText('Ad')).toBeNull();
});

it('removes the banner when a trial starts', async () => {
  await renderApp();
  await pressButton('Reports');

  await pressButton('Remove ads');
  await pressButton('Try 14 days free');
  await pressButton('Done');
  await screen.findByRole('heading', { name: 'Reports' });

  expect(screen.queryByText('Ad')).toBeNull();
});

it('removes the banner when consent is withdrawn on the Privacy screen', async () => {
  const { services } = await renderApp();
  services.ads.state.consent = 'granted';
  await pressButton('Reports');
  await screen.findByText('Ad');
  await pressButton('Home');
  await pressButton('Settings');
  await pressButton('Privacy');

  await pressButton('Ad privacy choices');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Reports');

  expect(screen.queryByText('Ad')).toBeNull();
});
