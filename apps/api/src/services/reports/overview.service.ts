import { expenseShares, flowOf, monthRange, shiftMonth, type Routes } from "@waytally/shared";
import type { Service } from "../core/context";
import { categoryParts } from "./flow-parts";

const TREND_MONTHS = 6;

export const overview: Service<Routes["reports"]["overview"]> = async ({ repos }, { month }) => {
  const day = monthRange(month);
  const months = Array.from({ length: TREND_MONTHS }, (_, at) => shiftMonth(month, at + 1 - TREND_MONTHS));
  const [parts, monthly, [orders]] = await Promise.all([
    categoryParts(repos, day),
    repos.sums.entries({
      where: { day: { from: `${months[0]}-01`, to: day.to } },
      by: ["month", "type"],
      of: ["cents"],
    }),
    repos.sums.orders({
      where: { day },
      by: [],
      of: ["orderCount", "orderTotalCents", "earnedCents", "unreceivedCents"],
    }),
  ]);
  const { orderCount = 0, orderTotalCents = 0, earnedCents = 0, unreceivedCents = 0 } = orders ?? {};
  return {
    ...flowOf(parts),
    orderCount,
    orderTotalCents,
    adjustmentCents: earnedCents - orderTotalCents,
    // An order counts as received only up to what it earns, so one customer's overpayment hides no other's debt.
    receivedCents: earnedCents - unreceivedCents,
    unreceivedCents,
    trend: months.map((each) => ({
      month: each,
      balanceCents: flowOf(monthly.filter((sum) => sum.month === each)).balanceCents,
    })),
    categories: expenseShares(parts),
  };
};
