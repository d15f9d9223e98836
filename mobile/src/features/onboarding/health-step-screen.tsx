import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthStatusCard } from '../../components/health-status-card';
import { METRIC_STYLES } from '../../components/icon-styles';
import { OPTIONAL_HEALTH_METRICS, SWITCH_SETTING_KEYS } from '../../domain/health-metrics';
import { useForegroundQuery } from '../../hooks/use-foreground-query';
import { useHealthStoreActions, useHealthStoreName } from '../../hooks/use-health-store';
import { useServices } from '../../hooks/use-services';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { Button, TextButton } from '../../ui/button';
import { Footnote, ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { SwitchRow } from '../../ui/switch-row';
import { OnboardingStep } from './onboarding-step';
import { useOnboardingStep } from './use-onboarding-step';

function RequestedData(): ReactElement {
  const { t } = useTranslation();
  const store = useHealthStoreName();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <ListGroup>
        <ListRow
          iconStyle={METRIC_STYLES.expenditure}
          title={t('health.onboarding.energy.title')}
          subtitle={t('health.onboarding.energy.message')}
        />
        <ListRow
          iconStyle={METRIC_STYLES.weight}
          title={t('health.onboarding.body.title')}
          subtitle={t('health.onboarding.body.message')}
        />
      </ListGroup>
      <SectionHeader title={t('health.sections.optional')} />
      <ListGroup>
        {OPTIONAL_HEALTH_METRICS.map((metric) => (
          <SwitchRow
            key={metric}
            iconStyle={METRIC_STYLES[metric]}
            title={t(`health.metrics.${metric}`)}
            isOn={settings[SWITCH_SETTING_KEYS[metric]]}
            onChange={(isOn) => updateSettings({ [SWITCH_SETTING_KEYS[metric]]: isOn })}
          />
        ))}
      </ListGroup>
      <Footnote>{t('health.readOnlyNote', { store })}</Footnote>
    </>
  );
}

export function HealthStepScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { healthStore } = useServices();
  const store = useHealthStoreName();
  const { requestAccess } = useHealthStoreActions();
  const { openNextStep } = useOnboardingStep();
  const availability = useForegroundQuery(['healthAvailability'], healthStore.getAvailability) ?? 'available';
  const connection = useMutation({
    mutationFn: () => requestAccess(),
    // The goal step opens after the sync, because its suggestion uses the synced days.
    async onSuccess(isSynced) {
      if (isSynced && navigation.isFocused()) await openNextStep();
    },
  });

  return (
    <OnboardingStep
      title={t('health.onboarding.title')}
      subtitle={t('health.onboarding.subtitle', { store })}
      footer={
        availability === 'available' ? (
          <>
            <Button
              label={t('health.connect')}
              isBusy={connection.isPending}
              onPress={() => connection.mutate()}
            />
            <TextButton label={t('health.onboarding.skip')} onPress={openNextStep} />
          </>
        ) : (
          <Button label={t('common.continue')} onPress={openNextStep} />
        )
      }
    >
      {availability !== 'available' && <HealthStatusCard status={availability} />}
      {availability !== 'unsupported' && <RequestedData />}
    </OnboardingStep>
  );
}
