import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { MealTimesEditor } from '../../components/meal-times-editor';
import { ReminderSwitch } from '../../components/reminder-switch';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { useRequestNotificationPermission } from '../../hooks/use-notification-permission';
import { useSettings } from '../../hooks/use-settings';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/list';
import { OnboardingStep } from './onboarding-step';
import { ReminderPreview } from './reminder-preview';
import { useFinishOnboarding } from './use-finish-onboarding';

export function MealTimesStepScreen(): ReactElement {
  const { t } = useTranslation();
  const { areRemindersEnabled } = useSettings();
  const requestPermission = useRequestNotificationPermission();
  const finishOnboarding = useFinishOnboarding();
  const completion = useMutation({
    async mutationFn() {
      if (areRemindersEnabled) await requestPermission();
      await finishOnboarding();
    },
  });
  const completeStep = useDoubleTapGuard(completion.mutate);

  return (
    <OnboardingStep
      title={t('onboarding.mealTimes.title')}
      subtitle={t('onboarding.mealTimes.subtitle')}
      footer={
        <Button
          label={t('onboarding.mealTimes.finish')}
          isBusy={completion.isPending}
          onPress={completeStep}
        />
      }
    >
      <MealTimesEditor />
      <ReminderSwitch />
      {areRemindersEnabled && Platform.OS === 'android' && (
        <Footnote>{t('reminders.exactAlarmNote')}</Footnote>
      )}
      {areRemindersEnabled && <ReminderPreview />}
    </OnboardingStep>
  );
}
