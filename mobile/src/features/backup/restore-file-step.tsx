import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BACKUP_FILE_MB, parseBackupFile } from '../../domain/backup-file';
import { useTextFilePicker, type TextFile } from '../../hooks/use-text-file-picker';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { CenteredState } from '../../ui/state-card';
import type { RestoreStep, RestoreStepProps } from './restore-step';

const INSTRUCTIONS = [
  { key: 'file', icon: FolderOpen, color: 'water' },
  { key: 'password', icon: KeyRound, color: 'fat' },
  { key: 'review', icon: ListChecks, color: 'steps' },
] as const;

function buildNextStep({ name, text }: TextFile): RestoreStep {
  const result = parseBackupFile(text);
  return result.status === 'parsed'
    ? { name: 'password', fileName: name, backup: result.backup }
    : { name: 'file', failure: result.reason };
}

function RestoreInstructions(): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredState
      icon={ArchiveRestore}
      color="primary"
      title={t('backup.restore.heading')}
      message={t('backup.restore.message')}
    >
      <ListGroup>
        {INSTRUCTIONS.map(({ key, ...iconStyle }) => (
          <ListRow
            key={key}
            iconStyle={iconStyle}
            title={t(`backup.restore.steps.${key}.title`)}
            subtitle={t(`backup.restore.steps.${key}.message`)}
          />
        ))}
      </ListGroup>
    </CenteredState>
  );
}

export function RestoreFileStep({
  Frame,
  step: { failure },
  onStepChange,
}: RestoreStepProps<'file'>): ReactElement {
  const { t } = useTranslation();
  const { pickTextFile, isPicking } = useTextFilePicker(MAX_BACKUP_FILE_MB);

  async function chooseFile(): Promise<void> {
    const result = await pickTextFile();
    if (result.status === 'read') onStepChange(buildNextStep(result.file));
    if (result.status === 'failed') onStepChange({ name: 'file', failure: result.reason });
  }

  const label = t(failure ? 'backup.restore.chooseAnotherFile' : 'backup.restore.chooseFile');
  return (
    <Frame footer={<Button label={label} isBusy={isPicking} onPress={chooseFile} />}>
      {failure ? (
        <CenteredState
          icon={FileX}
          color="danger"
          title={t(`backup.restore.failures.${failure}.title`)}
          message={t(`backup.restore.failures.${failure}.message`, { size: MAX_BACKUP_FILE_MB })}
        >
          <ListGroup>
            <ListRow
              iconStyle={{ icon: ShieldCheck, color: 'steps' }}
              title={t('backup.restore.unchanged')}
            />
          </ListGroup>
        </CenteredState>
      ) : (
        <RestoreInstructions />
      )}
    </Frame>
  );
}
