import { act, screen } from '@testing-library/react-native';
import { buildMealEntry } from '../dev/seeds/builders';
import { openEntrySegment, typeMeal } from './entry-actions';
import { finishFromGoalStep } from './onboarding-actions';
import { renderApp } from './render-app';
import { fillField, pressButton, selectOption } from './user-actions';

describe('gaining weight in pounds', () => {
  /** A man of 40 and 5 ft 7 in at 150 lb has an estimated expenditure of 2,100 kcal. */
  async function openGoalStepInPounds() {
    await renderApp({ records: null });
    await pressButton('Get started');
    await selectOption('lb, ft/in');
    await selectOption('Male');
    await fillField('Birth year', '1987');
    await fillField('Height (feet)', '5');
    await fillField('Inches', '7');
    await pressButton('Continue');
    await pressButton('Not now');
    await fillField(/^Weight now/, '150');
    await fillField('Target weight', '155');
  }

  async function logWeightAfterOnboarding(weightText: string) {
    await openGoalStepInPounds();
    await finishFromGoalStep();
    await openEntrySegment('Weight');
    await fillField('Weight', weightText);
    await pressButton('Save');
    await screen.findByText(`${weightText} lb`);
  }

  it('shows the pace in pounds a week', async () => {
    await openGoalStepInPounds();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'SteadyAbout 0.60 lb a week+300 kcal',
    );
  });

  it('sets an intake goal above the expenditure', async () => {
    await openGoalStepInPounds();

    await finishFromGoalStep();

    expect(screen.getByText('2,400 kcal')).toBeOnTheScreen();
  });

  it('does not report the target as reached below it', async () => {
    await logWeightAfterOnboarding('149.0');

    expect(screen.queryByText('Target reached')).not.toBeOnTheScreen();
  });

  it('reports the target as reached at the target weight', async () => {
    await logWeightAfterOnboarding('155.0');

    expect(screen.getByText('Target reached')).toBeOnTheScreen();
  });
});

describe('across midnight', () => {
  const BEFORE_MIDNIGHT = new Date('2027-01-14T23:50');

  it('logs a meal that was typed in the evening on the day it is saved', async () => {
    const { services } = await renderApp({ now: BEFORE_MIDNIGHT });
    await typeMeal('Toast', '180');

    await act(() => services.clock.setNow(new Date('2027-01-15T07:30')));
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Eaten 180,/ })).toBeOnTheScreen();
  });

  it('shows Home’s balance in Timeline before the new day’s first meal', async () => {
    const { services } = await renderApp({ now: BEFORE_MIDNIGHT, records: { meals: [buildMealEntry()] } });
    await act(() => services.clock.setNow(new Date('2027-01-15T12:00')));
    await screen.findByRole('button', { name: /^Balance −1,065 kcal/ });

    await pressButton('Timeline');

    expect(await screen.findByText('−1,065 kcal')).toBeOnTheScreen();
  });
});

describe('after travel from Los Angeles to Tokyo', () => {
  // In Tokyo this instant is noon of the next day.
  const DINNER_IN_LOS_ANGELES = buildMealEntry({
    name: 'Tacos',
    slot: 'dinner',
    localDate: '2027-01-12',
    occurredAt: Date.parse('2027-01-12T19:00-08:00'),
    utcOffsetMinutes: -480,
  });

  async function openDayOfDinner() {
    await renderApp({ records: { meals: [DINNER_IN_LOS_ANGELES] } });
    await pressButton('Timeline');
    await selectOption(/January 12/);
  }

  it('lists a meal at its original date and clock time', async () => {
    await openDayOfDinner();

    expect(await screen.findByRole('button', { name: /^Tacos 19:00/ })).toBeOnTheScreen();
  });

  it('keeps a meal on its date when its clock time is edited', async () => {
    await openDayOfDinner();
    await pressButton(/^Tacos/);

    await pressButton('Jan 12, 19:00');
    await fillField('Time', '2027-01-14T20:30');
    await pressButton('Done');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Tacos 20:30/ })).toBeOnTheScreen();
  });
});
