import type { UseFormReturn } from 'react-hook-form';
import { buildExerciseFormValues } from '../../components/forms/exercise-fields';
import { buildFoodFormValues } from '../../components/forms/food-fields';
import type { EntryFormValues, ExerciseDraft, MealDraft } from './entry-form-values';

type EntryForm = Pick<UseFormReturn<EntryFormValues>, 'reset'>;

// Keeping the default values leaves the form changed, so that closing it asks first.
const FILL_OPTIONS = { keepDefaultValues: true };

export function fillMealFields(form: EntryForm, mealDraft: MealDraft): void {
  form.reset((values) => ({ ...values, ...buildFoodFormValues(mealDraft), mealDraft }), FILL_OPTIONS);
}

export function clearMealFields(form: EntryForm): void {
  form.reset(
    (values) => ({ ...values, ...buildFoodFormValues(), labelAmountG: '', mealDraft: null }),
    FILL_OPTIONS,
  );
}

export function fillExerciseFields(form: EntryForm, exerciseDraft: ExerciseDraft): void {
  form.reset(
    (values) => ({ ...values, ...buildExerciseFormValues(exerciseDraft), exerciseDraft }),
    FILL_OPTIONS,
  );
}
