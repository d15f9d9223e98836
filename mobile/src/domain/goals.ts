import type { LocalDate } from './local-date';
import { KCAL_PER_GRAM, type Nutrient } from './nutrition';
import type { Sex } from './profile';
import { REFERENCE_VALUES } from './reference-values';

/** Daily goals, in force from `effectiveDate` until the next set of goals. */
export interface Goals {
  effectiveDate: LocalDate;
  intakeKcal: number;
  /** Negative to lose weight, 0 to maintain it, positive to gain. */
  balanceKcal: number;
  targetWeightKg: number;
  /** The weight when `targetWeightKg` was set, which gives the direction of the target. */
  startWeightKg: number | null;
  proteinPercent: number;
  fatPercent: number;
  carbPercent: number;
  saltG: number;
  stepCount: number;
  sleepMinutes: number;
  waterMl: number;
  bodyFatPercent: number | null;
}

type ChosenGoals = Pick<
  Goals,
  'effectiveDate' | 'intakeKcal' | 'balanceKcal' | 'targetWeightKg' | 'startWeightKg'
>;

const MAINTENANCE_TOLERANCE_KCAL = 100;
const MAINTENANCE_TOLERANCE_KG = 0.5;

export type WeightDirection = 'lose' | 'maintain' | 'gain';

export const BALANCE_SIGNS: Record<WeightDirection, number> = { lose: -1, maintain: 0, gain: 1 };

export function buildInitialGoals(sex: Sex, chosenGoals: ChosenGoals): Goals {
  return {
    ...chosenGoals,
    proteinPercent: 18,
    fatPercent: 25,
    carbPercent: 57,
    saltG: REFERENCE_VALUES.saltLimitG[sex],
    stepCount: 8000,
    sleepMinutes: 7 * 60,
    waterMl: 2000,
    bodyFatPercent: null,
  };
}

/** `goalHistory` is in date order. Its first element also applies to all earlier days. */
export function findGoalsForDate(goalHistory: readonly Goals[], localDate: LocalDate): Goals {
  const goals = goalHistory.findLast(({ effectiveDate }) => effectiveDate <= localDate) ?? goalHistory[0];
  if (goals === undefined) throw new RangeError('goalHistory must have at least 1 element, received 0');
  return goals;
}

export function calculateExpenditureGoal({
  intakeKcal,
  balanceKcal,
}: Pick<Goals, 'intakeKcal' | 'balanceKcal'>): number {
  return intakeKcal - balanceKcal;
}

export function calculateNutrientGoalG(goals: Goals, nutrient: Nutrient): number {
  if (nutrient === 'salt') return goals.saltG;
  return (goals.intakeKcal * goals[`${nutrient}Percent`]) / 100 / KCAL_PER_GRAM[nutrient];
}

export function isBalanceGoalMet(balanceKcal: number, goalKcal: number): boolean {
  if (goalKcal < 0) return balanceKcal <= goalKcal;
  if (goalKcal > 0) return balanceKcal >= goalKcal;
  return Math.abs(balanceKcal) <= MAINTENANCE_TOLERANCE_KCAL;
}

/** The intake goal is a minimum while gaining weight and a maximum otherwise. */
export function isIntakeGoalMet(intakeKcal: number, goals: Goals): boolean {
  return goals.balanceKcal > 0 ? intakeKcal >= goals.intakeKcal : intakeKcal <= goals.intakeKcal;
}

export function getWeightDirection(weightKg: number, targetWeightKg: number): WeightDirection {
  if (Math.abs(targetWeightKg - weightKg) < MAINTENANCE_TOLERANCE_KG) return 'maintain';
  return targetWeightKg < weightKg ? 'lose' : 'gain';
}

export function isTargetWeightReached(weightKg: number, goals: Goals): boolean {
  const { targetWeightKg } = goals;
  // Without a start weight, the sign of the balance goal gives the direction.
  const startWeightKg = goals.startWeightKg ?? targetWeightKg - Math.sign(goals.balanceKcal);
  switch (getWeightDirection(startWeightKg, targetWeightKg)) {
    case 'lose':
      return weightKg <= targetWeightKg;
    case 'gain':
      return weightKg >= targetWeightKg;
    case 'maintain':
      return getWeightDirection(weightKg, targetWeightKg) === 'maintain';
  }
}
