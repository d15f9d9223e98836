import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasPlus, usePlanStatus } from '../../hooks/use-account';
import { useAllowance } from '../../hooks/use-allowance';
import { useFormatters } from '../../hooks/use-formatters';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';

function PlanSummaryButton(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatNumber } = useFormatters();
  const { kind } = usePlanStatus();
  const { dailyCount, remainingCount, points } = useAllowance();
  const planName = t(`plus.plan.names.${kind}`);
  const allowanceText = t('plus.allowance.summary', { remainingCount, allowance: dailyCount });
  const problemText = kind === 'gracePeriod' && t('plus.plan.paymentProblem');
  const pointsText = points > 0 && t('plus.points.amount', { count: points, amount: formatNumber(points) });
  const hasPlus = useHasPlus();
  const chevron = <Icon icon={ChevronRight} color="textSecondary" size={18} />;

  return (
    <Touchable
      aria-label={compact([t('plus.plan.title'), planName, problemText, pointsText, allowanceText]).join(
        ', ',
      )}
      onPress={() => navigate('Plan')}
      style={styles.summary}
    >
      <Column flex={1}>
        <Row canWrap gap={hasPlus ? 'sm' : 'xs'}>
          <Text variant="title">{planName}</Text>
          {!hasPlus && chevron}
          {problemText && <Badge tone="danger" label={problemText} />}
          {pointsText && <Badge tone="plus" label={pointsText} />}
        </Row>
        <Text variant="label" weight="regular" color="textSecondary">
          {allowanceText}
        </Text>
      </Column>
      {hasPlus && chevron}
    </Touchable>
  );
}

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasPlus = useHasPlus();
  const { dailyCount, remainingCount } = useAllowance();
  const isLargeText = useIsLargeText();
  const paywallChip = !hasPlus && (
    <Chip tone="plus" label={t('plus.plan.seePlus')} onPress={() => navigate('Paywall')} />
  );
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <PlanSummaryButton />
        {!isLargeText && paywallChip}
      </Row>
      <ProgressBar fraction={remainingCount / dailyCount} color="primary" />
      {isLargeText && paywallChip && <Row>{paywallChip}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
});
