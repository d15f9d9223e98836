import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listSlotEntries } from '../../../database/suggestions';
import { calculateMealBudgets } from '../../../domain/daily-guide';
import type { MealEntry } from '../../../domain/entries';
import { getSingleDayRange, type LocalDate } from '../../../domain/local-date';
import type { MealSlot } from '../../../domain/meal-slots';
import { useTodayOverview } from '../../../hooks/use-daily-summaries';
import { useFormatters } from '../../../hooks/use-formatters';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { Card } from '../../../ui/card';
import { ListGroup, SectionHeader } from '../../../ui/list';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import type { EntryFormValues } from '../entry-form-values';
import { MealSummaryRow, type SummaryFood } from './meal-summary-row';

/** Returns the slot's share of today's calories before its `loggedKcal`. Snacks and past days have none. */
function useSlotBudgetKcal(localDate: LocalDate, slot: MealSlot, loggedKcal: number): number | null {
  const { summary, remainingKcal, mealBudgets } = useTodayOverview();
  if (slot === 'snack' || localDate !== summary.localDate) return null;
  const slots = uniq([slot, ...mealBudgets.map((budget) => budget.slot)]);
  return calculateMealBudgets(remainingKcal + loggedKcal, slots)[0]?.kcal || null;
}

interface MealSummaryCardProps {
  /** The food that is being edited. */
  currentFood: SummaryFood | null;
  /** The logged entry that `currentFood` replaces. */
  editedEntry?: MealEntry;
  onRemoveCurrentFood?: () => void;
}

/** The logged and pending foods of the form's slot, against that slot's budget. */
export function MealSummaryCard({
  currentFood,
  editedEntry,
  onRemoveCurrentFood,
}: MealSummaryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { control, setValue } = useFormContext<EntryFormValues>();
  const [pendingFoods, slot, { localDate }] = useWatch({ control, name: ['pendingFoods', 'slot', 'time'] });
  const loggedEntries = useLocalQuery(['slotEntries', slot, localDate], (database) =>
    listSlotEntries(database, slot, getSingleDayRange(localDate)),
  );
  const otherEntries = loggedEntries.filter(({ id }) => id !== editedEntry?.id);
  const replacedKcal = editedEntry?.localDate === localDate ? editedEntry.kcal : 0;
  const budgetKcal = useSlotBudgetKcal(
    localDate,
    slot,
    sumBy(otherEntries, ({ kcal }) => kcal) + replacedKcal,
  );
  const foods = [...otherEntries, ...pendingFoods, ...(currentFood ? [currentFood] : [])];
  const totalKcal = sumBy(foods, ({ kcal }) => kcal);
  if (foods.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t(`food.meal.titles.${slot}`)}
        trailing={
          <Text variant="label" weight="semibold" color="textSecondary">
            {budgetKcal === null
              ? t('common.kcalValue', { kcal: formatNumber(totalKcal) })
              : t('food.meal.totalOfBudget', {
                  kcal: formatNumber(totalKcal),
                  budgetKcal: formatNumber(budgetKcal),
                })}
          </Text>
        }
      />
      <Card style={styles.card}>
        <ListGroup>
          {otherEntries.map((entry) => (
            <MealSummaryRow key={entry.id} food={entry} isLogged />
          ))}
          {pendingFoods.map((food, index) => (
            <MealSummaryRow
              key={index}
              food={food}
              onRemove={() =>
                setValue('pendingFoods', pendingFoods.toSpliced(index, 1), { shouldDirty: true })
              }
            />
          ))}
          {currentFood && (
            <MealSummaryRow
              food={currentFood}
              isOnlyRow={foods.length === 1}
              onRemove={onRemoveCurrentFood}
            />
          )}
        </ListGroup>
        {budgetKcal !== null && (
          <View style={styles.progress}>
            <ProgressBar fraction={totalKcal / budgetKcal} color="intake" />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
