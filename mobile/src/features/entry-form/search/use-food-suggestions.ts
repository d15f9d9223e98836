import { sortBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listFoodSuggestions } from '../../../database/suggestions';
import type { SourcedFood } from '../../../domain/portions';
import type { Suggestion } from '../../../domain/suggestions';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { useToday } from '../../../hooks/use-now';

/** Lists the user's own foods. They keep their first order, so that logging one does not move the next. */
export function useFoodSuggestions(): Suggestion<SourcedFood>[] {
  const { t } = useTranslation();
  const today = useToday();
  const suggestions = useLocalQuery(['foodSuggestions', today], (database) =>
    listFoodSuggestions(database, today),
  );
  const [initialIndexes] = useState(
    () => new Map(suggestions.map(({ searchText }, index) => [searchText, index])),
  );
  const caloriesOnlyName = t('food.caloriesOnly.name');
  return useMemo(
    () =>
      sortBy(
        suggestions.filter(({ item }) => item.name !== caloriesOnlyName),
        [({ isFavorite }) => !isFavorite, ({ searchText }) => initialIndexes.get(searchText) ?? -1],
      ),
    [suggestions, initialIndexes, caloriesOnlyName],
  );
}
