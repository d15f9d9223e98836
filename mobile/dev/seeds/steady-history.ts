import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  listDates,
  type LocalDate,
} from '../../src/domain/local-date';
import { buildGoals, buildMealEntry, buildWeightEntry, TODAY } from './builders';
import type { SeedRecords } from './seed-records';

export interface SteadyHistoryOptions {
  kgPerWeek: number;
  intakeKcal?: number;
  dayCount?: number;
  endDate?: LocalDate;
  targetWeightKg?: number;
}

/** Days of equal intake without health data, with a weight that changes linearly and ends at 70 kg. */
export function buildSteadyHistory({
  kgPerWeek,
  intakeKcal = 2000,
  dayCount = 89,
  endDate = addDays(TODAY, -1),
  targetWeightKg = 66,
}: SteadyHistoryOptions): SeedRecords {
  const dates = listDates(getTrailingRange(endDate, dayCount));
  return {
    goals: [buildGoals({ targetWeightKg, startWeightKg: 78 })],
    meals: dates.map((localDate) => buildMealEntry({ localDate, kcal: intakeKcal })),
    weights: dates.map((localDate) =>
      buildWeightEntry({ localDate, weightKg: 70 + (kgPerWeek * countDaysBetween(endDate, localDate)) / 7 }),
    ),
  };
}
