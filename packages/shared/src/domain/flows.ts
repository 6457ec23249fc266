import type { EntryType } from "../contract/categories";
import type { Flow, Overview } from "../contract/reports";
import { groupBy } from "./groups";
import { sumOf } from "./money";
import { wholePercentages } from "./percentages";

/** Entries of one type, summed with their refunds taken off. */
export type FlowPart = { type: EntryType; outsideTrading?: boolean; cents: number };

export function flowOf(parts: readonly FlowPart[]): Flow {
  const sum = (type: EntryType, among: readonly FlowPart[]): number =>
    sumOf(among, (part) => (part.type === type ? part.cents : 0));
  const outside = parts.filter((part) => part.outsideTrading);
  const incomeCents = sum("income", parts);
  const expenseCents = sum("expense", parts);
  return {
    incomeCents,
    expenseCents,
    balanceCents: incomeCents - expenseCents,
    outsideIncomeCents: sum("income", outside),
    outsideExpenseCents: sum("expense", outside),
  };
}

/** A row for each period in which some sum is not zero, oldest first. */
export function flowsByPeriod(parts: readonly (FlowPart & { period: string })[]): (Flow & { period: string })[] {
  const booked = parts.filter((part) => part.cents !== 0);
  const periods = groupBy(booked, (part) => part.period);
  return [...periods].sort(([a], [b]) => (a < b ? -1 : 1)).map(([period, own]) => ({ period, ...flowOf(own) }));
}

/** The pie: trading expenses by category, largest first. */
export function expenseShares(parts: readonly (FlowPart & { categoryId: string })[]): Overview["categories"] {
  const slices = parts
    .filter((part) => part.type === "expense" && !part.outsideTrading && part.cents !== 0)
    .sort((a, b) => b.cents - a.cents || (a.categoryId < b.categoryId ? -1 : 1));
  const percents = wholePercentages(slices.map((slice) => slice.cents));
  return slices.map(({ categoryId, cents }, at) => ({ categoryId, amountCents: cents, percent: percents[at] ?? 0 }));
}
