import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailySummary } from '../../../domain/daily-summary';
import { calculateStatistics, METRIC_SELECTORS } from '../../../domain/metrics';
import { MACRONUTRIENTS, type Macronutrient } from '../../../domain/nutrition';
import { useFormatters } from '../../../hooks/use-formatters';
import { Dot } from '../../../ui/icon';
import { Column, EqualColumns, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ValueText } from '../../../ui/value-text';
import type { EnergyPercents } from './macronutrient-chart';

interface MacronutrientHeadlineProps {
  summaries: readonly DailySummary[];
  percents: EnergyPercents;
}

/** Each nutrient's share of energy and its grams. It also serves as the chart's color key. */
export function MacronutrientHeadline({ summaries, percents }: MacronutrientHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function describeGrams(nutrient: Macronutrient): string {
    const statistics = calculateStatistics(summaries, METRIC_SELECTORS[nutrient]);
    if (statistics === null) return t('common.noValue');
    const grams = formatNumber(statistics.average);
    if (statistics.isTodayOnly) return t('trends.macronutrients.gramsToday', { grams });
    return t(summaries.length === 1 ? 'trends.macronutrients.grams' : 'trends.macronutrients.gramsPerDay', {
      grams,
    });
  }

  return (
    <EqualColumns gap="sm">
      {MACRONUTRIENTS.map((nutrient) => (
        <Column key={nutrient} accessible>
          <Row gap="xs">
            <Dot color={nutrient} />
            <Text variant="caption" color="textSecondary">
              {t(`common.metrics.${nutrient}`)}
            </Text>
          </Row>
          <ValueText value={formatNumber(percents[nutrient])} unit={t('common.units.percent')} />
          <Text variant="caption" weight="regular" color="textSecondary">
            {describeGrams(nutrient)}
          </Text>
        </Column>
      ))}
    </EqualColumns>
  );
}
