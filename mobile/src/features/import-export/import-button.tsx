import { useNavigation } from '@react-navigation/native';
import { delay } from 'es-toolkit/promise';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildImportWrite } from '../../database/import-write';
import { countEntries, type ImportedEntries } from '../../domain/csv/imported-entries';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { useFormatters } from '../../hooks/use-formatters';
import { useServices } from '../../hooks/use-services';
import { useUndoableWrite } from '../../hooks/use-undoable-write';
import { Button } from '../../ui/button';

/** Adds `entries` and closes the screen. */
export function ImportButton({ entries }: { entries: ImportedEntries }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const { formatNumber } = useFormatters();
  const runUndoableWrite = useUndoableWrite();
  const [isImporting, setIsImporting] = useState(false);
  const count = countEntries(entries);
  const countValues = { count, formattedCount: formatNumber(count) };

  const importEntries = useDoubleTapGuard(async () => {
    setIsImporting(true);
    // The transaction blocks the JavaScript thread, so the busy button must be drawn first.
    await delay(0);
    const message = t('importExport.import.imported', countValues);
    const isImported = await runUndoableWrite({ message, ...buildImportWrite(entries, device.generateId) });
    if (isImported) navigation.goBack();
    else setIsImporting(false);
  });

  const label = isImporting
    ? t('importExport.import.importing')
    : t('importExport.import.submit', countValues);
  return <Button label={label} isBusy={isImporting} onPress={importEntries} />;
}
