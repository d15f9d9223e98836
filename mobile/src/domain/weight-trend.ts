import { meanBy, sumBy } from 'es-toolkit/math';
import { listPlausibleWeights, type EnergyRecord, type WeightReading } from './energy-records';

interface WeightTrend {
  meanKg: number;
  kgPerDay: number;
}

interface WeightPace {
  kgPerWeek: number;
  percentPerWeek: number;
}

const MIN_READING_COUNT = 3;
const MIN_SPAN_DAY_COUNT = 7;

/** Fits a least-squares line. `readings` must be from at least 2 days. */
export function fitWeightTrend(readings: readonly WeightReading[]): WeightTrend {
  const meanDayIndex = meanBy(readings, ({ dayIndex }) => dayIndex);
  const meanKg = meanBy(readings, ({ weightKg }) => weightKg);
  const sumOfProducts = sumBy(
    readings,
    ({ dayIndex, weightKg }) => (dayIndex - meanDayIndex) * (weightKg - meanKg),
  );
  const sumOfSquares = sumBy(readings, ({ dayIndex }) => (dayIndex - meanDayIndex) ** 2);
  return { meanKg, kgPerDay: sumOfProducts / sumOfSquares };
}

/** Returns the slope of the trend over consecutive `days`, or null without 3 weights that span a week. */
export function calculateWeightPace(days: readonly Pick<EnergyRecord, 'weightKg'>[]): WeightPace | null {
  const readings = listPlausibleWeights(days);
  const dayIndexes = readings.map(({ dayIndex }) => dayIndex);
  const spanDayCount = Math.max(...dayIndexes) - Math.min(...dayIndexes);
  if (readings.length < MIN_READING_COUNT || spanDayCount < MIN_SPAN_DAY_COUNT) return null;
  const { meanKg, kgPerDay } = fitWeightTrend(readings);
  const kgPerWeek = 7 * kgPerDay;
  return { kgPerWeek, percentPerWeek: (100 * kgPerWeek) / meanKg };
}
