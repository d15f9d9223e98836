import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readExercise } from '../../components/forms/exercise-fields';
import { readFood } from '../../components/forms/food-fields';
import { deleteSavedItem, listSavedItems, upsertSavedItem } from '../../database/saved-items';
import type { SavedItem } from '../../domain/saved-items';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useUndoableWrite } from '../../hooks/use-undoable-write';
import { IconButton } from '../../ui/icon-button';
import type { EntryFormValues } from './entry-form-values';

/** Saves the form as an item, or updates the item that already has its name. */
export function SaveAsItemButton({ kind }: { kind: SavedItem['kind'] }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const runUndoableWrite = useUndoableWrite();
  const { control, handleSubmit } = useFormContext<EntryFormValues>();
  const name = useWatch({ control, name: kind === 'meal' ? 'foodName' : 'exerciseName' }).trim();
  const existingItem = useLocalQuery(['savedItems'], listSavedItems).find(
    (item) => item.kind === kind && item.name === name,
  );

  function readItem(values: EntryFormValues): SavedItem {
    const identity = {
      id: existingItem?.id ?? device.generateId(),
      isFavorite: existingItem?.isFavorite ?? false,
    };
    if (kind === 'exercise') return { kind, ...identity, ...readExercise(values) };
    const existingMeal = existingItem?.kind === 'meal' ? existingItem : undefined;
    return {
      kind,
      ...identity,
      ...readFood(values, values.mealDraft ?? existingMeal),
      barcode: existingMeal?.barcode ?? null,
    };
  }

  async function saveItem(values: EntryFormValues): Promise<void> {
    const item = readItem(values);
    await runUndoableWrite({
      message: t('entry.savedAsItem', { name }),
      applyChange: (database) => upsertSavedItem(database, item),
      revertChange: (database) =>
        existingItem ? upsertSavedItem(database, existingItem) : deleteSavedItem(database, item),
    });
  }

  const saveOnce = useDoubleTapGuard(handleSubmit(saveItem));
  return (
    <IconButton
      icon={Bookmark}
      label={t('entry.saveAsItem')}
      color={existingItem ? 'primary' : 'text'}
      isFilled={existingItem !== undefined}
      onPress={saveOnce}
    />
  );
}
