import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { CenteredState } from '../ui/state-card';
import { BottomSheet } from './bottom-sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  confirmLabel?: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks before a destructive action. The defaults are those of a deletion. */
export function ConfirmSheet({
  title,
  message,
  icon = Trash,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  const footer = (
    <>
      <Button label={confirmLabel ?? t('common.delete')} tone="danger" onPress={confirmAction} />
      <Button label={cancelLabel ?? t('common.cancel')} tone="neutral" onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={title} variant="alert" footer={footer} onClose={onClose}>
      <CenteredState icon={icon} color="danger" title={title} message={message} />
    </BottomSheet>
  );
}
