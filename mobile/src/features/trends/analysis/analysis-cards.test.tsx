import { screen } from '@testing-library/react-native';
import { setUpPlus } from '../../../../dev/scenarios/account-set-ups';
import { combineSetUps, createVisibleCardsSetUp } from '../../../../dev/scenarios/analysis-set-ups';
import { buildMealEntry } from '../../../../dev/seeds/builders';
import type { SeedRecords } from '../../../../dev/seeds/seed-records';
import { buildSteadyHistory } from '../../../../dev/seeds/steady-history';
import { renderApp } from '../../../../test/render-app';
import { openTab } from '../../../../test/trends-actions';
import { pressButton, selectOption } from '../../../../test/user-actions';
import { CARD_IDS, isPlusCard, type PlusCardId } from '../../../domain/card-configs';

async function openPlusCard(cardId: PlusCardId, records: SeedRecords, now?: Date) {
  await renderApp({ records, now, setUp: combineSetUps(createVisibleCardsSetUp([cardId]), setUpPlus) });
  await openTab('Trends');
}

it.each(CARD_IDS.filter(isPlusCard))('opens the Paywall when a free user taps %s', async (cardId) => {
  await renderApp({ setUp: createVisibleCardsSetUp([cardId]) });
  await openTab('Trends');

  await pressButton(/Plus$/);

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

describe.each(CARD_IDS.filter(isPlusCard))('the Share button of %s', (cardId) => {
  it('is shown with a result', async () => {
    await openPlusCard(cardId, buildSteadyHistory({ kgPerWeek: -0.3 }));

    expect(await screen.findByRole('button', { name: /^Share/ })).toBeOnTheScreen();
  });

  it('is hidden without records', async () => {
    await openPlusCard(cardId, {});

    await screen.findByRole('heading', { name: 'Trends' });
    expect(screen.queryByRole('button', { name: /^Share/ })).not.toBeOnTheScreen();
  });
});

describe.each(['weightOutlook', 'expenditureEstimate'] as const)('%s', (cardId) => {
  it('is labelled as an estimate', async () => {
    await openPlusCard(cardId, buildSteadyHistory({ kgPerWeek: -0.3 }));

    expect(await screen.findByText('Estimate')).toBeOnTheScreen();
  });

  it('shows the records that are still needed', async () => {
    await openPlusCard(cardId, buildSteadyHistory({ kgPerWeek: 0, dayCount: 5 }));

    expect(await screen.findByText('5 of 14 days')).toBeOnTheScreen();
  });
});

describe('the expenditure estimate', () => {
  it('tells how it differs from the expenditure on the other screens', async () => {
    await openPlusCard('expenditureEstimate', buildSteadyHistory({ kgPerWeek: 0 }));

    expect(
      await screen.findByText('About 130 kcal lower than the estimate from your profile.'),
    ).toBeOnTheScreen();
  });

  it('shows no number when 250 kcal a day are logged and the weight rises', async () => {
    await openPlusCard('expenditureEstimate', buildSteadyHistory({ kgPerWeek: 0.3, intakeKcal: 250 }));

    expect(await screen.findByText(/^The food you’ve logged is too little/)).toBeOnTheScreen();
  });
});

describe('the weight outlook', () => {
  it.each([
    [-0.5, 'Late March at 66.0 kg'],
    [0, 'Your weight is holding steady, so you’re not getting closer to 66.0 kg for now.'],
    [0.3, 'You’re moving away from your target of 66.0 kg.'],
  ])('at %d kg a week says "%s"', async (kgPerWeek, expectedText) => {
    await openPlusCard('weightOutlook', buildSteadyHistory({ kgPerWeek }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('asks for a weight when the last one is 15 days old', async () => {
    await openPlusCard('weightOutlook', buildSteadyHistory({ kgPerWeek: -0.5, endDate: '2026-12-30' }));

    expect(await screen.findByText(/^Your last weight is over two weeks old/)).toBeOnTheScreen();
  });
});

describe('the period comparison', () => {
  it('compares Monday to Wednesday on a Thursday', async () => {
    await openPlusCard('periodComparison', {
      meals: [
        buildMealEntry({ localDate: '2027-01-06', kcal: 2200 }),
        buildMealEntry({ localDate: '2027-01-07', kcal: 4000 }),
        buildMealEntry({ localDate: '2027-01-13', kcal: 1900 }),
        buildMealEntry({ localDate: '2027-01-14', kcal: 500 }),
      ],
    });

    expect(await screen.findByText('2,200 → 1,900')).toBeOnTheScreen();
  });

  it('says on a Monday that it starts tomorrow', async () => {
    await openPlusCard('periodComparison', {}, new Date('2027-01-11T09:00'));

    expect(await screen.findByText(/^The comparison starts tomorrow/)).toBeOnTheScreen();
  });
});

describe('the weekday comparison', () => {
  it('states the difference of the selected day in the day view', async () => {
    await openPlusCard('weekdayComparison', {
      meals: [
        buildMealEntry({ localDate: '2027-01-05', kcal: 2000 }),
        buildMealEntry({ localDate: '2027-01-06', kcal: 2000 }),
        buildMealEntry({ localDate: '2027-01-12', kcal: 2500 }),
        buildMealEntry({ localDate: '2027-01-13', kcal: 1800 }),
      ],
    });

    await selectOption('Day');
    await pressButton('Previous period');

    expect(await screen.findByText('−200 kcal a day vs usual')).toBeOnTheScreen();
  });
});

describe('the reference values', () => {
  const saltyMeal = buildMealEntry({ localDate: '2027-01-12', kcal: 1500, saltG: 9 });

  it('judges salt when all meals state it', async () => {
    await openPlusCard('referenceValues', { meals: [saltyMeal] });

    expect(await screen.findByText('Above')).toBeOnTheScreen();
  });

  it('gives no verdict when 75% of the kcal state salt', async () => {
    await openPlusCard('referenceValues', {
      meals: [saltyMeal, buildMealEntry({ localDate: '2027-01-12', kcal: 500 })],
    });

    expect(await screen.findByText(/From 1 of 2 meals$/)).toBeOnTheScreen();
    expect(screen.queryByText('Above')).toBeNull();
  });
});
