import { screen } from '@testing-library/react-native';
import { buildHealthDay, buildMealEntry, buildWeightEntry } from '../../../dev/seeds/builders';
import type { SeedRecords } from '../../../dev/seeds/seed-records';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

async function openSentData(records: SeedRecords) {
  await renderApp({ records });
  await pressButton('Ask');
  await pressButton(/^Last 28 days/);
}

it('shows a weight in pounds as it was entered', async () => {
  await openSentData({ settings: { weightUnit: 'lb' }, weights: [buildWeightEntry({ weightKg: 68.04 })] });

  expect(await screen.findByText('150.0 lb')).toBeOnTheScreen();
});

it('shows the sign of a positive balance', async () => {
  await openSentData({
    meals: [buildMealEntry({ localDate: '2027-01-13', kcal: 2300 })],
    healthDays: [buildHealthDay({ localDate: '2027-01-13', restingKcal: 1600, activeKcal: 400 })],
  });

  expect(await screen.findByText('+300 kcal')).toBeOnTheScreen();
});
