import { flowOf, shiftMonth, type ClosedMonth, type Flow, type Month } from "@waytally/shared";

export type MonthBooks = Flow & { month: Month; closed: ClosedMonth | undefined };

/** Newest first: this month, the two before it, and every earlier one that has entries or is closed. */
export function monthBooks(
  thisMonth: Month,
  flows: readonly (Flow & { period: Month })[],
  closed: readonly ClosedMonth[],
): MonthBooks[] {
  const flowIn = new Map(flows.map((flow) => [flow.period, flow]));
  const closing = new Map(closed.map((record) => [record.month, record]));
  const recent = [0, -1, -2].map((back) => shiftMonth(thisMonth, back));
  return [...new Set([...recent, ...flowIn.keys(), ...closing.keys()])]
    .sort()
    .reverse()
    .map((month) => ({ ...(flowIn.get(month) ?? flowOf([])), month, closed: closing.get(month) }));
}
