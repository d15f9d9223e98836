import { mean } from 'es-toolkit/math';
import { isBalanceGoalMet } from './goals';
import { getHealthActiveKcal, getSyncedFraction, type HealthDay } from './health-day';
import type { LocalDate } from './local-date';
import { calculateAge, type Profile, type Sex } from './profile';
import { DAILY_LIFE_FACTOR, resolveRestingEnergy } from './resting-energy';

export interface GoalSuggestion {
  intakeKcal: number;
  balanceKcal: number;
}

export type DeficitRestriction = 'minor' | 'lowTargetBmi';

export const EXPENDITURE_HISTORY_DAY_COUNT = 28;
export const MIN_SUGGESTED_INTAKE_KCAL: Record<Sex, number> = { male: 1500, female: 1200 };
export const INTAKE_STEP_KCAL = 50;

const MIN_MEASURED_DAY_COUNT = 7;
const ADULT_AGE = 18;
const MIN_TARGET_BMI = 18.5;

/** Averages the `completedDays` that have active energy. With too few of them, uses the basal rate. */
export function calculateExpectedExpenditure(completedDays: readonly HealthDay[], basalKcal: number): number {
  const measuredTotals = completedDays.flatMap((day) => {
    const activeKcal = getHealthActiveKcal(day);
    if (activeKcal === null) return [];
    const resting = resolveRestingEnergy({
      basalKcal,
      healthRestingKcal: day.restingKcal,
      hasHealthActiveEnergy: true,
      elapsedFraction: 1,
      syncedFraction: getSyncedFraction(day),
    });
    return [resting.kcal + activeKcal];
  });
  const hasEnoughDays = measuredTotals.length >= MIN_MEASURED_DAY_COUNT;
  return Math.round(hasEnoughDays ? mean(measuredTotals) : basalKcal * DAILY_LIFE_FACTOR);
}

/** Returns why no deficit may be suggested, or null if one may. */
export function findDeficitRestriction(
  profile: Profile,
  targetWeightKg: number,
  today: LocalDate,
): DeficitRestriction | null {
  // A user who turns 18 this year may still be 17.
  if (calculateAge(profile, today) <= ADULT_AGE) return 'minor';
  return targetWeightKg / (profile.heightCm / 100) ** 2 < MIN_TARGET_BMI ? 'lowTargetBmi' : null;
}

function roundTowardGoal(intakeKcal: number, balanceKcal: number): number {
  const stepCount = intakeKcal / INTAKE_STEP_KCAL;
  if (balanceKcal === 0) return Math.round(stepCount) * INTAKE_STEP_KCAL;
  return (balanceKcal < 0 ? Math.floor(stepCount) : Math.ceil(stepCount)) * INTAKE_STEP_KCAL;
}

/** Suggests an intake that meets `balanceKcal`. At the minimum intake, the balance goal shrinks. */
export function suggestGoals(sex: Sex, expenditureKcal: number, balanceKcal: number): GoalSuggestion {
  const minimumKcal = MIN_SUGGESTED_INTAKE_KCAL[sex];
  const intakeKcal = roundTowardGoal(expenditureKcal + balanceKcal, balanceKcal);
  if (intakeKcal >= minimumKcal) return { intakeKcal, balanceKcal };
  return { intakeKcal: minimumKcal, balanceKcal: minimumKcal - expenditureKcal };
}

/** Returns the balance goal that belongs to a chosen intake, so that eating that intake meets it. */
export function deriveBalanceGoal(
  intakeKcal: number,
  expenditureKcal: number,
  suggestion: GoalSuggestion,
): number {
  if (intakeKcal === suggestion.intakeKcal) return suggestion.balanceKcal;
  const balanceKcal = intakeKcal - expenditureKcal;
  return isBalanceGoalMet(balanceKcal, 0) ? 0 : Math.trunc(balanceKcal / INTAKE_STEP_KCAL) * INTAKE_STEP_KCAL;
}
