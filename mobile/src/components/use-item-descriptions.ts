import { useTranslation } from 'react-i18next';
import type { Exercise, Food } from '../domain/entries';
import { MACRONUTRIENTS } from '../domain/nutrition';
import { useFormatters } from '../hooks/use-formatters';

interface ItemDescriptions {
  /** Returns "Bowl, 150 g", or whichever of the two parts is not null. */
  describeAmount: (label: string | null, amountG: number | null) => string;
  /** Returns "560 kcal · P 34 · F 16 · C 68". */
  describeFood: (food: Food) => string;
  /** Returns "165 kcal · 25 min". */
  describeExercise: (exercise: Exercise) => string;
}

export function useItemDescriptions(): ItemDescriptions {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function joinWithKcal(kcal: number, details: string[]): string {
    return [t('common.kcalValue', { kcal: formatNumber(kcal) }), ...details].join(t('common.separator'));
  }

  function listMacronutrientTexts(food: Food): string[] {
    return MACRONUTRIENTS.flatMap((nutrient) => {
      const grams = food[`${nutrient}G`];
      return grams === null
        ? []
        : [`${t(`common.nutrientInitials.${nutrient}`)}\u00A0${formatNumber(grams)}`];
    });
  }

  function describeAmount(label: string | null, amountG: number | null): string {
    if (amountG === null) return label ?? '';
    const amount = t('food.grams', { grams: formatNumber(amountG, Number.isInteger(amountG) ? 0 : 1) });
    return label === null ? amount : t('food.nameWithAmount', { name: label, amount });
  }

  return {
    describeAmount,
    describeFood: (food) => joinWithKcal(food.kcal, listMacronutrientTexts(food)),
    describeExercise: ({ kcal, durationMinutes }) =>
      joinWithKcal(kcal, [t('common.minutesValue', { minutes: durationMinutes })]),
  };
}
