import { screen } from '@testing-library/react-native';
import { buildExerciseEntry, buildHealthDay, buildMealEntry } from '../../../dev/seeds/builders';
import type { SeedRecords } from '../../../dev/seeds/seed-records';
import { addMeal } from '../../../test/entry-actions';
import { renderApp } from '../../../test/render-app';
import {
  fillField,
  performAccessibilityAction,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../test/user-actions';
import { listEntries } from '../../database/entries';
import { excludedDays, mealEntries } from '../../database/schema';
import { getSingleDayRange } from '../../domain/local-date';

const TRACKED_RUN = {
  exercises: [buildExerciseEntry({ name: 'Running' })],
  healthDays: [buildHealthDay({ activeKcal: 600 })],
};

async function openTimeline(records: SeedRecords) {
  const app = await renderApp({ records });
  await pressButton('Timeline');
  return app;
}

it('adds to the selected past date', async () => {
  const { database } = await openTimeline({});

  await selectOption('Tuesday, January 12');
  await addMeal('Toast', '180');

  expect(database.select().from(mealEntries).all()).toMatchObject([{ localDate: '2027-01-12' }]);
});

it('opens a date of an earlier month through the calendar', async () => {
  await openTimeline({ meals: [buildMealEntry({ localDate: '2026-12-24', name: 'Roast chicken' })] });

  await pressButton('Choose a date');
  await pressButton('Previous month');
  await selectOption(/December 24/);

  expect(await screen.findByText('Roast chicken')).toBeOnTheScreen();
});

it('shows an amount with its fraction of a gram', async () => {
  await openTimeline({ meals: [buildMealEntry({ amountG: 4.5 })] });

  expect(await screen.findByText('12:00 · 4.5 g')).toBeOnTheScreen();
});

it('counts an edited meal once against its slot’s budget', async () => {
  await openTimeline({ meals: [buildMealEntry({ slot: 'dinner', kcal: 650 })] });
  await pressButton(/^Rice bowl/);

  await fillField('Calories', '700');

  expect(screen.getByText('700 of 2,000 kcal')).toBeOnTheScreen();
});

it('marks an exercise that the health total contains', async () => {
  await openTimeline(TRACKED_RUN);

  expect(await screen.findByText('12:00 · In Health total')).toBeOnTheScreen();
});

it('says that deleting an exercise inside the health total changes nothing', async () => {
  await openTimeline(TRACKED_RUN);

  await performAccessibilityAction(/^Running/, 'delete');

  expect(await screen.findByText(/calories you burned won’t change/)).toBeOnTheScreen();
});

it('excludes the day through its switch', async () => {
  const { database } = await openTimeline({ meals: [buildMealEntry()] });

  await setSwitch('Leave out of averages', true);

  expect(database.select().from(excludedDays).all()).toEqual([{ localDate: '2027-01-14' }]);
});

describe('logging again', () => {
  const YESTERDAY = {
    meals: ['Soba', 'Salad'].map((name) => buildMealEntry({ localDate: '2027-01-13', name })),
    exercises: [buildExerciseEntry({ localDate: '2027-01-13', time: '08:00' })],
  };

  async function openYesterday() {
    const { database } = await openTimeline(YESTERDAY);
    await selectOption(/January 13/);
    return () => listEntries(database, getSingleDayRange('2027-01-14'));
  }

  it('copies a whole meal to the chosen slot of today', async () => {
    const listTodaysEntries = await openYesterday();

    await pressButton('Log Lunch again');
    await pressButton('Add to dinner');

    expect(listTodaysEntries()).toMatchObject([
      { name: 'Soba', slot: 'dinner' },
      { name: 'Salad', slot: 'dinner' },
    ]);
  });

  it('copies one food from its edit screen', async () => {
    const listTodaysEntries = await openYesterday();
    await pressButton(/^Salad/);

    await pressButton('Log again today');
    await pressButton('Add a snack');

    expect(listTodaysEntries()).toMatchObject([{ name: 'Salad', slot: 'snack' }]);
  });

  it('copies an exercise with a swipe', async () => {
    const listTodaysEntries = await openYesterday();

    await performAccessibilityAction(/^Running/, 'logAgain');

    expect(listTodaysEntries()).toMatchObject([{ name: 'Running', kcal: 400 }]);
  });
});
