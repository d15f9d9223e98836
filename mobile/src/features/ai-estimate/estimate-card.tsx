import Gauge from 'lucide-react-native/icons/gauge';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AiPendingCard } from '../../components/ai/ai-pending-card';
import { EstimateBadge } from '../../components/ai/estimate-badge';
import { SourceList } from '../../components/ai/source-list';
import { KcalText } from '../../components/kcal-text';
import { NUTRIENTS } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/use-formatters';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row, Separator } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { NutrientBreakdown } from './nutrient-breakdown';
import type { EstimateResult } from './use-meal-estimate';

export function EstimateCard({ result }: { result: EstimateResult }): ReactElement {
  const { estimate, sources, change } = result;
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  const announcement = t('common.labelWithValue', {
    label: t('common.estimate'),
    value: t('common.kcalValue', { kcal: formatNumber(estimate.kcal) }),
  });
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Card style={styles.card}>
      <Row gap="sm" justify="space-between" canWrap={useIsLargeText()}>
        <Text role="heading" variant="title">
          {estimate.name}
        </Text>
        <EstimateBadge />
      </Row>
      <Row gap="xs" align="baseline" justify="space-between" canWrap>
        <KcalText kcal={estimate.kcal} variant="hero" />
        {change && (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {t(`ai.meal.changes.${change.kind}`, {
              kcal: formatSignedNumber(estimate.kcal - change.previousKcal),
              comment: change.comment,
            })}
          </Text>
        )}
      </Row>
      <NutrientBreakdown estimate={estimate} />
      <Separator />
      <Row gap="sm">
        <Icon icon={Gauge} color="textSecondary" size={16} />
        <Text variant="label" weight="regular" color="textSecondary">
          {t('ai.meal.confidenceNote', { confidence: t(`ai.confidence.${estimate.confidence}`) })}
        </Text>
      </Row>
      <SourceList sources={sources} />
    </Card>
  );
}

export function PendingEstimateCard({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <AiPendingCard title={t('ai.estimating')} onCancel={onCancel}>
      <Column gap="lg" style={styles.skeletons}>
        <Skeleton width={132} height={46} />
        <Skeleton height={10} />
        <Row gap="sm">
          {NUTRIENTS.map((nutrient) => (
            <Column key={nutrient} flex={1}>
              <Skeleton height={44} />
            </Column>
          ))}
        </Row>
        <Skeleton width="70%" height={18} />
      </Column>
    </AiPendingCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md }, skeletons: { marginTop: SPACING.sm } });
