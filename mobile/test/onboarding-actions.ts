import { screen } from '@testing-library/react-native';
import { fillField, pressButton, selectOption } from './user-actions';

/** Answers as a man of 40 and 170 cm, and leaves the profile step. */
export async function completeProfileStep() {
  await pressButton('Get started');
  await selectOption('Male');
  await fillField('Birth year', '1987');
  await fillField('Height', '170');
  await pressButton('Continue');
}

export async function openGoalStep() {
  await completeProfileStep();
  await pressButton('Not now');
}

export async function finishFromGoalStep() {
  await pressButton('Continue');
  await pressButton('Start tracking');
  await screen.findByRole('heading', { name: 'Today' });
}

export async function finishOnboarding() {
  await openGoalStep();
  await fillField('Target weight', '70');
  await finishFromGoalStep();
}
