import { daysBetween, type Day, type DayRange } from "./days";

type Span = { start: Day; end: Day };

export const leaveDays = ({ start, end }: Span): number => daysBetween(start, end) + 1;

/** The days of a leave that fall in a range. */
export function leaveDaysIn({ start, end }: Span, { from, to }: DayRange): number {
  return Math.max(leaveDays({ start: start > from ? start : from, end: end < to ? end : to }), 0);
}
