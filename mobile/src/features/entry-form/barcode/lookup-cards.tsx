import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductLookupFailure } from '../../../services/product-database';
import { Button, TextButton } from '../../../ui/button';
import { Card, CardHeader } from '../../../ui/card';
import type { IconStyle } from '../../../ui/icon';
import { Column, EqualColumns } from '../../../ui/layout';
import { Skeleton } from '../../../ui/skeleton';
import { StateCard } from '../../../ui/state-card';

const FAILURE_STYLES: Record<ProductLookupFailure, IconStyle> = {
  offline: { icon: WifiOff, color: 'salt' },
  timeout: { icon: Timer, color: 'danger' },
  rateLimited: { icon: Hourglass, color: 'plus' },
  unavailable: { icon: CloudOff, color: 'danger' },
};

export function LookupProgressCard({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader
        title={t('food.barcode.lookingUp')}
        iconStyle={{ icon: ScanBarcode, color: 'primary' }}
        trailing={<TextButton label={t('common.cancel')} isInline onPress={onCancel} />}
      />
      <Column gap="md" align="center">
        <Skeleton width="36%" height={52} />
        <Skeleton height={40} />
        <Skeleton height={44} />
      </Column>
    </Card>
  );
}

interface LookupFailureCardProps {
  reason: ProductLookupFailure;
  onRetry: () => void;
  onEnterLabel: () => void;
}

export function LookupFailureCard({ reason, onRetry, onEnterLabel }: LookupFailureCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateCard
      {...FAILURE_STYLES[reason]}
      title={t(`food.barcode.failures.${reason}.title`)}
      message={t(`food.barcode.failures.${reason}.message`)}
    >
      <EqualColumns gap="sm">
        <Button label={t('food.barcode.enterLabel')} tone="neutral" isCompact onPress={onEnterLabel} />
        <Button label={t('common.tryAgain')} tone="secondary" isCompact onPress={onRetry} />
      </EqualColumns>
    </StateCard>
  );
}
