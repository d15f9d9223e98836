import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailySummary } from '../../domain/daily-summary';
import { calculateNutrientGoalG } from '../../domain/goals';
import { NUTRIENTS, type Nutrient } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/use-formatters';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useHasTwoColumns } from '../../ui/use-has-two-columns';
import { ValueText } from '../../ui/value-text';

function CoverageText({
  coveredMealCount,
  mealCount,
}: {
  coveredMealCount: number;
  mealCount: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (coveredMealCount === 0 || coveredMealCount === mealCount) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {t('home.coverage', { covered: coveredMealCount, total: mealCount })}
    </Text>
  );
}

interface NutrientBarProps {
  summary: DailySummary;
  nutrient: Nutrient;
  hasOwnCoverage: boolean;
}

function NutrientBar({
  summary: { meals, goals },
  nutrient,
  hasOwnCoverage,
}: NutrientBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const hasTwoColumns = useHasTwoColumns();
  const { grams, coveredMealCount } = meals[nutrient];
  const goalG = calculateNutrientGoalG(goals, nutrient);
  const fractionDigits = nutrient === 'salt' ? 1 : 0;
  return (
    <Column accessible gap="xs" style={{ flexGrow: 1, flexBasis: hasTwoColumns ? '40%' : 0 }}>
      <Text variant="caption" color="textSecondary">
        {t(`common.metrics.${nutrient}`)}
      </Text>
      <ProgressBar fraction={(grams ?? 0) / goalG} color={nutrient} />
      <ValueText
        variant="label"
        value={grams === null ? t('common.noValue') : formatNumber(grams, fractionDigits)}
        unit={t('home.nutrientGoal', { grams: formatNumber(goalG, fractionDigits) })}
      />
      {hasOwnCoverage && <CoverageText coveredMealCount={coveredMealCount} mealCount={meals.mealCount} />}
    </Column>
  );
}

export function NutrientBars({ summary }: { summary: DailySummary }): ReactElement {
  const { meals } = summary;
  const { coveredMealCount } = meals.protein;
  const isCoverageShared = NUTRIENTS.every(
    (nutrient) => meals[nutrient].coveredMealCount === coveredMealCount,
  );
  return (
    <Column gap="xs">
      <Row gap="md" align="flex-start" canWrap>
        {NUTRIENTS.map((nutrient) => (
          <NutrientBar
            key={nutrient}
            summary={summary}
            nutrient={nutrient}
            hasOwnCoverage={!isCoverageShared}
          />
        ))}
      </Row>
      {isCoverageShared && <CoverageText coveredMealCount={coveredMealCount} mealCount={meals.mealCount} />}
    </Column>
  );
}
