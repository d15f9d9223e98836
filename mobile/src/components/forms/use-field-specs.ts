import { useTranslation } from 'react-i18next';
import {
  getBirthYearLimit,
  getWeightLimit,
  LIMITS,
  MAX_NAME_LENGTH,
  parseLimitedNumber,
  parseName,
  type NumberLimit,
} from '../../domain/limits';
import type { LocalDate } from '../../domain/local-date';
import type { WeightUnit } from '../../domain/units';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import type { en } from '../../i18n/en/catalog';

/** How a text field looks and what it accepts. */
export interface FieldSpec {
  label: string;
  unit?: string;
  placeholder?: string;
  inputMode: 'text' | 'decimal' | 'numeric';
  /** The field's share of its row's width. The default is 1. */
  flex?: number;
  enterKeyHint?: 'search';
  onFocus?: () => void;
  /** Returns true, or the message to show. */
  validateText: (text: string) => true | string;
}

type NumberFieldName = keyof typeof en.fields.numbers;

interface NumberFieldRule {
  limit: NumberLimit;
  unit?: keyof typeof en.common.units;
  isOptional?: boolean;
}

interface FieldSpecs {
  getNameSpec: (placeholder?: string) => FieldSpec;
  getNumberSpec: (fieldName: NumberFieldName) => FieldSpec;
}

function getNumberFieldRules(
  weightUnit: WeightUnit,
  today: LocalDate,
): Record<NumberFieldName, NumberFieldRule> {
  const weight: NumberFieldRule = { limit: getWeightLimit(weightUnit), unit: weightUnit };
  const macronutrient: NumberFieldRule = { limit: LIMITS.macronutrientG, unit: 'g', isOptional: true };
  const energyPercent: NumberFieldRule = { limit: LIMITS.energyPercent, unit: 'percent' };
  const balanceGoal: NumberFieldRule = { limit: LIMITS.balanceGoalMagnitudeKcal, unit: 'kcal' };
  return {
    mealKcal: { limit: LIMITS.mealKcal, unit: 'kcal' },
    proteinG: macronutrient,
    fatG: macronutrient,
    carbG: macronutrient,
    saltG: { limit: LIMITS.saltG, unit: 'g', isOptional: true },
    exerciseKcal: { limit: LIMITS.exerciseKcal, unit: 'kcal' },
    durationMinutes: { limit: LIMITS.durationMinutes, unit: 'minutes' },
    weight,
    bodyFatPercent: { limit: LIMITS.bodyFatPercent, unit: 'percent', isOptional: true },
    birthYear: { limit: getBirthYearLimit(today) },
    heightCm: { limit: LIMITS.heightCm, unit: 'cm' },
    heightFeet: { limit: LIMITS.heightFeet, unit: 'ft' },
    heightInches: { limit: LIMITS.heightInches, unit: 'in', isOptional: true },
    currentWeight: { ...weight, isOptional: true },
    targetWeight: weight,
    intakeGoalKcal: { limit: LIMITS.intakeGoalKcal, unit: 'kcal' },
    deficitKcal: balanceGoal,
    surplusKcal: balanceGoal,
    proteinPercent: energyPercent,
    fatPercent: energyPercent,
    carbPercent: energyPercent,
    saltGoalG: { limit: LIMITS.saltGoalG, unit: 'g' },
    stepGoal: { limit: LIMITS.stepGoal, unit: 'steps' },
    sleepGoalHours: { limit: LIMITS.sleepGoalHours, unit: 'hours' },
    waterGoalMl: { limit: LIMITS.waterGoalMl, unit: 'ml' },
  };
}

export function useFieldSpecs(): FieldSpecs {
  const { t } = useTranslation();
  const { weightUnit, formatNumber } = useFormatters();
  const rules = getNumberFieldRules(weightUnit, useToday());

  function getNameSpec(placeholder?: string): FieldSpec {
    return {
      label: t('fields.name'),
      placeholder,
      inputMode: 'text',
      flex: 1.8,
      validateText: (text) => parseName(text) !== null || t('fields.nameError', { max: MAX_NAME_LENGTH }),
    };
  }

  function getNumberSpec(fieldName: NumberFieldName): FieldSpec {
    const { limit, unit: unitName, isOptional } = rules[fieldName];
    const unit = unitName && t(`common.units.${unitName}`);
    // The only field without a unit is a year, which takes no thousands separator.
    const formatBound = (bound: number): string =>
      unit && Number.isInteger(bound) ? formatNumber(bound) : String(bound);

    function validateText(text: string): true | string {
      if ((isOptional && text.trim() === '') || parseLimitedNumber(text, limit) !== null) return true;
      const subject = t(`fields.numbers.${fieldName}.subject`);
      return t('fields.rangeError', {
        subject,
        min: formatBound(limit.min),
        max: formatBound(limit.max),
        unit: unit ?? '',
      }).trim();
    }

    return {
      label: t(`fields.numbers.${fieldName}.label`),
      unit,
      placeholder: t('common.noValue'),
      inputMode: limit.fractionDigits > 0 ? 'decimal' : 'numeric',
      validateText,
    };
  }

  return { getNameSpec, getNumberSpec };
}
