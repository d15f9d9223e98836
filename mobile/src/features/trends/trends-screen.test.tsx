import { screen } from '@testing-library/react-native';
import { createVisibleCardsSetUp } from '../../../dev/scenarios/analysis-set-ups';
import { setUpHiddenCards } from '../../../dev/scenarios/trends-set-ups';
import { buildGoals, buildHealthDay, buildMealEntry, buildWeightEntry } from '../../../dev/seeds/builders';
import type { SeedRecords } from '../../../dev/seeds/seed-records';
import { renderApp } from '../../../test/render-app';
import { inspectChart, openTab } from '../../../test/trends-actions';
import { pressButton, selectOption } from '../../../test/user-actions';
import type { CardId } from '../../domain/card-configs';
import { convertToKg } from '../../domain/units';

const [MONDAY, TUESDAY, WEDNESDAY, TODAY] = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14'];

/** Balances of −500 on Monday, none on Tuesday, +100 on Wednesday and −1,350 so far today. */
const WEEK_RECORDS = {
  meals: [
    buildMealEntry({ localDate: MONDAY, kcal: 1500 }),
    buildMealEntry({ localDate: WEDNESDAY, kcal: 2100 }),
    buildMealEntry({ localDate: TODAY, kcal: 650 }),
  ],
  healthDays: [MONDAY, TUESDAY, WEDNESDAY, TODAY].map((localDate) =>
    buildHealthDay({ localDate, restingKcal: 1600, activeKcal: 400 }),
  ),
};

async function openCard(cardId: CardId, records: SeedRecords = {}) {
  await renderApp({ records, setUp: createVisibleCardsSetUp([cardId]) });
  await openTab('Trends');
}

describe('periods', () => {
  it.each([
    ['Day', 'Wed, Jan 13'],
    ['Week', 'Jan 4 – 10'],
    ['Month', 'December 2026'],
    ['Quarter', 'Oct – Dec 2026'],
    ['Year', '2026'],
  ])('pages from the current %s to %s', async (size, expectedLabel) => {
    await openCard('balance');
    await selectOption(size);

    await pressButton('Previous period');

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('returns to the current period with Today', async () => {
    await openCard('balance');
    await pressButton('Previous period');
    await pressButton('Previous period');

    await pressButton('Today');

    expect(await screen.findByText('Jan 11 – 17')).toBeOnTheScreen();
  });

  it('does not page past today', async () => {
    await openCard('balance');

    expect(await screen.findByRole('button', { name: 'Next period' })).toBeDisabled();
  });
});

describe('Balance', () => {
  it('averages the completed logged days', async () => {
    await openCard('balance', WEEK_RECORDS);

    expect(await screen.findByText('−200 kcal a day')).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 days logged')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Mon, Jan 11, −500 kcal, Eaten 1,500 − Burned 2,000, Goal −300 kcal'],
    [1, 'Tue, Jan 12, No data'],
    [3, 'Today so far, −1,350 kcal, Eaten 650 − Burned 2,000, Goal −300 kcal'],
  ])('describes bar %i as "%s"', async (barIndex, expectedText) => {
    await openCard('balance', WEEK_RECORDS);

    expect(await inspectChart(/^Balance chart/, barIndex)).toBe(expectedText);
  });

  it('switches to the running total', async () => {
    await openCard('balance', WEEK_RECORDS);

    await pressButton('Show the running total');

    expect(await screen.findByText('−400 kcal in total')).toBeOnTheScreen();
  });

  it('ends the line of the day view at the balance so far', async () => {
    await openCard('balance', WEEK_RECORDS);

    await selectOption('Day');

    expect(await inspectChart(/through the day/, 1)).toBe('15:20, −1,350 kcal, Eaten 650 − Burned 2,000');
  });
});

describe('Burned', () => {
  it('also states the average of the logged days when a day is not logged', async () => {
    await openCard('expenditure', {
      meals: WEEK_RECORDS.meals,
      healthDays: [
        buildHealthDay({ localDate: MONDAY, restingKcal: 1600, activeKcal: 400 }),
        buildHealthDay({ localDate: TUESDAY, restingKcal: 1600, activeKcal: 1400 }),
        buildHealthDay({ localDate: WEDNESDAY, restingKcal: 1600, activeKcal: 600 }),
      ],
    });

    expect(
      await screen.findByText('On the 2 logged days, as in Reports: 2,100 kcal a day.'),
    ).toBeOnTheScreen();
  });
});

describe('values', () => {
  it('shows intake by meal slot in the day view', async () => {
    await openCard('intake', WEEK_RECORDS);

    await selectOption('Day');

    expect(await inspectChart(/by meal/, 1)).toBe('Lunch, 650 kcal, Goal 700 kcal');
  });

  it('states the coverage when a meal lacks salt', async () => {
    await openCard('salt', {
      meals: [2, 3, null].map((saltG) => buildMealEntry({ localDate: MONDAY, saltG })),
    });

    expect(await screen.findByText('From 2 of 3 meals')).toBeOnTheScreen();
  });

  it('leaves a day without a reading out of the body fat average', async () => {
    const weights = [
      buildWeightEntry({ localDate: MONDAY, bodyFatPercent: 20 }),
      buildWeightEntry({ localDate: WEDNESDAY, bodyFatPercent: 22 }),
    ];

    await openCard('bodyFat', { weights });

    expect(await screen.findByText('Average 21.0%')).toBeOnTheScreen();
  });

  it('draws a 150 lb target on the grid line of 150', async () => {
    await openCard('weight', {
      settings: { weightUnit: 'lb' },
      goals: [buildGoals({ targetWeightKg: convertToKg(150, 'lb') })],
      weights: [buildWeightEntry({ weightKg: convertToKg(152, 'lb') })],
    });
    const chart = await screen.findByRole('adjustable', { name: /^Weight chart/ });

    const [lowestTickLabel] = screen.getAllByText(/^15\d$/, { includeHiddenElements: true });
    const [lowestGridLine] = chart.queryAll(({ type }) => type === 'RNSVGLine');
    const [goalLine] = chart.queryAll(
      ({ type, props }) => type === 'RNSVGPath' && Boolean(props.strokeDasharray),
    );

    expect(lowestTickLabel).toHaveTextContent('150');
    expect(Number(goalLine?.props.d.split(',').at(-1))).toBeCloseTo(lowestGridLine?.props.y1);
  });

  it('states a distant target at the edge of the chart', async () => {
    await openCard('weight', {
      goals: [buildGoals({ targetWeightKg: 60 })],
      weights: [buildWeightEntry({ weightKg: 78 })],
    });

    expect(await screen.findByText('↓ 60.0 kg', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('says that a period has no data', async () => {
    await openCard('balance');

    expect(await screen.findByText('No data for this period')).toBeOnTheScreen();
  });

  it('labels the headline "Today so far" when only today is logged', async () => {
    await openCard('intake', { meals: [buildMealEntry()] });

    expect(await screen.findByText('Today so far')).toBeOnTheScreen();
  });

  it('says "Not allowed" when steps are switched off', async () => {
    await openCard('steps', {
      settings: { isStepsEnabled: false },
      healthDays: [buildHealthDay({ stepCount: 7000 })],
    });

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });

  it('leads to Edit cards when all cards are hidden', async () => {
    await renderApp({ setUp: setUpHiddenCards });
    await openTab('Trends');

    await pressButton('Choose cards');

    expect(await screen.findByRole('heading', { name: 'Edit cards' })).toBeOnTheScreen();
  });
});
