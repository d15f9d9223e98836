import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Explanation } from '../../components/analysis/card-texts';
import { KcalText } from '../../components/kcal-text';
import { useIsSharedImage } from '../../components/sharing/shared-image-context';
import type { DailySummary } from '../../domain/daily-summary';
import { calculateGoalDifferenceKcal, type Report } from '../../domain/report';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenTimeline } from '../../hooks/use-open-timeline';
import { Card, CardHeader } from '../../ui/card';
import type { IconStyle } from '../../ui/icon';
import { Column, EqualColumns } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';

type Rank = 'best' | 'worst';

const RANK_STYLES: Record<Rank, IconStyle> = {
  best: { icon: Target, color: 'expenditure' },
  worst: { icon: MoveVertical, color: 'intake' },
};

function RankedDayCard({ rank, day }: { rank: Rank; day: DailySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const openTimeline = useOpenTimeline();
  const isSharedImage = useIsSharedImage();
  const iconStyle = useIsNarrowScreen() ? undefined : RANK_STYLES[rank];
  const differenceKcal = calculateGoalDifferenceKcal(day);
  const direction = differenceKcal > 0 ? 'above' : 'below';
  const card = (
    <Card style={styles.card}>
      <CardHeader title={t(`reports.ranking.${rank}`)} iconStyle={iconStyle} />
      <KcalText kcal={day.balanceKcal} isSigned variant="value" />
      <Column>
        <Text variant="label">{formatDate(day.localDate, 'shortWeekdayMonthDay')}</Text>
        <Explanation>
          {t(`reports.ranking.${rank === 'best' ? 'closest' : direction}`, {
            kcal: formatNumber(Math.abs(differenceKcal)),
          })}
        </Explanation>
      </Column>
    </Card>
  );
  if (isSharedImage) return card;
  return (
    <Touchable
      accessibilityHint={t('reports.ranking.hint')}
      onPress={() => openTimeline(day.localDate)}
      style={styles.touchable}
    >
      {card}
    </Touchable>
  );
}

export function RankedDays({ report: { bestDay, worstDay } }: { report: Report }): ReactElement | null {
  if (bestDay === null) return null;
  const bestCard = <RankedDayCard rank="best" day={bestDay} />;
  if (worstDay === null) return bestCard;
  return (
    <EqualColumns>
      {bestCard}
      <RankedDayCard rank="worst" day={worstDay} />
    </EqualColumns>
  );
}

const styles = StyleSheet.create({ touchable: { flexGrow: 1 }, card: { flexGrow: 1, gap: SPACING.xs } });
