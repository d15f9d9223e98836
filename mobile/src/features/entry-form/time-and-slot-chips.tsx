import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/bottom-sheet';
import { SLOT_STYLES } from '../../components/icon-styles';
import { getEntryMinuteOfDay, moveEntryTime, type EntryTime } from '../../domain/entry-time';
import { MEAL_SLOTS, suggestMealSlot, type MealSlot } from '../../domain/meal-slots';
import { useToday } from '../../hooks/use-now';
import { useRelativeDates } from '../../hooks/use-relative-dates';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { Chip, ChipRow } from '../../ui/chip';
import { FieldError } from '../../ui/field-error';
import { OptionList } from '../../ui/option-list';
import type { EntryFormValues, TimeSelection } from './entry-form-values';
import { EntryTimeSheet } from './entry-time-sheet';

export function TimeAndSlotChips({ hasSlot }: { hasSlot: boolean }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { mealTimes } = useSettings();
  const today = useToday();
  const { formatRelativeTime } = useRelativeDates();
  const [openSheet, setOpenSheet] = useState<'slot' | 'time' | null>(null);
  const { getValues, setValue } = useFormContext<EntryFormValues>();

  const isInFuture = ({ occurredAt }: EntryTime): boolean => occurredAt > clock.getNow().getTime();
  const { value: slot, onChange: setSlot } = useController<EntryFormValues, 'slot'>({ name: 'slot' }).field;
  const { value: time, onChange: setTime } = useController<EntryFormValues, 'time'>({
    name: 'time',
    rules: { validate: (value) => !isInFuture(value) },
  }).field;
  const timeError = isInFuture(time) && <FieldError message={t('entry.futureTimeError')} />;

  function changeTime(newTime: EntryTime, selection: TimeSelection): void {
    const keepsSelectedClockTime = selection === 'date' && getValues('timeSelection') === 'dateAndTime';
    if (!keepsSelectedClockTime) setValue('timeSelection', selection);
    setTime(newTime);
    if (!getValues('isSlotSelected')) setSlot(suggestMealSlot(mealTimes, getEntryMinuteOfDay(newTime)));
  }

  function changeSlot(newSlot: MealSlot): void {
    setValue('isSlotSelected', true);
    setSlot(newSlot);
    setOpenSheet(null);
    // The current clock time says nothing about a meal on an earlier day.
    if (getValues('timeSelection') === 'date' && time.localDate < today && newSlot !== 'snack')
      setTime(moveEntryTime(time, time.localDate, mealTimes[newSlot]));
  }

  const slotOptions = MEAL_SLOTS.map((value) => ({
    value,
    label: t(`common.slots.${value}`),
    iconStyle: SLOT_STYLES[value],
  }));
  return (
    <>
      <ChipRow>
        {hasSlot && (
          <Chip
            label={t(`common.slots.${slot}`)}
            icon={SLOT_STYLES[slot].icon}
            trailingIcon={ChevronDown}
            onPress={() => setOpenSheet('slot')}
          />
        )}
        <Chip
          label={formatRelativeTime(time)}
          tone={timeError ? 'danger' : 'surface'}
          icon={Clock}
          trailingIcon={ChevronDown}
          onPress={() => setOpenSheet('time')}
        />
      </ChipRow>
      {timeError}
      {openSheet === 'slot' && (
        <BottomSheet title={t('entry.slot')} onClose={() => setOpenSheet(null)}>
          <OptionList label={t('entry.slot')} options={slotOptions} value={slot} onChange={changeSlot} />
        </BottomSheet>
      )}
      {openSheet === 'time' && (
        <EntryTimeSheet
          time={time}
          error={timeError}
          onChange={changeTime}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
