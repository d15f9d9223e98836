import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculatePricePerMonth,
  calculateYearlySavingPercent,
  type BillingPeriod,
  type Subscriptions,
} from '../../domain/store-products';
import { Badge } from '../../ui/badge';
import { Column } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { Text } from '../../ui/text';

interface PeriodOptionsProps {
  subscriptions: Subscriptions;
  selectedPeriod: BillingPeriod;
  onSelect: (period: BillingPeriod) => void;
}

function formatPrice(price: number, currency: string): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(price);
}

export function PeriodOptions({ subscriptions, selectedPeriod, onSelect }: PeriodOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { yearly, monthly } = subscriptions;
  const savingPercent = calculateYearlySavingPercent(monthly.price, yearly.price);
  const pricePerMonth = formatPrice(calculatePricePerMonth(yearly.price), yearly.currency);
  return (
    <Column role="radiogroup" aria-label={t('plus.paywall.periodLabel')} gap="md">
      <OptionCard
        title={t('plus.periods.yearly')}
        subtitle={t('plus.paywall.pricePerMonth', { price: pricePerMonth })}
        badge={
          savingPercent > 0 && (
            <Badge tone="plus" label={t('plus.paywall.saving', { percent: savingPercent })} />
          )
        }
        value={<Text variant="title">{yearly.displayPrice}</Text>}
        isSelected={selectedPeriod === 'yearly'}
        onPress={() => onSelect('yearly')}
      />
      <OptionCard
        title={t('plus.periods.monthly')}
        subtitle={t('plus.paywall.billedMonthly')}
        value={<Text variant="title">{monthly.displayPrice}</Text>}
        isSelected={selectedPeriod === 'monthly'}
        onPress={() => onSelect('monthly')}
      />
    </Column>
  );
}
