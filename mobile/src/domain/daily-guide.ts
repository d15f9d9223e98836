import { sumBy } from 'es-toolkit/math';
import type { DailySummary } from './daily-summary';
import { calculateExpenditureGoal } from './goals';
import type { MainMealSlot } from './meal-slots';

export interface MealBudget {
  slot: MainMealSlot;
  kcal: number;
}

export interface ExerciseGuide {
  kcal: number;
  walkingMinutes: number;
}

const SLOT_SHARES: Record<MainMealSlot, number> = { breakfast: 30, lunch: 35, dinner: 35 };

/** Brisk walking is 4.3 METs, of which 1 is resting energy. */
const WALKING_KCAL_PER_KG_HOUR = 4.3 - 1;

/** Returns the intake goal minus the intake. It is negative over the goal. */
export function calculateRemainingKcal({ goals, intakeKcal }: DailySummary): number {
  return goals.intakeKcal - intakeKcal;
}

/** Divides `remainingKcal` among `openSlots` by their shares. The first element is the next meal. */
export function calculateMealBudgets(
  remainingKcal: number,
  openSlots: readonly MainMealSlot[],
): MealBudget[] {
  const totalShare = sumBy(openSlots, (slot) => SLOT_SHARES[slot]);
  return openSlots.map((slot) => ({
    slot,
    kcal: Math.round((Math.max(0, remainingKcal) * SLOT_SHARES[slot]) / totalShare),
  }));
}

/** Returns the active energy that today's expenditure goal still needs. Intake has no effect on it. */
export function calculateExerciseGuide({
  goals,
  resting,
  activeKcal,
  referenceWeightKg,
}: DailySummary): ExerciseGuide {
  const fullDayRestingKcal = resting.kcal + resting.remainingKcal;
  const kcal = Math.max(0, calculateExpenditureGoal(goals) - fullDayRestingKcal - activeKcal);
  return { kcal, walkingMinutes: Math.ceil((kcal / (WALKING_KCAL_PER_KG_HOUR * referenceWeightKg)) * 60) };
}
