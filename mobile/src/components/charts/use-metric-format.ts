import { useTranslation } from 'react-i18next';
import type { ChartMetric } from '../../domain/chart-series';
import { convertFromKg } from '../../domain/units';
import { useFormatters } from '../../hooks/use-formatters';
import type { ValueAxisOptions } from '../../ui/charts/chart-types';
import type { ValuePart } from '../../ui/value-text';

/** Its functions take values in the stored unit: kg for weight and minutes for sleep. */
export interface MetricFormat {
  /** Converts a stored value to the axis unit, which is the user's weight unit, and hours for sleep. */
  axisFactor: number;
  valueAxis: ValueAxisOptions;
  formatParts: (value: number) => ValuePart[];
  formatValue: (value: number) => string;
}

/** `minSpan` is in the stored unit. */
const METRIC_SCALES = {
  balance: { unit: 'kcal', fractionDigits: 0, minSpan: 400 },
  intake: { unit: 'kcal', fractionDigits: 0, minSpan: 1000 },
  expenditure: { unit: 'kcal', fractionDigits: 0, minSpan: 1000 },
  weight: { unit: 'kg', fractionDigits: 1, minSpan: 1 },
  bodyFat: { unit: 'percent', fractionDigits: 1, minSpan: 2 },
  salt: { unit: 'g', fractionDigits: 1, minSpan: 3 },
  steps: { unit: 'steps', fractionDigits: 0, minSpan: 4000 },
  sleep: { unit: 'hours', fractionDigits: 0, minSpan: 240 },
  water: { unit: 'ml', fractionDigits: 0, minSpan: 1000 },
} as const satisfies Record<ChartMetric, object>;

export function useMetricFormat(metric: ChartMetric): MetricFormat {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber, language, weightUnit } = useFormatters();
  const { unit, fractionDigits, minSpan } = METRIC_SCALES[metric];
  const axisFactors: Partial<Record<ChartMetric, number>> = {
    weight: convertFromKg(1, weightUnit),
    sleep: 1 / 60,
  };
  const axisFactor = axisFactors[metric] ?? 1;
  const formatAmount = metric === 'balance' ? formatSignedNumber : formatNumber;

  function formatTick(axisValue: number, tickFractionDigits: number): string {
    const amount = formatAmount(axisValue, tickFractionDigits);
    return metric === 'sleep' ? t('trends.chart.hourTick', { hours: amount }) : amount;
  }

  function formatParts(value: number): ValuePart[] {
    if (metric === 'sleep') {
      const minutes = Math.round(value);
      const hourPart = { value: formatNumber(Math.floor(minutes / 60)), unit: t('common.units.hours') };
      const minutePart = { value: formatNumber(minutes % 60), unit: t('common.units.minutes') };
      return minutes % 60 === 0 ? [hourPart] : [hourPart, minutePart];
    }
    const displayUnit = metric === 'weight' ? weightUnit : unit;
    return [
      { value: formatAmount(value * axisFactor, fractionDigits), unit: t(`common.units.${displayUnit}`) },
    ];
  }

  function formatValue(value: number): string {
    const isKanjiUnit = language === 'ja' && (unit === 'hours' || unit === 'steps');
    const separator = unit === 'percent' || isKanjiUnit ? '' : ' ';
    return formatParts(value)
      .flatMap((part) => [part.value, part.unit])
      .join(separator);
  }

  return { axisFactor, valueAxis: { minSpan: minSpan * axisFactor, formatTick }, formatParts, formatValue };
}
