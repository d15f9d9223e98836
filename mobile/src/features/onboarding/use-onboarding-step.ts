import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

/** The routes that follow Welcome, in order. */
export const STEP_NAMES = ['ProfileStep', 'HealthStep', 'GoalStep', 'MealTimesStep'];

interface OnboardingStepState {
  /** 0 on Welcome. */
  stepNumber: number;
  /** Opens the next step if the answers so far are valid. */
  openNextStep: () => Promise<void>;
}

export function useOnboardingStep(): OnboardingStepState {
  const navigation = useNavigation();
  const form = useFormContext();
  const stepNumber = STEP_NAMES.indexOf(useRoute().name) + 1;

  function navigateToNextStep(): void {
    const nextStepName = STEP_NAMES[stepNumber];
    if (nextStepName === undefined) throw new RangeError(`stepNumber ${stepNumber} is the last step`);
    // A submitted form validates on every keystroke, which the next step's empty fields must not.
    form.reset(form.getValues(), { keepValues: true, keepDefaultValues: true });
    Keyboard.dismiss();
    navigation.dispatch(CommonActions.navigate(nextStepName));
  }

  return { stepNumber, openNextStep: () => form.handleSubmit(navigateToNextStep)() };
}
