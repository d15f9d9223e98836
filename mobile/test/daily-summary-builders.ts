import { buildGoals, buildHealthDay, buildProfile, TODAY } from '../dev/seeds/builders';
import { summarizeDay, type DailySummary, type MealTotals } from '../src/domain/daily-summary';
import type { Goals } from '../src/domain/goals';
import { addDays, type LocalDate } from '../src/domain/local-date';

interface DayValues {
  /** Without it the day is not logged. */
  balanceKcal?: number;
  weightKg?: number;
  goals?: Partial<Goals>;
}

const UNKNOWN_NUTRIENT = { grams: null, coveredMealCount: 0, coveredKcal: 0 };

function buildMealTotals(kcal: number): MealTotals {
  return {
    mealCount: 1,
    kcal,
    protein: UNKNOWN_NUTRIENT,
    fat: UNKNOWN_NUTRIENT,
    carb: UNKNOWN_NUTRIENT,
    salt: UNKNOWN_NUTRIENT,
  };
}

/** Builds consecutive days from `startDate`, each with 2,000 kcal of expenditure from the health store. */
export function buildDailySummaries(startDate: LocalDate, days: readonly DayValues[]): DailySummary[] {
  return days.map(({ balanceKcal, weightKg = null, goals }, dayIndex) => {
    const localDate = addDays(startDate, dayIndex);
    return summarizeDay({
      localDate,
      currentMinuteOfDay: localDate === TODAY ? 920 : null,
      profile: buildProfile(),
      goals: buildGoals(goals),
      meals: balanceKcal === undefined ? undefined : buildMealTotals(2000 + balanceKcal),
      exercise: undefined,
      health: buildHealthDay({ localDate, restingKcal: 1500, activeKcal: 500 }),
      previousDayHealth: undefined,
      isExcluded: false,
      weightKg,
      bodyFatPercent: null,
      nearestWeightKg: weightKg,
    });
  });
}

/** Null is a day that is not logged. */
export function buildBalanceDays(startDate: LocalDate, balances: readonly (number | null)[]): DailySummary[] {
  return buildDailySummaries(
    startDate,
    balances.map((balanceKcal) => ({ balanceKcal: balanceKcal ?? undefined })),
  );
}
