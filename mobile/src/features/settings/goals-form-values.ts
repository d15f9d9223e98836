import {
  formatFieldNumber,
  formatFieldWeight,
  readNumber,
  readOptionalNumber,
  readWeightKg,
} from '../../components/forms/field-text';
import type { Goals, WeightDirection } from '../../domain/goals';
import { LIMITS } from '../../domain/limits';
import type { LocalDate } from '../../domain/local-date';
import type { WeightUnit } from '../../domain/units';

export interface GoalsFormValues {
  intakeGoalKcal: string;
  /** With `balanceMagnitudeKcal`, gives the balance goal: the numeric keypad has no minus key. */
  direction: WeightDirection;
  balanceMagnitudeKcal: string;
  targetWeight: string;
  bodyFatPercent: string;
  proteinPercent: string;
  fatPercent: string;
  carbPercent: string;
  saltGoalG: string;
  stepGoal: string;
  sleepGoalHours: string;
  waterGoalMl: string;
}

interface GoalsContext {
  previousGoals: Goals;
  latestWeightKg: number | null;
  today: LocalDate;
  weightUnit: WeightUnit;
}

const DEFAULT_BALANCE_MAGNITUDE_KCAL = 300;

function getGoalDirection(balanceKcal: number): WeightDirection {
  if (balanceKcal === 0) return 'maintain';
  return balanceKcal < 0 ? 'lose' : 'gain';
}

export function buildGoalsFormValues(goals: Goals, weightUnit: WeightUnit): GoalsFormValues {
  return {
    intakeGoalKcal: formatFieldNumber(goals.intakeKcal),
    direction: getGoalDirection(goals.balanceKcal),
    balanceMagnitudeKcal: formatFieldNumber(Math.abs(goals.balanceKcal) || DEFAULT_BALANCE_MAGNITUDE_KCAL),
    targetWeight: formatFieldWeight(goals.targetWeightKg, weightUnit),
    bodyFatPercent: formatFieldNumber(goals.bodyFatPercent),
    proteinPercent: formatFieldNumber(goals.proteinPercent),
    fatPercent: formatFieldNumber(goals.fatPercent),
    carbPercent: formatFieldNumber(goals.carbPercent),
    saltGoalG: formatFieldNumber(goals.saltG),
    stepGoal: formatFieldNumber(goals.stepCount),
    sleepGoalHours: formatFieldNumber(goals.sleepMinutes / 60),
    waterGoalMl: formatFieldNumber(goals.waterMl),
  };
}

export function readGoals(
  values: GoalsFormValues,
  { previousGoals, latestWeightKg, today, weightUnit }: GoalsContext,
): Goals {
  const targetWeightKg = readWeightKg(values.targetWeight, weightUnit, previousGoals.targetWeightKg);
  const magnitudeKcal =
    values.direction === 'maintain'
      ? 0
      : readNumber(values.balanceMagnitudeKcal, LIMITS.balanceGoalMagnitudeKcal);
  return {
    effectiveDate: today,
    intakeKcal: readNumber(values.intakeGoalKcal, LIMITS.intakeGoalKcal),
    balanceKcal: values.direction === 'lose' ? -magnitudeKcal : magnitudeKcal,
    targetWeightKg,
    startWeightKg:
      targetWeightKg === previousGoals.targetWeightKg ? previousGoals.startWeightKg : latestWeightKg,
    proteinPercent: readNumber(values.proteinPercent, LIMITS.energyPercent),
    fatPercent: readNumber(values.fatPercent, LIMITS.energyPercent),
    carbPercent: readNumber(values.carbPercent, LIMITS.energyPercent),
    saltG: readNumber(values.saltGoalG, LIMITS.saltGoalG),
    stepCount: readNumber(values.stepGoal, LIMITS.stepGoal),
    sleepMinutes: Math.round(readNumber(values.sleepGoalHours, LIMITS.sleepGoalHours) * 60),
    waterMl: readNumber(values.waterGoalMl, LIMITS.waterGoalMl),
    bodyFatPercent: readOptionalNumber(values.bodyFatPercent, LIMITS.bodyFatPercent),
  };
}
