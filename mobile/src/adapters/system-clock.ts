import { MS_PER_MINUTE } from '../domain/local-date';
import type { Clock } from '../services/clock';

function subscribeToMinutes(listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleNextMinute(): void {
    const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
    timeoutId = setTimeout(() => {
      scheduleNextMinute();
      listener();
    }, delayMs);
  }

  scheduleNextMinute();
  return () => clearTimeout(timeoutId);
}

export function createSystemClock(): Clock {
  return { getNow: () => new Date(), subscribeToMinutes };
}
