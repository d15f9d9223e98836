import { useState, type ReactElement } from 'react';
import { RestoreFileStep } from './restore-file-step';
import { RestorePasswordStep } from './restore-password-step';
import { RestoreReviewStep, type RestoreTarget } from './restore-review-step';
import type { RestoreStep, RestoreStepProps } from './restore-step';

/**
 * Leads from choosing a file to confirming it, without a navigator or a database. `onRestore` is
 * called only with a backup that has been decrypted, validated and confirmed.
 */
export function RestoreFlow({
  Frame,
  ...target
}: Pick<RestoreStepProps<'file'>, 'Frame'> & RestoreTarget): ReactElement {
  const [step, setStep] = useState<RestoreStep>({ name: 'file' });
  switch (step.name) {
    case 'file':
      return <RestoreFileStep Frame={Frame} step={step} onStepChange={setStep} />;
    case 'password':
      return <RestorePasswordStep Frame={Frame} step={step} onStepChange={setStep} />;
    case 'review':
      return <RestoreReviewStep Frame={Frame} step={step} {...target} />;
  }
}
