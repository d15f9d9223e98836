import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DailySummary } from '../../domain/daily-summary';
import { calculateExpenditureGoal } from '../../domain/goals';
import { useFormatters } from '../../hooks/use-formatters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Gauge } from '../../ui/gauge';
import { Separator } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAnimatedNumber } from '../../ui/use-animated-number';
import { BalanceSheet } from './balance-sheet';
import { EnergyTotals } from './energy-totals';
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
      <EnergyTotals summary={summary} />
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

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
