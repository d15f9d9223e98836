import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAIN_MEAL_SLOTS } from '../domain/meal-slots';
import { useSettings, useUpdateSettings } from '../hooks/use-settings';
import { ListGroup } from '../ui/list';
import { TimeRow } from './date-time-rows';
import { SLOT_STYLES } from './icon-styles';

export function MealTimesEditor(): ReactElement {
  const { t } = useTranslation();
  const { mealTimes } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ListGroup>
      {MAIN_MEAL_SLOTS.map((slot) => (
        <TimeRow
          key={slot}
          title={t(`common.slots.${slot}`)}
          iconStyle={SLOT_STYLES[slot]}
          minuteOfDay={mealTimes[slot]}
          onChange={(minuteOfDay) => updateSettings({ mealTimes: { ...mealTimes, [slot]: minuteOfDay } })}
        />
      ))}
    </ListGroup>
  );
}
