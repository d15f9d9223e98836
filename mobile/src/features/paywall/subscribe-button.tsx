import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRIAL_DAY_COUNT, type BillingPeriod, type Subscription } from '../../domain/store-products';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_MAX_FONT_SCALE } from '../../ui/theme';
import type { Checkout } from './use-checkout';

interface SubscribeButtonProps {
  period: BillingPeriod;
  subscription: Subscription;
  checkout: Checkout;
}

/** The button together with what pressing it will cost. */
export function SubscribeButton({ period, subscription, checkout }: SubscribeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { productId, displayPrice, hasFreeTrial } = subscription;
  const termsKey = hasFreeTrial ? 'trialTerms' : 'paidTerms';
  return (
    <Column gap="sm">
      <Button
        label={
          hasFreeTrial
            ? t('plus.paywall.startTrial', { dayCount: TRIAL_DAY_COUNT })
            : t('plus.paywall.subscribe')
        }
        isBusy={checkout.operation !== null}
        onPress={() => checkout.startOperation({ kind: 'purchase', productId })}
      />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t(`plus.paywall.${termsKey}.${period}`, { price: displayPrice })}
      </Text>
    </Column>
  );
}
