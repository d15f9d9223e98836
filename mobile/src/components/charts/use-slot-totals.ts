import { useTranslation } from 'react-i18next';
import { listMealEntries } from '../../database/meal-entries';
import { getSingleDayRange, type LocalDate } from '../../domain/local-date';
import { sumMealsBySlot, type SlotTotals } from '../../domain/slot-totals';
import { useLocalQuery } from '../../hooks/use-local-query';
import type { XAxis } from '../../ui/charts/chart-types';

/** Returns one day's totals by meal slot, with the axis that names the slots. */
export function useSlotTotals(localDate: LocalDate): { slotTotals: SlotTotals[]; xAxis: XAxis } {
  const { t } = useTranslation();
  const slotTotals = useLocalQuery(['slotTotals', localDate], (database) =>
    sumMealsBySlot(listMealEntries(database, getSingleDayRange(localDate))),
  );
  const labels = slotTotals.map(({ slot }, index) => ({ x: index + 0.5, text: t(`common.slots.${slot}`) }));
  return { slotTotals, xAxis: { slotCount: slotTotals.length, labels } };
}
