import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { METRIC_STYLES } from '../../components/icon-styles';
import type { HealthMetric } from '../../domain/health-metrics';
import { Card, CardHeader } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface MetricCardProps extends PropsWithChildren {
  metric: HealthMetric;
  accessibilityHint?: string;
  onPress: () => void;
}

/** One cell of Home's grid. It grows to the height of its neighbor. */
export function MetricCard({ metric, children, ...touchableProps }: MetricCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable {...touchableProps} style={styles.cell}>
      <Card style={styles.cell}>
        <CardHeader title={t(`common.metrics.${metric}`)} iconStyle={METRIC_STYLES[metric]} />
        {children}
      </Card>
    </Touchable>
  );
}

interface MissingValueProps {
  reason: string;
  detail: string;
  /** True if `detail` names what tapping the card does. */
  isAction?: boolean;
}

export function MissingValue({ reason, detail, isAction }: MissingValueProps): ReactElement {
  return (
    <Column gap="xs" justify="space-between" style={styles.cell}>
      <Text weight="semibold" color="textSecondary">
        {reason}
      </Text>
      <Text
        variant="label"
        weight={isAction ? 'semibold' : 'regular'}
        color={isAction ? 'primary' : 'textSecondary'}
      >
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
