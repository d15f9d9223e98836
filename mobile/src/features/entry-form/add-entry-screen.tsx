import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatFieldWeight } from '../../components/forms/field-text';
import { useFormScreen } from '../../components/forms/use-form-screen';
import { SheetScreen } from '../../components/stack-screen';
import { findNearestWeight } from '../../database/weight-entries';
import type { Entry, EntryKind } from '../../domain/entries';
import { buildEntryTime } from '../../domain/entry-time';
import { buildInstant, getLocalDate, getMinuteOfDay, type LocalDate } from '../../domain/local-date';
import { suggestMealSlot, type MealSlot } from '../../domain/meal-slots';
import { useEntryWrites } from '../../hooks/use-entry-writes';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { Button } from '../../ui/button';
import { SegmentedControl } from '../../ui/segmented-control';
import {
  buildEmptyFormValues,
  readNewEntry,
  type EntryFormValues,
  type MealDraft,
} from './entry-form-values';
import { ExerciseSegment } from './exercise-segment';
import { fillMealFields } from './fill-form';
import { MealSegment } from './meal-segment';
import { RecentWeightCard } from './recent-weight-card';
import { SaveAsItemButton } from './save-as-item-button';
import { TimeAndSlotChips } from './time-and-slot-chips';
import { WeightFields } from './weight-fields';

type AddEntryParams = {
  kind?: EntryKind;
  /** The default is today. */
  localDate?: LocalDate;
  /** The default follows the time. */
  slot?: MealSlot;
  /** Fills the meal fields. A screen above this one returns its result here. */
  mealDraft?: MealDraft;
  /** Fills the meal's name only. */
  foodName?: string;
};

const ENTRY_KINDS: EntryKind[] = ['meal', 'exercise', 'weight'];

function useInitialValues({ localDate, slot }: AddEntryParams): EntryFormValues {
  const { mealTimes, weightUnit } = useSettings();
  const [openedAt] = useState(useServices().clock.getNow);
  const minuteOfDay = getMinuteOfDay(openedAt);
  const isForPastDate = localDate !== undefined && localDate < getLocalDate(openedAt);
  const time = buildEntryTime(isForPastDate ? buildInstant(localDate, minuteOfDay) : openedAt);
  const lastWeight = useLocalQuery(['nearestWeight', time.localDate], (database) =>
    findNearestWeight(database, time.localDate),
  );
  return {
    ...buildEmptyFormValues(time, slot ?? suggestMealSlot(mealTimes, minuteOfDay)),
    weight: formatFieldWeight(lastWeight?.weightKg ?? null, weightUnit),
  };
}

export function AddEntryScreen({
  route: { params = {} },
}: StaticScreenProps<AddEntryParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { weightUnit } = useSettings();
  const { addEntries } = useEntryWrites();
  const [kind, setKind] = useState(params.kind ?? 'meal');
  const [hasQuickAdded, setHasQuickAdded] = useState(false);
  const initialValues = useInitialValues(params);
  const form = useForm({ defaultValues: initialValues });
  const { submitForm, closeScreen, discardSheet } = useFormScreen(form, (values) =>
    addEntries([readNewEntry(values, kind, device.generateId(), weightUnit)]),
  );

  const { reset, setValue } = form;
  useEffect(() => {
    if (params.foodName) setValue('foodName', params.foodName, { shouldDirty: true });
  }, [params.foodName, setValue]);
  useEffect(() => {
    if (params.mealDraft) fillMealFields({ reset }, params.mealDraft);
  }, [params.mealDraft, reset]);

  /** Logs at once and leaves the sheet open, with the search text cleared for the next item. */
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

  const isFinished = hasQuickAdded && !form.formState.isDirty && kind !== 'weight';
  return (
    <FormProvider {...form}>
      <SheetScreen
        title={t('entry.addTitle')}
        actions={kind !== 'weight' && <SaveAsItemButton kind={kind} />}
        footer={
          <Button
            label={t(isFinished ? 'common.done' : 'common.save')}
            onPress={isFinished ? closeScreen : submitForm}
          />
        }
      >
        <SegmentedControl
          label={t('entry.kind')}
          options={ENTRY_KINDS.map((value) => ({ value, label: t(`common.entryKinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <TimeAndSlotChips hasSlot={kind === 'meal'} isLinkedInitially={params.slot === undefined} />
        {kind === 'meal' && <MealSegment onQuickAdd={quickAddEntries} />}
        {kind === 'exercise' && <ExerciseSegment onQuickAdd={quickAddEntries} />}
        {kind === 'weight' && <WeightFields />}
        {kind === 'weight' && <RecentWeightCard />}
        {discardSheet}
      </SheetScreen>
    </FormProvider>
  );
}
