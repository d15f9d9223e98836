import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KcalText } from '../../components/kcal-text';
import { parseDecimalInput } from '../../domain/number-input';
import { convertFromKg, KCAL_PER_KG } from '../../domain/units';
import { useFormatters } from '../../hooks/use-formatters';
import { Column } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { StateCard } from '../../ui/state-card';
import type { OnboardingValues } from './onboarding-form';
import type { GoalPlan, PaceOption } from './use-goal-plan';

export function PaceOptions({
  plan: { paceOptions, restriction, suggestion },
}: {
  plan: GoalPlan;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, weightUnit } = useFormatters();
  const { value: selectedPace, onChange } = useController<OnboardingValues, 'pace'>({ name: 'pace' }).field;
  const { control, setValue } = useFormContext<OnboardingValues>();
  const intakeKcal = parseDecimalInput(useWatch({ control, name: 'intakeGoalKcal' }));

  function selectPace(option: PaceOption): void {
    onChange(option.pace);
    setValue('intakeGoalKcal', formatNumber(option.intakeKcal), { shouldValidate: true });
  }

  if (paceOptions.length === 0) {
    const message = t(
      restriction ? `onboarding.goal.restrictions.${restriction}` : 'onboarding.goal.maintainHint',
    );
    return (
      <StateCard icon={Target} color="expenditure" title={t('onboarding.goal.maintain')} message={message} />
    );
  }
  return (
    <Column role="radiogroup" gap="sm">
      {paceOptions.map((option) => {
        const { pace, balanceKcal } = option;
        const weeklyChange = convertFromKg((Math.abs(balanceKcal) * 7) / KCAL_PER_KG, weightUnit);
        return (
          <OptionCard
            key={pace}
            title={t(`onboarding.goal.paces.${pace}`)}
            subtitle={t('onboarding.goal.weeklyChange', {
              amount: formatNumber(weeklyChange, 2),
              unit: weightUnit,
            })}
            value={<KcalText kcal={balanceKcal} isSigned />}
            isSelected={pace === selectedPace && intakeKcal === suggestion.intakeKcal}
            onPress={() => selectPace(option)}
          />
        );
      })}
    </Column>
  );
}
