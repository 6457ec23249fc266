import { field, readTypedAmount, type Day, type DecimalSign } from "@waytally/shared";

/** What typed text means, or the code of the reason why it means nothing. */
export type Reading<Value> = { value: Value } | { problem: string };

export function readAmount(typed: string, decimalSign: DecimalSign, signed = false): Reading<number> {
  const reading = readTypedAmount(typed, decimalSign);
  if ("problem" in reading) return reading;
  return reading.cents < 0 && !signed ? { problem: "amount_negative" } : { value: reading.cents };
}

export function readNumber(typed: string, decimalSign: DecimalSign, decimals: number): Reading<number> {
  const [whole = "", fraction = "", ...rest] = typed
    .normalize("NFKC")
    .replace(/[\s'’]/g, "")
    .split(decimalSign);
  const wellFormed = /^(\d*|[1-9]\d{0,2}([.,]\d{3})+)$/.test(whole) && /^\d*$/.test(fraction);
  if (!wellFormed || rest.length > 0 || whole + fraction === "") return { problem: "number_invalid" };
  if (fraction.length > decimals) return { problem: decimals ? "number_decimals" : "number_whole" };
  return { value: Number(`${whole.replace(/[.,]/g, "")}.${fraction}0`) };
}

type DayPart = "year" | "month" | "day";
const isoOrder: DayPart[] = ["year", "month", "day"];

/** The order in which people write a date in figures. */
export function dayOrder(locale: string): DayPart[] {
  const parts = new Intl.DateTimeFormat(locale).formatToParts(0);
  return parts.flatMap(({ type }) => isoOrder.filter((part) => part === type));
}

export function writeDay(day: Day, order: DayPart[]): string {
  return order.map((part) => day.split("-")[isoOrder.indexOf(part)]).join("/");
}

/** Reads a date in the local order or with the year first. The year may be short, or left out for this year. */
export function readDay(typed: string, order: DayPart[], today: Day): Reading<Day> {
  const figures = typed
    .normalize("NFKC")
    .split(/[\s./年月日-]+/)
    .filter(Boolean);
  const withYear = figures[0]?.length === 4 ? isoOrder : order;
  const parts = figures.length === 2 ? order.filter((part) => part !== "year") : withYear;
  const given = Object.fromEntries(parts.map((part, index) => [part, figures[index]]));
  const { year = today.slice(0, 4), month = "", day = "" } = given;
  const value = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return figures.length <= 3 && field.day.safeParse(value).success ? { value } : { problem: "date_invalid" };
}

/** Reads "14:10", "14.10", "1410" or "14" on the 24-hour clock. */
export function readTime(typed: string): Reading<string> {
  const [, hours, minutes = "00"] = /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))?$/.exec(typed.normalize("NFKC").trim()) ?? [];
  return hours ? { value: `${hours.padStart(2, "0")}:${minutes}` } : { problem: "time_invalid" };
}
