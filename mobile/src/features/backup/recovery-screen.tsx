import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { MessageScreen } from '../../components/message-screen';
import { useReportFailure } from '../../hooks/use-report-failure';
import { useServices } from '../../hooks/use-services';
import type { DatabaseFailure } from '../../services/database-file';
import { Button, TextButton } from '../../ui/button';
import { CenteredState } from '../../ui/state-card';
import { useShowToast } from '../../ui/toast';
import { RecoveryRestoreScreen } from './recovery-restore-screen';

interface RecoveryScreenProps {
  reason: DatabaseFailure;
  /** Opens the database again. If that succeeds, it resolves to true and the app starts. */
  onReopen: () => Promise<boolean>;
}

/** Shown instead of the navigator when the database cannot be opened. */
export function RecoveryScreen({ reason, onReopen }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { databaseFile } = useServices();
  const reportFailure = useReportFailure();
  const showToast = useShowToast();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);
  // The file is not the cause of these two failures, so a new file would fail in the same way.
  const canReplaceFile = reason !== 'keyUnavailable' && reason !== 'encryptionUnavailable';
  const needsBackup = reason === 'keyMissing';

  async function retryOpening(): Promise<void> {
    const isOpened = await onReopen();
    showToast(isOpened ? null : { message: t('recovery.retryFailed'), isError: true });
  }

  function resetDatabase(): void {
    databaseFile
      .deleteDatabase()
      .then(retryOpening, (error) => reportFailure(error, t('recovery.resetFailed')));
  }

  if (isRestoreOpen)
    return <RecoveryRestoreScreen onRestored={onReopen} onClose={() => setIsRestoreOpen(false)} />;
  return (
    <MessageScreen>
      <CenteredState
        icon={LockKeyhole}
        color="plus"
        title={t('recovery.title')}
        message={t(`recovery.reasons.${reason}`)}
      >
        <Button
          label={t('common.tryAgain')}
          tone={needsBackup ? 'secondary' : 'primary'}
          onPress={retryOpening}
        />
        {canReplaceFile && (
          <>
            <Button
              label={t('backup.restore.title')}
              tone={needsBackup ? 'primary' : 'secondary'}
              onPress={() => setIsRestoreOpen(true)}
            />
            <TextButton
              label={t('recovery.reset')}
              color="danger"
              onPress={() => setIsResetSheetOpen(true)}
            />
          </>
        )}
      </CenteredState>
      {isResetSheetOpen && (
        <ConfirmSheet
          title={t('recovery.resetTitle')}
          message={t('recovery.resetMessage')}
          confirmLabel={t('recovery.resetConfirm')}
          onConfirm={resetDatabase}
          onClose={() => setIsResetSheetOpen(false)}
        />
      )}
    </MessageScreen>
  );
}
