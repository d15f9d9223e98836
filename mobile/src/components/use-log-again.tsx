import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry, MealEntry } from '../domain/entries';
import { buildEntryTime } from '../domain/entry-time';
import { getRepeatSource } from '../domain/meal-repeats';
import { MEAL_SLOTS, type MealSlot } from '../domain/meal-slots';
import { useEntryWrites } from '../hooks/use-entry-writes';
import { useRepeatMeal } from '../hooks/use-repeat-meal';
import { useServices } from '../hooks/use-services';
import { ListGroup, ListRow } from '../ui/list';
import { Text } from '../ui/text';
import { BottomSheet } from './bottom-sheet';
import { SLOT_STYLES } from './icon-styles';

interface LogAgain {
  /** Asks for today's slot, then logs the meal there. */
  logMealAgain: (meal: MealEntry[]) => void;
  /** Like `logMealAgain` for one food. An exercise is logged at once, and a weight never. */
  logEntryAgain: (entry: Entry) => Promise<void>;
  /** Render this. */
  slotSheet: ReactElement | null;
}

export function useLogAgain(onLogged?: () => void): LogAgain {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const { addEntries } = useEntryWrites();
  const repeatMeal = useRepeatMeal();
  const [selectedMeal, setSelectedMeal] = useState<MealEntry[] | null>(null);

  async function logEntryAgain(entry: Entry): Promise<void> {
    if (entry.kind === 'meal') setSelectedMeal([entry]);
    if (entry.kind !== 'exercise') return;
    const time = buildEntryTime(clock.getNow());
    const repeatedEntry = {
      ...entry,
      ...time,
      id: device.generateId(),
      source: getRepeatSource(entry.source),
    };
    if (await addEntries([repeatedEntry])) onLogged?.();
  }

  async function logInSlot(meal: MealEntry[], slot: MealSlot): Promise<void> {
    setSelectedMeal(null);
    if (await repeatMeal(meal, slot)) onLogged?.();
  }

  const slotSheet = selectedMeal && (
    <BottomSheet title={t('entry.logAgain')} onClose={() => setSelectedMeal(null)}>
      <Text color="textSecondary" align="center" numberOfLines={3}>
        {selectedMeal.map(({ name }) => name).join(t('food.nameSeparator'))}
      </Text>
      <ListGroup>
        {MEAL_SLOTS.map((slot) => (
          <ListRow
            key={slot}
            iconStyle={SLOT_STYLES[slot]}
            title={t(`food.search.titles.${slot}`)}
            onPress={() => logInSlot(selectedMeal, slot)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );

  return { logMealAgain: setSelectedMeal, logEntryAgain, slotSheet };
}
