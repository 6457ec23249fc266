import { shiftDay, type Day, type DayRange } from "./days";

export const ageBands = ["upTo30Cents", "upTo60Cents", "upTo90Cents", "over90Cents"] as const;
export type AgeBand = (typeof ageBands)[number];

/** The days of the orders that each column of the receivables sums on `today`. */
export function ageBandDays(today: Day): Record<AgeBand, Partial<DayRange>> {
  const ago = (days: number): Day => shiftDay(today, -days);
  return {
    upTo30Cents: { from: ago(30) },
    upTo60Cents: { from: ago(60), to: ago(31) },
    upTo90Cents: { from: ago(90), to: ago(61) },
    over90Cents: { to: ago(91) },
  };
}
