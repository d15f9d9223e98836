import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FoodFields } from '../../components/forms/food-fields';
import { useItemDescriptions } from '../../components/use-item-descriptions';
import { listFoodSuggestions } from '../../database/suggestions';
import { pickFood, type Entry, type Food } from '../../domain/entries';
import type { Suggestion } from '../../domain/suggestions';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useToday } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';
import type { EntryFormValues, MealDraft } from './entry-form-values';
import { fillMealFields } from './fill-form';
import { MealEstimateButtons } from './meal-estimate-buttons';
import { SuggestionList } from './suggestion-list';

function buildMealDraft({ item, isSaved }: Suggestion<Food>): MealDraft {
  return { ...pickFood(item), source: isSaved ? 'saved' : 'manual', aiComment: null };
}

export function MealSegment({ onQuickAdd }: { onQuickAdd: (entries: Entry[]) => void }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const today = useToday();
  const form = useFormContext<EntryFormValues>();
  const query = useWatch({ control: form.control, name: 'foodName' });
  const { describeFood } = useItemDescriptions();
  const suggestions = useLocalQuery(['foodSuggestions', today], (database) =>
    listFoodSuggestions(database, today),
  );

  function logSuggestion(suggestion: Suggestion<Food>): void {
    const { time, slot } = form.getValues();
    onQuickAdd([{ kind: 'meal', id: device.generateId(), ...time, slot, ...buildMealDraft(suggestion) }]);
  }

  return (
    <>
      <FoodFields namePlaceholder={t('fields.foodPlaceholder')} />
      <MealEstimateButtons />
      <SuggestionList
        kind="meal"
        suggestions={suggestions}
        query={query}
        describeItem={describeFood}
        onSelect={(suggestion) => fillMealFields(form, buildMealDraft(suggestion))}
        onLog={logSuggestion}
      />
    </>
  );
}
