import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdBanner } from '../../components/ad-banner';
import { PeriodScreen } from '../../components/period-screen';
import type { CardConfig } from '../../domain/card-configs';
import { buildPeriodData } from '../../domain/chart-buckets';
import type { PeriodSize } from '../../domain/period';
import { useDailySummaries } from '../../hooks/use-daily-summaries';
import { usePeriodSelection } from '../../hooks/use-period-selection';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { CenteredState } from '../../ui/state-card';
import { SPACING } from '../../ui/theme';
import { TrendCard } from './trend-card';
import { useCardConfigs } from './use-card-configs';

const PERIOD_SIZES: PeriodSize[] = ['day', 'week', 'month', 'quarter', 'year'];
const CARD_COUNT_ABOVE_BANNER = 2;

function getCardId({ cardId }: CardConfig): string {
  return cardId;
}

function AllCardsHiddenState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <CenteredState
        icon={EyeOff}
        color="primary"
        title={t('trends.allHidden.title')}
        message={t('trends.allHidden.message')}
      >
        <Button
          label={t('trends.allHidden.action')}
          tone="secondary"
          isCompact
          onPress={() => navigation.navigate('EditCards')}
        />
      </CenteredState>
    </Card>
  );
}

export function TrendsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = usePeriodSelection<PeriodSize>('week');
  const { period } = selection;
  const summaries = useDailySummaries(period);
  const data = useMemo(() => buildPeriodData(period, summaries), [period, summaries]);
  const visibleConfigs = useCardConfigs().filter(({ isVisible }) => isVisible);
  const bannerIndex = Math.min(CARD_COUNT_ABOVE_BANNER, visibleConfigs.length) - 1;
  const sizeOptions = PERIOD_SIZES.map((value) => ({
    value,
    label: t(`trends.period.shortSizes.${value}`),
    accessibilityLabel: t(`trends.period.sizes.${value}`),
  }));

  return (
    <PeriodScreen
      title={t('common.tabs.trends')}
      selection={selection}
      sizeOptions={sizeOptions}
      action={
        <IconButton
          icon={SlidersHorizontal}
          label={t('trends.editCards.title')}
          onPress={() => navigation.navigate('EditCards')}
        />
      }
    >
      <FlashList
        // A new order starts at the top; the list would otherwise stay on the card that was first.
        key={visibleConfigs.map(getCardId).join()}
        data={visibleConfigs}
        keyExtractor={getCardId}
        // One type for each card keeps the list from reusing a card's state for another card.
        getItemType={getCardId}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <TrendCard config={item} data={data} />
            {index === bannerIndex && <AdBanner />}
          </View>
        )}
        ListEmptyComponent={AllCardsHiddenState}
        contentContainerStyle={styles.list}
      />
    </PeriodScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  item: { gap: SPACING.md, paddingBottom: SPACING.md },
});
