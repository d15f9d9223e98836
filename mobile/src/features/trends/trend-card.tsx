import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DailyGuideCard } from '../../components/daily-guide-card';
import { ShareButton } from '../../components/sharing/share-button';
import { isPlusCard, type CardConfig } from '../../domain/card-configs';
import type { PeriodData } from '../../domain/chart-buckets';
import { getPeriod } from '../../domain/period';
import { useTodayOverview } from '../../hooks/use-daily-summaries';
import { ANALYSIS_CARDS } from './analysis/analysis-cards';
import { ChartCard } from './chart-card';
import { CHART_CARDS } from './chart-cards';

/** "Left today" is about today in every period. */
function ShareableDailyGuideCard(): ReactElement {
  const { t } = useTranslation();
  const overview = useTodayOverview();
  const shareButton = (
    <ShareButton cardTitle={t('home.guide.title')} period={getPeriod('day', overview.summary.localDate)}>
      <DailyGuideCard overview={overview} />
    </ShareButton>
  );
  return <DailyGuideCard overview={overview} headerAction={shareButton} />;
}

export function TrendCard({ config, data }: { config: CardConfig; data: PeriodData }): ReactElement {
  const { cardId } = config;
  if (cardId === 'dailyGuide') return <ShareableDailyGuideCard />;
  if (isPlusCard(cardId)) {
    const { Component } = ANALYSIS_CARDS[cardId];
    return <Component period={data.period} />;
  }
  return <ChartCard definition={CHART_CARDS[cardId]} config={config} data={data} />;
}
