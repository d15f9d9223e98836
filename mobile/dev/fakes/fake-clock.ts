import type { Clock } from '../../src/services/clock';
import { createListenerSet } from './listener-set';

export interface FakeClock extends Clock {
  setNow: (now: Date) => void;
}

/** A clock that moves only when `setNow` is called. */
export function createFakeClock(initialNow: Date): FakeClock {
  const { addListener, emitEvent } = createListenerSet();
  let now = initialNow;
  return {
    getNow: () => new Date(now),
    subscribeToMinutes: addListener,
    setNow(newNow) {
      now = newNow;
      emitEvent();
    },
  };
}
