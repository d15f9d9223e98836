import type { PropsWithChildren, ReactElement } from 'react';
import { buildInstant, getLocalDate, getMinuteOfDay, type LocalDate } from '../domain/local-date';
import { useFormatters } from '../hooks/use-formatters';
import { useNow } from '../hooks/use-now';
import type { IconStyle } from '../ui/icon';
import { Row } from '../ui/layout';
import { ListRow } from '../ui/list';
import { usePlatformControls } from '../ui/platform-controls';
import { useIsLargeText } from '../ui/use-is-large-text';

/** The time picker needs a date. On this one no time zone changes its clocks. */
const REFERENCE_DATE = '2025-01-15';

interface PickerRowProps {
  title: string;
  iconStyle?: IconStyle;
}

/** Shows `children` after the title, or below it at large text sizes. */
function PickerRow({ children, ...rowProps }: PropsWithChildren<PickerRowProps>): ReactElement {
  return useIsLargeText() ? (
    <ListRow {...rowProps} subtitle={<Row>{children}</Row>} />
  ) : (
    <ListRow {...rowProps} control={children} />
  );
}

interface TimeRowProps extends PickerRowProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeRow({ title, iconStyle, minuteOfDay, onChange }: TimeRowProps): ReactElement {
  const { DateTimeField } = usePlatformControls();
  const { language, formatTime } = useFormatters();
  const picker = (
    <DateTimeField
      mode="time"
      label={title}
      language={language}
      value={buildInstant(REFERENCE_DATE, minuteOfDay)}
      valueText={formatTime(minuteOfDay)}
      onChange={(value) => onChange(getMinuteOfDay(value))}
    />
  );
  return (
    <PickerRow title={title} iconStyle={iconStyle}>
      {picker}
    </PickerRow>
  );
}

interface DateRowProps {
  title: string;
  localDate: LocalDate;
  onChange: (localDate: LocalDate) => void;
}

/** Picks a date up to today. */
export function DateRow({ title, localDate, onChange }: DateRowProps): ReactElement {
  const { DateTimeField } = usePlatformControls();
  const { language, formatDate } = useFormatters();
  const now = useNow();
  const picker = (
    <DateTimeField
      mode="date"
      label={title}
      language={language}
      value={buildInstant(localDate)}
      valueText={formatDate(localDate, 'yearMonthDay')}
      maximumDate={now}
      onChange={(value) => onChange(getLocalDate(value))}
    />
  );
  return <PickerRow title={title}>{picker}</PickerRow>;
}
