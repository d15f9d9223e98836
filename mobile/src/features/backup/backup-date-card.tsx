import Archive from 'lucide-react-native/icons/archive';
import type { PropsWithChildren, ReactElement } from 'react';
import { getLocalDate, getMinuteOfDay } from '../../domain/local-date';
import { useFormatters } from '../../hooks/use-formatters';
import { Card, CardHeader } from '../../ui/card';
import { ValueText } from '../../ui/value-text';

export function BackupDateCard({
  title,
  createdAt,
  children,
}: PropsWithChildren<{ title: string; createdAt: number }>): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  const instant = new Date(createdAt);
  return (
    <Card>
      <CardHeader title={title} iconStyle={{ icon: Archive, color: 'steps' }} />
      <ValueText
        value={formatDate(getLocalDate(instant), 'yearMonthDay')}
        unit={formatTime(getMinuteOfDay(instant))}
      />
      {children}
    </Card>
  );
}
