import type { DayTotals, RecordSummary } from '@calorie-balance/contracts/summaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/use-formatters';
import { Column, Row } from '../../ui/layout';
import { ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { ValueText } from '../../ui/value-text';

const FIELDS = [
  { key: 'intakeKcal', metric: 'intake', unit: 'kcal' },
  { key: 'activeKcal', metric: 'activeEnergy', unit: 'kcal' },
  { key: 'restingKcal', metric: 'restingEnergy', unit: 'kcal' },
  { key: 'balanceKcal', metric: 'balance', unit: 'kcal' },
  { key: 'proteinG', metric: 'protein', unit: 'g' },
  { key: 'fatG', metric: 'fat', unit: 'g' },
  { key: 'carbG', metric: 'carb', unit: 'g' },
  { key: 'saltG', metric: 'salt', unit: 'g' },
  { key: 'weightKg', metric: 'weight', unit: 'kg' },
  { key: 'stepCount', metric: 'steps', unit: undefined },
  { key: 'sleepMinutes', metric: 'sleep', unit: 'minutes' },
  { key: 'waterMl', metric: 'water', unit: 'ml' },
] as const;

type Field = (typeof FIELDS)[number];

function FieldValue({ field: { key, unit }, value }: { field: Field; value: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber, formatWeight, weightUnit } = useFormatters();
  if (key === 'weightKg')
    return <ValueText variant="label" value={formatWeight(value)} unit={t(`common.units.${weightUnit}`)} />;
  const valueText =
    key === 'balanceKcal' ? formatSignedNumber(value) : formatNumber(value, unit === 'g' ? 1 : 0);
  return <ValueText variant="label" value={valueText} unit={unit && t(`common.units.${unit}`)} />;
}

function TotalsRow({ title, totals }: { title: string; totals: Omit<DayTotals, 'date'> }): ReactElement {
  const { t } = useTranslation();
  const usualColumnCount = useIsNarrowScreen() ? 3 : 4;
  const minWidth = `${Math.floor(100 / (useIsLargeText() ? 2 : usualColumnCount))}%` as const;
  return (
    <Column gap="sm" style={styles.row}>
      <Text weight="semibold">{title}</Text>
      <Row canWrap align="flex-start" style={styles.grid}>
        {FIELDS.map((field) => {
          const { key, metric } = field;
          const value = totals[key];
          if (value === undefined) return null;
          const isEstimated = key === 'restingKcal' && totals.isRestingEstimated;
          return (
            <Column key={key} style={[styles.cell, { minWidth }]}>
              <Text variant="caption" color="textSecondary">
                {t(isEstimated ? 'ai.sentData.estimatedResting' : `common.metrics.${metric}`)}
              </Text>
              <FieldValue field={field} value={value} />
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

export function SummarySection({ title, summary }: { title: string; summary: RecordSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { goals, days } = summary;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        <TotalsRow title={t('ai.sentData.goals')} totals={{ ...goals, weightKg: goals.targetWeightKg }} />
        {days.length === 0 && <ListRow title={t('ai.sentData.noDays')} titleColor="textSecondary" />}
        {days.toReversed().map((day) => (
          <TotalsRow
            key={day.date}
            title={
              day.isPartial
                ? t('ai.sentData.partialDay', { date: formatDate(day.date, 'shortWeekdayMonthDay') })
                : formatDate(day.date, 'shortWeekdayMonthDay')
            }
            totals={day}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  grid: { rowGap: SPACING.sm },
  cell: { paddingRight: SPACING.xs },
});
