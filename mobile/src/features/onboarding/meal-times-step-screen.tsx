import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MealTimesEditor } from '../../components/meal-times-editor';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { Button } from '../../ui/button';
import { OnboardingStep } from './onboarding-step';
import { useFinishOnboarding } from './use-finish-onboarding';

export function MealTimesStepScreen(): ReactElement {
  const { t } = useTranslation();
  const finishOnboarding = useDoubleTapGuard(useFinishOnboarding());
  return (
    <OnboardingStep
      title={t('onboarding.mealTimes.title')}
      subtitle={t('onboarding.mealTimes.subtitle')}
      footer={<Button label={t('onboarding.mealTimes.finish')} onPress={finishOnboarding} />}
    >
      <MealTimesEditor />
    </OnboardingStep>
  );
}
