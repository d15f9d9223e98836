import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Explanation } from '../../../components/analysis/card-texts';
import { ShareableCard } from '../../../components/sharing/shareable-card';
import { listCountedDays, METRIC_SELECTORS } from '../../../domain/metrics';
import { calculateNutrientCoverage, MIN_COVERAGE_PERCENT } from '../../../domain/nutrient-coverage';
import { MACRONUTRIENTS, NUTRIENTS } from '../../../domain/nutrition';
import type { Period } from '../../../domain/period';
import { useDailySummaries } from '../../../hooks/use-daily-summaries';
import type { IconStyle } from '../../../ui/icon';
import { Column, Separator } from '../../../ui/layout';
import { MacronutrientReferenceRow, SaltReferenceRow } from './nutrient-reference-rows';
import { WeightPaceRow } from './weight-pace-row';

export const REFERENCE_VALUES_STYLE: IconStyle = { icon: ChartPie, color: 'protein' };

export function ReferenceValuesCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const loggedDays = listCountedDays(useDailySummaries(period), METRIC_SELECTORS.intake);
  const isCovered = NUTRIENTS.every(
    (nutrient) => calculateNutrientCoverage(loggedDays, nutrient).isSufficient,
  );
  const noVerdictText =
    loggedDays.length === 0
      ? t('analysis.reference.empty')
      : t('analysis.reference.noVerdict', { percent: MIN_COVERAGE_PERCENT });
  return (
    <ShareableCard
      title={t('analysis.titles.referenceValues')}
      iconStyle={REFERENCE_VALUES_STYLE}
      period={period}
      isEmpty={loggedDays.length === 0}
    >
      {loggedDays.some(({ isToday }) => isToday) && <Explanation>{t('trends.todaySoFar')}</Explanation>}
      {!isCovered && <Explanation>{noVerdictText}</Explanation>}
      <Column gap="md">
        {MACRONUTRIENTS.map((nutrient) => (
          <MacronutrientReferenceRow key={nutrient} loggedDays={loggedDays} nutrient={nutrient} />
        ))}
        <SaltReferenceRow loggedDays={loggedDays} />
        <WeightPaceRow period={period} />
        <Separator />
      </Column>
      <Caption>{t('analysis.reference.source')}</Caption>
    </ShareableCard>
  );
}
