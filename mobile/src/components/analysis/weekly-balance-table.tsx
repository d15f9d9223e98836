import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WeeklyBalance } from '../../domain/balance-and-weight';
import { KCAL_PER_KG } from '../../domain/units';
import { useFormatters } from '../../hooks/use-formatters';
import { Column, Row, Separator } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { getBalanceColor } from '../charts/balance-chart';
import { Caption } from './card-texts';
import { SignedCell } from './signed-cell';

const MIN_SCALE_KG = 0.3;

/** Both columns share one scale at 7,700 kcal per kg, so equal bars mean that balance and weight agree. */
export function WeeklyBalanceTable({ weeks }: { weeks: readonly WeeklyBalance[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatSignedNumber, formatWeightChange, weightUnit } = useFormatters();
  const isLargeText = useIsLargeText();
  const dateStyle = isLargeText ? styles.dateLine : styles.dateColumn;
  const changesKg = weeks.flatMap(({ balance, weightChangeKg }) => [
    (balance?.total ?? 0) / KCAL_PER_KG,
    weightChangeKg ?? 0,
  ]);
  const scaleKg = Math.max(MIN_SCALE_KG, ...changesKg.map(Math.abs));
  const columnTitles = [t('common.metrics.balance'), t('analysis.balanceAndWeight.averageWeight')];
  return (
    <Column gap="sm" style={styles.table}>
      <Separator />
      <Row canWrap gap="md" align="flex-end">
        {!isLargeText && (
          <Column style={dateStyle}>
            <Caption>{t('analysis.balanceAndWeight.week')}</Caption>
          </Column>
        )}
        {columnTitles.map((title) => (
          <Column key={title} flex={1}>
            <Text variant="caption" color="textSecondary" align="center">
              {title}
            </Text>
          </Column>
        ))}
      </Row>
      {weeks.map(({ startDate, balance, weightChangeKg }) => (
        <Row key={startDate} accessible canWrap gap="md" align="flex-end">
          <Column style={dateStyle}>
            <Text variant="label">{formatDate(startDate, 'monthDay')}</Text>
            <Caption>{t('analysis.balanceAndWeight.loggedDays', { count: balance?.dayCount ?? 0 })}</Caption>
          </Column>
          <SignedCell
            value={balance?.total ?? null}
            maxMagnitude={scaleKg * KCAL_PER_KG}
            formatValue={formatSignedNumber}
            unit={t('common.units.kcal')}
            color={getBalanceColor(balance?.total ?? 0)}
          />
          <SignedCell
            value={weightChangeKg}
            maxMagnitude={scaleKg}
            formatValue={formatWeightChange}
            unit={weightUnit}
            color="weight"
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { marginBottom: SPACING.xs },
  dateColumn: { width: 72 },
  dateLine: { width: '100%' },
});
