import {
  amountWriter,
  decimalSignOf,
  fromKm,
  mlInVolumeUnit,
  shiftDay,
  wallClock,
  type Day,
  type DayRange,
  type DecimalSign,
  type DistanceUnit,
  type Instant,
  type Month,
} from "@waytally/shared";
import type { TFunction } from "i18next";

export const NO_VALUE = "—";

export type FormatSettings = {
  /** Dates are written in the app's language. */
  dateLocale: string;
  /** Numbers follow the device, whose keypad they are typed on. */
  numberLocale: string;
  timeZone: string;
  distanceUnit: DistanceUnit;
  today: Day;
};

type Figure = number | null | undefined;

export type Format = FormatSettings & {
  decimalSign: DecimalSign;
  /** "1,200.00", "−100.00" */
  amount: (cents: Figure) => string;
  /** "+1,200.00" */
  signed: (cents: Figure) => string;
  /** At most three decimals. */
  number: (value: Figure) => string;
  /** "12,400 km", or the same distance in miles. */
  distance: (km: Figure) => string;
  /** "210.5 L", or the same volume in gallons. */
  volume: (ml: Figure) => string;
  /** "9 Jun", with the year when it is not this one. */
  day: (day: Day) => string;
  /** "9 Jun 2026" */
  fullDay: (day: Day) => string;
  /** "Today", "Yesterday", "Tomorrow" or "9 Jun" */
  relativeDay: (day: Day) => string;
  /** "Today, 9 Jun" or "Mon, 8 Jun" */
  dayHeading: (day: Day) => string;
  /** "Mon" */
  weekday: (day: Day) => string;
  /** "June 2026" */
  month: (month: Month) => string;
  /** "Jun" */
  shortMonth: (month: Month) => string;
  /** "1 – 30 Jun 2026", or the words for a range that lacks an end. */
  range: (range: Partial<DayRange>) => string;
  /** "14:10" */
  time: (instant: Instant) => string;
  /** "Today 14:10" or "8 Jun 11:42" */
  dateTime: (instant: Instant) => string;
};

const orNoValue = (write: (value: number) => string) => (value: Figure) =>
  typeof value === "number" ? write(value) : NO_VALUE;

export function createFormat(settings: FormatSettings, t: TFunction): Format {
  const { dateLocale, numberLocale, timeZone, distanceUnit, today } = settings;
  const amount = amountWriter(numberLocale);
  const numbers = new Intl.NumberFormat(numberLocale);

  // A day or a month parses as midnight UTC, so writing it in UTC keeps it where it is.
  const calendar = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(dateLocale, { ...options, timeZone: "UTC" });
  // Days come from URLs too, and Intl throws on one that is mistyped.
  const readable = (day: Day) => !Number.isNaN(Date.parse(day));
  const writer = (dates: Intl.DateTimeFormat) => (day: Day) => (readable(day) ? dates.format(new Date(day)) : NO_VALUE);

  const fullDates = calendar({ day: "numeric", month: "short", year: "numeric" });
  const fullDay = writer(fullDates);
  const shortDay = writer(calendar({ day: "numeric", month: "short" }));
  const weekday = writer(calendar({ weekday: "short" }));
  const day = (value: Day) => (value.slice(0, 4) === today.slice(0, 4) ? shortDay(value) : fullDay(value));
  const nearby: Record<Day, string> = {
    [shiftDay(today, -1)]: t("common.yesterday"),
    [today]: t("common.today"),
    [shiftDay(today, 1)]: t("common.tomorrow"),
  };
  const relativeDay = (value: Day) => nearby[value] ?? day(value);

  return {
    ...settings,
    decimalSign: decimalSignOf(numberLocale),
    amount: orNoValue(amount),
    signed: orNoValue((cents) => (cents > 0 ? "+" : "") + amount(cents)),
    number: orNoValue((value) => numbers.format(value)),
    distance: orNoValue(
      (km) => `${numbers.format(fromKm(km, distanceUnit))} ${t(`common.distanceUnit.${distanceUnit}`)}`,
    ),
    volume: orNoValue(
      (ml) => `${numbers.format(ml / mlInVolumeUnit[distanceUnit])} ${t(`common.volumeUnit.${distanceUnit}`)}`,
    ),
    day,
    fullDay,
    relativeDay,
    weekday,
    dayHeading: (value) => t("common.dayHeading", { name: nearby[value] ?? weekday(value), day: day(value) }),
    month: writer(calendar({ month: "long", year: "numeric" })),
    shortMonth: writer(calendar({ month: "short" })),
    range({ from, to }) {
      if (!from) return to ? t("common.dates.until", { day: fullDay(to) }) : t("common.dates.all");
      if (!to) return t("common.dates.since", { day: fullDay(from) });
      return readable(from) && readable(to) ? fullDates.formatRange(new Date(from), new Date(to)) : NO_VALUE;
    },
    time: (instant) => wallClock(instant, timeZone).time,
    dateTime: (instant) => {
      const shown = wallClock(instant, timeZone);
      return `${relativeDay(shown.day)} ${shown.time}`;
    },
  };
}
