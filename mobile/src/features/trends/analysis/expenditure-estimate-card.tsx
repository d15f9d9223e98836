import Flame from 'lucide-react-native/icons/flame';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Explanation, Headline } from '../../../components/analysis/card-texts';
import {
  DISPLAYED_AVERAGE_DAY_COUNT,
  HISTORY_DAY_COUNT,
  type DisplayedExpenditure,
} from '../../../domain/energy-history';
import { cleanRecords, type EnergyRecord } from '../../../domain/energy-records';
import {
  countUsableRecords,
  estimateExpenditure,
  type ExpenditureEstimate,
} from '../../../domain/expenditure-estimate';
import { useFormatters } from '../../../hooks/use-formatters';
import { ChartLegend } from '../../../ui/charts/chart-legend';
import type { IconStyle } from '../../../ui/icon';
import { Separator } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { EstimateCard } from './estimate-card';
import { RangeScale } from './range-scale';
import { RecordRequirements } from './record-requirements';
import { useEnergyHistory } from './use-energy-history';

export const EXPENDITURE_ESTIMATE_STYLE: IconStyle = { icon: Flame, color: 'expenditure' };

/** A lower estimate means that most food is not logged. */
const MIN_PLAUSIBLE_PRIOR_FRACTION = 0.5;
const NEGLIGIBLE_DIFFERENCE_KCAL = 30;
const SCALE_PADDING_KCAL = 200;

function roundToTens(kcal: number): number {
  return 10 * Math.round(kcal / 10);
}

interface EstimateComparisonProps {
  estimate: ExpenditureEstimate;
  displayedExpenditure: DisplayedExpenditure;
}

function EstimateComparison({ estimate, displayedExpenditure }: EstimateComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { source } = displayedExpenditure;
  const kcal = roundToTens(estimate.kcal);
  const marginKcal = roundToTens(estimate.upperKcal - estimate.kcal);
  const displayedKcal = roundToTens(displayedExpenditure.kcal);
  const distanceKcal = Math.abs(kcal - displayedKcal);
  const direction = kcal < displayedKcal ? 'lower' : 'higher';
  const relation = distanceKcal < NEGLIGIBLE_DIFFERENCE_KCAL ? 'same' : direction;
  const scaleRadiusKcal = Math.max(marginKcal, distanceKcal) + SCALE_PADDING_KCAL;
  return (
    <>
      <Headline
        value={formatNumber(kcal)}
        unit={t('analysis.expenditure.margin', { kcal: formatNumber(marginKcal) })}
      />
      <Text variant="label">
        {t(`analysis.expenditure.differences.${source}.${relation}`, { kcal: formatNumber(distanceKcal) })}
      </Text>
      <RangeScale
        domain={{ min: kcal - scaleRadiusKcal, max: kcal + scaleRadiusKcal }}
        highlightedRange={{ min: kcal - marginKcal, max: kcal + marginKcal }}
        color="expenditure"
        markers={[
          { value: displayedKcal, color: 'text' },
          { value: kcal, color: 'expenditure' },
        ]}
      />
      <ChartLegend
        items={[
          { label: t('analysis.expenditure.interval'), color: 'expenditure', mark: 'lightDot' },
          {
            label: t(`analysis.expenditure.sources.${source}`, {
              days: DISPLAYED_AVERAGE_DAY_COUNT,
              kcal: formatNumber(displayedKcal),
            }),
            color: 'text',
          },
        ]}
      />
    </>
  );
}

function EstimateBasis({ records }: { records: readonly EnergyRecord[] }): ReactElement {
  const { t } = useTranslation();
  const { loggedDayCount, weightCount } = countUsableRecords(records);
  const incompleteDayCount = cleanRecords(records).filter(
    ({ intakeStatus }) => intakeStatus === 'incomplete',
  ).length;
  return (
    <>
      <Caption>
        {t('analysis.expenditure.basis', {
          days: loggedDayCount,
          weights: weightCount,
          window: HISTORY_DAY_COUNT,
        })}
      </Caption>
      {incompleteDayCount > 0 && (
        <Caption>{t('analysis.expenditure.incomplete', { count: incompleteDayCount })}</Caption>
      )}
    </>
  );
}

export function ExpenditureEstimateCard(): ReactElement {
  const { t } = useTranslation();
  const { records, displayedExpenditure } = useEnergyHistory();
  const priorKcal = displayedExpenditure.kcal;
  const estimate = useMemo(() => estimateExpenditure(records, priorKcal), [records, priorKcal]);
  const isPlausible = estimate !== null && estimate.kcal >= MIN_PLAUSIBLE_PRIOR_FRACTION * priorKcal;

  function renderContent(): ReactElement {
    if (estimate === null) return <RecordRequirements records={records} />;
    if (!isPlausible) return <Explanation>{t('analysis.expenditure.implausible')}</Explanation>;
    return (
      <>
        <EstimateComparison estimate={estimate} displayedExpenditure={displayedExpenditure} />
        <Separator />
        <EstimateBasis records={records} />
      </>
    );
  }

  return (
    <EstimateCard
      title={t('analysis.titles.expenditureEstimate')}
      iconStyle={EXPENDITURE_ESTIMATE_STYLE}
      isEmpty={!isPlausible}
    >
      {renderContent()}
    </EstimateCard>
  );
}
