import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/analysis/card-texts';
import { ShareableCard } from '../../components/sharing/shareable-card';
import type { PeriodData } from '../../domain/chart-buckets';
import { METRIC_SELECTORS } from '../../domain/metrics';
import { HABIT_METRICS, HabitRow } from './habit-row';
import { WeightRow } from './weight-row';

export function hasBodyData({ summaries }: PeriodData): boolean {
  return summaries.some(
    (day) => day.weightKg !== null || HABIT_METRICS.some((metric) => METRIC_SELECTORS[metric](day) !== null),
  );
}

export function BodyCard({ data }: { data: PeriodData }): ReactElement {
  const { t } = useTranslation();
  return (
    <ShareableCard
      title={t('reports.body.title')}
      iconStyle={{ icon: HeartPulse, color: 'weight' }}
      period={data.period}
    >
      <WeightRow period={data.period} />
      {HABIT_METRICS.map((metric) => (
        <HabitRow key={metric} data={data} metric={metric} />
      ))}
      {data.period.size !== 'day' && <Caption>{t('reports.body.averages')}</Caption>}
    </ShareableCard>
  );
}
