import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { addDays, listDates, type LocalDate } from '../../domain/local-date';
import { getPeriod } from '../../domain/period';
import { useDailySummaries } from '../../hooks/use-daily-summaries';
import { Row } from '../../ui/layout';
import { DayButton } from './day-button';

interface WeekStripProps {
  selectedDate: LocalDate;
  onSelect: (localDate: LocalDate) => void;
}

const MIN_SWIPE_DISTANCE = 40;

/** The week of `selectedDate`. A horizontal swipe moves the selection by one week. */
export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const week = getPeriod('week', selectedDate);
  const summaries = useDailySummaries(week);
  const shiftWeek = (weekCount: number): void => onSelect(addDays(selectedDate, 7 * weekCount));

  const swipeGesture = usePanGesture({
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    runOnJS: true,
    onDeactivate: ({ translationX }) => shiftWeek(-Math.sign(translationX)),
  });
  const weekActions = [
    { name: 'previousWeek', label: t('timeline.previousWeek') },
    { name: 'nextWeek', label: t('timeline.nextWeek') },
  ];

  return (
    <GestureDetector gesture={swipeGesture}>
      <Row role="radiogroup" aria-label={t('entry.date')} collapsable={false}>
        {listDates(week).map((localDate, dayIndex) => (
          <DayButton
            key={localDate}
            localDate={localDate}
            summary={summaries[dayIndex]}
            isSelected={localDate === selectedDate}
            hasWeekday
            onSelect={onSelect}
            accessibilityActions={weekActions}
            onAccessibilityAction={({ nativeEvent }) =>
              shiftWeek(nativeEvent.actionName === 'nextWeek' ? 1 : -1)
            }
          />
        ))}
      </Row>
    </GestureDetector>
  );
}
