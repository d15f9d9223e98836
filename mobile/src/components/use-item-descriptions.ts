import { useTranslation } from 'react-i18next';
import type { Exercise, Food } from '../domain/entries';
import { MACRONUTRIENTS } from '../domain/nutrition';
import { useFormatters } from '../hooks/use-formatters';

interface ItemDescriptions {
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

  return {
    describeFood: (food) => joinWithKcal(food.kcal, listMacronutrientTexts(food)),
    describeExercise: ({ kcal, durationMinutes }) =>
      joinWithKcal(kcal, [`${durationMinutes} ${t('common.units.minutes')}`]),
  };
}
