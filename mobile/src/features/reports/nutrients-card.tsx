import { meanBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/analysis/card-texts';
import { ProgressRow } from '../../components/analysis/progress-row';
import { useCoverageText } from '../../components/analysis/use-coverage-text';
import { METRIC_STYLES } from '../../components/icon-styles';
import { ShareableCard } from '../../components/sharing/shareable-card';
import type { DailySummary } from '../../domain/daily-summary';
import { calculateNutrientGoalG } from '../../domain/goals';
import { calculateAverage, listCountedDays, METRIC_SELECTORS } from '../../domain/metrics';
import { calculateEnergyPercents, calculateNutrientCoverage } from '../../domain/nutrient-coverage';
import { NUTRIENTS, type Nutrient } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/use-formatters';
import { Column } from '../../ui/layout';
import type { ReportProps } from './report-props';

function NutrientRow({
  loggedDays,
  nutrient,
}: {
  loggedDays: DailySummary[];
  nutrient: Nutrient;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const coverageText = useCoverageText(calculateNutrientCoverage(loggedDays, nutrient));
  const averageG = calculateAverage(loggedDays, nutrient);
  const goalG = meanBy(loggedDays, ({ goals }) => calculateNutrientGoalG(goals, nutrient));
  const percent = nutrient === 'salt' ? undefined : calculateEnergyPercents(loggedDays)?.[nutrient];
  const fractionDigits = nutrient === 'salt' ? 1 : 0;
  const label = t(`common.metrics.${nutrient}`);
  return (
    <ProgressRow
      label={
        percent === undefined
          ? label
          : t('reports.nutrients.share', { label, percent: formatNumber(percent) })
      }
      value={averageG === null ? t('common.noValue') : formatNumber(averageG, fractionDigits)}
      unit={t('home.nutrientGoal', { grams: formatNumber(goalG, fractionDigits) })}
      fraction={(averageG ?? 0) / goalG}
      color={nutrient}
      caption={coverageText}
    />
  );
}

export function NutrientsCard({ data: { period, summaries }, report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const loggedDays = listCountedDays(summaries, METRIC_SELECTORS.intake);
  const completedBasis = period.size === 'day' ? 'day' : 'average';
  return (
    <ShareableCard title={t('reports.nutrients.title')} iconStyle={METRIC_STYLES.protein} period={period}>
      <Column gap="md">
        {NUTRIENTS.map((nutrient) => (
          <NutrientRow key={nutrient} loggedDays={loggedDays} nutrient={nutrient} />
        ))}
        <Caption>
          {t(`reports.nutrients.captions.${report.balance.isTodayOnly ? 'today' : completedBasis}`)}
        </Caption>
      </Column>
    </ShareableCard>
  );
}
