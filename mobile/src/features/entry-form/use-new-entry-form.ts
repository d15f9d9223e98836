import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { buildEntryTime } from '../../domain/entry-time';
import { buildInstant, getLocalDate, getMinuteOfDay, type LocalDate } from '../../domain/local-date';
import { suggestMealSlot, type MealSlot, type MealTimes } from '../../domain/meal-slots';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { buildEmptyFormValues, type EntryFormValues } from './entry-form-values';

export type NewEntryOptions = {
  /** The default is today. */
  localDate?: LocalDate;
  /** The default follows the time. */
  slot?: MealSlot;
};

function buildDefaultValues(
  { localDate, slot }: NewEntryOptions,
  mealTimes: MealTimes,
  now: Date,
): EntryFormValues {
  const minuteOfDay = getMinuteOfDay(now);
  const isForPastDate = localDate !== undefined && localDate < getLocalDate(now);
  const time = buildEntryTime(isForPastDate ? buildInstant(localDate, minuteOfDay) : now);
  return {
    ...buildEmptyFormValues(time, slot ?? suggestMealSlot(mealTimes, minuteOfDay)),
    timeSelection: isForPastDate ? 'date' : 'now',
    isSlotSelected: slot !== undefined,
  };
}

/** Creates the form of a new entry. Its time and slot follow the clock until the user selects them. */
export function useNewEntryForm(options: NewEntryOptions, foodName = ''): UseFormReturn<EntryFormValues> {
  const { clock, device } = useServices();
  const { mealTimes } = useSettings();
  const form = useForm({
    defaultValues: { ...buildDefaultValues(options, mealTimes, clock.getNow()), foodName },
  });

  const advanceTime = useEffectEvent(() => {
    const { timeSelection, isSlotSelected, slot: currentSlot } = form.getValues();
    if (timeSelection !== 'now') return;
    const { time, slot } = buildDefaultValues(
      isSlotSelected ? { slot: currentSlot } : {},
      mealTimes,
      clock.getNow(),
    );
    // As default values, the new time and slot do not count as unsaved input.
    form.resetDefaultValues({ ...form.formState.defaultValues, time, slot }, { keepDirty: true });
    form.setValue('time', time);
    form.setValue('slot', slot);
  });
  useEffect(() => clock.subscribeToMinutes(() => advanceTime()), [clock]);
  useEffect(() => device.subscribeToForeground(() => advanceTime()), [device]);

  return form;
}
