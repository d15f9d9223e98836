import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/bottom-sheet';
import { DateRow, TimeRow } from '../../components/date-time-rows';
import { buildEntryTime, getEntryMinuteOfDay, moveEntryTime, type EntryTime } from '../../domain/entry-time';
import { addDays, type LocalDate } from '../../domain/local-date';
import { useToday } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { ListGroup } from '../../ui/list';
import type { TimeSelection } from './entry-form-values';

interface EntryTimeSheetProps {
  time: EntryTime;
  error: ReactNode;
  onChange: (time: EntryTime, selection: TimeSelection) => void;
  onClose: () => void;
}

export function EntryTimeSheet({ time, error, onChange, onClose }: EntryTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const minuteOfDay = getEntryMinuteOfDay(time);
  const changeDate = (localDate: LocalDate): void =>
    onChange(moveEntryTime(time, localDate, minuteOfDay), 'date');

  const footer = (
    <>
      {error}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={t('entry.when')} footer={footer} onClose={onClose}>
      <ChipRow>
        <Chip label={t('entry.now')} onPress={() => onChange(buildEntryTime(clock.getNow()), 'now')} />
        <Chip label={t('common.yesterday')} onPress={() => changeDate(addDays(today, -1))} />
      </ChipRow>
      <ListGroup>
        <DateRow title={t('entry.date')} localDate={time.localDate} onChange={changeDate} />
        <TimeRow
          title={t('entry.time')}
          minuteOfDay={minuteOfDay}
          onChange={(newMinuteOfDay) =>
            onChange(moveEntryTime(time, time.localDate, newMinuteOfDay), 'dateAndTime')
          }
        />
      </ListGroup>
    </BottomSheet>
  );
}
