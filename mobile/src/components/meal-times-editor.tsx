import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAIN_MEAL_SLOTS, type MainMealSlot } from '../domain/meal-slots';
import { useSettings, useUpdateSettings } from '../hooks/use-settings';
import { ListGroup } from '../ui/list';
import { TimeRow } from './date-time-rows';
import { SLOT_STYLES } from './icon-styles';

export function MealTimesEditor(): ReactElement {
  const { t } = useTranslation();
  const { mealTimes } = useSettings();
  const updateSettings = useUpdateSettings();
  // The iOS picker keeps showing a selected time that was not saved, until it is remounted.
  const [failedWriteCount, setFailedWriteCount] = useState(0);

  async function saveMealTime(slot: MainMealSlot, minuteOfDay: number): Promise<void> {
    const isSaved = await updateSettings({ mealTimes: { ...mealTimes, [slot]: minuteOfDay } });
    if (!isSaved) setFailedWriteCount((count) => count + 1);
  }

  return (
    <ListGroup key={failedWriteCount}>
      {MAIN_MEAL_SLOTS.map((slot) => (
        <TimeRow
          key={slot}
          title={t(`common.slots.${slot}`)}
          iconStyle={SLOT_STYLES[slot]}
          minuteOfDay={mealTimes[slot]}
          onChange={(minuteOfDay) => saveMealTime(slot, minuteOfDay)}
        />
      ))}
    </ListGroup>
  );
}
