import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NutrientFields } from '../../components/forms/food-fields';
import { FormRow } from '../../components/forms/form-row';
import { useFieldSpecs, type FieldSpec } from '../../components/forms/use-field-specs';
import type { Entry } from '../../domain/entries';
import { buildMealEntries } from '../../domain/meal-repeats';
import type { PortionedFood, SourcedFood } from '../../domain/portions';
import { useServices } from '../../hooks/use-services';
import { TextButton } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/list';
import { findActiveDraft, type EntryFormValues } from './entry-form-values';
import { clearMealFields, fillMealPortion } from './fill-form';
import { MealEstimateButtons } from './meal-estimate-buttons';
import { PortionMultiplier } from './portion/portion-multiplier';
import { FoodSearchResults } from './search/food-search-results';
import { QuickFoodList } from './search/quick-food-list';
import { useFoodSuggestions } from './search/use-food-suggestions';
import { TypedMealSummary } from './typed-meal-summary';
import type { MealSteps } from './use-meal-steps';

interface MealSegmentProps {
  mealSteps: MealSteps;
  onQuickAdd: (entries: Entry[]) => void;
}

export function MealSegment({ mealSteps, onQuickAdd }: MealSegmentProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { getNameSpec, getNumberSpec } = useFieldSpecs();
  const form = useFormContext<EntryFormValues>();
  const { control, getValues } = form;
  const portion = useWatch({
    control,
    compute: ({ mealDraft, foodName }) => findActiveDraft(mealDraft, foodName)?.portion ?? null,
  });
  const hasName = useWatch({ control, name: 'foodName', compute: (foodName) => foodName.trim() !== '' });
  const hasPendingFoods = useWatch({ control, name: 'pendingFoods' }).length > 0;
  const { isSearching, setIsSearching, openPortionEditor } = mealSteps;
  const hasSearchText = isSearching && hasName;

  function fillForm({ food }: PortionedFood): void {
    mealSteps.stopSearch();
    fillMealPortion(form, { food, multiplier: 1 });
  }

  const listProps = {
    suggestions: useFoodSuggestions(),
    onLog: (foods: SourcedFood[]) => onQuickAdd(buildMealEntries(foods, getValues(), device.generateId)),
  };
  const nameSpec: FieldSpec = {
    ...getNameSpec(t('fields.foodPlaceholder')),
    enterKeyHint: 'search',
    // With calories already typed, the user is naming a meal instead of looking for one.
    onFocus: () => setIsSearching(getValues('mealKcal') === ''),
  };
  const kcalSpec: FieldSpec = { ...getNumberSpec('mealKcal'), onFocus: () => setIsSearching(false) };

  return (
    <>
      <Column gap="sm">
        <FormRow<EntryFormValues>
          fields={{ foodName: nameSpec, mealKcal: kcalSpec }}
          autoFocusField={isSearching ? 'foodName' : undefined}
        />
        {!isSearching && <NutrientFields />}
      </Column>
      {isSearching && <FoodSearchResults {...listProps} onSelect={openPortionEditor} />}
      {portion && !isSearching && <PortionMultiplier portion={portion} onOpenEditor={openPortionEditor} />}
      <MealEstimateButtons>
        <IconButton
          icon={ScanBarcode}
          label={t('food.barcode.title')}
          tone="secondary"
          shape="tile"
          onPress={mealSteps.openScanner}
        />
      </MealEstimateButtons>
      {(hasPendingFoods || portion) && <TypedMealSummary />}
      {portion && <TextButton label={t('entry.clearFields')} onPress={() => clearMealFields(form)} />}
      {!portion && !hasSearchText && <QuickFoodList {...listProps} onSelect={fillForm} />}
      {!hasName && <Footnote>{t('food.caloriesOnly.tip')}</Footnote>}
    </>
  );
}
