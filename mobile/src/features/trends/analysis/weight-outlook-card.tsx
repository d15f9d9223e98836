import { clamp } from 'es-toolkit/math';
import Telescope from 'lucide-react-native/icons/telescope';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation, Headline } from '../../../components/analysis/card-texts';
import { listGoalHistory } from '../../../database/goals';
import { fitEnergyModel, type EnergyModel } from '../../../domain/expenditure-estimate';
import { findGoalsForDate } from '../../../domain/goals';
import { forecastTarget, hasRecentWeight, projectWeight } from '../../../domain/weight-outlook';
import { useFormatters } from '../../../hooks/use-formatters';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { useToday } from '../../../hooks/use-now';
import type { IconStyle } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { AddWeightButton } from './add-weight-button';
import { EstimateCard } from './estimate-card';
import { RecordRequirements } from './record-requirements';
import { TargetDate } from './target-date';
import { useEnergyHistory } from './use-energy-history';
import { WeightOutlookChart } from './weight-outlook-chart';

export const WEIGHT_OUTLOOK_STYLE: IconStyle = { icon: Telescope, color: 'weight' };

const DEFAULT_WEEK_COUNT = 8;
const MIN_WEEK_COUNT = 4;
const MAX_WEEK_COUNT = 26;
const WEEKS_AFTER_TARGET = 2;

function WeightOutlook({ model }: { model: EnergyModel }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight, weightUnit } = useFormatters();
  const today = useToday();
  const goals = findGoalsForDate(useLocalQuery(['goalHistory'], listGoalHistory), today);
  const forecast = forecastTarget(model, goals);
  const weight = `${formatWeight(goals.targetWeightKg)}\u00A0${weightUnit}`;

  if (forecast.status === 'approaching') {
    const weekCount = clamp(
      Math.ceil(forecast.dayCount / 7) + WEEKS_AFTER_TARGET,
      MIN_WEEK_COUNT,
      MAX_WEEK_COUNT,
    );
    return (
      <>
        <TargetDate model={model} targetWeightKg={goals.targetWeightKg} dayCount={forecast.dayCount} />
        <WeightOutlookChart model={model} targetWeightKg={goals.targetWeightKg} weekCount={weekCount} />
      </>
    );
  }
  return (
    <>
      <Headline
        value={formatWeight(projectWeight(model, 7 * DEFAULT_WEEK_COUNT).weightKg)}
        unit={t('analysis.outlook.inWeeks', { unit: weightUnit, weeks: DEFAULT_WEEK_COUNT })}
        context={t('analysis.outlook.atCurrentPace')}
      />
      <Text variant="label">{t(`analysis.outlook.statuses.${forecast.status}`, { weight })}</Text>
      <WeightOutlookChart
        model={model}
        targetWeightKg={goals.targetWeightKg}
        weekCount={DEFAULT_WEEK_COUNT}
      />
    </>
  );
}

export function WeightOutlookCard(): ReactElement {
  const { t } = useTranslation();
  const { records, displayedExpenditure } = useEnergyHistory();
  const priorKcal = displayedExpenditure.kcal;
  const model = useMemo(() => fitEnergyModel(records, priorKcal), [records, priorKcal]);
  const hasOutlook = model !== null && hasRecentWeight(model);

  function renderContent(): ReactElement {
    if (model === null) return <RecordRequirements records={records} />;
    if (hasOutlook) return <WeightOutlook model={model} />;
    return (
      <>
        <Explanation>{t('analysis.outlook.stale')}</Explanation>
        <AddWeightButton />
      </>
    );
  }

  return (
    <EstimateCard
      title={t('analysis.titles.weightOutlook')}
      iconStyle={WEIGHT_OUTLOOK_STYLE}
      isEmpty={!hasOutlook}
    >
      {renderContent()}
    </EstimateCard>
  );
}
