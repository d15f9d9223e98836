import { useState } from 'react';
import { formatFieldWeight } from '../../components/forms/field-text';
import { findNearestWeight } from '../../database/weight-entries';
import { buildEntryTime } from '../../domain/entry-time';
import { buildInstant, getLocalDate, getMinuteOfDay, type LocalDate } from '../../domain/local-date';
import { suggestMealSlot, type MealSlot } from '../../domain/meal-slots';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { buildEmptyFormValues, type EntryFormValues } from './entry-form-values';

export function useInitialValues({
  localDate,
  slot,
}: {
  localDate?: LocalDate;
  slot?: MealSlot;
}): EntryFormValues {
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
