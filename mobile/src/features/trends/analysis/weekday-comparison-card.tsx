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
  const { formatSignedNumber } = useFormatters();
  const { formatPeriod } = usePeriodLabels();
  const period = getComparablePeriod(selectedPeriod, useToday());
  const comparisons = compareWithSameWeekdays(useDailySummaries(extendByBaseline(period)), period);
  const differenceKcal = calculateAverageDifferenceKcal(comparisons);
  return (
    <ShareableCard
      title={t('analysis.titles.weekdayComparison')}
      iconStyle={WEEKDAY_COMPARISON_STYLE}
      period={period}
    >
      {differenceKcal === null ? (
        <Explanation>{t('analysis.weekday.empty')}</Explanation>
      ) : (
        <>
          <Headline
            value={formatSignedNumber(differenceKcal)}
            unit={t('analysis.weekday.unit')}
            context={formatPeriod(period)}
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
