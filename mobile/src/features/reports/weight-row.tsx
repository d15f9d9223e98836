import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricRow } from '../../components/analysis/card-row';
import { useWeightChangeFormatter } from '../../components/charts/use-weight-change-formatter';
import { getTrailingRange } from '../../domain/local-date';
import type { Period } from '../../domain/period';
import { calculateWeightChangeKg } from '../../domain/weight-change';
import { useDailySummaries } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { ValueText } from '../../ui/value-text';

/** How far back a daily report looks for the previous weight. */
const LOOKBACK_DAY_COUNT = 31;

/** The period's last daily weight, with its change since the first or, for one day, since the previous. */
export function WeightRow({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeight, weightUnit } = useFormatters();
  const formatChange = useWeightChangeFormatter();
  const isDaily = period.size === 'day';
  const summaries = useDailySummaries(
    isDaily ? getTrailingRange(period.endDate, LOOKBACK_DAY_COUNT) : period,
  );
  const weighedDays = summaries.filter(({ weightKg }) => weightKg !== null);
  const comparedDays = isDaily ? weighedDays.slice(-2) : weighedDays;
  const [firstDay, lastDay] = [comparedDays.at(0), comparedDays.at(-1)];
  if (!firstDay || !lastDay?.weightKg || lastDay.localDate < period.startDate) {
    return <MetricRow metric="weight" subtitle={t('trends.chart.noValue')} />;
  }

  const changeKg = calculateWeightChangeKg(comparedDays);
  const date = formatDate(firstDay.localDate, 'monthDay');
  const subtitle =
    changeKg === null ? date : t('trends.readings.change', { change: formatChange(changeKg), date });
  return (
    <MetricRow metric="weight" subtitle={subtitle}>
      <ValueText variant="title" value={formatWeight(lastDay.weightKg)} unit={weightUnit} />
    </MetricRow>
  );
}
