import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { MessageScreen } from '../../components/message-screen';
import { useServices } from '../../hooks/use-services';
import type { DatabaseFailure } from '../../services/database-file';
import { Button, TextButton } from '../../ui/button';
import { CenteredState } from '../../ui/state-card';

interface RecoveryScreenProps {
  reason: DatabaseFailure;
  /** Opens the database again. The app starts if that succeeds. */
  onReopen: () => void;
}

/** Shown instead of the navigator when the database cannot be opened. */
export function RecoveryScreen({ reason, onReopen }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { databaseFile } = useServices();
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);
  // These two failures say nothing against the file, and a new one would fail in the same way.
  const canReset = reason !== 'keyUnavailable' && reason !== 'encryptionUnavailable';

  return (
    <MessageScreen>
      <CenteredState
        icon={LockKeyhole}
        color="plus"
        title={t('recovery.title')}
        message={t(`recovery.reasons.${reason}`)}
      >
        <Button label={t('common.tryAgain')} onPress={onReopen} />
        {canReset && (
          <TextButton label={t('recovery.reset')} color="danger" onPress={() => setIsResetSheetOpen(true)} />
        )}
      </CenteredState>
      {isResetSheetOpen && (
        <ConfirmSheet
          title={t('recovery.resetTitle')}
          message={t('recovery.resetMessage')}
          confirmLabel={t('recovery.resetConfirm')}
          onConfirm={() => databaseFile.deleteDatabase().finally(onReopen)}
          onClose={() => setIsResetSheetOpen(false)}
        />
      )}
    </MessageScreen>
  );
}
