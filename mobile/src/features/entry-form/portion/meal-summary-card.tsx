import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KcalText } from '../../../components/kcal-text';
import { listSlotEntries } from '../../../database/suggestions';
import { calculateMealBudgets } from '../../../domain/daily-guide';
import { getSingleDayRange, type LocalDate } from '../../../domain/local-date';
import type { MealSlot } from '../../../domain/meal-slots';
import { useTodayOverview } from '../../../hooks/use-daily-summaries';
import { useFormatters } from '../../../hooks/use-formatters';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { ListGroup, ListRow, SectionHeader } from '../../../ui/list';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import type { EntryFormValues, PendingFood } from '../entry-form-values';
import { useAmountTexts } from '../use-amount-texts';

/** Returns the slot's share of today's calories before its `loggedKcal`. Snacks and past days have none. */
function useSlotBudgetKcal(localDate: LocalDate, slot: MealSlot, loggedKcal: number): number | null {
  const { summary, remainingKcal, mealBudgets } = useTodayOverview();
  if (slot === 'snack' || localDate !== summary.localDate) return null;
  const slots = uniq([slot, ...mealBudgets.map((budget) => budget.slot)]);
  return calculateMealBudgets(remainingKcal + loggedKcal, slots)[0]?.kcal || null;
}

/** A food without `onRemove` is already logged. */
function FoodRow({ food, onRemove }: { food: PendingFood; onRemove?: () => void }): ReactElement {
  const { t } = useTranslation();
  const amountText = useAmountTexts().describeAmount(food.portionLabel, food.amountG);
  const details = onRemove ? [amountText] : [amountText, t('food.meal.logged')];
  return (
    <ListRow
      title={food.name}
      subtitle={details.filter((text) => text !== '').join(t('common.separator')) || undefined}
      value={<KcalText kcal={food.kcal} />}
      control={
        <View style={styles.control}>
          {onRemove ? (
            <IconButton
              icon={X}
              label={t('food.meal.remove', { name: food.name })}
              tone="plain"
              color="textSecondary"
              onPress={onRemove}
            />
          ) : (
            <Icon icon={Check} color="primary" size={18} />
          )}
        </View>
      }
    />
  );
}

interface MealSummaryCardProps {
  /** The food that the portion editor shows. */
  currentFood?: PendingFood | null;
  onRemoveCurrentFood?: () => void;
}

/** The logged and pending foods of the form's slot, against that slot's budget. */
export function MealSummaryCard({
  currentFood,
  onRemoveCurrentFood,
}: MealSummaryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { control, setValue } = useFormContext<EntryFormValues>();
  const [pendingFoods, slot, { localDate }] = useWatch({ control, name: ['pendingFoods', 'slot', 'time'] });
  const loggedEntries = useLocalQuery(['slotEntries', slot, localDate], (database) =>
    listSlotEntries(database, slot, getSingleDayRange(localDate)),
  );
  const budgetKcal = useSlotBudgetKcal(
    localDate,
    slot,
    sumBy(loggedEntries, ({ kcal }) => kcal),
  );
  const foods = [...loggedEntries, ...pendingFoods, ...(currentFood ? [currentFood] : [])];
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
          {loggedEntries.map((entry) => (
            <FoodRow key={entry.id} food={{ ...entry, portionLabel: null }} />
          ))}
          {pendingFoods.map((food, index) => (
            <FoodRow
              key={index}
              food={food}
              onRemove={() =>
                setValue('pendingFoods', pendingFoods.toSpliced(index, 1), { shouldDirty: true })
              }
            />
          ))}
          {currentFood && <FoodRow food={currentFood} onRemove={onRemoveCurrentFood} />}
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
  control: { width: MIN_TOUCH_SIZE, alignItems: 'center', marginLeft: -SPACING.xs, marginRight: -SPACING.md },
  progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
