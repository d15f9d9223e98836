import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KcalText } from '../../components/kcal-text';
import type { DailySummary } from '../../domain/daily-summary';
import { useFormatters } from '../../hooks/use-formatters';
import { Dot } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useAnimatedNumber } from '../../ui/use-animated-number';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface EnergyTotalProps {
  metric: 'intake' | 'expenditure';
  kcal: number;
  align?: 'flex-end';
}

function EnergyTotal({ metric, kcal, align }: EnergyTotalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align={align} style={styles.total}>
      <Row style={styles.legend}>
        <Dot color={metric} />
        <Text variant="caption" color="textSecondary">
          {t(`common.metrics.${metric}`)}
        </Text>
      </Row>
      <KcalText variant="value" kcal={useAnimatedNumber(kcal)} />
    </Column>
  );
}

/** Intake and expenditure with their details: side by side, or stacked at large text sizes. */
export function EnergyTotals({ summary }: { summary: DailySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const { goals, intakeKcal, resting, activeKcal, expenditureKcal } = summary;
  const intakeDetails = (
    <Text variant="caption" color="textSecondary">
      {t('home.intakeGoal', { kcal: formatNumber(goals.intakeKcal) })}
    </Text>
  );
  const expenditureDetails = (
    <Text variant="caption" color="textSecondary" style={!isLargeText && styles.rightDetails}>
      {t(`home.expenditureParts.${resting.source}`, {
        resting: formatNumber(resting.kcal),
        active: formatNumber(activeKcal),
      })}
    </Text>
  );

  if (isLargeText) {
    return (
      <>
        <Column accessible>
          <EnergyTotal metric="intake" kcal={intakeKcal} />
          {intakeDetails}
        </Column>
        <Column accessible>
          <EnergyTotal metric="expenditure" kcal={expenditureKcal} />
          {expenditureDetails}
        </Column>
      </>
    );
  }
  return (
    <Column accessible>
      <Row gap="sm" align="flex-start" justify="space-between">
        <EnergyTotal metric="intake" kcal={intakeKcal} />
        <EnergyTotal metric="expenditure" kcal={expenditureKcal} align="flex-end" />
      </Row>
      <Row canWrap style={styles.details}>
        {intakeDetails}
        {expenditureDetails}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { flexShrink: 1 },
  legend: { gap: 6 },
  details: { columnGap: SPACING.md },
  rightDetails: { flexGrow: 1, textAlign: 'right' },
});
