import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createBackup, type BackupStage } from '../../actions/create-backup';
import { MAX_BACKUP_FILE_MB } from '../../domain/backup-file';
import { BYTES_PER_MB } from '../../domain/file-size';
import { useToday } from '../../hooks/use-now';
import { useReportFailure } from '../../hooks/use-report-failure';
import { useAppDependencies } from '../../hooks/use-services';
import { useUpdateSettings } from '../../hooks/use-settings';
import type { SharedFile } from '../../services/file-sharer';
import { useShowToast } from '../../ui/toast';

interface BackupCreation {
  /** Null unless a backup is being created. */
  stage: BackupStage | null;
  file: SharedFile | null;
  isSharing: boolean;
  /** Creates the file and opens the share sheet, unless the user has left the screen by then. */
  startBackup: (password: string) => void;
  shareFile: (file: SharedFile) => void;
}

export function useBackupCreation(): BackupCreation {
  const { t } = useTranslation();
  const dependencies = useAppDependencies();
  const today = useToday();
  const reportFailure = useReportFailure();
  const showToast = useShowToast();
  const updateSettings = useUpdateSettings();
  const [stage, setStage] = useState<BackupStage>('reading');
  const [file, setFile] = useState<SharedFile | null>(null);

  const creation = useMutation({
    mutationFn: (password: string) => createBackup(dependencies, password, setStage),
    onError: (error) => reportFailure(error, t('backup.create.failed')),
  });
  const sharing = useMutation({
    mutationFn: (sharedFile: SharedFile) => dependencies.fileSharer.shareFile(sharedFile),
    onSuccess: () => updateSettings({ lastBackupAt: dependencies.clock.getNow().getTime() }),
    onError: (error) => reportFailure(error, t('importExport.shareFailed')),
  });

  function offerFile(content: string): void {
    // Restore would refuse such a file. The text is ASCII, so its length is its size.
    if (content.length > MAX_BACKUP_FILE_MB * BYTES_PER_MB) {
      showToast({ message: t('backup.create.tooLarge', { size: MAX_BACKUP_FILE_MB }), isError: true });
      return;
    }
    const createdFile = {
      fileName: `calorie-balance-backup-${today}.json`,
      mimeType: 'application/json',
      content,
    };
    setFile(createdFile);
    sharing.mutate(createdFile);
  }

  return {
    stage: creation.isPending ? stage : null,
    file,
    isSharing: sharing.isPending,
    startBackup: (password) => creation.mutate(password, { onSuccess: offerFile }),
    shareFile: sharing.mutate,
  };
}
