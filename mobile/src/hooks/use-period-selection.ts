import { useMemo, useState } from 'react';
import type { LocalDate } from '../domain/local-date';
import { getPeriod, type Period, type PeriodSize } from '../domain/period';
import { useToday } from './use-now';

export interface PeriodSelection<Size> {
  period: Period & { size: Size };
  /** Shows the period of the new size that contains the last day of the current one, or today. */
  selectSize: (size: Size) => void;
  selectPeriod: (period: Period) => void;
}

/** Starts at the period that contains today, and follows today past midnight until the user pages back. */
export function usePeriodSelection<Size extends PeriodSize>(initialSize: Size): PeriodSelection<Size> {
  const today = useToday();
  const [size, selectSize] = useState(initialSize);
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const anchorDate = pastDate !== null && pastDate < today ? pastDate : today;
  const period = useMemo(() => ({ ...getPeriod(size, anchorDate), size }), [size, anchorDate]);
  return { period, selectSize, selectPeriod: ({ endDate }) => setPastDate(endDate < today ? endDate : null) };
}
