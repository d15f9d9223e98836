import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetricFormat } from '../../components/charts/use-metric-format';
import { WeightReadingsChart } from '../../components/charts/weight-readings-chart';
import { METRIC_STYLES } from '../../components/icon-styles';
import { getTrailingRange } from '../../domain/local-date';
import { useDailySummaries, useTodayOverview } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { Card, CardHeader } from '../../ui/card';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';

const DAY_COUNT = 30;
const LABELED_DAY_INDEXES = [3, 16, 29];

/** The last 30 days of weight. It is hidden if they have no reading. */
export function RecentWeightCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const { formatValue } = useMetricFormat('weight');
  const isLargeText = useIsLargeText();
  const { latestWeight } = useTodayOverview();
  const dateRange = getTrailingRange(useToday(), DAY_COUNT);
  const summaries = useDailySummaries(dateRange);
  const readings = summaries.flatMap(({ localDate, weightKg }, index) =>
    weightKg === null
      ? []
      : [{ x: index + 0.5, weightKg, title: formatDate(localDate, 'shortWeekdayMonthDay') }],
  );
  if (latestWeight === null || readings.length === 0) return null;

  const labels = summaries.flatMap(({ localDate }, index) =>
    LABELED_DAY_INDEXES.includes(index) ? [{ x: index + 0.5, text: formatDate(localDate, 'monthDay') }] : [],
  );
  const latestWeightText = (
    <Text variant="label" color="textSecondary">
      {t('trends.recentWeight.last', { value: formatValue(latestWeight.weightKg) })}
    </Text>
  );
  return (
    <Card>
      <CardHeader
        title={t('trends.recentWeight.title')}
        iconStyle={METRIC_STYLES.weight}
        trailing={!isLargeText && latestWeightText}
      />
      {isLargeText && latestWeightText}
      <WeightReadingsChart
        periodLabel={formatDateRange(dateRange)}
        xAxis={{ slotCount: DAY_COUNT, labels }}
        readings={readings}
        targetsKg={summaries.map(({ goals }) => goals.targetWeightKg)}
      />
    </Card>
  );
}
