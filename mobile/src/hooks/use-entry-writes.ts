import { useTranslation } from 'react-i18next';
import { deleteEntries, saveEntries } from '../database/entries';
import type { Entry } from '../domain/entries';
import { useUndoableWrite } from './use-undoable-write';

/** Each function confirms with a haptic and a toast with Undo, and resolves to true on success. */
interface EntryWrites {
  addEntries: (entries: Entry[]) => Promise<boolean>;
  replaceEntry: (previousEntry: Entry, entry: Entry) => Promise<boolean>;
  deleteEntry: (entry: Entry) => Promise<boolean>;
}

export function useEntryWrites(): EntryWrites {
  const { t } = useTranslation();
  const runUndoableWrite = useUndoableWrite();

  function getEntryName(entry: Entry): string {
    return entry.kind === 'weight' ? t('common.entryKinds.weight') : entry.name;
  }

  function describeAddition(entries: Entry[]): string {
    const [firstEntry] = entries;
    return firstEntry && entries.length === 1
      ? t('entry.added', { name: getEntryName(firstEntry) })
      : t('entry.addedMany', { itemCount: entries.length });
  }

  return {
    addEntries: (entries) =>
      runUndoableWrite({
        message: describeAddition(entries),
        applyChange: (database) => saveEntries(database, entries),
        revertChange: (database) => deleteEntries(database, entries),
      }),
    replaceEntry: (previousEntry, entry) =>
      runUndoableWrite({
        message: t('common.changesSaved'),
        applyChange: (database) => saveEntries(database, [entry]),
        revertChange: (database) => saveEntries(database, [previousEntry]),
      }),
    deleteEntry: (entry) =>
      runUndoableWrite({
        message: t('entry.deleted', { name: getEntryName(entry) }),
        applyChange: (database) => deleteEntries(database, [entry]),
        revertChange: (database) => saveEntries(database, [entry]),
      }),
  };
}
