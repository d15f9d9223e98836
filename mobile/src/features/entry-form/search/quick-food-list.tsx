import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listSlotEntries } from '../../../database/suggestions';
import { addDays, getSingleDayRange } from '../../../domain/local-date';
import { pickSourcedFood } from '../../../domain/portions';
import { filterSuggestions } from '../../../domain/suggestions';
import { useFormatters } from '../../../hooks/use-formatters';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { useToday } from '../../../hooks/use-now';
import type { EntryFormValues } from '../entry-form-values';
import { SuggestionList } from '../suggestion-list';
import { SuggestionRow } from '../suggestion-row';
import { OwnFoodRow, type FoodListProps } from './food-rows';

/** The previous day's meal follows the favorites, unless that would put it below this index. */
const MAX_PREVIOUS_MEAL_INDEX = 5;

/** The user's own foods, and the meal that the chosen slot had on the previous day. */
export function QuickFoodList({ suggestions, ...actions }: FoodListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const today = useToday();
  const { control, setValue } = useFormContext<EntryFormValues>();
  const [query, slot, { localDate }] = useWatch({ control, name: ['foodName', 'slot', 'time'] });
  const hasPendingFoods = useWatch({ control, name: 'pendingFoods' }).length > 0;
  const previousDate = addDays(localDate, -1);
  const previousMeal = useLocalQuery(['slotEntries', slot, previousDate], (database) =>
    listSlotEntries(database, slot, getSingleDayRange(previousDate)),
  );

  // As pending foods, the meal's items can be removed one by one before saving.
  function reviewPreviousMeal(): void {
    const foods = previousMeal.map((entry) => ({ ...pickSourcedFood(entry), portionLabel: null }));
    setValue('pendingFoods', foods, { shouldDirty: true });
  }

  const matches = filterSuggestions(suggestions, query);
  const rows = matches.map((suggestion) => (
    <OwnFoodRow key={suggestion.key} suggestion={suggestion} {...actions} />
  ));
  if (query === '' && !hasPendingFoods && previousMeal.length > 0) {
    const name =
      localDate === today
        ? t(`food.repeats.yesterday.${slot}`)
        : t('food.repeats.earlierMeal', {
            slot: t(`common.slots.${slot}`),
            date: formatDate(previousDate, 'monthDay'),
          });
    const details = [
      t('food.itemCount', { count: previousMeal.length }),
      t('common.kcalValue', { kcal: formatNumber(sumBy(previousMeal, ({ kcal }) => kcal)) }),
    ];
    const favoriteCount = matches.filter(({ isFavorite }) => isFavorite).length;
    rows.splice(
      Math.min(favoriteCount, MAX_PREVIOUS_MEAL_INDEX),
      0,
      <SuggestionRow
        key="previousMeal"
        name={name}
        description={details.join(t('common.separator'))}
        onSelect={reviewPreviousMeal}
        onLog={() => actions.onLog(previousMeal)}
      />,
    );
  }
  return <SuggestionList kind="meal" rows={rows} isFiltered={query !== ''} />;
}
