import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WeeklyBalance } from '../../domain/balance-and-weight';
import { KCAL_PER_KG } from '../../domain/units';
import { useFormatters } from '../../hooks/use-formatters';
import { Column, Row, Separator } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_MAX_FONT_SCALE, type ColorName } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';
import { getBalanceColor } from '../charts/balance-chart';

const MIN_SCALE_KG = 0.3;

interface SignedCellProps {
  /** Null if the week has no value. */
  text: string | null;
  unit: string;
  /** In [-1, 1]. The bar starts at the center of the cell. */
  fraction: number;
  color: ColorName;
}

function SignedCell({ text, unit, fraction, color }: SignedCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const barPosition = {
    left: `${50 + 50 * Math.min(0, fraction)}%`,
    width: `${50 * Math.abs(fraction)}%`,
  } as const;
  return (
    <Column flex={4} gap="xs">
      <Text
        variant="label"
        weight="bold"
        align="center"
        isTabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {text ?? t('common.noValue')}
        {text !== null && <TableCaption text={` ${unit}`} />}
      </Text>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.bar, barPosition, { backgroundColor: colors[color] }]} />
        <View style={[styles.zeroLine, { backgroundColor: colors.textSecondary }]} />
      </View>
    </Column>
  );
}

function TableCaption({ text, align }: { text: string; align?: 'center' }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align={align}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

/** Both columns share one scale at 7,700 kcal per kg, so equal bars mean that balance and weight agree. */
export function WeeklyBalanceTable({ weeks }: { weeks: readonly WeeklyBalance[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatSignedNumber, formatWeightChange, weightUnit } = useFormatters();
  const changesKg = weeks.flatMap(({ balance, weightChangeKg }) => [
    (balance?.total ?? 0) / KCAL_PER_KG,
    weightChangeKg ?? 0,
  ]);
  const scaleKg = Math.max(MIN_SCALE_KG, ...changesKg.map(Math.abs));
  return (
    <Column gap="sm">
      <Separator />
      <Row gap="md" align="flex-end">
        <Column flex={3}>
          <TableCaption text={t('analysis.balanceAndWeight.week')} />
        </Column>
        <Column flex={4}>
          <TableCaption text={t('common.metrics.balance')} align="center" />
        </Column>
        <Column flex={4}>
          <TableCaption text={t('analysis.balanceAndWeight.averageWeight')} align="center" />
        </Column>
      </Row>
      {weeks.map(({ startDate, balance, weightChangeKg }) => (
        <Row key={startDate} accessible gap="md">
          <Column flex={3}>
            <Text variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {formatDate(startDate, 'monthDay')}
            </Text>
            <TableCaption
              text={t('analysis.balanceAndWeight.loggedDays', { count: balance?.dayCount ?? 0 })}
            />
          </Column>
          <SignedCell
            text={balance ? formatSignedNumber(balance.total) : null}
            unit={t('common.units.kcal')}
            fraction={(balance?.total ?? 0) / KCAL_PER_KG / scaleKg}
            color={getBalanceColor(balance?.total ?? 0)}
          />
          <SignedCell
            text={weightChangeKg === null ? null : formatWeightChange(weightChangeKg)}
            unit={weightUnit}
            fraction={(weightChangeKg ?? 0) / scaleKg}
            color="weight"
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 3 },
  zeroLine: { position: 'absolute', left: '50%', top: -2, bottom: -2, width: 1, marginLeft: -0.5 },
});
