import { dateOrders, type DateOrder, type Day } from "@waytally/shared";
import { textOf, type Cell } from "./cells";

/** A time of day as "HH:mm:ss", and the offset from UTC that came with it. */
export type WrittenTime = { time: string; offsetMinutes: number | null };
/** The day that a cell means in each order in which it can be read. */
export type WrittenDate = { days: Partial<Record<DateOrder, Day>>; clock: WrittenTime | null };

const DAY_MS = 86_400_000;
/** The spreadsheet serial numbers of 1 January 1970 and 2100. */
export const SERIAL_OF_1970 = 25_569;
const SERIAL_OF_2100 = 73_051;

const MONTHS = [
  "january enero",
  "february febrero",
  "march marzo",
  "april abril",
  "may mayo",
  "june junio",
  "july julio",
  "august agosto",
  "september septiembre setiembre",
  "october octubre",
  "november noviembre",
  "december diciembre",
].map((names) => names.split(" "));
const WEEKDAY =
  /\b(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|lun(?:es)?|martes|mi[eé](?:rcoles)?|jue(?:ves)?|vie(?:rnes)?|s[aá]b(?:ado)?|dom(?:ingo)?)(?!\p{L})|^mar\b(?=.*\d.*[a-z]{3})|(?:星期|周)[一二三四五六日天]/u;
const TIME =
  /(上午|下午)?\s*(?<!\d)(\d{1,2})[:时h](\d{2})(?:[:分](?:(\d{2})(?:[.,]\d+)?秒?)?)?\s*(?:([ap])\.? ?m\.?|h|hrs?)?\s*(z|utc|gmt)?\s*(?:([+-])(\d{1,2}):?(\d{2})?|[ecmp][sd]?t|ces?t|ist)?$/;

const two = (number: number): string => String(number).padStart(2, "0");

/** A spreadsheet's serial number as "YYYY-MM-DD", with its time if it has one, or as a time alone below 1. */
export function serialToText(serial: number): string | null {
  if (!(serial >= 0 && serial < 2_958_466)) return null;
  const iso = new Date(Math.round(((serial - SERIAL_OF_1970) * DAY_MS) / 1000) * 1000).toISOString();
  const time = iso.slice(11, 19);
  if (serial < 1) return time;
  return time === "00:00:00" ? iso.slice(0, 10) : `${iso.slice(0, 10)} ${time}`;
}

function dayOf(yearText: string, monthText: string, dateText: string): Day | undefined {
  if (![2, 4].includes(yearText.length) || monthText.length > 2 || dateText.length > 2) return undefined;
  const [written, month, date] = [Number(yearText), Number(monthText), Number(dateText)];
  const year = yearText.length === 4 ? written : written + (written < 70 ? 2000 : 1900);
  if (!(year >= 1970 && year < 2100 && month >= 1 && month <= 12 && date >= 1)) return undefined;
  return Date.UTC(year, month - 1, date) < Date.UTC(year, month, 1) ? `${year}-${two(month)}-${two(date)}` : undefined;
}

const inAnyOrder = (day: Day | undefined): WrittenDate["days"] => ({ dmy: day, mdy: day, ymd: day });

function daysOf(text: string): WrittenDate["days"] {
  const bare = text.replace(WEEKDAY, " ").replace(/(?<=\d)(?:st|nd|rd|th)\b|\b(?:del?|of|at|a las?)\b|(?<=\d)t$/g, " ");
  const parts = bare.match(/\d+|[^\d\s,./\-()'年月日号]+/g) ?? [];
  if (parts.length !== 3) return {};
  const [a = "", b = "", c = ""] = parts;

  const word = parts.find((part) => !/^\d/.test(part));
  if (word) {
    const month = MONTHS.findIndex((names) => word.length >= 3 && names.some((name) => name.startsWith(word))) + 1;
    const [first = "", second = ""] = parts.filter((part) => part !== word);
    return inAnyOrder(first.length === 4 ? dayOf(first, String(month), second) : dayOf(second, String(month), first));
  }
  if (a.length === 4 || text.includes("年")) return inAnyOrder(dayOf(a, b, c));
  return { dmy: dayOf(c, b, a), mdy: dayOf(c, a, b), ymd: dayOf(a, b, c) };
}

function clockOf(match: RegExpExecArray): WrittenTime | null {
  const [, chineseHalf, hour, minute = "", second = "00", latinHalf, utc, sign, offsetHours, offsetMinutes] = match;
  const half = latinHalf ?? (chineseHalf && (chineseHalf === "上午" ? "a" : "p"));
  const hours = half && Number(hour) <= 12 ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : Number(hour);
  if (hours > 23 || minute > "59" || second > "59") return null;
  const offset = Number(offsetHours) * 60 + Number(offsetMinutes ?? 0);
  return {
    time: `${two(hours)}:${minute}:${second}`,
    offsetMinutes: sign ? (sign === "-" ? -offset : offset) : utc ? 0 : null,
  };
}

/** Spells out the forms that are digits alone: a serial number, 20260304 and 20260304153000. */
function spelledOut(text: string): string {
  const serial = /^\d{5}([.,]\d+)?$/.test(text) ? Number(text.replace(",", ".")) : 0;
  if (serial >= SERIAL_OF_1970 && serial < SERIAL_OF_2100) return serialToText(serial) ?? "";
  return text
    .replace(/^(\d{8})[t ]?(\d\d)(\d\d)(\d\d)$/, "$1 $2:$3:$4")
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)(?!\d)/, "$1-$2-$3");
}

const plain = (cell: Cell | undefined): string =>
  textOf(cell).slice(0, 80).normalize("NFKC").toLowerCase().replace(/^'/, "");

/** Takes apart a date in digits, English, Spanish or Chinese, with or without a time. Null if it is none. */
export function splitDate(cell: Cell | undefined): WrittenDate | null {
  const text = spelledOut(plain(cell));
  const match = TIME.exec(text);
  const clock = match && clockOf(match);
  if (match && !clock) return null;
  const days = daysOf(match ? text.slice(0, match.index) : text);
  return (days.dmy ?? days.mdy ?? days.ymd) ? { days, clock } : null;
}

/** Reads a column that holds the time alone: 15:30, 3:30 PM, 1530, 15.30 or a fraction of a day. */
export function splitTime(cell: Cell): WrittenTime | null {
  const written = plain(cell);
  const fraction = typeof cell === "object" ? Number(written) < 1 : /^0([.,](\d|[6-9]\d|\d{3,}))?$/.test(written);
  const text = fraction
    ? (serialToText(Number(written.replace(",", "."))) ?? "")
    : written.replace(/^(\d{1,2})\.?(\d\d)(?:\.?(\d\d))?$/, (_, h: string, m: string, s = "00") => `${h}:${m}:${s}`);
  const match = TIME.exec(text);
  return match && clockOf(match);
}

/** Learns a column's order of day, month and year from all of its cells. */
export class DateSurvey {
  /** The cells whose order matters, each spelling once. */
  private readonly cells = new Map<string, { text: string; days: WrittenDate["days"] }>();

  add(cell: Cell | undefined, { days }: WrittenDate): void {
    if (days.dmy === days.mdy && days.dmy === days.ymd) return;
    const key = `${days.dmy}${days.mdy}${days.ymd}`;
    if (!this.cells.has(key)) this.cells.set(key, { text: textOf(cell), days });
  }

  /** The order in which most cells are dates. `doubt` is a cell that an order just as good reads differently. */
  decide(today: Day): { order: DateOrder; doubt: string | null } {
    const cells = [...this.cells.values()];
    const yearsIn = (order: DateOrder): number[] =>
      cells.flatMap(({ days }) => (days[order] ? parseInt(days[order]) : []));
    const counts = dateOrders.map((order) => yearsIn(order).length);
    let orders = dateOrders.filter((_, at) => counts[at] === Math.max(...counts));
    const [rival] = orders;
    if (rival && rival !== "ymd") {
      // 14.03.26 could start with its year, unless that puts rows years ahead, or scatters one year's over many.
      const [first, last] = [new Set(yearsIn("ymd")), new Set(yearsIn(rival))];
      const span = (years: Set<number>): number => Math.max(...years) - Math.min(...years);
      const unlikely = Math.max(...first) > parseInt(today) + 1 || span(first) > span(last) + 2;
      if (unlikely) orders = orders.filter((order) => order !== "ymd");
    }
    const [order = "dmy"] = orders;
    const doubt = cells.find(({ days }) => orders.some((other) => days[other] !== days[order]));
    return { order, doubt: doubt?.text ?? null };
  }
}
