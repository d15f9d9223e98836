import { screen, waitFor } from '@testing-library/react-native';
import { setUpPlus } from '../../../dev/scenarios/account-set-ups';
import { setUpExcludedDay } from '../../../dev/scenarios/trends-set-ups';
import { buildHealthDay, buildMealEntry, buildWeightEntry } from '../../../dev/seeds/builders';
import { buildSteadyHistory } from '../../../dev/seeds/steady-history';
import { renderApp } from '../../../test/render-app';
import { openTab } from '../../../test/trends-actions';
import { pressButton, selectOption } from '../../../test/user-actions';

/** Expenditure is 2,130 kcal a day, so the balances are −310, +240 and −430, followed by today. */
const THIS_WEEK = {
  meals: [
    buildMealEntry({ localDate: '2027-01-11', name: 'Curry', kcal: 1820, saltG: 6 }),
    buildMealEntry({ localDate: '2027-01-12', name: 'Pizza', kcal: 2370, saltG: 8 }),
    buildMealEntry({ localDate: '2027-01-13', name: 'Soba', kcal: 1700 }),
    buildMealEntry({ name: 'Rice bowl', kcal: 650 }),
  ],
};

async function openReports(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Reports');
  return app;
}

describe('the weekly report', () => {
  it('opens with the balance and goal days of the completed days', async () => {
    await openReports({ records: THIS_WEEK });

    expect(
      await screen.findByText(
        'You burned 500 kcal more than you ate, and met your goal on 2 of 3 logged days.',
      ),
    ).toBeOnTheScreen();
  });

  it('names the days behind its averages when a day is not logged', async () => {
    await openReports({ records: { meals: THIS_WEEK.meals.slice(1) } });

    expect(await screen.findByText('Eaten and burned cover the 2 logged days.')).toBeOnTheScreen();
  });

  it('says "Today so far" when today is the only logged day', async () => {
    await openReports({ records: { meals: [buildMealEntry({ kcal: 650 })] } });

    expect(
      await screen.findByText('Today so far, you’ve burned 711 kcal more than you’ve eaten.'),
    ).toBeOnTheScreen();
  });

  it.each([
    [/^Best day/, 'Curry'],
    [/^Furthest off/, 'Pizza'],
  ])('opens %s in Timeline', async (buttonName, expectedMealName) => {
    await openReports({ records: THIS_WEEK });

    await pressButton(buttonName);

    expect(await screen.findByText(expectedMealName)).toBeOnTheScreen();
  });

  it('states the coverage of a nutrient that some meals lack', async () => {
    await openReports({ records: THIS_WEEK });

    expect(await screen.findByText('From 2 of 3 meals')).toBeOnTheScreen();
  });

  it('shares a PNG that is named after the period', async () => {
    const { services } = await openReports({ records: THIS_WEEK });

    await pressButton('Share this report');
    await pressButton('Share image');

    await waitFor(() =>
      expect(services.fileSharer.sharedFiles).toMatchObject([
        { fileName: 'calorie-balance-week-2027-01-11.png' },
      ]),
    );
  });

  it('says that an empty period has no data', async () => {
    await openReports({ records: THIS_WEEK });

    await pressButton('Previous period');

    expect(await screen.findByText('No data for this period')).toBeOnTheScreen();
  });
});

describe('the daily report', () => {
  it('shows the meals instead of the best day', async () => {
    await openReports({ records: THIS_WEEK });

    await selectOption('Daily');
    await pressButton('Previous period');

    expect(await screen.findByText('Soba')).toBeOnTheScreen();
    expect(screen.queryByText('Best day')).toBeNull();
  });

  it('shows the weight change since the previous weight', async () => {
    const weights = [
      buildWeightEntry({ localDate: '2027-01-09', weightKg: 70.4 }),
      buildWeightEntry({ weightKg: 70 }),
    ];
    await openReports({ records: { weights } });

    await selectOption('Daily');

    expect(await screen.findByText('−0.4 kg since Jan 9')).toBeOnTheScreen();
  });

  it('explains that an excluded day is left out', async () => {
    await openReports({ setUp: setUpExcludedDay });

    await selectOption('Daily');

    expect(await screen.findByText('Left out of your reports')).toBeOnTheScreen();
  });
});

describe('the Plus additions', () => {
  it.each([/^Compare with the past 4 weeks/, /^Balance and weight/])(
    'opens the Paywall from the lock on %s',
    async (buttonName) => {
      await openReports({ records: THIS_WEEK });

      await pressButton(buttonName);

      expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    },
  );

  it('compares the average intake with the same weekdays of the past 4 weeks', async () => {
    const earlierMonday = buildMealEntry({ localDate: '2026-12-14', kcal: 2100 });
    const earlierSaturday = buildMealEntry({ localDate: '2027-01-09', kcal: 4000 });

    await openReports({
      records: { meals: [...THIS_WEEK.meals, earlierMonday, earlierSaturday] },
      setUp: setUpPlus,
    });

    expect(await screen.findByText('2,100 → 1,963')).toBeOnTheScreen();
  });

  it('tells in the monthly report that weight rises despite a logged deficit', async () => {
    await openReports({ records: buildSteadyHistory({ kgPerWeek: 0.3 }), setUp: setUpPlus });

    await selectOption('Monthly');

    expect(
      await screen.findByText('Your weight is running higher than your balance suggests.'),
    ).toBeOnTheScreen();
  });
});

it('shows stored steps with the denial after the permission is revoked', async () => {
  await openReports({
    records: { ...THIS_WEEK, healthDays: [buildHealthDay({ localDate: '2027-01-12', stepCount: 8424 })] },
    setUp: ({ services }) => services.healthStore.denyMetrics(['steps']),
  });

  expect(await screen.findByText(/: Not allowed$/)).toBeOnTheScreen();
  expect(screen.getByText('8,424 steps')).toBeOnTheScreen();
});
