import {
  daysBetween,
  groupBy,
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  sumOf,
  type DayRange,
  type Flow,
} from "@waytally/shared";

/** `period` is a day or a month. */
export type PeriodRow = Flow & { period: string };
type PeriodBar = Pick<PeriodRow, "period" | "incomeCents" | "expenseCents">;

const MOST_BARS = 62;

export const isMonth = (period: string): boolean => monthOf(period) === period;
export const periodRange = (period: string): DayRange =>
  isMonth(period) ? monthRange(period) : { from: period, to: period };

/** A bar for every period, the empty ones too. Days too many to draw are summed by month, and the latest months kept. */
export function periodBars(rows: readonly PeriodRow[], { from, to }: DayRange): PeriodBar[] {
  const daily = daysBetween(from, to) < MOST_BARS && !rows.some(({ period }) => isMonth(period));
  const barOf = (period: string) => (daily ? period : monthOf(period));
  const rowsOf = groupBy(rows, ({ period }) => barOf(period));
  return Array.from({ length: MOST_BARS }, (_, back) => (daily ? shiftDay : shiftMonth)(barOf(to), -back))
    .filter((period) => period >= barOf(from))
    .reverse()
    .map((period) => {
      const sum = (key: keyof Flow) => sumOf(rowsOf.get(period) ?? [], (row) => row[key]);
      return { period, incomeCents: sum("incomeCents"), expenseCents: sum("expenseCents") };
    });
}
