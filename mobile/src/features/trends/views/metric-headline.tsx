import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompoundHeadline } from '../../../components/analysis/card-texts';
import { useMetricFormat } from '../../../components/charts/use-metric-format';
import type { ChartMetric } from '../../../domain/chart-series';
import { useAnimatedNumber } from '../../../ui/use-animated-number';

interface MetricHeadlineProps {
  metric: ChartMetric;
  value: number;
  /** Extends the unit, as in "kcal a day". */
  qualifier?: 'perDay' | 'inTotal';
  context?: string;
}

/** A headline that animates to `value` and formats it in the unit of `metric`. */
export function MetricHeadline({ metric, value, qualifier, context }: MetricHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const parts = useMetricFormat(metric).formatParts(useAnimatedNumber(value));
  const qualifiedParts = parts.map((part, index) =>
    qualifier && index === parts.length - 1
      ? { ...part, unit: t(`trends.${qualifier}`, { unit: part.unit }) }
      : part,
  );
  return <CompoundHeadline parts={qualifiedParts} context={context} />;
}
