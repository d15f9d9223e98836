import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DailyGuideCard } from '../../components/daily-guide-card';
import { TabScreen } from '../../components/tab-screen';
import { useTodayOverview } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { IconButton } from '../../ui/icon-button';
import { BalanceCard, FirstRunCard } from './balance-card';
import { MetricCards } from './metric-cards';
import { UsualMealRow } from './usual-meal-row';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const overview = useTodayOverview();

  return (
    <TabScreen
      title={t('common.today')}
      subtitle={formatDate(overview.summary.localDate, 'weekdayMonthDay')}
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
      <DailyGuideCard overview={overview} nextMealAction={<UsualMealRow overview={overview} />} />
      <MetricCards overview={overview} />
    </TabScreen>
  );
}
