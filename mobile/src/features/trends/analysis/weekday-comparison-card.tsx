import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation, Headline } from '../../../components/analysis/card-texts';
import { ShareableCard } from '../../../components/sharing/shareable-card';
import {
  calculateAverageDifferenceKcal,
  compareWithSameWeekdays,
  extendByBaseline,
  getComparablePeriod,
} from '../../../domain/comparisons';
import type { Period } from '../../../domain/period';
import { useDailySummaries } from '../../../hooks/use-daily-summaries';
import { useFormatters } from '../../../hooks/use-formatters';
import { useToday } from '../../../hooks/use-now';
import { usePeriodLabels } from '../../../hooks/use-period-labels';
import type { IconStyle } from '../../../ui/icon';
import { BaselineChart } from './baseline-chart';

export const WEEKDAY_COMPARISON_STYLE: IconStyle = { icon: CalendarSync, color: 'expenditure' };

export function WeekdayComparisonCard({ period: selectedPeriod }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatSignedNumber } = useFormatters();
  const { formatPeriod } = usePeriodLabels();
  const period = getComparablePeriod(selectedPeriod, useToday());
  const comparisons = compareWithSameWeekdays(useDailySummaries(extendByBaseline(period)), period);
  // The day view states its own day's difference if it has one, and otherwise that of its week.
  const selectedComparisons = comparisons.filter(({ localDate }) => localDate === selectedPeriod.startDate);
  const dayDifferenceKcal =
    selectedPeriod.size === 'day' ? calculateAverageDifferenceKcal(selectedComparisons) : null;
  const differenceKcal = dayDifferenceKcal ?? calculateAverageDifferenceKcal(comparisons);
  const comparedRange = {
    startDate: period.startDate,
    endDate: comparisons.at(-1)?.localDate ?? period.endDate,
  };
  return (
    <ShareableCard
      title={t('analysis.titles.weekdayComparison')}
      iconStyle={WEEKDAY_COMPARISON_STYLE}
      period={period}
      isEmpty={differenceKcal === null}
    >
      {differenceKcal === null ? (
        <Explanation>
          {t(comparisons.length === 0 ? 'analysis.comparison.notStarted' : 'analysis.weekday.empty')}
        </Explanation>
      ) : (
        <>
          <Headline
            value={formatSignedNumber(differenceKcal)}
            unit={t('analysis.weekday.unit')}
            context={
              dayDifferenceKcal === null ? formatDateRange(comparedRange) : formatPeriod(selectedPeriod)
            }
          />
          <BaselineChart
            period={period}
            comparisons={comparisons}
            baselineLabel={t('analysis.weekday.baseline')}
          />
        </>
      )}
    </ShareableCard>
  );
}
