import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '../../components/analysis/card-texts';
import { ComparisonSummary } from '../../components/analysis/comparison-summary';
import { ShareableCard } from '../../components/sharing/shareable-card';
import { compareAverages, extendByBaseline, selectFourWeekComparison } from '../../domain/comparisons';
import type { Period } from '../../domain/period';
import { useDailySummaries } from '../../hooks/use-daily-summaries';
import { FourWeekChart } from './four-week-chart';

export function FourWeekCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const days = selectFourWeekComparison(useDailySummaries(extendByBaseline(period)), period);
  const isPartialWeek = period.size === 'week' && days.currentDays.length < 7;
  return (
    <ShareableCard
      title={t('reports.fourWeeks.title')}
      iconStyle={{ icon: CalendarRange, color: 'expenditure' }}
      period={period}
      isEmpty={compareAverages(days, 'balance') === null}
    >
      {days.currentDays.length === 0 ? (
        <Explanation>{t('analysis.comparison.notStarted')}</Explanation>
      ) : (
        <ComparisonSummary
          days={days}
          context={t('reports.fourWeeks.context')}
          caption={t(isPartialWeek ? 'reports.fourWeeks.sameWeekdaysCaption' : 'reports.fourWeeks.caption')}
        >
          <FourWeekChart period={period} days={days} />
        </ComparisonSummary>
      )}
    </ShareableCard>
  );
}
