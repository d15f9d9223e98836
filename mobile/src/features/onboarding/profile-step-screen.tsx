import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatFieldWeight } from '../../components/forms/field-text';
import { ProfileFields } from '../../components/forms/profile-fields';
import { METRIC_STYLES } from '../../components/icon-styles';
import { parseDecimalInput } from '../../domain/number-input';
import { convertToKg, type WeightUnit } from '../../domain/units';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { Button } from '../../ui/button';
import { SectionHeader } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import { StateCard } from '../../ui/state-card';
import type { OnboardingValues } from './onboarding-form';
import { OnboardingStep } from './onboarding-step';
import { useOnboardingStep } from './use-onboarding-step';

export function ProfileStepScreen(): ReactElement {
  const { t } = useTranslation();
  const { weightUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  const { getValues, setValue } = useFormContext<OnboardingValues>();
  const { openNextStep } = useOnboardingStep();

  async function changeUnits(newUnit: WeightUnit): Promise<void> {
    const isSaved = await updateSettings({
      weightUnit: newUnit,
      heightUnit: newUnit === 'kg' ? 'cm' : 'ftIn',
    });
    if (!isSaved) return;
    // Weights typed on a later step are still in the previous unit.
    for (const fieldName of ['currentWeight', 'targetWeight'] as const) {
      const weight = parseDecimalInput(getValues(fieldName));
      if (weight !== null) setValue(fieldName, formatFieldWeight(convertToKg(weight, weightUnit), newUnit));
    }
  }

  return (
    <OnboardingStep
      title={t('onboarding.profile.title')}
      subtitle={t('onboarding.profile.subtitle')}
      footer={<Button label={t('common.continue')} onPress={openNextStep} />}
    >
      <ProfileFields />
      <SectionHeader title={t('onboarding.profile.units')} />
      <SegmentedControl
        label={t('onboarding.profile.units')}
        options={[
          { value: 'kg', label: t('onboarding.profile.metric') },
          { value: 'lb', label: t('onboarding.profile.imperial') },
        ]}
        value={weightUnit}
        onChange={changeUnits}
      />
      <SectionHeader title={t('onboarding.profile.reason.heading')} />
      <StateCard
        {...METRIC_STYLES.restingEnergy}
        title={t('onboarding.profile.reason.title')}
        message={t('onboarding.profile.reason.message')}
      />
    </OnboardingStep>
  );
}
