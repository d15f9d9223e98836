import type { ComponentType } from 'react';
import type { CardId, PlusCardId } from '../../domain/card-configs';
import type { ChartMetric } from '../../domain/chart-series';
import type { DailySummary } from '../../domain/daily-summary';
import type { EntryKind } from '../../domain/entries';
import type { HealthMetric } from '../../domain/health-metrics';
import { calculateEnergyPercents } from '../../domain/nutrient-coverage';
import { MACRONUTRIENTS, type Nutrient } from '../../domain/nutrition';
import { BalanceView } from './views/balance-view';
import { BarsView } from './views/bars-view';
import { DayBalanceView } from './views/day-balance-view';
import { DayWeightView } from './views/day-weight-view';
import { DayExpenditureView, ExpenditureView } from './views/expenditure-views';
import { GoalBarView } from './views/goal-bar-view';
import { DayMacronutrientView, MacronutrientView } from './views/macronutrient-views';
import { MealSlotView } from './views/meal-slot-view';
import { ReadingsView } from './views/readings-view';
import type { DayViewProps, PeriodViewProps } from './views/view-props';

export type ChartCardId = Exclude<CardId, PlusCardId | 'dailyGuide'>;

export interface ChartCardDefinition {
  metric: ChartMetric;
  PeriodView: ComponentType<PeriodViewProps>;
  DayView: ComponentType<DayViewProps>;
  /** A further condition for drawing the chart, besides a value of `metric`. */
  hasData?: (summaries: readonly DailySummary[]) => boolean;
  /** The entry that an empty card offers to add. Without one, only the health store has the data. */
  entryKind?: EntryKind;
  /** The card says "Not allowed" if one of these cannot be read. */
  healthMetrics?: HealthMetric[];
  /** The card states its coverage if some meals lack one of these. */
  nutrients?: readonly Nutrient[];
  /** The Plus cards that the card's menu opens. */
  comparisonIds?: PlusCardId[];
}

export const CHART_CARDS: Record<ChartCardId, ChartCardDefinition> = {
  balance: {
    metric: 'balance',
    PeriodView: BalanceView,
    DayView: DayBalanceView,
    entryKind: 'meal',
    comparisonIds: ['periodComparison', 'weekdayComparison', 'balanceAndWeight'],
  },
  weight: {
    metric: 'weight',
    PeriodView: ReadingsView,
    DayView: DayWeightView,
    entryKind: 'weight',
    healthMetrics: ['weight'],
    comparisonIds: ['weightOutlook', 'balanceAndWeight', 'referenceValues'],
  },
  intake: {
    metric: 'intake',
    PeriodView: BarsView,
    DayView: MealSlotView,
    entryKind: 'meal',
    comparisonIds: ['periodComparison'],
  },
  expenditure: {
    metric: 'expenditure',
    PeriodView: ExpenditureView,
    DayView: DayExpenditureView,
    entryKind: 'exercise',
    healthMetrics: ['activeEnergy', 'restingEnergy'],
    comparisonIds: ['expenditureEstimate', 'periodComparison'],
  },
  bodyFat: {
    metric: 'bodyFat',
    PeriodView: ReadingsView,
    DayView: GoalBarView,
    entryKind: 'weight',
    healthMetrics: ['bodyFat'],
  },
  macronutrients: {
    metric: 'intake',
    PeriodView: MacronutrientView,
    DayView: DayMacronutrientView,
    hasData: (summaries) => calculateEnergyPercents(summaries) !== null,
    entryKind: 'meal',
    nutrients: MACRONUTRIENTS,
    comparisonIds: ['referenceValues'],
  },
  salt: {
    metric: 'salt',
    PeriodView: BarsView,
    DayView: MealSlotView,
    entryKind: 'meal',
    nutrients: ['salt'],
    comparisonIds: ['referenceValues'],
  },
  steps: { metric: 'steps', PeriodView: BarsView, DayView: GoalBarView, healthMetrics: ['steps'] },
  sleep: { metric: 'sleep', PeriodView: BarsView, DayView: GoalBarView, healthMetrics: ['sleep'] },
  water: { metric: 'water', PeriodView: BarsView, DayView: GoalBarView, healthMetrics: ['water'] },
};
