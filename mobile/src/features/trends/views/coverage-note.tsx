import { minBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/analysis/card-texts';
import type { DailySummary } from '../../../domain/daily-summary';
import { calculateNutrientCoverage } from '../../../domain/nutrient-coverage';
import type { Nutrient } from '../../../domain/nutrition';
import { useFormatters } from '../../../hooks/use-formatters';

interface CoverageNoteProps {
  summaries: readonly DailySummary[];
  nutrients: readonly Nutrient[];
}

/** States how many meals the chart rests on, if some meals lack one of `nutrients`. */
export function CoverageNote({ summaries, nutrients }: CoverageNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const coverage = minBy(
    nutrients.map((nutrient) => calculateNutrientCoverage(summaries, nutrient)),
    ({ coveredMealCount }) => coveredMealCount,
  );
  if (!coverage || coverage.coveredMealCount === coverage.mealCount) return null;
  return (
    <Caption>
      {t('trends.coverage', {
        covered: formatNumber(coverage.coveredMealCount),
        total: formatNumber(coverage.mealCount),
      })}
    </Caption>
  );
}
