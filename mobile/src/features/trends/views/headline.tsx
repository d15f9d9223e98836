import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMetricFormat } from '../../../components/charts/use-metric-format';
import type { ChartMetric } from '../../../domain/chart-series';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useAnimatedNumber } from '../../../ui/use-animated-number';
import { CompoundValueText } from '../../../ui/value-text';

interface HeadlineProps {
  metric: ChartMetric;
  value: number;
  /** Extends the unit, as in "kcal a day". */
  qualifier?: 'perDay' | 'inTotal';
  context: string;
}

/** A card's main number with one line of context. */
export function Headline({ metric, value, qualifier, context }: HeadlineProps): ReactElement {
  const { t } = useTranslation();
  const parts = useMetricFormat(metric).formatParts(useAnimatedNumber(value));
  const qualifiedParts = parts.map((part, index) =>
    qualifier && index === parts.length - 1
      ? { ...part, unit: t(`trends.${qualifier}`, { unit: part.unit }) }
      : part,
  );
  return (
    <Row canWrap align="baseline" justify="space-between" style={styles.headline}>
      <CompoundValueText parts={qualifiedParts} />
      <Text variant="label" color="textSecondary">
        {context}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ headline: { columnGap: SPACING.sm } });
