import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KcalText } from '../../components/kcal-text';
import type { DailySummary } from '../../domain/daily-summary';
import { METRIC_SELECTORS } from '../../domain/metrics';
import { useTodayOverview } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { Card } from '../../ui/card';
import { Column, EqualColumns } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';

function DayTotal({
  metric,
  kcal,
}: {
  metric: 'intake' | 'expenditure' | 'balance';
  kcal: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <Column accessible align="center" style={isLargeText && styles.fullWidthTotal}>
      <Text variant="caption" color="textSecondary">
        {t(`common.metrics.${metric}`)}
      </Text>
      {metric === 'balance' && kcal !== null ? (
        <KcalText kcal={kcal} isSigned align="center" />
      ) : (
        <Text variant="title" isTabular>
          {kcal === null ? t('common.noValue') : formatNumber(kcal)}
        </Text>
      )}
    </Column>
  );
}

export function DayTotals({ summary }: { summary: DailySummary }): ReactElement {
  const { isFirstRun } = useTodayOverview();
  // Today has a running balance whenever Home shows one. An earlier day without meals has none.
  const hasBalance = summary.isToday ? !isFirstRun : summary.meals.mealCount > 0;
  return (
    <Card style={styles.card}>
      <EqualColumns gap="xs">
        <DayTotal metric="intake" kcal={hasBalance ? summary.intakeKcal : null} />
        <DayTotal
          metric="expenditure"
          kcal={hasBalance ? summary.expenditureKcal : METRIC_SELECTORS.expenditure(summary)}
        />
        <DayTotal metric="balance" kcal={hasBalance ? summary.balanceKcal : null} />
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  fullWidthTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
  },
});
