import { screen, waitFor } from '@testing-library/react-native';
import { setUpFirstLaunch } from '../../../dev/scenarios/set-ups';
import { buildHealthSample } from '../../../test/health-test-context';
import {
  completeProfileStep,
  finishFromGoalStep,
  finishOnboarding,
  openGoalStep,
} from '../../../test/onboarding-actions';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption, setSwitch } from '../../../test/user-actions';
import { listGoalHistory } from '../../database/goals';
import { listHealthDays } from '../../database/health-days';
import { getSingleDayRange, listDates } from '../../domain/local-date';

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

it('shows no pace as selected beside a typed goal', async () => {
  await enterWeights('70', '66');

  await fillField('Daily intake goal', '1550');

  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
});

it('restores the suggestion when the same pace is selected again', async () => {
  await enterWeights('70', '66');
  await fillField('Daily intake goal', '1550');

  await selectOption(/^Steady/);

  expect(screen.getByLabelText('Daily intake goal')).toHaveDisplayValue('1,800');
});

it('cautions against a typed goal below the minimum', async () => {
  await enterWeights('70', '66');

  await fillField('Daily intake goal', '1200');

  expect(await screen.findByText('That’s a low goal')).toBeOnTheScreen();
  expect(screen.getByText('Below the suggested minimum')).toBeOnTheScreen();
});

it('keeps a typed goal after going back', async () => {
  await enterWeights('70', '66');
  await fillField('Daily intake goal', '1950');

  await pressButton('Back');
  await pressButton('Not now');

  expect(await screen.findByLabelText('Daily intake goal')).toHaveDisplayValue('1950');
});

async function openHealthStep() {
  const app = await renderApp({ records: null, setUp: setUpFirstLaunch });
  await completeProfileStep();
  return app;
}

it('fills in the latest weight from the health store', async () => {
  const { services } = await openHealthStep();
  services.healthStore.setRecords({
    weight: [buildHealthSample({ dateTime: '2026-09-01T07:00', value: 71.2 })],
  });

  await pressButton('Connect');

  expect(await screen.findByLabelText(/^Weight now/)).toHaveDisplayValue('71.2');
});

it('bases the suggestion on the last 28 days of the health store', async () => {
  const { services } = await openHealthStep();
  const dates = listDates({ startDate: '2026-12-17', endDate: '2026-12-23' });
  services.healthStore.setRecords({
    activeEnergy: dates.map((localDate) => ({ localDate, value: 900 })),
    restingEnergy: dates.map((localDate) => ({ localDate, value: 1600 })),
  });

  await pressButton('Connect');
  await fillField('Target weight', '66');

  expect(await screen.findByText('You burn an estimated 2,500 kcal a day')).toBeOnTheScreen();
});

it('reads the rest of the year once Home is shown', async () => {
  const { services, database } = await openHealthStep();
  services.healthStore.setRecords({ steps: [{ localDate: '2026-03-01', value: 9000 }] });
  await pressButton('Connect');
  await fillField('Target weight', '66');

  await finishFromGoalStep();
  await screen.findByText('Last synced: Today, 15:20');

  expect(listHealthDays(database, getSingleDayRange('2026-03-01'))).toMatchObject([{ stepCount: 9000 }]);
});

it('does not request a metric whose switch is off', async () => {
  const { services } = await openHealthStep();

  await setSwitch('Sleep', false);
  await pressButton('Connect');
  await screen.findByLabelText('Target weight');

  expect(await services.healthStore.getPermission('sleep')).toBe('notRequested');
  expect(await services.healthStore.getPermission('steps')).toBe('granted');
});

it('schedules reminders by default', async () => {
  const { services } = await renderApp({ records: null, setUp: setUpFirstLaunch });

  await finishOnboarding();

  await waitFor(() => expect(services.notificationScheduler.listPendingNotifications()).toHaveLength(42));
});

it('does not ask for notifications when reminders are switched off', async () => {
  const { services } = await renderApp({ records: null, setUp: setUpFirstLaunch });
  await openGoalStep();
  await fillField('Target weight', '70');
  await pressButton('Continue');

  await setSwitch('Meal reminders', false);
  await screen.findByRole('switch', { name: 'Meal reminders', checked: false });
  await pressButton('Start tracking');
  await screen.findByRole('heading', { name: 'Today' });

  expect(await services.notificationScheduler.getPermission()).toBe('requestable');
});
