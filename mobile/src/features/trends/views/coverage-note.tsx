import type { ReactElement } from 'react';
import { Caption } from '../../../components/analysis/card-texts';
import { useCoverageText } from '../../../components/analysis/use-coverage-text';
import type { DailySummary } from '../../../domain/daily-summary';
import { calculateNutrientCoverage } from '../../../domain/nutrient-coverage';
import type { Nutrient } from '../../../domain/nutrition';

interface CoverageNoteProps {
  summaries: readonly DailySummary[];
  /** Must not be empty. */
  nutrients: readonly Nutrient[];
}

/** States the lowest coverage among `nutrients`, unless every meal states all of them. */
export function CoverageNote({ summaries, nutrients }: CoverageNoteProps): ReactElement | null {
  const lowestCoverage = nutrients
    .map((nutrient) => calculateNutrientCoverage(summaries, nutrient))
    .reduce((lowest, coverage) => (coverage.coveredMealCount < lowest.coveredMealCount ? coverage : lowest));
  const coverageText = useCoverageText(lowestCoverage);
  return coverageText === null ? null : <Caption>{coverageText}</Caption>;
}
