import Target from 'lucide-react-native/icons/target';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatFieldWeight } from '../../components/forms/field-text';
import { FormRow } from '../../components/forms/form-row';
import { FormStepper } from '../../components/forms/form-stepper';
import { useFieldSpecs } from '../../components/forms/use-field-specs';
import { isLowIntake, LowIntakeCaution } from '../../components/low-intake-caution';
import { INTAKE_STEP_KCAL } from '../../domain/goal-suggestion';
import { LIMITS } from '../../domain/limits';
import { useFormatters } from '../../hooks/use-formatters';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/list';
import { StateCard } from '../../ui/state-card';
import { Text } from '../../ui/text';
import type { OnboardingValues } from './onboarding-form';
import { OnboardingStep } from './onboarding-step';
import { PaceOptions } from './pace-options';
import { useGoalPlan, useStoredWeightKg, type GoalPlan } from './use-goal-plan';
import { useOnboardingStep } from './use-onboarding-step';

function IntakeGoalField({ plan }: { plan: GoalPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getNumberSpec } = useFieldSpecs();
  const { control, getValues, setValue, clearErrors } = useFormContext<OnboardingValues>();
  const intakeText = useWatch({ control, name: 'intakeGoalKcal' });
  const suggestedKcal = plan.suggestion.intakeKcal;

  useEffect(() => {
    if (getValues('suggestedIntakeKcal') === suggestedKcal) return;
    setValue('suggestedIntakeKcal', suggestedKcal);
    setValue('intakeGoalKcal', formatNumber(suggestedKcal));
    clearErrors('intakeGoalKcal');
  }, [suggestedKcal, getValues, setValue, clearErrors, formatNumber]);

  return (
    <>
      <FormStepper<OnboardingValues>
        name="intakeGoalKcal"
        spec={getNumberSpec('intakeGoalKcal')}
        limit={LIMITS.intakeGoalKcal}
        step={INTAKE_STEP_KCAL}
        startValue={suggestedKcal}
        isLabelVisible
      >
        {/* The keyboard or a small screen can hide the caution below. */}
        {isLowIntake(intakeText, plan.profile.sex) && (
          <Text variant="label" color="plus" align="center">
            {t('onboarding.goal.belowMinimum')}
          </Text>
        )}
        <Text variant="label" weight="regular" color="textSecondary" align="center">
          {t('onboarding.goal.expenditure', { kcal: formatNumber(plan.expenditureKcal) })}
        </Text>
      </FormStepper>
      {plan.isAtMinimum && (
        <Footnote>{t('onboarding.goal.atMinimum', { kcal: formatNumber(suggestedKcal) })}</Footnote>
      )}
      <LowIntakeCaution intakeText={intakeText} sex={plan.profile.sex} />
    </>
  );
}

export function GoalStepScreen(): ReactElement {
  const { t } = useTranslation();
  const { weightUnit } = useFormatters();
  const { getNumberSpec } = useFieldSpecs();
  const { getValues, setValue } = useFormContext<OnboardingValues>();
  const { openNextStep } = useOnboardingStep();
  const storedWeightKg = useStoredWeightKg();
  const plan = useGoalPlan();

  useEffect(() => {
    if (getValues('currentWeight') === '')
      setValue('currentWeight', formatFieldWeight(storedWeightKg, weightUnit));
  }, [storedWeightKg, weightUnit, getValues, setValue]);

  return (
    <OnboardingStep
      title={t('onboarding.goal.title')}
      subtitle={t('onboarding.goal.subtitle')}
      footer={<Button label={t('common.continue')} onPress={openNextStep} />}
    >
      <FormRow<OnboardingValues>
        fields={{
          currentWeight: getNumberSpec('currentWeight'),
          targetWeight: getNumberSpec('targetWeight'),
        }}
      />
      {plan ? (
        <>
          <PaceOptions plan={plan} />
          <IntakeGoalField plan={plan} />
        </>
      ) : (
        <StateCard
          icon={Target}
          color="intake"
          title={t('onboarding.goal.waitingTitle')}
          message={t('onboarding.goal.waitingMessage')}
        />
      )}
    </OnboardingStep>
  );
}
