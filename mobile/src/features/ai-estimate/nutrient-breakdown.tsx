import type { MealEstimate } from '@calorie-balance/contracts/estimates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KCAL_PER_GRAM, MACRONUTRIENTS, NUTRIENTS } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/use-formatters';
import { Dot } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { ValueText } from '../../ui/value-text';

/** A bar of each macronutrient's share of the energy, above the grams of every nutrient. */
export function NutrientBreakdown({ estimate }: { estimate: MealEstimate }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const cellStyle = useIsLargeText() ? styles.wideCell : styles.cell;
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
      <Row canWrap style={styles.grid}>
        {NUTRIENTS.map((nutrient) => (
          <Column key={nutrient} accessible style={cellStyle}>
            <Row gap="xs">
              <Dot color={nutrient} />
              <Text variant="caption" color="textSecondary">
                {t(`common.metrics.${nutrient}`)}
              </Text>
            </Row>
            <ValueText
              value={formatNumber(estimate[`${nutrient}G`], nutrient === 'salt' ? 1 : 0)}
              unit={t('common.units.g')}
            />
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  segment: { minWidth: 10, height: 10, borderRadius: RADIUS.pill },
  grid: { rowGap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '22%' },
  wideCell: { minWidth: '50%' },
});
