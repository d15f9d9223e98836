import type { UseFormReturn } from 'react-hook-form';
import { buildExerciseFormValues } from '../../components/forms/exercise-fields';
import { buildFoodFormValues } from '../../components/forms/food-fields';
import { multiplyFood } from '../../domain/portions';
import type {
  DraftPortion,
  EntryFormValues,
  ExerciseDraft,
  MealDraft,
  PendingFood,
} from './entry-form-values';

type EntryForm = Pick<UseFormReturn<EntryFormValues>, 'reset'>;

// Keeping the default values leaves the form changed, so that closing it asks first.
const FILL_OPTIONS = { keepDefaultValues: true };

export function fillMealFields(form: EntryForm, mealDraft: MealDraft): void {
  form.reset((values) => ({ ...values, ...buildFoodFormValues(mealDraft), mealDraft }), FILL_OPTIONS);
}

export function fillMealPortion(form: EntryForm, portion: DraftPortion): void {
  fillMealFields(form, { ...multiplyFood(portion.food, portion.multiplier), aiComment: null, portion });
}

export function clearMealFields(form: EntryForm): void {
  form.reset(
    (values) => ({ ...values, ...buildFoodFormValues(), labelAmountG: '', mealDraft: null }),
    FILL_OPTIONS,
  );
}

/** Adds `food` to the meal that is being built, and clears the fields for the next one. */
export function addPendingFood(form: UseFormReturn<EntryFormValues>, food: PendingFood): void {
  form.setValue('pendingFoods', [...form.getValues('pendingFoods'), food]);
  clearMealFields(form);
}

export function clearWeightFields(form: UseFormReturn<EntryFormValues>): void {
  form.resetField('weight');
  form.resetField('bodyFatPercent');
}

export function clearExerciseFields(form: EntryForm): void {
  form.reset((values) => ({ ...values, ...buildExerciseFormValues(), exerciseDraft: null }), FILL_OPTIONS);
}

export function fillExerciseFields(form: EntryForm, exerciseDraft: ExerciseDraft): void {
  form.reset(
    (values) => ({ ...values, ...buildExerciseFormValues(exerciseDraft), exerciseDraft }),
    FILL_OPTIONS,
  );
}
