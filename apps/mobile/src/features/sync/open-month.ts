import { instantAt, monthOf, shiftMonth, wallClock, type Instant, type Month } from "@waytally/shared";

/** The same time of day, on the first day of the next month that is open: as near to the truth as the books allow. */
export function intoOpenMonth(occurredAt: Instant, closed: ReadonlySet<Month>, timeZone: string): Instant {
  const { day, time } = wallClock(occurredAt, timeZone);
  let month = shiftMonth(monthOf(day), 1);
  while (closed.has(month)) month = shiftMonth(month, 1);
  return instantAt(`${month}-01`, time, timeZone);
}
