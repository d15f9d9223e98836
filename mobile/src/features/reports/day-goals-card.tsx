import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/analysis/card-texts';
import { ShareableCard } from '../../components/sharing/shareable-card';
import type { DailySummary } from '../../domain/daily-summary';
import type { Period } from '../../domain/period';
import { DayGoalRow } from './day-goal-row';

export function DayGoalsCard({ period, day }: { period: Period; day: DailySummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <ShareableCard
      title={t('reports.totals.title')}
      iconStyle={{ icon: Sigma, color: 'expenditure' }}
      period={period}
    >
      <DayGoalRow day={day} metric="intake" value={day.intakeKcal} />
      <DayGoalRow day={day} metric="expenditure" value={day.expenditureKcal} />
      <DayGoalRow day={day} metric="balance" value={day.balanceKcal} />
      {day.resting.source !== 'health' && <Caption>{t('reports.totals.estimatedResting')}</Caption>}
    </ShareableCard>
  );
}
