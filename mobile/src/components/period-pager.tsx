import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPeriod, shiftPeriod, type Period } from '../domain/period';
import { useToday } from '../hooks/use-now';
import { usePeriodLabels } from '../hooks/use-period-labels';
import { Chip } from '../ui/chip';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { COMPACT_MAX_FONT_SCALE } from '../ui/theme';
import { useIsLargeText } from '../ui/use-is-large-text';

interface PeriodControlProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** The period's name between arrows. It does not page past today. */
export function PeriodPager({ period, onChange }: PeriodControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodLabels();
  const today = useToday();
  return (
    <Row style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        tone="plain"
        label={t('trends.period.previous')}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Text
        aria-live="polite"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {formatPeriod(period)}
      </Text>
      <IconButton
        icon={ChevronRight}
        tone="plain"
        label={t('trends.period.next')}
        isDisabled={period.endDate >= today}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </Row>
  );
}

/** Returns to the period that contains today. It is hidden in that period. */
export function TodayChip({ period, onChange }: PeriodControlProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  if (period.endDate >= today) return null;
  const buttonProps = { label: t('common.today'), onPress: () => onChange(getPeriod(period.size, today)) };
  // At large text sizes the label would leave no room for the screen's title.
  return isLargeText ? <IconButton icon={CalendarCheck} {...buttonProps} /> : <Chip {...buttonProps} />;
}

const styles = StyleSheet.create({ pager: { marginHorizontal: -6 }, label: { flex: 1 } });
