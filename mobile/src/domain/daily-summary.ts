import type { Goals } from './goals';
import { getHealthActiveKcal, getSyncedFraction, type HealthDay } from './health-day';
import { MINUTES_PER_DAY, type LocalDate } from './local-date';
import type { Nutrient } from './nutrition';
import type { Profile } from './profile';
import { calculateBasalKcal, resolveRestingEnergy, type RestingEnergy } from './resting-energy';

/** The sum over the meals that state this nutrient. */
interface NutrientTotal {
  /** Null if no meal states it. */
  grams: number | null;
  coveredMealCount: number;
  coveredKcal: number;
}

export interface MealTotals extends Record<Nutrient, NutrientTotal> {
  mealCount: number;
  kcal: number;
}

interface ExerciseTotals {
  kcal: number;
  untrackedKcal: number;
  durationMinutes: number;
}

/** Everything that is stored about one day. */
export interface DailyRecords {
  localDate: LocalDate;
  /** The current clock time if the day is today, otherwise null. */
  currentMinuteOfDay: number | null;
  profile: Profile;
  goals: Goals;
  meals: MealTotals | undefined;
  exercise: ExerciseTotals | undefined;
  health: HealthDay | undefined;
  previousDayHealth: HealthDay | undefined;
  isExcluded: boolean;
  /** The day's first reading. */
  weightKg: number | null;
  bodyFatPercent: number | null;
  /** The latest weight on or before the day, else the earliest after it. */
  nearestWeightKg: number | null;
}

export interface DailySummary {
  localDate: LocalDate;
  isToday: boolean;
  /** True if the day has a meal and is not excluded. Only logged days count in intake and balance. */
  isLogged: boolean;
  isExcluded: boolean;
  goals: Goals;
  meals: MealTotals;
  exercise: ExerciseTotals;
  intakeKcal: number;
  resting: RestingEnergy;
  healthActiveKcal: number | null;
  /** The part of the logged exercise that `healthActiveKcal` does not already contain. */
  countedExerciseKcal: number;
  activeKcal: number;
  expenditureKcal: number;
  balanceKcal: number;
  /** The weight that energy estimates use. */
  referenceWeightKg: number;
  weightKg: number | null;
  bodyFatPercent: number | null;
  stepCount: number | null;
  sleepMinutes: number | null;
  waterMl: number | null;
}

const NO_NUTRIENT: NutrientTotal = { grams: null, coveredMealCount: 0, coveredKcal: 0 };
const NO_MEALS: MealTotals = {
  mealCount: 0,
  kcal: 0,
  protein: NO_NUTRIENT,
  fat: NO_NUTRIENT,
  carb: NO_NUTRIENT,
  salt: NO_NUTRIENT,
};
const NO_EXERCISE: ExerciseTotals = { kcal: 0, untrackedKcal: 0, durationMinutes: 0 };

export function summarizeDay(records: DailyRecords): DailySummary {
  const { localDate, currentMinuteOfDay, goals, health, meals = NO_MEALS, exercise = NO_EXERCISE } = records;
  const isToday = currentMinuteOfDay !== null;
  const elapsedFraction = isToday ? currentMinuteOfDay / MINUTES_PER_DAY : 1;
  const referenceWeightKg = records.nearestWeightKg ?? goals.targetWeightKg;
  const healthActiveKcal = getHealthActiveKcal(health);
  // Today follows yesterday, so that the resting estimate does not drop at the day's first steps.
  const expectsActiveEnergy = isToday && getHealthActiveKcal(records.previousDayHealth) !== null;

  const resting = resolveRestingEnergy({
    basalKcal: calculateBasalKcal(records.profile, referenceWeightKg, localDate),
    healthRestingKcal: health?.restingKcal ?? null,
    hasHealthActiveEnergy: healthActiveKcal !== null || expectsActiveEnergy,
    elapsedFraction,
    syncedFraction: health ? Math.min(elapsedFraction, getSyncedFraction(health)) : 0,
  });
  const countedExerciseKcal = healthActiveKcal === null ? exercise.kcal : exercise.untrackedKcal;
  const activeKcal = (healthActiveKcal ?? 0) + countedExerciseKcal;
  const expenditureKcal = resting.kcal + activeKcal;

  return {
    localDate,
    isToday,
    isLogged: meals.mealCount > 0 && !records.isExcluded,
    isExcluded: records.isExcluded,
    goals,
    meals,
    exercise,
    intakeKcal: meals.kcal,
    resting,
    healthActiveKcal,
    countedExerciseKcal,
    activeKcal,
    expenditureKcal,
    balanceKcal: meals.kcal - expenditureKcal,
    referenceWeightKg,
    weightKg: records.weightKg,
    bodyFatPercent: records.bodyFatPercent,
    stepCount: health?.stepCount ?? null,
    sleepMinutes: health?.sleepMinutes ?? null,
    waterMl: health?.waterMl ?? null,
  };
}

/** Returns false if the day's health total already contains the exercise. */
export function isExerciseCounted(exercise: { isUntracked: boolean }, summary: DailySummary): boolean {
  return exercise.isUntracked || summary.healthActiveKcal === null;
}
