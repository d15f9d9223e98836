import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HealthMetric } from '../../domain/health-metrics';
import { useHealthAccess } from '../../hooks/use-health-access';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

/** Names the first of `metrics` that cannot be read, below the card that shows its substitute. */
export function HealthDenialNote({ metrics }: { metrics: HealthMetric[] }): ReactElement | null {
  const { t } = useTranslation();
  const { getMetricState, getDenialText, openHealthSettings } = useHealthAccess();
  const deniedMetric = metrics.find((metric) => getDenialText(metric) !== null);
  if (deniedMetric === undefined || getMetricState(deniedMetric) === 'unsupported') return null;
  const label = t('health.home.syncLabel', { metric: t(`health.metrics.${deniedMetric}`) });
  return (
    <Row justify="space-between" canWrap style={styles.note}>
      <Text variant="label" weight="regular" color="textSecondary">
        {t('common.labelWithValue', { label, value: getDenialText(deniedMetric) })}
      </Text>
      <TextButton isInline label={t('common.openSettings')} onPress={openHealthSettings} />
    </Row>
  );
}

const styles = StyleSheet.create({ note: { columnGap: SPACING.md, paddingHorizontal: 6 } });
