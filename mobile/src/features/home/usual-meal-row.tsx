import { sumBy } from 'es-toolkit/math';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listSlotEntries } from '../../database/suggestions';
import type { TodayOverview } from '../../database/today-overview';
import { getTrailingRange } from '../../domain/local-date';
import { findUsualMeal } from '../../domain/meal-repeats';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { useFormatters } from '../../hooks/use-formatters';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useRepeatMeal } from '../../hooks/use-repeat-meal';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';
import { Touchable } from '../../ui/touchable';

const HISTORY_DAY_COUNT = 28;

/** Offers the next meal's most frequent foods, to be logged with one tap. */
export function UsualMealRow({ overview }: { overview: TodayOverview }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const repeatMeal = useRepeatMeal();
  const today = overview.summary.localDate;
  const slot = overview.mealBudgets[0]?.slot;
  const caloriesOnlyName = t('food.caloriesOnly.name');
  const meal = useLocalQuery(['usualMeal', today, slot, caloriesOnlyName], (database) => {
    const entries = slot ? listSlotEntries(database, slot, getTrailingRange(today, HISTORY_DAY_COUNT)) : [];
    return findUsualMeal(entries.filter(({ name }) => name !== caloriesOnlyName));
  });
  const logOnce = useDoubleTapGuard(() => meal && slot && repeatMeal(meal, slot));
  if (!meal) return null;

  const names = meal.map(({ name }) => name).join(t('food.nameSeparator'));
  const kcal = formatNumber(sumBy(meal, (entry) => entry.kcal));
  return (
    <Touchable
      accessibilityHint={t('food.repeats.usualHint')}
      onPress={logOnce}
      style={[styles.button, { backgroundColor: colors.primaryContainer }]}
    >
      <Column flex={1}>
        <Text variant="caption" weight="semibold" color="primary">
          {[t('food.repeats.usual'), t('common.kcalValue', { kcal })].join(t('common.separator'))}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {names}
        </Text>
      </Column>
      <View style={[styles.plus, { backgroundColor: colors.primary }]}>
        <Icon icon={Plus} color="onPrimary" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  plus: { width: 30, height: 30, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
