import { act, fireEvent, screen } from '@testing-library/react-native';
import { pull } from 'es-toolkit/array';
import { typeMeal } from './entry-actions';
import { renderApp } from './render-app';
import { pressButton } from './user-actions';

/** Like Android's BackHandler, the fake passes a press to the latest listener. */
async function renderAppWithBackButton() {
  const listeners: (() => void)[] = [];
  const { services } = await renderApp({
    setUp({ services: { controls } }) {
      controls.interceptBackPress = (listener) => {
        listeners.push(listener);
        return () => pull(listeners, [listener]);
      };
    },
  });
  return { services, listeners, pressBack: () => act(() => listeners.at(-1)?.()) };
}

it('closes a bottom sheet and keeps the form below it', async () => {
  const { pressBack } = await renderAppWithBackButton();
  await typeMeal('Toast', '180');
  await pressButton('Today, 15:20');

  await pressBack();

  expect(screen.queryByText('Date and time')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Toast');
});

it('returns from the food search to the form', async () => {
  const { pressBack } = await renderAppWithBackButton();
  await pressButton('Add entry');
  await fireEvent(await screen.findByLabelText('Name'), 'focus');

  await pressBack();

  expect(screen.getByRole('heading', { name: 'Add entry' })).toBeOnTheScreen();
});

it('releases the back button while another screen covers the bottom sheet', async () => {
  const { services, listeners } = await renderAppWithBackButton();
  await pressButton('Timeline');
  await pressButton('Choose a date');

  await act(() => services.notificationScheduler.tapNotification('lunch'));
  await screen.findByRole('heading', { name: 'Add entry' });

  expect(listeners).toEqual([]);
});
