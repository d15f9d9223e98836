import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildEntryTime } from '../../domain/entry-time';
import type { HealthMetric, HealthSyncState } from '../../domain/health-metrics';
import { useHealthAccess, useHealthSyncStates } from '../../hooks/use-health-access';
import { useRelativeDates } from '../../hooks/use-relative-dates';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';

/** Names the first of `metrics` that cannot be read, below the card that shows its substitute or last value. */
export function HealthSyncNote({ metrics }: { metrics: HealthMetric[] }): ReactElement | null {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatRelativeTime } = useRelativeDates();
  const { getDenialText, openHealthSettings } = useHealthAccess();
  const unsyncedState = useHealthSyncStates().find(
    ({ metric, status }) => metrics.includes(metric) && status !== 'synced' && status !== 'unsupported',
  );

  function describeState({ metric, status, lastSyncedAt }: HealthSyncState): string {
    const metricName = t(`health.metrics.${metric}`);
    if (status === 'failed' && lastSyncedAt !== null) {
      const time = formatRelativeTime(buildEntryTime(new Date(lastSyncedAt)));
      return t('health.home.lastSync', { metric: metricName, time });
    }
    return t('common.labelWithValue', {
      label: t('health.home.syncLabel', { metric: metricName }),
      value: getDenialText(metric) ?? t('health.metricStates.failed'),
    });
  }

  if (!unsyncedState) return null;
  return (
    <Row justify="space-between" canWrap style={styles.note}>
      <Text variant="label" weight="regular" color="textSecondary" style={!isLargeText && styles.inlineText}>
        {describeState(unsyncedState)}
      </Text>
      <TextButton isInline label={t('common.openSettings')} onPress={openHealthSettings} />
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { columnGap: SPACING.md, paddingHorizontal: 6 },
  inlineText: { flex: 1 },
});
