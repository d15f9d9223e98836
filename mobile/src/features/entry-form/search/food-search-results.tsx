import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFoodSearchIndex, searchFoods } from '../../../domain/food-search';
import { filterSuggestions } from '../../../domain/suggestions';
import { useFormatters } from '../../../hooks/use-formatters';
import { useServices } from '../../../hooks/use-services';
import { Button, TextButton } from '../../../ui/button';
import { ListGroup } from '../../../ui/list';
import { StateCard } from '../../../ui/state-card';
import type { EntryFormValues } from '../entry-form-values';
import { CatalogFoodRow, OwnFoodRow, type FoodListProps } from './food-rows';

const COLLAPSED_OWN_COUNT = 3;
const COLLAPSED_ROW_COUNT = 6;
const MAX_OWN_COUNT = 20;

function NoResultsCard({ reason }: { reason: 'noResults' | 'failed' }): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<EntryFormValues>();
  return (
    <StateCard
      icon={SearchX}
      color="salt"
      title={t(`food.search.${reason}.title`)}
      message={t(`food.search.${reason}.message`)}
    >
      <Button
        label={t('food.search.enterCalories')}
        tone="neutral"
        isCompact
        onPress={() => setFocus('mealKcal')}
      />
    </StateCard>
  );
}

const ResultList = memo(function ResultList({
  query,
  suggestions,
  ...actions
}: FoodListProps & { query: string }): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { foodCatalog } = useServices();
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  const { data: index, isError } = useQuery({
    queryKey: ['foodSearchIndex'],
    queryFn: async () => createFoodSearchIndex(await foodCatalog.loadCatalog()),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  if (query === '') return null;

  const ownRows = filterSuggestions(suggestions, query)
    .slice(0, MAX_OWN_COUNT)
    .map((suggestion) => (
      <OwnFoodRow key={`own-${suggestion.key}`} suggestion={suggestion} marker="recent" {...actions} />
    ));
  const catalogRows = (index ? searchFoods(index, query, language) : []).map((result, resultIndex) => (
    <CatalogFoodRow key={resultIndex} result={result} {...actions} />
  ));
  const allRows = [...ownRows, ...catalogRows];
  const visibleRows =
    expandedQuery === query
      ? allRows
      : [...ownRows.slice(0, COLLAPSED_OWN_COUNT), ...catalogRows].slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      {allRows.length > 0 && (
        <ListGroup>
          {visibleRows}
          {visibleRows.length < allRows.length && (
            <TextButton label={t('food.search.showMore')} onPress={() => setExpandedQuery(query)} />
          )}
        </ListGroup>
      )}
      {isError && <NoResultsCard reason="failed" />}
      {index && allRows.length === 0 && <NoResultsCard reason="noResults" />}
    </>
  );
});

/** The user's own foods, then the catalog's. Deferring the query lets each keystroke render first. */
export function FoodSearchResults(props: FoodListProps): ReactElement {
  const query = useWatch<EntryFormValues, 'foodName'>({ name: 'foodName' }).trim();
  return <ResultList {...props} query={useDeferredValue(query)} />;
}
