import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { openTab } from '../trends-actions';
import { pressButton } from '../user-actions';

it.each([/^7-day average/, /^Average of a range/])(
  'opens the Paywall when a free user chooses %s on the Balance card',
  async (overlayName) => {
    await renderApp();
    await openTab('Trends');
    await pressButton('Balance options');

    await pressButton(overlayName);

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  },
);
