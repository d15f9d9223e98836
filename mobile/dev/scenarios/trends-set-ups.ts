import { listCardConfigs, saveCardConfigs, updateCardConfig } from '../../src/database/card-configs';
import { setDayExcluded } from '../../src/database/excluded-days';
import { getTrailingRange, listDates } from '../../src/domain/local-date';
import { buildGoals, buildHealthDay, buildMealEntry, buildWeightEntry, TODAY } from '../seeds/builders';
import { seedRecords } from '../seeds/seed-records';
import { setUpPlus } from './account-set-ups';
import { combineSetUps, createVisibleCardsSetUp } from './analysis-set-ups';
import type { ScenarioContext } from './scenario';
import { setUpDemo, setUpDemoDay } from './set-ups';

/** A Plus user with a moving average on every card, except a range average on intake. */
export async function setUpOverlays(context: ScenarioContext): Promise<void> {
  const { database } = context;
  setUpDemo(context);
  saveCardConfigs(
    database,
    listCardConfigs(database).map((config) => ({ ...config, overlay: 'movingAverage' })),
  );
  updateCardConfig(database, 'intake', {
    overlay: 'rangeAverage',
    rangeStartDate: '2026-07-01',
    rangeEndDate: '2026-08-31',
  });
  await setUpPlus(context);
}

export const setUpHiddenCards = combineSetUps(setUpDemoDay, createVisibleCardsSetUp([]));

export function setUpExcludedDay(context: ScenarioContext): void {
  setUpDemoDay(context);
  setDayExcluded(context.database, TODAY, true);
}

export function setUpDeniedHealthData(context: ScenarioContext): void {
  seedRecords(context.database, { meals: [buildMealEntry()], weights: [buildWeightEntry()] });
  context.services.healthStore.denyMetrics([
    'activeEnergy',
    'restingEnergy',
    'weight',
    'bodyFat',
    'steps',
    'sleep',
    'water',
  ]);
}

/** Two weeks of equal values with one extreme day, and a target far below the weight. */
export function setUpOutlier({ database }: ScenarioContext): void {
  const dates = listDates(getTrailingRange(TODAY, 14));
  const outlierMeals = ['13:00', '20:00'].map((time) =>
    buildMealEntry({ localDate: '2027-01-09', time, kcal: 4800 }),
  );
  seedRecords(database, {
    goals: [buildGoals({ targetWeightKg: 60, bodyFatPercent: 20 })],
    meals: [
      ...dates.map((localDate) => buildMealEntry({ localDate, kcal: 1800, saltG: 6 })),
      ...outlierMeals,
    ],
    weights: dates.map((localDate) => buildWeightEntry({ localDate, weightKg: 78, bodyFatPercent: 22 })),
    healthDays: dates.map((localDate) => buildHealthDay({ localDate, restingKcal: 1650, activeKcal: 400 })),
  });
}
