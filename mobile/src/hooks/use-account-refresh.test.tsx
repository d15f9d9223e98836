import { act, screen } from '@testing-library/react-native';
import { renderAppWithAi } from '../../test/ai-actions';
import { pressButton } from '../../test/user-actions';

it('refreshes the usage on foreground', async () => {
  const { services } = await renderAppWithAi();
  await pressButton('Ask');
  services.account.setUsedCount(3);

  await act(() => services.device.enterForeground());

  expect(await screen.findByText(/^2 of 5 left today/)).toBeOnTheScreen();
});

it('refreshes the usage on reconnection', async () => {
  const { services } = await renderAppWithAi({ isOnline: false });
  await pressButton('Ask');
  services.account.setUsedCount(3);

  await act(() => services.network.setOnline(true));

  expect(await screen.findByText(/^2 of 5 left today/)).toBeOnTheScreen();
});
