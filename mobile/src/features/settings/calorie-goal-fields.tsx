import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormRow } from '../../components/forms/form-row';
import type { ProfileFormValues } from '../../components/forms/profile-fields';
import { useFieldSpecs } from '../../components/forms/use-field-specs';
import { LowIntakeCaution } from '../../components/low-intake-caution';
import { BALANCE_SIGNS, calculateExpenditureGoal, type WeightDirection } from '../../domain/goals';
import { LIMITS, parseLimitedNumber } from '../../domain/limits';
import { useFormatters } from '../../hooks/use-formatters';
import { Footnote } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import type { GoalsFormValues } from './goals-form-values';

const DIRECTIONS: WeightDirection[] = ['lose', 'maintain', 'gain'];

export function CalorieGoalFields(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getNumberSpec } = useFieldSpecs();
  const { control } = useFormContext<GoalsFormValues & ProfileFormValues>();
  const { value: direction, onChange: setDirection } = useController({ control, name: 'direction' }).field;
  const [intakeText, magnitudeText, sex] = useWatch({
    control,
    name: ['intakeGoalKcal', 'balanceMagnitudeKcal', 'sex'],
  });

  function parseExpenditureGoal(balanceText: string): number | null {
    const intakeKcal = parseLimitedNumber(intakeText, LIMITS.intakeGoalKcal);
    const magnitudeKcal = parseLimitedNumber(balanceText, LIMITS.balanceGoalMagnitudeKcal);
    if (intakeKcal === null || magnitudeKcal === null) return null;
    return calculateExpenditureGoal({ intakeKcal, balanceKcal: BALANCE_SIGNS[direction] * magnitudeKcal });
  }

  const rangeSpec = getNumberSpec(direction === 'gain' ? 'surplusKcal' : 'deficitKcal');
  function validateText(text: string): true | string {
    const goalKcal = parseExpenditureGoal(text);
    return goalKcal !== null && goalKcal <= 0
      ? t('settings.goals.surplusError')
      : rangeSpec.validateText(text);
  }

  const balanceField =
    direction === 'maintain' ? {} : { balanceMagnitudeKcal: { ...rangeSpec, validateText } };
  const expenditureGoalKcal = parseExpenditureGoal(magnitudeText) ?? 0;
  return (
    <>
      <SegmentedControl
        label={t('settings.goals.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`settings.goals.directions.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <FormRow<GoalsFormValues>
        fields={{ intakeGoalKcal: getNumberSpec('intakeGoalKcal'), ...balanceField }}
      />
      {expenditureGoalKcal > 0 && (
        <Footnote>
          {t('settings.goals.expenditureGoal', { kcal: formatNumber(expenditureGoalKcal) })}
        </Footnote>
      )}
      {sex && <LowIntakeCaution intakeText={intakeText} sex={sex} />}
    </>
  );
}
