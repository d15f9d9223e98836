import { mean, median } from 'es-toolkit/math';
import { isNotNil } from 'es-toolkit/predicate';

/** One of a list of consecutive days. The weight is measured before the day's intake. */
export interface EnergyRecord {
  intakeKcal: number | null;
  weightKg: number | null;
}

/** A record without implausible values, whose missing intake is imputed. */
export interface CleanedRecord {
  intakeKcal: number;
  intakeVariance: number;
  /** `incomplete` and `missing` have an imputed `intakeKcal`. */
  intakeStatus: 'logged' | 'incomplete' | 'missing';
  weightKg: number | null;
}

export interface WeightReading {
  dayIndex: number;
  weightKg: number;
}

const INTAKE_WINDOW_RADIUS_DAYS = 10;
const MIN_COMPLETE_INTAKE_FRACTION = 0.62;
const MAX_FASTING_INTAKE_FRACTION = 0.35;
const MIN_FASTING_DAY_FRACTION = 0.2;
const LOGGING_ERROR_FRACTION = 0.1;
const IMPUTATION_ERROR_FRACTION = 0.18;

const WEIGHT_WINDOW_RADIUS_READINGS = 3;
const MAX_WEIGHT_FLUCTUATION_KG = 2.5;
const MAX_DAILY_WEIGHT_CHANGE_KG = 0.15;

function sliceAround<Item>(items: readonly Item[], index: number, radius: number): Item[] {
  return items.slice(Math.max(0, index - radius), index + radius + 1);
}

function areReadingsConsistent(first: WeightReading, second: WeightReading): boolean {
  const dayCount = Math.abs(first.dayIndex - second.dayIndex);
  const toleranceKg = MAX_WEIGHT_FLUCTUATION_KG + MAX_DAILY_WEIGHT_CHANGE_KG * dayCount;
  return Math.abs(first.weightKg - second.weightKg) <= toleranceKg;
}

export function listWeightReadings(records: readonly Pick<EnergyRecord, 'weightKg'>[]): WeightReading[] {
  return records.flatMap(({ weightKg }, dayIndex) => (weightKg === null ? [] : [{ dayIndex, weightKg }]));
}

/** Leaves out readings that contradict most of their neighbors, such as 86.4 typed for 68.4. */
export function listPlausibleWeights(records: readonly Pick<EnergyRecord, 'weightKg'>[]): WeightReading[] {
  const readings = listWeightReadings(records);
  return readings.filter((reading, readingIndex) => {
    const neighbors = sliceAround(readings, readingIndex, WEIGHT_WINDOW_RADIUS_READINGS);
    return (
      neighbors.filter((neighbor) => areReadingsConsistent(reading, neighbor)).length >= neighbors.length / 2
    );
  });
}

function listNearbyIntakes(intakes: readonly (number | null)[], dayIndex: number): number[] {
  return sliceAround(intakes, dayIndex, INTAKE_WINDOW_RADIUS_DAYS).filter(isNotNil);
}

/**
 * Replaces intakes far below the local median with null. Two cases are kept as deliberate:
 * 0 kcal, which records a fast, and very low days that are frequent enough to be a diet such as 5:2.
 */
function discardIncompleteIntakes(intakes: readonly (number | null)[]): readonly (number | null)[] {
  const days = intakes.map((kcal, dayIndex) =>
    kcal === null ? null : { kcal, medianKcal: median(listNearbyIntakes(intakes, dayIndex)) },
  );
  const loggedDays = days.filter(isNotNil);
  const fastingDays = loggedDays.filter(
    ({ kcal, medianKcal }) => kcal < MAX_FASTING_INTAKE_FRACTION * medianKcal,
  );
  if (fastingDays.length >= MIN_FASTING_DAY_FRACTION * loggedDays.length) return intakes;
  return days.map((day) =>
    day && (day.kcal === 0 || day.kcal >= MIN_COMPLETE_INTAKE_FRACTION * day.medianKcal) ? day.kcal : null,
  );
}

/** At least one of `records` must have an intake. */
export function cleanRecords(records: readonly EnergyRecord[]): CleanedRecord[] {
  const intakes = discardIncompleteIntakes(records.map(({ intakeKcal }) => intakeKcal));
  const weightsByDay = new Map(
    listPlausibleWeights(records).map(({ dayIndex, weightKg }) => [dayIndex, weightKg]),
  );
  const overallMeanKcal = mean(intakes.filter(isNotNil));
  let gapDayCount = 0;

  return records.map((record, dayIndex) => {
    const weightKg = weightsByDay.get(dayIndex) ?? null;
    const intakeKcal = intakes[dayIndex] ?? null;
    gapDayCount = intakeKcal === null ? gapDayCount + 1 : 0;
    if (intakeKcal !== null) {
      const intakeVariance = (LOGGING_ERROR_FRACTION * intakeKcal) ** 2;
      return { intakeKcal, intakeVariance, intakeStatus: 'logged', weightKg };
    }
    const nearbyIntakes = listNearbyIntakes(intakes, dayIndex);
    return {
      intakeKcal: nearbyIntakes.length > 0 ? mean(nearbyIntakes) : overallMeanKcal,
      // Errors within a gap, such as a holiday, are correlated, so each further day adds more variance.
      intakeVariance: gapDayCount * (IMPUTATION_ERROR_FRACTION * overallMeanKcal) ** 2,
      intakeStatus: record.intakeKcal === null ? 'missing' : 'incomplete',
      weightKg,
    };
  });
}
