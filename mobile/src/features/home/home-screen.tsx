import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { DailyGuideCard } from '../../components/daily-guide-card';
import { TabScreen } from '../../components/tab-screen';
import { useTodayOverview } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { useSyncHealth } from '../../hooks/use-health-sync';
import { IconButton } from '../../ui/icon-button';
import { useColors } from '../../ui/theme-context';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { BalanceCard, FirstRunCard } from './balance-card';
import { HealthSyncNote } from './health-sync-note';
import { MetricCards } from './metric-cards';
import { UsualMealRow } from './usual-meal-row';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const colors = useColors();
  const dateStyle = useIsLargeText() ? 'shortWeekdayMonthDay' : 'weekdayMonthDay';
  const overview = useTodayOverview();
  const syncHealth = useSyncHealth();
  // Only a pull shows the spinner. An automatic sync would otherwise shift the whole screen.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshHealthData(): Promise<void> {
    setIsRefreshing(true);
    await syncHealth();
    setIsRefreshing(false);
  }

  return (
    <TabScreen
      title={t('common.today')}
      subtitle={formatDate(overview.summary.localDate, dateStyle)}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshHealthData}
          tintColor={colors.textSecondary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      actions={
        <>
          <IconButton
            icon={MessageCircle}
            label={t('home.openAsk')}
            onPress={() => navigation.navigate('Ask')}
          />
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {overview.isFirstRun ? <FirstRunCard /> : <BalanceCard summary={overview.summary} />}
      <HealthSyncNote metrics={['activeEnergy', 'restingEnergy']} />
      {overview.isFirstRun && <MetricCards overview={overview} />}
      <DailyGuideCard overview={overview} nextMealAction={<UsualMealRow overview={overview} />} />
      {!overview.isFirstRun && <MetricCards overview={overview} />}
    </TabScreen>
  );
}
