import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { pressButton, setSwitch } from '../../../test/user-actions';

async function renderPrivacyScreen(isConfigured: boolean) {
  const crashReporter = { isConfigured, setEnabled: jest.fn(), reportError: jest.fn() };
  await renderApp({ serviceOverrides: { crashReporter } });
  await pressButton('Settings');
  await pressButton('Privacy');
  return crashReporter;
}

it('switches crash reports off', async () => {
  const crashReporter = await renderPrivacyScreen(true);

  await setSwitch('Send crash reports', false);

  await screen.findByRole('switch', { name: 'Send crash reports', checked: false });
  expect(crashReporter.setEnabled.mock.calls).toEqual([[true], [false]]);
});

it('has no crash report switch in a build without a DSN', async () => {
  await renderPrivacyScreen(false);

  expect(await screen.findByText('This version of the app sends no crash reports.')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Send crash reports' })).toBeNull();
});
