import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { getLocalDate, type LocalDate } from '../domain/local-date';
import { useServices } from './use-services';

const NowContext = createContext<Date | null>(null);
const TodayContext = createContext<LocalDate | null>(null);

export function NowProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, device } = useServices();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => clock.subscribeToMinutes(() => setNow(clock.getNow())), [clock]);
  useEffect(() => device.subscribeToForeground(() => setNow(clock.getNow())), [clock, device]);
  return (
    <NowContext value={now}>
      <TodayContext value={getLocalDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

/** Returns the time for display. It advances every minute and when the app returns to the foreground. */
export function useNow(): Date {
  const now = use(NowContext);
  if (now === null) throw new Error('useNow requires a NowProvider ancestor');
  return now;
}

/** Unlike `useNow`, causes a render only when the date changes. */
export function useToday(): LocalDate {
  const today = use(TodayContext);
  if (today === null) throw new Error('useToday requires a NowProvider ancestor');
  return today;
}
