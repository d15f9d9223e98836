import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSavedItem, listSavedItems, upsertSavedItem } from '../../../database/saved-items';
import { pickFood, type Food } from '../../../domain/entries';
import type { SavedItem } from '../../../domain/saved-items';
import { useDoubleTapGuard } from '../../../hooks/use-double-tap-guard';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { useServices } from '../../../hooks/use-services';
import { useUndoableWrite } from '../../../hooks/use-undoable-write';
import { IconButton } from '../../../ui/icon-button';

/** Toggles the favorite mark of the saved item that has the food's name, and creates the item if needed. */
export function FavoriteButton({ food, barcode }: { food: Food; barcode: string | null }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const runUndoableWrite = useUndoableWrite();
  const { name } = food;
  const existingItem = useLocalQuery(['savedItems'], listSavedItems).find(
    (item) => item.kind === 'meal' && item.name === name,
  );
  const isFavorite = existingItem?.isFavorite ?? false;

  const toggleFavorite = useDoubleTapGuard(() => {
    const item: SavedItem = existingItem
      ? { ...existingItem, isFavorite: !isFavorite }
      : { kind: 'meal', id: device.generateId(), ...pickFood(food), barcode, isFavorite: true };
    return runUndoableWrite({
      message: t(isFavorite ? 'food.portion.favoriteRemoved' : 'food.portion.favoriteAdded', { name }),
      applyChange: (database) => upsertSavedItem(database, item),
      revertChange: (database) =>
        existingItem ? upsertSavedItem(database, existingItem) : deleteSavedItem(database, item),
    });
  });

  return (
    <IconButton
      icon={Star}
      label={t(isFavorite ? 'savedItems.removeFavorite' : 'savedItems.addFavorite', { name })}
      color={isFavorite ? 'fat' : 'text'}
      isFilled={isFavorite}
      onPress={toggleFavorite}
    />
  );
}
