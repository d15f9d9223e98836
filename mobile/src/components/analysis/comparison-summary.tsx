import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareAverages, type ComparedDays } from '../../domain/comparisons';
import { useFormatters } from '../../hooks/use-formatters';
import { Column } from '../../ui/layout';
import { ValueText } from '../../ui/value-text';
import { useMetricFormat } from '../charts/use-metric-format';
import { MetricRow } from './card-row';
import { Caption, Explanation, Headline } from './card-texts';

const COMPARED_METRICS = [
  { metric: 'balance', unit: 'kcal' },
  { metric: 'intake', unit: 'kcal' },
  { metric: 'expenditure', unit: 'kcal' },
  { metric: 'steps', unit: 'steps' },
  { metric: 'sleep', unit: 'minutes' },
] as const;

type ComparisonRowProps = (typeof COMPARED_METRICS)[number] & { days: ComparedDays };

function ComparisonRow({ metric, unit, days }: ComparisonRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatters();
  const { formatValue, valueAxis } = useMetricFormat(metric);
  const averages = compareAverages(days, metric);
  if (averages === null) return null;
  const formatAverage = (value: number): string =>
    metric === 'sleep' ? formatValue(value) : valueAxis.formatTick(value, 0);
  const subtitle = t('analysis.comparison.transition', {
    from: formatAverage(averages.baseline),
    to: formatAverage(averages.current),
  });
  return (
    <MetricRow metric={metric} subtitle={subtitle}>
      <ValueText
        variant="body"
        isTabular
        value={formatSignedNumber(averages.difference)}
        unit={t(`common.units.${unit}`)}
      />
    </MetricRow>
  );
}

interface ComparisonSummaryProps extends PropsWithChildren {
  days: ComparedDays;
  /** Names the baseline, such as "vs Jan 4 – 6". */
  context: string;
  /** Says which days are compared. */
  caption: string;
}

/** The change in each daily average from the baseline days to the current days. `children` are the chart. */
export function ComparisonSummary({
  days,
  context,
  caption,
  children,
}: ComparisonSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatters();
  const balance = compareAverages(days, 'balance');
  if (balance === null) return <Explanation>{t('analysis.comparison.empty')}</Explanation>;
  const hasUnloggedDay = [...days.baselineDays, ...days.currentDays].some(({ isLogged }) => !isLogged);
  return (
    <>
      <Headline
        value={formatSignedNumber(balance.difference)}
        unit={t('analysis.kcalPerDay')}
        context={context}
      />
      {children}
      {COMPARED_METRICS.map((row) => (
        <ComparisonRow key={row.metric} {...row} days={days} />
      ))}
      <Column>
        <Caption>{caption}</Caption>
        {hasUnloggedDay && <Caption>{t('analysis.comparison.loggedDaysOnly')}</Caption>}
      </Column>
    </>
  );
}
