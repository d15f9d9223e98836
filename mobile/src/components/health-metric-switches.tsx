import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OPTIONAL_HEALTH_METRICS,
  SWITCH_SETTING_KEYS,
  type OptionalHealthMetric,
} from '../domain/health-metrics';
import { useSettings, useUpdateSettings } from '../hooks/use-settings';
import { ListGroup, SectionHeader } from '../ui/list';
import { SwitchRow } from '../ui/switch-row';
import { METRIC_STYLES } from './icon-styles';

interface HealthMetricSwitchesProps {
  describeState?: (metric: OptionalHealthMetric) => string;
  onEnable?: (metric: OptionalHealthMetric) => void;
}

export function HealthMetricSwitches({ describeState, onEnable }: HealthMetricSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  async function setMetricEnabled(metric: OptionalHealthMetric, isOn: boolean): Promise<void> {
    const isSaved = await updateSettings({ [SWITCH_SETTING_KEYS[metric]]: isOn });
    if (isSaved && isOn) onEnable?.(metric);
  }

  return (
    <>
      <SectionHeader title={t('health.sections.optional')} />
      <ListGroup>
        {OPTIONAL_HEALTH_METRICS.map((metric) => (
          <SwitchRow
            key={metric}
            iconStyle={METRIC_STYLES[metric]}
            title={t(`health.metrics.${metric}`)}
            subtitle={describeState?.(metric)}
            isOn={settings[SWITCH_SETTING_KEYS[metric]]}
            onChange={(isOn) => setMetricEnabled(metric, isOn)}
          />
        ))}
      </ListGroup>
    </>
  );
}
