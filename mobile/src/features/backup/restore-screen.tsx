import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { restoreBackup } from '../../actions/restore-backup';
import type { ScreenBodyProps } from '../../components/screen-body';
import { StackScreen } from '../../components/stack-screen';
import type { BackupContents } from '../../database/backup-validation';
import { useRefreshAccount } from '../../hooks/use-account-refresh';
import { useHasProfile } from '../../hooks/use-has-profile';
import { useLocalWrite } from '../../hooks/use-local-write';
import { useAppDependencies } from '../../hooks/use-services';
import { useShowToast } from '../../ui/toast';
import { RestoreFlow } from './restore-flow';
import { StoredCountsCard } from './stored-counts-card';
import { useFinishRestore } from './use-finish-restore';

function RestoreFrame(bodyProps: ScreenBodyProps): ReactElement {
  const { t } = useTranslation();
  return <StackScreen title={t('backup.restore.title')} {...bodyProps} />;
}

/** Opened from Settings, or from the welcome screen before a profile exists. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAppDependencies();
  const hasProfile = useHasProfile();
  const runWrite = useLocalWrite();
  const refreshAccount = useRefreshAccount();
  const showToast = useShowToast();
  const finishRestore = useFinishRestore();

  async function writeBackup(contents: BackupContents): Promise<void> {
    const isRestored = await runWrite((dependencies) => restoreBackup(dependencies, contents));
    if (!isRestored) return showToast({ message: t('backup.restore.failed'), isError: true });
    // From the welcome screen, the navigator switches to Home by itself once a profile exists.
    if (hasProfile) navigation.dispatch(StackActions.popToTop());
    finishRestore(database);
    void refreshAccount();
  }

  return (
    <RestoreFlow
      Frame={RestoreFrame}
      warning={hasProfile ? t('backup.restore.confirmMessage') : null}
      onRestore={writeBackup}
    >
      {hasProfile && <StoredCountsCard title={t('backup.restore.toBeReplaced')} />}
    </RestoreFlow>
  );
}
