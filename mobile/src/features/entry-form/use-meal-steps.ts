import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { PortionedFood } from '../../domain/portions';
import { usePlatformControls } from '../../ui/platform-controls';
import type { EntryFormValues } from './entry-form-values';

type MealStep = { name: 'form' } | { name: 'barcode' } | { name: 'portion'; portionedFood: PortionedFood };

export interface MealSteps {
  step: MealStep;
  /** While true, the form shows only its Name and Calories fields, above the search results. */
  isSearching: boolean;
  setIsSearching: (isSearching: boolean) => void;
  openScanner: () => void;
  openPortionEditor: (portionedFood: PortionedFood) => void;
  returnToForm: () => void;
}

const FORM_STEP: MealStep = { name: 'form' };

/** The steps replace each other inside the Add Entry sheet, so they share its form and close with it. */
export function useMealSteps(form: UseFormReturn<EntryFormValues>): MealSteps {
  const navigation = useNavigation();
  const { interceptBackPress } = usePlatformControls();
  const [step, setStep] = useState(FORM_STEP);
  const [isSearching, setIsSearching] = useState(false);

  // A screen above this one can return values for the fields that the search hides.
  useEffect(() => navigation.addListener('blur', () => setIsSearching(false)), [navigation]);

  useEffect(() => {
    if (step.name !== 'form') return interceptBackPress(() => setStep(FORM_STEP));
    if (isSearching) return interceptBackPress(() => setIsSearching(false));
  }, [step.name, isSearching, interceptBackPress]);

  /** Only the form shows the time and its error, so an invalid time keeps the user there. */
  async function openStep(nextStep: MealStep): Promise<void> {
    if (await form.trigger('time')) setStep(nextStep);
    else setIsSearching(false);
  }

  return {
    step,
    isSearching,
    setIsSearching,
    openScanner: () => void openStep({ name: 'barcode' }),
    openPortionEditor: (portionedFood) => void openStep({ name: 'portion', portionedFood }),
    returnToForm: () => setStep(FORM_STEP),
  };
}
