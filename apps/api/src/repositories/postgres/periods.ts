import { monthOf, monthRange, shiftDay, type Day, type DayRange } from "@waytally/shared";
import type { Span } from "../../db/schema/sums";

export const ALL_TIME: DayRange = { from: "0001-01-01", to: "9999-12-31" };

/** A run of whole periods or, with no span, of days that are left over. */
export type Stretch = DayRange & { span?: Span };

function periodAround(day: Day, span: Exclude<Span, "day">): DayRange {
  if (span === "month") return monthRange(monthOf(day));
  const [year, length] = [Number(day.slice(0, 4)), span === "year" ? 1 : 100];
  const first = year - ((year - 1) % length);
  const written = (each: number): string => String(Math.min(each, 9999)).padStart(4, "0");
  return { from: `${written(first)}-01-01`, to: `${written(first + length - 1)}-12-31` };
}

/** Cuts a range into as few periods as the spans, longest first, allow. */
export function stretchesOf(range: DayRange, [span, ...shorter]: readonly Span[]): Stretch[] {
  if (!span || span === "day" || range.from > range.to) return [{ ...range, span }];
  const [first, last] = [periodAround(range.from, span), periodAround(range.to, span)];
  const [startsLate, endsEarly] = [range.from > first.from, range.to < last.to];
  if (first.from === last.from && (startsLate || endsEarly)) return stretchesOf(range, shorter);
  const from = startsLate ? shiftDay(first.to, 1) : range.from;
  const to = endsEarly ? shiftDay(last.from, -1) : range.to;
  return [
    ...(startsLate ? stretchesOf({ from: range.from, to: first.to }, shorter) : []),
    ...(from <= to ? [{ from, to, span }] : []),
    ...(endsEarly ? stretchesOf({ from: last.from, to: range.to }, shorter) : []),
  ];
}
