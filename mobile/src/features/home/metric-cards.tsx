import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { METRIC_STYLES } from '../../components/icon-styles';
import type { TodayOverview } from '../../database/today-overview';
import { isTargetWeightReached } from '../../domain/goals';
import { useFormatters } from '../../hooks/use-formatters';
import { useRelativeDates } from '../../hooks/use-relative-dates';
import { Badge } from '../../ui/badge';
import { Card, CardHeader } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { ValueText } from '../../ui/value-text';

export function MetricCards({
  overview: { latestWeight, summary },
}: {
  overview: TodayOverview;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeight, weightUnit } = useFormatters();
  const { formatRelativeTime } = useRelativeDates();
  return (
    <Touchable
      accessibilityHint={t('home.weight.add')}
      onPress={() => navigation.navigate('AddEntry', { kind: 'weight' })}
    >
      <Card>
        <CardHeader title={t('common.metrics.weight')} iconStyle={METRIC_STYLES.weight} />
        {latestWeight ? (
          <Column gap="xs" align="flex-start">
            <ValueText value={formatWeight(latestWeight.weightKg)} unit={weightUnit} />
            <Text variant="label" color="textSecondary">
              {formatRelativeTime(latestWeight)}
            </Text>
            {isTargetWeightReached(latestWeight.weightKg, summary.goals) && (
              <Badge label={t('home.weight.targetReached')} tone="secondary" />
            )}
          </Column>
        ) : (
          <Column gap="xs">
            <Text variant="title" color="textSecondary">
              {t('home.weight.none')}
            </Text>
            <Text variant="label" weight="semibold" color="primary">
              {t('home.weight.add')}
            </Text>
          </Column>
        )}
      </Card>
    </Touchable>
  );
}
