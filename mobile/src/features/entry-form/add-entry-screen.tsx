import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import type { EntryKind } from '../../domain/entries';
import { pickSourcedFood, type SourcedFood } from '../../domain/portions';
import { BarcodeStep } from './barcode/barcode-step';
import { EntryFormStep } from './entry-form-step';
import type { MealDraft, PendingFood } from './entry-form-values';
import { addPendingFood, fillMealFields } from './fill-form';
import { PortionStep } from './portion/portion-step';
import { useEntrySaving } from './use-entry-saving';
import { useMealSteps } from './use-meal-steps';
import { useNewEntryForm, type NewEntryOptions } from './use-new-entry-form';

type AddEntryParams = NewEntryOptions & {
  kind?: EntryKind;
  /** Fills the meal fields. A screen above this one returns its result here. */
  mealDraft?: MealDraft;
  /** Fills the meal's name only. */
  foodName?: string;
};

export function AddEntryScreen({
  route: { params = {} },
}: StaticScreenProps<AddEntryParams | undefined>): ReactElement {
  const [kind, setKind] = useState(params.kind ?? 'meal');
  const form = useNewEntryForm(params);
  const mealSteps = useMealSteps(form);
  const { step, setIsSearching, returnToForm } = mealSteps;

  function showSegment(segmentKind: EntryKind): void {
    setKind(segmentKind);
    setIsSearching(false);
    returnToForm();
  }

  const saving = useEntrySaving(form, kind, showSegment);

  const { reset, setValue } = form;
  useEffect(() => {
    if (params.foodName) setValue('foodName', params.foodName, { shouldDirty: true });
  }, [params.foodName, setValue]);
  useEffect(() => {
    if (params.mealDraft) fillMealFields({ reset }, params.mealDraft);
  }, [params.mealDraft, reset]);

  function addFoodAndSearch(food: PendingFood): void {
    addPendingFood(form, food);
    setIsSearching(true);
    returnToForm();
  }

  function editFoodValues(food: SourcedFood): void {
    fillMealFields(form, { ...pickSourcedFood(food), aiComment: null });
    showSegment('meal');
  }

  return (
    <FormProvider {...form}>
      {step.name === 'form' && (
        <EntryFormStep kind={kind} saving={saving} mealSteps={mealSteps} onChangeKind={setKind} />
      )}
      {step.name === 'barcode' && <BarcodeStep onFound={mealSteps.openPortionEditor} onBack={returnToForm} />}
      {step.name === 'portion' && (
        <PortionStep
          portionedFood={step.portionedFood}
          onSave={(food) => saving.saveFoods([food])}
          onAddAnother={addFoodAndSearch}
          onEditValues={editFoodValues}
          onBack={returnToForm}
        />
      )}
      {saving.discardSheet}
    </FormProvider>
  );
}
