import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormScreen } from '../../components/forms/use-form-screen';
import { ENTRY_KINDS, type Entry, type EntryKind } from '../../domain/entries';
import { buildMealEntries } from '../../domain/meal-repeats';
import type { SourcedFood } from '../../domain/portions';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { useEntryWrites } from '../../hooks/use-entry-writes';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { readNewEntry, type EntryFormValues } from './entry-form-values';
import { clearExerciseFields, clearMealFields, clearWeightFields } from './fill-form';

export interface EntrySaving {
  /** The sheet's main button. */
  primaryAction: { label: string; onPress: () => unknown };
  /** Saves the pending foods and `lastFoods`. */
  saveFoods: (lastFoods: SourcedFood[]) => Promise<void>;
  /** Logs at once and leaves the sheet open, with the search text cleared for the next item. */
  quickAddEntries: (entries: Entry[]) => Promise<void>;
  discardSheet: ReactElement | null;
}

/** A segment has unsaved input if one of its `mainFields` was changed. A name alone is only a search. */
const SEGMENTS = {
  meal: { mainFields: ['mealKcal'], clearFields: clearMealFields },
  exercise: { mainFields: ['exerciseKcal', 'durationMinutes'], clearFields: clearExerciseFields },
  weight: { mainFields: ['weight', 'bodyFatPercent'], clearFields: clearWeightFields },
} as const;

/** The ways in which Add Entry writes its form. Saving closes the sheet, unless another segment has input. */
export function useEntrySaving(
  form: UseFormReturn<EntryFormValues>,
  kind: EntryKind,
  showSegment: (kind: EntryKind) => void,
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

  function hasUnsavedInput(segmentKind: EntryKind): boolean {
    const { mainFields } = SEGMENTS[segmentKind];
    return mainFields.some((name) => form.getValues(name) !== form.formState.defaultValues?.[name]);
  }

  /** Resolves to true if the sheet can close. */
  async function saveSegment(entries: Entry[]): Promise<boolean> {
    if (!(await addEntries(entries))) return false;
    const unsavedKind = ENTRY_KINDS.find((otherKind) => otherKind !== kind && hasUnsavedInput(otherKind));
    if (unsavedKind === undefined) return true;
    form.setValue('pendingFoods', []);
    SEGMENTS[kind].clearFields(form);
    showSegment(unsavedKind);
    return false;
  }

  const { submitForm, closeScreen, discardSheet } = useFormScreen(form, (values) =>
    saveSegment([
      ...buildMealEntries(values.pendingFoods, values, generateId),
      readNewEntry(values, kind, generateId(), weightUnit),
    ]),
  );

  async function saveFoods(lastFoods: SourcedFood[]): Promise<void> {
    const values = form.getValues();
    const entries = buildMealEntries([...values.pendingFoods, ...lastFoods], values, generateId);
    if ((await form.trigger('time')) && (await saveSegment(entries))) closeScreen();
  }

  async function quickAddEntries(entries: Entry[]): Promise<void> {
    const isAdded = (await form.trigger('time')) && (await addEntries(entries));
    if (!isAdded) return;
    const values = form.getValues();
    const { time, timeSelection, slot, isSlotSelected, isUntracked } = values;
    // The values that the added entries used become defaults, so they no longer count as unsaved.
    form.reset({ ...form.formState.defaultValues, time, timeSelection, slot, isSlotSelected, isUntracked });
    form.reset(
      { ...values, [kind === 'meal' ? 'foodName' : 'exerciseName']: '' },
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
