import Coins from 'lucide-react-native/icons/coins';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllowance } from '../../hooks/use-allowance';
import { useFormatters } from '../../hooks/use-formatters';
import { Card, CardHeader } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { ValueText } from '../../ui/value-text';

export function UsageCards(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { dailyCount, remainingCount, points } = useAllowance();
  return (
    <>
      <Card>
        <CardHeader title={t('plus.allowance.title')} iconStyle={{ icon: Sparkles, color: 'primary' }} />
        <ValueText
          value={formatNumber(remainingCount)}
          unit={t('plus.allowance.remainingUnit', { allowance: dailyCount })}
        />
        <ProgressBar fraction={remainingCount / dailyCount} color="primary" />
        <Text variant="label" weight="regular" color="textSecondary">
          {t('plus.allowance.explanation')}
        </Text>
      </Card>
      <Card>
        <CardHeader title={t('plus.points.title')} iconStyle={{ icon: Coins, color: 'fat' }} />
        <ValueText value={formatNumber(points)} unit={t('plus.points.unit', { count: points })} />
        <Text variant="label" weight="regular" color="textSecondary">
          {t('plus.points.explanation')}
        </Text>
      </Card>
    </>
  );
}
