import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { buildProfileFormValues, type ProfileFormValues } from '../../components/forms/profile-fields';

export type Pace = 'gentle' | 'steady' | 'brisk';

export interface OnboardingValues extends ProfileFormValues {
  currentWeight: string;
  targetWeight: string;
  pace: Pace;
  intakeGoalKcal: string;
  /** The suggestion that `intakeGoalKcal` was last set from. */
  suggestedIntakeKcal: number | null;
}

/** One form spans all steps, so that going back keeps the answers. */
export function OnboardingFormProvider({ children }: PropsWithChildren): ReactElement {
  const form = useForm<OnboardingValues>({
    defaultValues: {
      ...buildProfileFormValues(),
      currentWeight: '',
      targetWeight: '',
      pace: 'steady',
      intakeGoalKcal: '',
      suggestedIntakeKcal: null,
    },
  });
  return <FormProvider {...form}>{children}</FormProvider>;
}
