import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BALANCE_AND_WEIGHT_STYLE,
  BalanceAndWeightCard,
} from '../../../components/analysis/balance-and-weight-card';
import { PlusGate } from '../../../components/plus-gate';
import type { PlusCardId } from '../../../domain/card-configs';
import type { Period } from '../../../domain/period';
import type { IconStyle } from '../../../ui/icon';
import { EXPENDITURE_ESTIMATE_STYLE, ExpenditureEstimateCard } from './expenditure-estimate-card';
import { PERIOD_COMPARISON_STYLE, PeriodComparisonCard } from './period-comparison-card';
import { REFERENCE_VALUES_STYLE, ReferenceValuesCard } from './reference-values-card';
import { WEEKDAY_COMPARISON_STYLE, WeekdayComparisonCard } from './weekday-comparison-card';
import { WEIGHT_OUTLOOK_STYLE, WeightOutlookCard } from './weight-outlook-card';

type CardComponent = (props: { period: Period }) => ReactElement;

interface AnalysisCard {
  iconStyle: IconStyle;
  Component: CardComponent;
}

/** Without Plus, `Card` is not mounted, so it reads and computes nothing. */
function createGatedCard(cardId: PlusCardId, iconStyle: IconStyle, Card: CardComponent): AnalysisCard {
  function GatedCard({ period }: { period: Period }): ReactElement {
    const { t } = useTranslation();
    return (
      <PlusGate title={t(`analysis.titles.${cardId}`)}>
        <Card period={period} />
      </PlusGate>
    );
  }
  return { iconStyle, Component: GatedCard };
}

export const ANALYSIS_CARDS: Record<PlusCardId, AnalysisCard> = {
  weightOutlook: createGatedCard('weightOutlook', WEIGHT_OUTLOOK_STYLE, WeightOutlookCard),
  expenditureEstimate: createGatedCard(
    'expenditureEstimate',
    EXPENDITURE_ESTIMATE_STYLE,
    ExpenditureEstimateCard,
  ),
  periodComparison: createGatedCard('periodComparison', PERIOD_COMPARISON_STYLE, PeriodComparisonCard),
  weekdayComparison: createGatedCard('weekdayComparison', WEEKDAY_COMPARISON_STYLE, WeekdayComparisonCard),
  balanceAndWeight: createGatedCard('balanceAndWeight', BALANCE_AND_WEIGHT_STYLE, BalanceAndWeightCard),
  referenceValues: createGatedCard('referenceValues', REFERENCE_VALUES_STYLE, ReferenceValuesCard),
};
