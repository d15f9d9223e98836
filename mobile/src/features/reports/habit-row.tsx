import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricRow } from '../../components/analysis/card-row';
import { useMetricFormat } from '../../components/charts/use-metric-format';
import { useIsSharedImage } from '../../components/sharing/shared-image-context';
import { findSingleDay, type PeriodData } from '../../domain/chart-buckets';
import { calculateStatistics, METRIC_SELECTORS } from '../../domain/metrics';
import { countGoalDays } from '../../domain/report';
import { useHealthAccess } from '../../hooks/use-health-access';
import { TextButton } from '../../ui/button';
import { CompoundValueText } from '../../ui/value-text';
import { DayGoalRow } from './day-goal-row';

export const HABIT_METRICS = ['steps', 'sleep', 'water'] as const;

export function HabitRow({
  data,
  metric,
}: {
  data: PeriodData;
  metric: (typeof HABIT_METRICS)[number];
}): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat(metric);
  const { getDenialText, openHealthSettings } = useHealthAccess();
  const isSharedImage = useIsSharedImage();
  const denialText = getDenialText(metric);
  const statistics = calculateStatistics(data.summaries, METRIC_SELECTORS[metric]);
  if (statistics === null && denialText !== null) {
    return (
      <MetricRow metric={metric} subtitle={denialText}>
        {!isSharedImage && (
          <TextButton label={t('common.openSettings')} isInline onPress={openHealthSettings} />
        )}
      </MetricRow>
    );
  }

  if (statistics === null) return <MetricRow metric={metric} subtitle={t('trends.chart.noValue')} />;
  const singleDay = findSingleDay(data);
  if (singleDay && denialText === null)
    return <DayGoalRow day={singleDay} metric={metric} value={statistics.total} />;

  const progressText = statistics.isTodayOnly
    ? t('trends.todaySoFar')
    : t('trends.goalDays', { met: countGoalDays(data.summaries, metric), count: statistics.dayCount });
  // Values that were stored before a denial stay visible, as in Trends.
  const subtitle = denialText === null ? progressText : t('trends.healthDenial', { status: denialText });
  return (
    <MetricRow metric={metric} subtitle={subtitle}>
      <CompoundValueText variant="title" parts={formatParts(statistics.average)} />
    </MetricRow>
  );
}
