import { screen } from '@testing-library/react-native';
import { addMeal } from '../entry-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

it('adds a typed meal to the intake on Home', async () => {
  await renderApp();

  await addMeal('Rice bowl', '650');

  expect(await screen.findByRole('button', { name: /Eaten 650,/ })).toBeOnTheScreen();
});

it('lists a typed meal in Timeline', async () => {
  await renderApp();

  await addMeal('Rice bowl', '650');
  await pressButton('Timeline');

  expect(await screen.findByRole('button', { name: /^Rice bowl/ })).toHaveTextContent(
    /15:20.*Manual.*650 kcal/,
  );
});
