import { useFormContext, useWatch } from 'react-hook-form';
import { readWeightKg } from '../../components/forms/field-text';
import { readProfile } from '../../components/forms/profile-fields';
import { listHealthDays } from '../../database/health-days';
import {
  calculateExpectedExpenditure,
  EXPENDITURE_HISTORY_DAY_COUNT,
  findDeficitRestriction,
  suggestGoals,
  type DeficitRestriction,
  type GoalSuggestion,
} from '../../domain/goal-suggestion';
import { BALANCE_SIGNS, getWeightDirection } from '../../domain/goals';
import { getWeightLimit, parseLimitedNumber } from '../../domain/limits';
import { addDays, getTrailingRange } from '../../domain/local-date';
import type { Profile } from '../../domain/profile';
import { calculateBasalKcal } from '../../domain/resting-energy';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useNearestWeightKg } from '../../hooks/use-nearest-weight-kg';
import { useToday } from '../../hooks/use-now';
import { useSettings } from '../../hooks/use-settings';
import type { OnboardingValues, Pace } from './onboarding-form';

export type PaceOption = GoalSuggestion & { pace: Pace };

export interface GoalPlan {
  profile: Profile;
  currentWeightKg: number | null;
  targetWeightKg: number;
  expenditureKcal: number;
  restriction: DeficitRestriction | null;
  /** Empty when the plan is to maintain weight. */
  paceOptions: PaceOption[];
  suggestion: GoalSuggestion;
  /** True if the minimum intake changed the balance goal. */
  isAtMinimum: boolean;
}

const PACES: Pace[] = ['gentle', 'steady', 'brisk'];
const PACE_KCAL: Record<Pace, number> = { gentle: 150, steady: 300, brisk: 500 };

/** Returns the latest weight that the health store has provided, if any. */
export function useStoredWeightKg(): number | null {
  return useNearestWeightKg(useToday());
}

/** Derives the suggested goals from the answers. Returns null until the target weight is valid. */
export function useGoalPlan(): GoalPlan | null {
  const today = useToday();
  const { weightUnit, heightUnit } = useSettings();
  const { control, getValues } = useFormContext<OnboardingValues>();
  const [currentWeight, targetWeight, pace] = useWatch({
    control,
    name: ['currentWeight', 'targetWeight', 'pace'],
  });
  const storedWeightKg = useStoredWeightKg();
  const historyRange = getTrailingRange(addDays(today, -1), EXPENDITURE_HISTORY_DAY_COUNT);
  const healthDays = useLocalQuery(['healthDays', historyRange], (database) =>
    listHealthDays(database, historyRange),
  );

  const isValidWeight = (text: string): boolean =>
    parseLimitedNumber(text, getWeightLimit(weightUnit)) !== null;
  if (!isValidWeight(targetWeight)) return null;

  const profile = readProfile(getValues(), heightUnit, today);
  const targetWeightKg = readWeightKg(targetWeight, weightUnit);
  const currentWeightKg = isValidWeight(currentWeight)
    ? readWeightKg(currentWeight, weightUnit, storedWeightKg)
    : storedWeightKg;
  const weightKg = currentWeightKg ?? targetWeightKg;
  const expenditureKcal = calculateExpectedExpenditure(
    healthDays,
    calculateBasalKcal(profile, weightKg, today),
  );
  const direction = getWeightDirection(weightKg, targetWeightKg);
  const restriction = direction === 'lose' ? findDeficitRestriction(profile, targetWeightKg, today) : null;
  const sign = restriction ? 0 : BALANCE_SIGNS[direction];
  const suggestForPace = (candidate: Pace): GoalSuggestion =>
    suggestGoals(profile.sex, expenditureKcal, sign * PACE_KCAL[candidate]);
  const suggestion = suggestForPace(pace);

  return {
    profile,
    currentWeightKg,
    targetWeightKg,
    expenditureKcal,
    restriction,
    paceOptions:
      sign === 0 ? [] : PACES.map((candidate) => ({ pace: candidate, ...suggestForPace(candidate) })),
    suggestion,
    isAtMinimum: suggestion.balanceKcal !== sign * PACE_KCAL[pace],
  };
}
