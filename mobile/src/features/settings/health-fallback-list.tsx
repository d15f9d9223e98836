import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { METRIC_STYLES } from '../../components/icon-styles';
import { CORE_HEALTH_METRICS } from '../../domain/health-metrics';
import { Footnote, ListGroup, ListRow, SectionHeader } from '../../ui/list';

/** Names the source of each value on a phone without a usable health store. */
export function HealthFallbackList(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('health.fallbacks.title')} />
      <ListGroup>
        {CORE_HEALTH_METRICS.map((metric) => (
          <ListRow
            key={metric}
            iconStyle={METRIC_STYLES[metric]}
            title={t(`health.metrics.${metric}`)}
            subtitle={t(`health.fallbacks.sources.${metric}`)}
          />
        ))}
      </ListGroup>
      <Footnote>{t('health.fallbacks.note')}</Footnote>
    </>
  );
}
