import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TodayOverview } from '../../database/today-overview';
import { isTargetWeightReached } from '../../domain/goals';
import { useFormatters } from '../../hooks/use-formatters';
import { useRelativeDates } from '../../hooks/use-relative-dates';
import { Badge } from '../../ui/badge';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ValueText } from '../../ui/value-text';
import { MetricCard, MissingValue } from './metric-card';

export function WeightCard({
  overview: { latestWeight, summary },
}: {
  overview: TodayOverview;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeight, weightUnit } = useFormatters();
  const { formatRelativeTime } = useRelativeDates();
  return (
    <MetricCard
      metric="weight"
      accessibilityHint={t('home.weight.add')}
      onPress={() => navigation.navigate('AddEntry', { kind: 'weight' })}
    >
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
        <MissingValue isAction reason={t('home.weight.none')} detail={t('home.weight.add')} />
      )}
    </MetricCard>
  );
}
