import { screen } from '@testing-library/react-native';
import { finishOnboarding } from '../onboarding-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

it('shows a zero balance and the first-meal prompt after onboarding', async () => {
  await renderApp({ records: null });

  await finishOnboarding();

  expect(await screen.findByRole('button', { name: 'Log your first meal' })).toBeOnTheScreen();
  expect(screen.getByText('0')).toBeOnTheScreen();
});

it('has no sample entries', async () => {
  await renderApp({ records: null });
  await finishOnboarding();

  await pressButton('Timeline');

  expect(await screen.findByText('Nothing logged')).toBeOnTheScreen();
});
