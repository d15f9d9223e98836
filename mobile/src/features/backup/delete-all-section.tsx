import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { eraseAllRows } from '../../database/backup-tables';
import { useLocalWrite } from '../../hooks/use-local-write';
import { useAppDependencies } from '../../hooks/use-services';
import { Footnote, ListGroup, ListRow } from '../../ui/list';
import { useAnnounceReplacement } from './use-announce-replacement';

export function DeleteAllSection(): ReactElement {
  const { t } = useTranslation();
  const runWrite = useLocalWrite();
  const { database, fileSharer } = useAppDependencies();
  const announceReplacement = useAnnounceReplacement();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function deleteAllData(): Promise<void> {
    const isDeleted = await runWrite(() => {
      fileSharer.clearSharedFiles();
      eraseAllRows(database);
    });
    if (isDeleted) announceReplacement(database, 'backup.deleteAll.deleted');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          iconStyle={{ icon: Trash, color: 'danger' }}
          title={t('backup.deleteAll.title')}
          titleColor="danger"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <Footnote>{t('backup.deleteAll.note')}</Footnote>
      {isSheetOpen && (
        <ConfirmSheet
          title={t('backup.deleteAll.confirmTitle')}
          message={t('backup.deleteAll.confirmMessage')}
          confirmLabel={t('backup.deleteAll.confirm')}
          onConfirm={deleteAllData}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
