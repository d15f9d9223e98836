import { useFormContext } from 'react-hook-form';
import { completeOnboarding } from '../../actions/complete-onboarding';
import { readNumber } from '../../components/forms/field-text';
import { buildEntryTime } from '../../domain/entry-time';
import { deriveBalanceGoal } from '../../domain/goal-suggestion';
import { buildInitialGoals } from '../../domain/goals';
import { LIMITS } from '../../domain/limits';
import { useLocalWrite } from '../../hooks/use-local-write';
import type { OnboardingValues } from './onboarding-form';
import { useGoalPlan, useStoredWeightKg } from './use-goal-plan';

/** Returns a function that stores the answers, after which the navigator shows Home. */
export function useFinishOnboarding(): () => Promise<boolean> {
  const { getValues } = useFormContext<OnboardingValues>();
  const plan = useGoalPlan();
  const storedWeightKg = useStoredWeightKg();
  const runWrite = useLocalWrite();

  return () =>
    runWrite(({ database, clock, device }) => {
      if (plan === null) throw new Error('plan is null: the goal step has no valid target weight');
      const { profile, currentWeightKg, targetWeightKg } = plan;
      const time = buildEntryTime(clock.getNow());
      const intakeKcal = readNumber(getValues('intakeGoalKcal'), LIMITS.intakeGoalKcal);
      const balanceKcal = deriveBalanceGoal(intakeKcal, plan.expenditureKcal, plan.suggestion);
      const isNewWeight = currentWeightKg !== null && currentWeightKg !== storedWeightKg;
      completeOnboarding(database, {
        profile,
        goals: buildInitialGoals(profile.sex, {
          effectiveDate: time.localDate,
          intakeKcal,
          balanceKcal,
          targetWeightKg,
          startWeightKg: currentWeightKg,
        }),
        weightEntry: isNewWeight
          ? {
              id: device.generateId(),
              ...time,
              weightKg: currentWeightKg,
              bodyFatPercent: null,
              source: 'manual',
              healthSampleId: null,
            }
          : null,
      });
    });
}
