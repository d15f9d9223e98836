/** Every UTC offset in use is a multiple of 15 minutes, so every local midnight is too. */
const OFFSET_STEP_MS = 15 * 60_000;

/** Returns UTC for a name that is unknown here, such as "GMT+9": a refusal would block that phone's purchases. */
export function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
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
