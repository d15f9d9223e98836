import { useTranslation } from 'react-i18next';
import type { FieldSpec } from '../../../components/forms/use-field-specs';
import { parseLimitedNumber } from '../../../domain/limits';
import { AMOUNT_LIMITS, type AmountUnit } from '../../../domain/portions';
import { useFormatters } from '../../../hooks/use-formatters';

export function useAmountSpec(unit: AmountUnit): FieldSpec {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const limit = AMOUNT_LIMITS[unit];
  const rangeError = t('fields.rangeError', {
    subject: t(`food.portion.amounts.${unit}.subject`),
    min: formatNumber(limit.min, 1),
    max: formatNumber(limit.max),
    unit: unit === 'grams' ? t('common.units.g') : '',
  });
  return {
    label: t(`food.portion.amounts.${unit}.label`),
    unit: t(`food.portion.amounts.${unit}.unit`),
    placeholder: t('common.noValue'),
    inputMode: 'decimal',
    validateText: (text) => parseLimitedNumber(text, limit) !== null || rangeError.trim(),
  };
}
