import type { ReactElement } from 'react';
import type { Food } from '../../domain/entries';
import { LIMITS } from '../../domain/limits';
import { Column } from '../../ui/layout';
import { formatFieldNumber, readNumber, readOptionalNumber } from './field-text';
import { FormRow } from './form-row';
import { useFieldSpecs } from './use-field-specs';

export interface FoodFormValues {
  foodName: string;
  mealKcal: string;
  proteinG: string;
  fatG: string;
  carbG: string;
  saltG: string;
}

export function buildFoodFormValues(food?: Food): FoodFormValues {
  return {
    foodName: food?.name ?? '',
    mealKcal: formatFieldNumber(food?.kcal ?? null),
    proteinG: formatFieldNumber(food?.proteinG ?? null),
    fatG: formatFieldNumber(food?.fatG ?? null),
    carbG: formatFieldNumber(food?.carbG ?? null),
    saltG: formatFieldNumber(food?.saltG ?? null),
  };
}

/** `originalFood` is the food that filled the form. Its mass holds only while the calories are unchanged. */
export function readFood(values: FoodFormValues, originalFood?: Food): Food {
  const kcal = readNumber(values.mealKcal, LIMITS.mealKcal);
  return {
    name: values.foodName.trim(),
    amountG: originalFood?.kcal === kcal ? originalFood.amountG : null,
    kcal,
    proteinG: readOptionalNumber(values.proteinG, LIMITS.macronutrientG),
    fatG: readOptionalNumber(values.fatG, LIMITS.macronutrientG),
    carbG: readOptionalNumber(values.carbG, LIMITS.macronutrientG),
    saltG: readOptionalNumber(values.saltG, LIMITS.saltG),
  };
}

export function NutrientFields(): ReactElement {
  const { getNumberSpec } = useFieldSpecs();
  return (
    <FormRow<FoodFormValues>
      fields={{
        proteinG: getNumberSpec('proteinG'),
        fatG: getNumberSpec('fatG'),
        carbG: getNumberSpec('carbG'),
        saltG: getNumberSpec('saltG'),
      }}
    />
  );
}

export function FoodFields({ autoFocusField }: { autoFocusField?: 'foodName' | 'mealKcal' }): ReactElement {
  const { getNameSpec, getNumberSpec } = useFieldSpecs();
  return (
    <Column gap="sm">
      <FormRow<FoodFormValues>
        fields={{ foodName: getNameSpec(), mealKcal: getNumberSpec('mealKcal') }}
        autoFocusField={autoFocusField}
      />
      <NutrientFields />
    </Column>
  );
}
