import { TZDate, tzOffset } from "@date-fns/tz";
import { UTCDateMini } from "@date-fns/utc";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";

/** A calendar day, "YYYY-MM-DD". It has no zone, and days compare as strings. */
export type Day = string;
/** A calendar month, "YYYY-MM". */
export type Month = string;
/** A moment, in ISO 8601. */
export type Instant = string;
/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

// Arithmetic runs on a calendar with no offset, so the zone of the phone or the server can never move a day.
const onCalendar = (day: Day): Date => new UTCDateMini(day);
const toDay = (date: Date): Day => date.toISOString().slice(0, 10);

export const shiftDay = (day: Day, days: number): Day => toDay(addDays(onCalendar(day), days));
/** 31 January plus one month is the last day of February. */
export const shiftDayByMonths = (day: Day, months: number): Day => toDay(addMonths(onCalendar(day), months));
export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(onCalendar(to), onCalendar(from));

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const shiftMonth = (month: Month, months: number): Month => monthOf(shiftDayByMonths(`${month}-01`, months));

export function monthRange(month: Month): DayRange {
  const from = `${month}-01`;
  return { from, to: toDay(lastDayOfMonth(onCalendar(from))) };
}

/** The day and the "HH:mm" that a clock in `timeZone` shows at `instant`. */
export function wallClock(instant: Instant | Date, timeZone: string): { day: Day; time: string } {
  const moment = new Date(instant);
  const shown = new Date(moment.getTime() + tzOffset(timeZone, moment) * 60_000).toISOString();
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

export const dayIn = (instant: Instant | Date, timeZone: string): Day => wallClock(instant, timeZone).day;

/** The moment at which a clock in `timeZone` shows `day` and `time` ("HH:mm" or "HH:mm:ss"). */
export function instantAt(day: Day, time: string, timeZone: string): Instant {
  const [year = 0, month = 1, date = 1] = day.split("-").map(Number);
  const [hours = 0, minutes = 0, seconds = 0] = time.split(":").map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, seconds, timeZone).getTime()).toISOString();
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
