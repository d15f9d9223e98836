import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { PortionedFood } from '../../domain/portions';
import { useBackPress } from '../../ui/use-back-press';
import { readTypedMeal, type EntryFormValues } from './entry-form-values';
import { addPendingFood } from './fill-form';

type MealStep = { name: 'form' } | { name: 'barcode' } | { name: 'portion'; portionedFood: PortionedFood };

export interface MealSteps {
  step: MealStep;
  /** While true, the form shows only its Name and Calories fields, above the search results. */
  isSearching: boolean;
  setIsSearching: (isSearching: boolean) => void;
  /** Also dismisses the keyboard. */
  stopSearch: () => void;
  openScanner: () => void;
  openPortionEditor: (portionedFood: PortionedFood) => void;
  returnToForm: () => void;
}

const FORM_STEP: MealStep = { name: 'form' };

/** The steps replace each other inside the Add Entry sheet, so they share its form and close with it. */
export function useMealSteps(form: UseFormReturn<EntryFormValues>): MealSteps {
  const navigation = useNavigation();
  const [step, setStep] = useState(FORM_STEP);
  const [isSearching, setIsSearching] = useState(false);

  // A screen above this one can return values for the fields that the search hides.
  useEffect(() => navigation.addListener('blur', () => setIsSearching(false)), [navigation]);

  const returnToForm = (): void => setStep(FORM_STEP);

  function stopSearch(): void {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  useBackPress(returnToForm, step.name !== 'form');
  useBackPress(stopSearch, step.name === 'form' && isSearching);

  /** Only the form shows the time and its error, so an invalid time keeps the user there. */
  async function openStep(nextStep: MealStep): Promise<void> {
    if (await form.trigger('time')) setStep(nextStep);
    else setIsSearching(false);
  }

  /** A meal that has calories becomes a pending food, so that it is saved with the scanned product. */
  async function openScanner(): Promise<void> {
    if (form.getValues('mealKcal') !== '') {
      if (!(await form.trigger())) return;
      addPendingFood(form, { ...readTypedMeal(form.getValues()), portionLabel: null });
    }
    await openStep({ name: 'barcode' });
  }

  return {
    step,
    isSearching,
    setIsSearching,
    stopSearch,
    openScanner: () => void openScanner(),
    openPortionEditor: (portionedFood) => void openStep({ name: 'portion', portionedFood }),
    returnToForm,
  };
}
