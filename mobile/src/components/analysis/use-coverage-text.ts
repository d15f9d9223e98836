import { useTranslation } from 'react-i18next';
import type { NutrientCoverage } from '../../domain/nutrient-coverage';

/** Returns "from 2 of 3 meals", or null if all meals or none state the nutrient. */
export function useCoverageText({ coveredMealCount, mealCount }: NutrientCoverage): string | null {
  const { t } = useTranslation();
  if (coveredMealCount === 0 || coveredMealCount === mealCount) return null;
  return t('home.coverage', { covered: coveredMealCount, total: mealCount });
}
