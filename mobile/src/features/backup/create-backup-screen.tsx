import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import FileLock from 'lucide-react-native/icons/file-lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { BYTES_PER_KB, BYTES_PER_MB } from '../../domain/file-size';
import { useFormatters } from '../../hooks/use-formatters';
import { Button, TextButton } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { CenteredState } from '../../ui/state-card';
import { NewPasswordStep } from './new-password-step';
import { useBackupCreation } from './use-backup-creation';

export function CreateBackupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { stage, file, isSharing, startBackup, shareFile } = useBackupCreation();
  if (file === null) return <NewPasswordStep stage={stage} onSubmit={startBackup} />;

  const byteCount = file.content.length;
  const sizeText =
    byteCount < BYTES_PER_MB
      ? t('backup.create.fileSizeKb', { size: formatNumber(Math.ceil(byteCount / BYTES_PER_KB)) })
      : t('backup.create.fileSizeMb', { size: formatNumber(byteCount / BYTES_PER_MB, 1) });
  const footer = (
    <>
      <Button
        icon={Share}
        label={t('backup.create.shareAgain')}
        isBusy={isSharing}
        onPress={() => shareFile(file)}
      />
      <TextButton label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <StackScreen title={t('backup.create.title')} footer={footer}>
      <CenteredState
        icon={Archive}
        color="primary"
        title={t('backup.create.readyTitle')}
        message={t('backup.create.readyMessage')}
      >
        <ListGroup>
          <ListRow iconStyle={{ icon: FileLock, color: 'salt' }} title={sizeText} subtitle={file.fileName} />
        </ListGroup>
      </CenteredState>
    </StackScreen>
  );
}
