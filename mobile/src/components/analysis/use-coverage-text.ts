import { useTranslation } from 'react-i18next';
import type { NutrientCoverage } from '../../domain/nutrient-coverage';
import { useFormatters } from '../../hooks/use-formatters';

/** Returns "From 2 of 3 meals", or null if all meals or none state the nutrient. */
export function useCoverageText({ coveredMealCount, mealCount }: NutrientCoverage): string | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (coveredMealCount === 0 || coveredMealCount === mealCount) return null;
  return t('trends.coverage', { covered: formatNumber(coveredMealCount), total: formatNumber(mealCount) });
}
