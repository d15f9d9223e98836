import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeightChangeFormatter } from '../../../components/charts/use-weight-change-formatter';
import { countDaysBetween, getTrailingRange } from '../../../domain/local-date';
import { getLastElapsedDate, type Period } from '../../../domain/period';
import { judgeWeightPace, REFERENCE_VALUES } from '../../../domain/reference-values';
import { calculateWeightPace } from '../../../domain/weight-trend';
import { useDailySummaries } from '../../../hooks/use-daily-summaries';
import { useFormatters } from '../../../hooks/use-formatters';
import { useToday } from '../../../hooks/use-now';
import { ReferenceRow } from './reference-row';

/** Over a shorter time, water weight dominates the slope. */
const MIN_TREND_DAY_COUNT = 28;
const LIMIT_PERCENT = REFERENCE_VALUES.maxWeeklyWeightChangePercent;

export function WeightPaceRow({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatters();
  const formatChange = useWeightChangeFormatter();
  const endDate = getLastElapsedDate(period, useToday());
  const dayCount = Math.max(MIN_TREND_DAY_COUNT, countDaysBetween(period.startDate, endDate) + 1);
  const pace = calculateWeightPace(useDailySummaries(getTrailingRange(endDate, dayCount)));
  const basisText = pace
    ? t('analysis.reference.paceDetail', {
        change: formatChange(pace.kgPerWeek),
        days: dayCount,
      })
    : t('analysis.reference.paceMissing');
  return (
    <ReferenceRow
      label={t('analysis.reference.pace')}
      value={pace && pace.percentPerWeek}
      formatValue={(percent) => formatSignedNumber(percent, 1)}
      unit={t('analysis.reference.paceUnit')}
      verdict={pace && judgeWeightPace(pace.percentPerWeek)}
      captions={[t('analysis.reference.paceLimit', { percent: LIMIT_PERCENT }), basisText]}
      domain={{ min: -2 * LIMIT_PERCENT, max: 2 * LIMIT_PERCENT }}
      highlightedRange={{ min: -LIMIT_PERCENT, max: LIMIT_PERCENT }}
      color="weight"
    />
  );
}
