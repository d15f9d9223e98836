import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { openTrends } from '../trends-actions';
import { pressButton } from '../user-actions';

it.each([/^7-day average/, /^Average of a range/])(
  'opens the Paywall when a free user chooses %s on the Balance card',
  async (overlayName) => {
    await renderApp();
    await openTrends();
    await pressButton('Balance options');

    await pressButton(overlayName);

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  },
);
