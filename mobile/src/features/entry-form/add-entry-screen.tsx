import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { EntryKind } from '../../domain/entries';
import type { LocalDate } from '../../domain/local-date';
import { getRepeatSource } from '../../domain/meal-repeats';
import type { MealSlot } from '../../domain/meal-slots';
import { pickSourcedFood, type SourcedFood } from '../../domain/portions';
import { BarcodeStep } from './barcode/barcode-step';
import { EntryFormStep } from './entry-form-step';
import type { MealDraft, PendingFood } from './entry-form-values';
import { clearMealFields, fillMealFields } from './fill-form';
import { PortionStep } from './portion/portion-step';
import { useEntrySaving } from './use-entry-saving';
import { useInitialValues } from './use-initial-values';
import { useMealSteps } from './use-meal-steps';

type AddEntryParams = {
  kind?: EntryKind;
  /** The default is today. */
  localDate?: LocalDate;
  /** The default follows the time. */
  slot?: MealSlot;
  /** Fills the meal fields. A screen above this one returns its result here. */
  mealDraft?: MealDraft;
  /** Fills the meal's name only. */
  foodName?: string;
};

export function AddEntryScreen({
  route: { params = {} },
}: StaticScreenProps<AddEntryParams | undefined>): ReactElement {
  const [kind, setKind] = useState(params.kind ?? 'meal');
  const initialValues = useInitialValues(params);
  const form = useForm({ defaultValues: initialValues });
  const saving = useEntrySaving(form, initialValues, kind);
  const mealSteps = useMealSteps(form);
  const { step, setIsSearching, returnToForm } = mealSteps;

  const { reset, setValue } = form;
  useEffect(() => {
    if (params.foodName) setValue('foodName', params.foodName, { shouldDirty: true });
  }, [params.foodName, setValue]);
  useEffect(() => {
    if (params.mealDraft) fillMealFields({ reset }, params.mealDraft);
  }, [params.mealDraft, reset]);

  function addPendingFood(food: PendingFood): void {
    setValue('pendingFoods', [...form.getValues('pendingFoods'), food]);
    clearMealFields(form);
    setIsSearching(true);
    returnToForm();
  }

  function editFoodValues(food: SourcedFood): void {
    fillMealFields(form, { ...pickSourcedFood(food), source: getRepeatSource(food.source), aiComment: null });
    setIsSearching(false);
    returnToForm();
  }

  return (
    <FormProvider {...form}>
      {step.name === 'form' && (
        <EntryFormStep
          kind={kind}
          isSlotLinked={params.slot === undefined && form.getValues('slot') === initialValues.slot}
          saving={saving}
          mealSteps={mealSteps}
          onChangeKind={setKind}
        />
      )}
      {step.name === 'barcode' && <BarcodeStep onFound={mealSteps.openPortionEditor} onBack={returnToForm} />}
      {step.name === 'portion' && (
        <PortionStep
          portionedFood={step.portionedFood}
          onSave={(food) => saving.saveFoods([food])}
          onAddAnother={addPendingFood}
          onEditValues={editFoodValues}
          onBack={returnToForm}
        />
      )}
      {saving.discardSheet}
    </FormProvider>
  );
}
