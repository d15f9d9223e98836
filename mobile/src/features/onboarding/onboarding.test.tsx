import { screen } from '@testing-library/react-native';
import { finishFromGoalStep, openGoalStep } from '../../../test/onboarding-actions';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { listGoalHistory } from '../../database/goals';

async function enterWeights(currentWeight: string, targetWeight: string) {
  const app = await renderApp({ records: null });
  await openGoalStep();
  await fillField(/^Weight now/, currentWeight);
  await fillField('Target weight', targetWeight);
  return app;
}

it.each([
  ['66', { intakeKcal: 1800, balanceKcal: -300 }],
  ['70', { intakeKcal: 2150, balanceKcal: 0 }],
  ['74', { intakeKcal: 2450, balanceKcal: 300 }],
  ['50', { intakeKcal: 2150, balanceKcal: 0 }],
])('from 70 kg toward %s kg stores the goals %j', async (targetWeight, expectedGoals) => {
  const { database } = await enterWeights('70', targetWeight);

  await finishFromGoalStep();

  expect(listGoalHistory(database)).toMatchObject([expectedGoals]);
});

it('logs the current weight', async () => {
  await enterWeights('72.4', '66');

  await finishFromGoalStep();

  expect(screen.getByText('72.4 kg')).toBeOnTheScreen();
});

it('cautions against a typed goal below the minimum', async () => {
  await enterWeights('70', '66');

  await fillField('Daily intake goal', '1200');

  expect(await screen.findByText('That’s a low goal')).toBeOnTheScreen();
});

it('keeps a typed goal after going back', async () => {
  await enterWeights('70', '66');
  await fillField('Daily intake goal', '1950');

  await pressButton('Back');
  await pressButton(/^(Continue|Not now)$/);

  expect(await screen.findByLabelText('Daily intake goal')).toHaveDisplayValue('1950');
});
