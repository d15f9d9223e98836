import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailySummary } from '../../domain/daily-summary';
import type { LocalDate } from '../../domain/local-date';
import { useFormatters } from '../../hooks/use-formatters';
import { Dot } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';
import { Touchable, type TouchableProps } from '../../ui/touchable';

interface DayButtonProps extends Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  localDate: LocalDate;
  /** Undefined for a future day, which cannot be selected. */
  summary: DailySummary | undefined;
  isSelected: boolean;
  hasWeekday?: boolean;
  onSelect: (localDate: LocalDate) => void;
}

const DOT_SIZE = 5;

/** A day of a seven-column grid, which is too narrow for scaled text. A dot marks a logged day. */
export function DayButton({
  localDate,
  summary,
  isSelected,
  hasWeekday,
  onSelect,
  ...accessibilityProps
}: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatSignedNumber } = useFormatters();
  const date = formatDate(localDate, 'weekdayMonthDay');
  const unselectedColor = summary?.isToday ? 'primary' : 'text';
  const color = isSelected ? 'background' : unselectedColor;

  return (
    <Touchable
      {...accessibilityProps}
      role="radio"
      aria-checked={isSelected}
      aria-label={
        summary?.isLogged
          ? t('timeline.loggedDay', { date, kcal: formatSignedNumber(summary.balanceKcal) })
          : date
      }
      disabled={!summary}
      onPress={() => onSelect(localDate)}
      style={[styles.day, isSelected && { backgroundColor: colors.text }, !summary && styles.future]}
    >
      {hasWeekday && (
        <Text variant="caption" color={color} allowFontScaling={false}>
          {formatDate(localDate, 'narrowWeekday')}
        </Text>
      )}
      <Text variant="title" color={color} allowFontScaling={false}>
        {formatDate(localDate, 'dayNumber')}
      </Text>
      <View style={styles.dotArea}>
        {summary?.isLogged && (
          <Dot color={summary.balanceKcal > 0 ? 'intake' : 'expenditure'} size={DOT_SIZE} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: 16,
  },
  future: { opacity: 0.35 },
  dotArea: { height: DOT_SIZE },
});
