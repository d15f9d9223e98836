import { chunk } from 'es-toolkit/array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/bottom-sheet';
import { addDays, listDates, type LocalDate } from '../../domain/local-date';
import { getPeriod, shiftPeriod } from '../../domain/period';
import { useDailySummaries } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_MAX_FONT_SCALE } from '../../ui/theme';
import { DayButton } from './day-button';

interface CalendarSheetProps {
  selectedDate: LocalDate;
  onSelect: (localDate: LocalDate) => void;
  onClose: () => void;
}

/** Six weeks hold any month, and a fixed height keeps the arrows in place while paging. */
const GRID_DAY_COUNT = 42;
const WEEK_ROW_STYLE = { minHeight: 45 };

export function CalendarSheet({ selectedDate, onSelect, onClose }: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [month, setMonth] = useState(getPeriod('month', selectedDate));
  const firstWeek = getPeriod('week', month.startDate);
  const gridDates = listDates({
    startDate: firstWeek.startDate,
    endDate: addDays(firstWeek.startDate, GRID_DAY_COUNT - 1),
  });
  const summaries = useDailySummaries(month);

  function renderDay(localDate: LocalDate): ReactElement {
    if (localDate < month.startDate || localDate > month.endDate) return <Column key={localDate} flex={1} />;
    const summary = summaries.find((candidate) => candidate.localDate === localDate);
    return (
      <DayButton
        key={localDate}
        localDate={localDate}
        summary={summary}
        isSelected={localDate === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <BottomSheet title={t('timeline.openCalendar')} variant="alert" onClose={onClose}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('timeline.previousMonth')}
          tone="neutral"
          onPress={() => setMonth(shiftPeriod(month, -1))}
        />
        <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatDate(month.startDate, 'yearMonth')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('timeline.nextMonth')}
          tone="neutral"
          isDisabled={month.endDate >= today}
          onPress={() => setMonth(shiftPeriod(month, 1))}
        />
      </Row>
      <Row aria-hidden>
        {listDates(firstWeek).map((localDate) => (
          <Column key={localDate} flex={1} align="center">
            <Text variant="caption" color="textSecondary" allowFontScaling={false}>
              {formatDate(localDate, 'narrowWeekday')}
            </Text>
          </Column>
        ))}
      </Row>
      <Column role="radiogroup" aria-label={t('entry.date')}>
        {chunk(gridDates, 7).map((weekDates) => (
          <Row key={weekDates[0]} style={WEEK_ROW_STYLE}>
            {weekDates.map(renderDay)}
          </Row>
        ))}
      </Column>
    </BottomSheet>
  );
}
