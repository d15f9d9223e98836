import { sortBy } from 'es-toolkit/array';
import type { DailyTotal, SleepInterval } from './health-records';
import { getLocalDate, MS_PER_MINUTE, type LocalDate } from './local-date';

interface SleepSession {
  endAt: number;
  asleepMs: number;
}

/** Time awake up to this length interrupts a session without ending it. */
const MAX_AWAKE_MS = 120 * MS_PER_MINUTE;

function mergeIntoSessions(intervals: readonly SleepInterval[]): SleepSession[] {
  const sessions: SleepSession[] = [];
  for (const { startAt, endAt } of sortBy(intervals, ['startAt'])) {
    const session = sessions.at(-1);
    if (!session || startAt - session.endAt > MAX_AWAKE_MS) {
      sessions.push({ endAt, asleepMs: endAt - startAt });
    } else if (endAt > session.endAt) {
      session.asleepMs += endAt - Math.max(startAt, session.endAt);
      session.endAt = endAt;
    }
  }
  return sessions;
}

/** Returns the minutes in the union of `intervals`. A whole session counts on the date that it ends. */
export function sumSleepByWakeDate(intervals: readonly SleepInterval[]): DailyTotal[] {
  const minutesByDate = new Map<LocalDate, number>();
  for (const { endAt, asleepMs } of mergeIntoSessions(intervals)) {
    const wakeDate = getLocalDate(new Date(endAt));
    minutesByDate.set(wakeDate, (minutesByDate.get(wakeDate) ?? 0) + asleepMs / MS_PER_MINUTE);
  }
  return Array.from(minutesByDate, ([localDate, value]) => ({ localDate, value }));
}
