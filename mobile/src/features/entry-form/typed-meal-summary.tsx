import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { MealEntry } from '../../domain/entries';
import { LIMITS, parseLimitedNumber, parseName } from '../../domain/limits';
import type { EntryFormValues } from './entry-form-values';
import { MealSummaryCard } from './portion/meal-summary-card';

/** The slot's summary, which includes the form's own food once its name and calories are valid. */
export function TypedMealSummary({ editedEntry }: { editedEntry?: MealEntry }): ReactElement {
  const { control } = useFormContext<EntryFormValues>();
  const [nameText, kcalText] = useWatch({ control, name: ['foodName', 'mealKcal'] });
  const name = parseName(nameText);
  const kcal = parseLimitedNumber(kcalText, LIMITS.mealKcal);
  const typedFood = name === null || kcal === null ? null : { name, kcal };
  return <MealSummaryCard currentFood={typedFood} editedEntry={editedEntry} />;
}
