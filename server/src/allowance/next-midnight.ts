/** Every UTC offset in use is a multiple of 15 minutes, so every local midnight is too. */
const OFFSET_STEP_MS = 15 * 60_000;

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the first instant of the next calendar day in `timeZone`, also where daylight saving skips 00:00. */
export function getNextMidnight(now: number, timeZone: string): number {
  const dateFormat = new Intl.DateTimeFormat('en', { timeZone });
  const currentDate = dateFormat.format(now);
  let instant = Math.ceil(now / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  while (dateFormat.format(instant) === currentDate) instant += OFFSET_STEP_MS;
  return instant;
}
