import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '../../../components/analysis/card-texts';
import { ComparisonSummary } from '../../../components/analysis/comparison-summary';
import { ShareableCard } from '../../../components/sharing/shareable-card';
import {
  compareAverages,
  getComparablePeriod,
  getComparedRanges,
  type ComparedRanges,
} from '../../../domain/comparisons';
import { METRIC_SELECTORS } from '../../../domain/metrics';
import type { Period } from '../../../domain/period';
import { useDailySummaries } from '../../../hooks/use-daily-summaries';
import { useFormatters } from '../../../hooks/use-formatters';
import { useToday } from '../../../hooks/use-now';
import type { IconStyle } from '../../../ui/icon';
import { BaselineChart } from './baseline-chart';

export const PERIOD_COMPARISON_STYLE: IconStyle = { icon: CalendarRange, color: 'expenditure' };

interface PeriodComparisonProps {
  title: string;
  period: Period;
  ranges: ComparedRanges;
}

function PeriodComparison({ title, period, ranges }: PeriodComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const currentDays = useDailySummaries(ranges.current);
  const baselineDays = useDailySummaries(ranges.previous);
  const baselineBalances = baselineDays.map(METRIC_SELECTORS.balance);
  const comparisons = currentDays.map((day, dayIndex) => ({
    localDate: day.localDate,
    balanceKcal: METRIC_SELECTORS.balance(day),
    baselineKcal: baselineBalances[dayIndex] ?? null,
  }));
  const previous = formatDateRange(ranges.previous);
  const days = { currentDays, baselineDays };
  const isEmpty = compareAverages(days, 'balance') === null;
  return (
    <ShareableCard title={title} iconStyle={PERIOD_COMPARISON_STYLE} period={period} isEmpty={isEmpty}>
      <ComparisonSummary
        days={days}
        context={t('analysis.comparison.context', { previous })}
        caption={t('analysis.comparison.caption', { previous, current: formatDateRange(ranges.current) })}
      >
        <BaselineChart period={period} comparisons={comparisons} baselineLabel={previous} />
      </ComparisonSummary>
    </ShareableCard>
  );
}

export function PeriodComparisonCard({ period: selectedPeriod }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const period = getComparablePeriod(selectedPeriod, today);
  const ranges = getComparedRanges(period, today);
  const title = t(`analysis.comparison.titles.${period.size}.${period.endDate < today ? 'past' : 'current'}`);
  if (ranges) return <PeriodComparison title={title} period={period} ranges={ranges} />;
  return (
    <ShareableCard title={title} iconStyle={PERIOD_COMPARISON_STYLE} period={period} isEmpty>
      <Explanation>{t('analysis.comparison.notStarted')}</Explanation>
    </ShareableCard>
  );
}
