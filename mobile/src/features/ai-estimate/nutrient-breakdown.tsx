import type { MealEstimate } from '@calorie-balance/contracts/estimates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NutrientValue } from '../../components/nutrient-value';
import { KCAL_PER_GRAM, MACRONUTRIENTS, NUTRIENTS } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/use-formatters';
import { Row } from '../../ui/layout';
import { RADIUS } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';

/** A bar of each macronutrient's share of the energy, above the grams of every nutrient. */
export function NutrientBreakdown({ estimate }: { estimate: MealEstimate }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const segments = MACRONUTRIENTS.map((nutrient) => ({
    nutrient,
    kcal: estimate[`${nutrient}G`] * KCAL_PER_GRAM[nutrient],
  })).filter(({ kcal }) => kcal > 0);

  return (
    <>
      {segments.length > 0 && (
        <Row aria-hidden style={styles.bar}>
          {segments.map(({ nutrient, kcal }) => (
            <View
              key={nutrient}
              style={[styles.segment, { flex: kcal, backgroundColor: colors[nutrient] }]}
            />
          ))}
        </Row>
      )}
      <Row canWrap gap="xs">
        {NUTRIENTS.map((nutrient) => (
          <NutrientValue
            key={nutrient}
            label={t(`common.metrics.${nutrient}`)}
            color={nutrient}
            value={formatNumber(estimate[`${nutrient}G`], nutrient === 'salt' ? 1 : 0)}
            unit={t('common.units.g')}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  segment: { minWidth: 10, height: 10, borderRadius: RADIUS.pill },
});
