import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KcalText } from '../../components/kcal-text';
import type { DailySummary } from '../../domain/daily-summary';
import { calculateExpenditureGoal } from '../../domain/goals';
import { useFormatters } from '../../hooks/use-formatters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Gauge } from '../../ui/gauge';
import { Dot } from '../../ui/icon';
import { Column, Row, Separator } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAnimatedNumber } from '../../ui/use-animated-number';
import { BalanceSheet } from './balance-sheet';
import { NutrientBars } from './nutrient-bars';

/** A balance of this magnitude no longer fits inside the gauge at the hero size. */
const LONG_BALANCE_KCAL = 10_000;

// The text has to stay inside the arcs, so it ignores the system text size.
function GaugeLabel({ balanceKcal, caption }: { balanceKcal: number; caption: string }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatters();
  const animatedKcal = useAnimatedNumber(balanceKcal);
  return (
    <>
      <Text variant="label" color="textSecondary" allowFontScaling={false}>
        {t('home.balance')}
      </Text>
      <Text
        variant={Math.abs(balanceKcal) < LONG_BALANCE_KCAL ? 'hero' : 'largeTitle'}
        allowFontScaling={false}
      >
        {formatSignedNumber(animatedKcal)}
      </Text>
      <Text variant="label" color="textSecondary" allowFontScaling={false}>
        {caption}
      </Text>
    </>
  );
}

function EnergyTotal({ metric, kcal }: { metric: 'intake' | 'expenditure'; kcal: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align={metric === 'intake' ? 'flex-start' : 'flex-end'} style={styles.total}>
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

export function BalanceCard({ summary }: { summary: DailySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { goals, intakeKcal, resting, activeKcal, expenditureKcal, balanceKcal } = summary;
  const spokenSummary = t('home.balanceSummary', {
    balance: formatSignedNumber(balanceKcal),
    intake: formatNumber(intakeKcal),
    expenditure: formatNumber(expenditureKcal),
  });

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={spokenSummary}
        accessibilityHint={t('home.balanceHint')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Gauge
          intakeKcal={intakeKcal}
          restingKcal={resting.kcal}
          activeKcal={activeKcal}
          fullScaleKcal={Math.max(goals.intakeKcal, calculateExpenditureGoal(goals))}
        >
          <GaugeLabel balanceKcal={balanceKcal} caption={t('home.kcalSoFar')} />
        </Gauge>
      </Touchable>
      <Column accessible>
        <Row gap="sm" align="flex-start" justify="space-between">
          <EnergyTotal metric="intake" kcal={intakeKcal} />
          <EnergyTotal metric="expenditure" kcal={expenditureKcal} />
        </Row>
        <Row justify="space-between" canWrap style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {t('home.intakeGoal', { kcal: formatNumber(goals.intakeKcal) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`home.expenditureParts.${resting.source}`, {
              resting: formatNumber(resting.kcal),
              active: formatNumber(activeKcal),
            })}
          </Text>
        </Row>
      </Column>
      <Separator />
      <NutrientBars summary={summary} />
      {isSheetOpen && <BalanceSheet summary={summary} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

export function FirstRunCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Gauge intakeKcal={0} restingKcal={0} activeKcal={0} fullScaleKcal={1}>
        <GaugeLabel balanceKcal={0} caption={t('common.units.kcal')} />
      </Gauge>
      <Text color="textSecondary" align="center">
        {t('home.firstRun.message')}
      </Text>
      <Button icon={Plus} label={t('home.firstRun.action')} onPress={() => navigation.navigate('AddEntry')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  total: { flexShrink: 1 },
  legend: { gap: 6 },
  details: { columnGap: SPACING.md },
});
