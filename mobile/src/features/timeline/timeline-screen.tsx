import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/tab-screen';
import { listEntries } from '../../database/entries';
import { setDayExcluded } from '../../database/excluded-days';
import { getSingleDayRange, type LocalDate } from '../../domain/local-date';
import { useDailySummary } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useLocalWrite } from '../../hooks/use-local-write';
import { useToday } from '../../hooks/use-now';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { ListGroup } from '../../ui/list';
import { CenteredState } from '../../ui/state-card';
import { SwitchRow } from '../../ui/switch-row';
import { CalendarSheet } from './calendar-sheet';
import { DayTotals } from './day-totals';
import { EntryGroupCard } from './entry-group-card';
import { groupEntries } from './group-entries';
import { WeekStrip } from './week-strip';

/** Without `localDate`, Timeline shows today and follows it past midnight. */
export type TimelineParams = { localDate?: LocalDate } | undefined;

export function TimelineScreen({ route }: StaticScreenProps<TimelineParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const runWrite = useLocalWrite();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = useToday();
  const requestedDate = route.params?.localDate ?? today;
  const localDate = requestedDate < today ? requestedDate : today;
  const summary = useDailySummary(localDate);
  const entries = useLocalQuery(['entries', localDate], (database) =>
    listEntries(database, getSingleDayRange(localDate)),
  );

  function selectDate(selectedDate: LocalDate): void {
    setIsCalendarOpen(false);
    navigation.dispatch(
      CommonActions.setParams({ localDate: selectedDate < today ? selectedDate : undefined }),
    );
  }

  return (
    <TabScreen
      title={t('common.tabs.timeline')}
      subtitle={formatDate(localDate, 'yearMonth')}
      actions={
        <>
          {!summary.isToday && <Chip label={t('common.today')} onPress={() => selectDate(today)} />}
          <IconButton
            icon={Calendar}
            label={t('timeline.openCalendar')}
            onPress={() => setIsCalendarOpen(true)}
          />
        </>
      }
    >
      <WeekStrip selectedDate={localDate} onSelect={selectDate} />
      <DayTotals summary={summary} />
      {groupEntries(entries).map((group) => (
        <EntryGroupCard key={group.key} group={group} summary={summary} />
      ))}
      {entries.length === 0 && (
        <Card>
          <CenteredState
            icon={NotebookPen}
            color="intake"
            title={t('timeline.empty.title')}
            message={t(summary.isToday ? 'timeline.empty.today' : 'timeline.empty.past')}
          >
            <Button
              icon={Plus}
              label={t('timeline.empty.action')}
              tone="secondary"
              isCompact
              onPress={() => navigation.navigate('AddEntry', { localDate })}
            />
          </CenteredState>
        </Card>
      )}
      {(summary.meals.mealCount > 0 || summary.isExcluded) && (
        <ListGroup>
          <SwitchRow
            title={t('timeline.exclude')}
            subtitle={t('timeline.excludeHint')}
            isOn={summary.isExcluded}
            onChange={(isExcluded) =>
              runWrite(({ database }) => setDayExcluded(database, localDate, isExcluded))
            }
          />
        </ListGroup>
      )}
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={localDate}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </TabScreen>
  );
}
