import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DailySummary } from '../../domain/daily-summary';
import { HEALTH_DAY_FIELDS, type OptionalHealthMetric } from '../../domain/health-metrics';
import { useFormatters } from '../../hooks/use-formatters';
import { useHealthAccess } from '../../hooks/use-health-access';
import { useHealthStoreName } from '../../hooks/use-health-store';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CompoundValueText, ValueText } from '../../ui/value-text';
import { MetricCard, MissingValue } from './metric-card';

interface MetricValueProps {
  metric: OptionalHealthMetric;
  value: number;
  goal: number;
}

function MetricValue({ metric, value, goal }: MetricValueProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  switch (metric) {
    case 'steps':
      return (
        <Row align="baseline" canWrap style={styles.stepCount}>
          <ValueText value={formatNumber(value)} />
          <Text variant="label" color="textSecondary">
            {t('health.home.stepGoal', { steps: formatNumber(goal) })}
          </Text>
        </Row>
      );
    case 'water':
      return <ValueText value={formatNumber(value)} unit={t('common.units.ml')} />;
    case 'sleep':
      return (
        <CompoundValueText
          parts={[
            { value: formatNumber(Math.floor(value / 60)), unit: t('common.units.hours') },
            { value: formatNumber(value % 60), unit: t('common.units.minutes') },
          ]}
        />
      );
  }
}

export function HealthMetricCard({
  metric,
  summary,
}: {
  metric: OptionalHealthMetric;
  summary: DailySummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useHealthStoreName();
  const { getMetricState, getDenialText, openHealthSettings } = useHealthAccess();
  const denialText = getDenialText(metric);
  const value = summary[HEALTH_DAY_FIELDS[metric]];
  const goal = summary.goals[HEALTH_DAY_FIELDS[metric]];

  function describeMissingValue(): string {
    const state = getMetricState(metric);
    if (state === 'pending') return t('health.syncing');
    return state === 'failed' ? t('health.metricStates.failed') : t(`health.home.noData.${metric}`);
  }

  if (denialText !== null) {
    return (
      <MetricCard metric={metric} onPress={openHealthSettings}>
        <MissingValue isAction reason={denialText} detail={t('common.openSettings')} />
      </MetricCard>
    );
  }
  return (
    <MetricCard
      metric={metric}
      accessibilityHint={t('health.home.trendsHint')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Trends' })}
    >
      {value === null ? (
        <MissingValue reason={describeMissingValue()} detail={t('health.home.source', { store })} />
      ) : (
        <Column gap="sm" justify="space-between" style={styles.content}>
          <MetricValue metric={metric} value={value} goal={goal} />
          <ProgressBar fraction={value / goal} color={metric} />
        </Column>
      )}
    </MetricCard>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, stepCount: { columnGap: SPACING.xs } });
