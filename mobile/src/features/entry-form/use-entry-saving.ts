import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormScreen } from '../../components/forms/use-form-screen';
import type { Entry, EntryKind } from '../../domain/entries';
import { buildMealEntries } from '../../domain/meal-repeats';
import type { SourcedFood } from '../../domain/portions';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { useEntryWrites } from '../../hooks/use-entry-writes';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { readNewEntry, type EntryFormValues } from './entry-form-values';

export interface EntrySaving {
  /** The sheet's main button. */
  primaryAction: { label: string; onPress: () => unknown };
  /** Saves the pending foods and `lastFoods`, and closes the sheet. */
  saveFoods: (lastFoods: SourcedFood[]) => Promise<void>;
  /** Logs at once and leaves the sheet open, with the search text cleared for the next item. */
  quickAddEntries: (entries: Entry[]) => Promise<void>;
  discardSheet: ReactElement | null;
}

/** The ways in which Add Entry writes its form. */
export function useEntrySaving(
  form: UseFormReturn<EntryFormValues>,
  initialValues: EntryFormValues,
  kind: EntryKind,
): EntrySaving {
  const { t } = useTranslation();
  const { generateId } = useServices().device;
  const { weightUnit } = useSettings();
  const { addEntries } = useEntryWrites();
  const [hasQuickAdded, setHasQuickAdded] = useState(false);
  const { control } = form;
  const pendingCount = useWatch({ control, name: 'pendingFoods' }).length;
  const isMealTyped = useWatch({
    control,
    compute: ({ foodName, mealKcal }) => foodName !== '' || mealKcal !== '',
  });
  const { submitForm, closeScreen, discardSheet } = useFormScreen(form, (values) =>
    addEntries([
      ...buildMealEntries(values.pendingFoods, values, generateId),
      readNewEntry(values, kind, generateId(), weightUnit),
    ]),
  );

  async function saveFoods(lastFoods: SourcedFood[]): Promise<void> {
    const values = form.getValues();
    const entries = buildMealEntries([...values.pendingFoods, ...lastFoods], values, generateId);
    if ((await form.trigger('time')) && (await addEntries(entries))) closeScreen();
  }

  async function quickAddEntries(entries: Entry[]): Promise<void> {
    const isAdded = (await form.trigger('time')) && (await addEntries(entries));
    if (!isAdded) return;
    const { time, slot, isUntracked, ...typedValues } = form.getValues();
    form.reset({ ...initialValues, time, slot, isUntracked });
    form.reset(
      (values) => ({ ...values, ...typedValues, [kind === 'meal' ? 'foodName' : 'exerciseName']: '' }),
      { keepDefaultValues: true },
    );
    setHasQuickAdded(true);
  }

  const savePendingFoods = useDoubleTapGuard(() => saveFoods([]));

  function getPrimaryAction(): EntrySaving['primaryAction'] {
    if (hasQuickAdded && !form.formState.isDirty && kind !== 'weight')
      return { label: t('common.done'), onPress: closeScreen };
    if (kind !== 'meal' || pendingCount === 0) return { label: t('common.save'), onPress: submitForm };
    return isMealTyped
      ? { label: t('food.portion.saveFoods', { count: pendingCount + 1 }), onPress: submitForm }
      : { label: t('food.portion.saveFoods', { count: pendingCount }), onPress: savePendingFoods };
  }

  return { primaryAction: getPrimaryAction(), saveFoods, quickAddEntries, discardSheet };
}
