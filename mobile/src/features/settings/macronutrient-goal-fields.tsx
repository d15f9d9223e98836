import { sum } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormRow } from '../../components/forms/form-row';
import { useFieldSpecs } from '../../components/forms/use-field-specs';
import { LIMITS, parseLimitedNumber } from '../../domain/limits';
import type { GoalsFormValues } from './goals-form-values';

export function MacronutrientGoalFields(): ReactElement {
  const { t } = useTranslation();
  const { getNumberSpec } = useFieldSpecs();
  const { getValues } = useFormContext<GoalsFormValues>();
  const carbSpec = getNumberSpec('carbPercent');

  // The last field also checks the total, so that its message appears once.
  function validateText(text: string): true | string {
    const texts = getValues(['proteinPercent', 'fatPercent', 'carbPercent']);
    const percents = texts.map((percentText) => parseLimitedNumber(percentText, LIMITS.energyPercent));
    if (!percents.every((percent) => percent !== null)) return carbSpec.validateText(text);
    return sum(percents) === 100 || t('settings.goals.percentTotalError', { total: sum(percents) });
  }

  return (
    <FormRow<GoalsFormValues>
      fields={{
        proteinPercent: getNumberSpec('proteinPercent'),
        fatPercent: getNumberSpec('fatPercent'),
        carbPercent: { ...carbSpec, validateText },
      }}
    />
  );
}
