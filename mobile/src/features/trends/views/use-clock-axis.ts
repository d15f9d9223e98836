import { MINUTES_PER_DAY } from '../../../domain/local-date';
import { useFormatters } from '../../../hooks/use-formatters';
import type { XAxis } from '../../../ui/charts/chart-types';

const LABELED_HOURS = [0, 6, 12, 18, 24];

/** The day is a single slot. */
export function convertMinuteToX(minuteOfDay: number): number {
  return minuteOfDay / MINUTES_PER_DAY;
}

export function useClockAxis(): XAxis {
  const { formatTime } = useFormatters();
  return {
    slotCount: 1,
    labels: LABELED_HOURS.map((hour) => ({ x: convertMinuteToX(hour * 60), text: formatTime(hour * 60) })),
  };
}
