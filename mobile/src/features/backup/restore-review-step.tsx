import { delay } from 'es-toolkit/promise';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { EntryCounts } from '../../components/entry-counts';
import type { BackupContents } from '../../database/backup-validation';
import { useFormatters } from '../../hooks/use-formatters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { BackupDateCard } from './backup-date-card';
import type { RestoreStepProps } from './restore-step';

/** `children` describe what the restore replaces. */
export interface RestoreTarget extends PropsWithChildren {
  /** What the user must confirm once more, or null if there is nothing to lose. */
  warning: string | null;
  /** Writes the backup and tells the user the outcome. Never rejects. */
  onRestore: (contents: BackupContents) => Promise<void>;
}

function BackupSummary({ contents: { createdAt, tables } }: { contents: BackupContents }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <BackupDateCard title={t('backup.restore.createdAt')} createdAt={createdAt} />
      <SectionHeader title={t('backup.restore.inBackup')} />
      <ListGroup>
        <Card>
          <EntryCounts
            meals={tables.mealEntries.length}
            exercises={tables.exerciseEntries.length}
            weights={tables.weightEntries.length}
          />
        </Card>
        <ListRow title={t('backup.counts.healthDays')} value={formatNumber(tables.healthDays.length)} />
        <ListRow
          title={t('backup.counts.savedItems')}
          value={formatNumber(tables.savedMeals.length + tables.savedExercises.length)}
        />
        <ListRow title={t('backup.counts.askThreads')} value={formatNumber(tables.askThreads.length)} />
      </ListGroup>
    </>
  );
}

export function RestoreReviewStep({
  Frame,
  step: { contents },
  warning,
  onRestore,
  children,
}: Omit<RestoreStepProps<'review'>, 'onStepChange'> & RestoreTarget): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);

  async function startRestore(): Promise<void> {
    setIsRestoring(true);
    // The transaction blocks the JavaScript thread, so the busy button must be drawn first.
    await delay(0);
    await onRestore(contents);
    setIsRestoring(false);
  }

  const footer = (
    <Button
      label={isRestoring ? t('backup.restore.restoring') : t('backup.restore.submit')}
      isBusy={isRestoring}
      onPress={() => (warning === null ? void startRestore() : setIsSheetOpen(true))}
    />
  );
  return (
    <Frame footer={footer}>
      <BackupSummary contents={contents} />
      {children}
      {isSheetOpen && warning !== null && (
        <ConfirmSheet
          icon={ArchiveRestore}
          title={t('backup.restore.confirmTitle')}
          message={warning}
          confirmLabel={t('backup.restore.confirm')}
          onConfirm={startRestore}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Frame>
  );
}
