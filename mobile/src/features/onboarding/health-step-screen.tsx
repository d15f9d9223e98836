import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthMetricSwitches } from '../../components/health-metric-switches';
import { HealthStatusCard } from '../../components/health-status-card';
import { METRIC_STYLES } from '../../components/icon-styles';
import { useForegroundQuery } from '../../hooks/use-foreground-query';
import { useHealthStoreActions, useHealthStoreName } from '../../hooks/use-health-store';
import { useServices } from '../../hooks/use-services';
import { Button, TextButton } from '../../ui/button';
import { Footnote, ListGroup, ListRow } from '../../ui/list';
import { OnboardingStep } from './onboarding-step';
import { useOnboardingStep } from './use-onboarding-step';

function RequestedData(): ReactElement {
  const { t } = useTranslation();
  const store = useHealthStoreName();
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
      <HealthMetricSwitches />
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
