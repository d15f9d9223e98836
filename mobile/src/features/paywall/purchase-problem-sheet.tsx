import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PurchaseOutcome } from '../../actions/purchases';
import { BottomSheet } from '../../components/bottom-sheet';
import { Button } from '../../ui/button';
import type { IconStyle } from '../../ui/icon';
import { CenteredState } from '../../ui/state-card';

export type PurchaseProblem = Exclude<PurchaseOutcome, 'recorded' | 'restored' | 'cancelled'>;

const ICON_STYLES: Record<PurchaseProblem, IconStyle> = {
  pending: { icon: Hourglass, color: 'plus' },
  unconfirmed: { icon: RefreshCw, color: 'plus' },
  nothingToRestore: { icon: SearchX, color: 'salt' },
  failed: { icon: CircleAlert, color: 'danger' },
  restoreFailed: { icon: CircleAlert, color: 'danger' },
  rejected: { icon: ShieldAlert, color: 'danger' },
};

interface PurchaseProblemSheetProps {
  problem: PurchaseProblem;
  onRetry: () => void;
  onClose: () => void;
}

export function PurchaseProblemSheet({ problem, onRetry, onClose }: PurchaseProblemSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`plus.outcomes.${problem}.title`);
  const footer = (
    <>
      {problem === 'unconfirmed' && <Button label={t('common.tryAgain')} onPress={onRetry} />}
      <Button tone="neutral" label={t('plus.outcomes.dismiss')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={title} variant="alert" footer={footer} onClose={onClose}>
      <CenteredState
        {...ICON_STYLES[problem]}
        title={title}
        message={t(`plus.outcomes.${problem}.message`)}
      />
    </BottomSheet>
  );
}
