import type { StaticScreenProps } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import {
  buildExerciseFormValues,
  ExerciseFields,
  readExercise,
  type ExerciseFormValues,
} from '../../components/forms/exercise-fields';
import {
  buildFoodFormValues,
  FoodFields,
  readFood,
  type FoodFormValues,
} from '../../components/forms/food-fields';
import { useFormScreen } from '../../components/forms/use-form-screen';
import { SheetScreen } from '../../components/stack-screen';
import { deleteSavedItem, upsertSavedItem } from '../../database/saved-items';
import type { SavedItem } from '../../domain/saved-items';
import { useLocalWrite } from '../../hooks/use-local-write';
import { useServices } from '../../hooks/use-services';
import { useUndoableWrite } from '../../hooks/use-undoable-write';
import { Button, TextButton } from '../../ui/button';
import { ListGroup } from '../../ui/list';
import { SwitchRow } from '../../ui/switch-row';

interface SavedItemFormValues extends FoodFormValues, ExerciseFormValues {
  isFavorite: boolean;
}

/** Edits `item`, or creates an item of `kind` if there is none. */
export function SavedItemEditorScreen({
  route,
}: StaticScreenProps<{ kind: SavedItem['kind']; item?: SavedItem }>): ReactElement {
  const { kind, item } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const runWrite = useLocalWrite();
  const runUndoableWrite = useUndoableWrite();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const meal = item?.kind === 'meal' ? item : undefined;
  const exercise = item?.kind === 'exercise' ? item : undefined;
  const form = useForm<SavedItemFormValues>({
    defaultValues: {
      ...buildFoodFormValues(meal),
      ...buildExerciseFormValues(exercise),
      isFavorite: item?.isFavorite ?? false,
    },
  });

  function readItem(values: SavedItemFormValues): SavedItem {
    const identity = { id: item?.id ?? device.generateId(), isFavorite: values.isFavorite };
    return kind === 'meal'
      ? { kind, ...identity, ...readFood(values, meal), barcode: meal?.barcode ?? null }
      : { kind, ...identity, ...readExercise(values) };
  }

  const { submitForm, closeScreen, discardSheet } = useFormScreen(form, (values) =>
    runWrite(({ database }) => upsertSavedItem(database, readItem(values))),
  );

  async function deleteItem(deletedItem: SavedItem): Promise<void> {
    const isDeleted = await runUndoableWrite({
      message: t('entry.deleted', { name: deletedItem.name }),
      applyChange: (database) => deleteSavedItem(database, deletedItem),
      revertChange: (database) => upsertSavedItem(database, deletedItem),
    });
    if (isDeleted) closeScreen();
  }

  return (
    <FormProvider {...form}>
      <SheetScreen
        title={t(item ? 'savedItems.edit' : 'savedItems.create')}
        leadingButton="back"
        footer={<Button label={t('common.save')} onPress={submitForm} />}
      >
        {kind === 'meal' ? <FoodFields autoFocusField={item ? undefined : 'foodName'} /> : <ExerciseFields />}
        <ListGroup>
          <Controller
            control={form.control}
            name="isFavorite"
            render={({ field }) => (
              <SwitchRow
                title={t('savedItems.favorite')}
                subtitle={t('savedItems.favoriteHint')}
                iconStyle={{ icon: Star, color: 'fat' }}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
        {item && (
          <TextButton label={t('common.delete')} color="danger" onPress={() => setIsDeleteSheetOpen(true)} />
        )}
        {item && isDeleteSheetOpen && (
          <ConfirmSheet
            title={t('entry.deleteTitle', { name: item.name })}
            message={t('savedItems.deleteMessage')}
            onConfirm={() => deleteItem(item)}
            onClose={() => setIsDeleteSheetOpen(false)}
          />
        )}
        {discardSheet}
      </SheetScreen>
    </FormProvider>
  );
}
