import { cashEffectCents, type LedgerLine } from "@waytally/shared";

/** The part of a joint payment that went to one order, where that is not all of it. */
export function shareOf(line: LedgerLine, orderId: string | undefined): number | undefined {
  if (line.type === "transfer") return undefined;
  const share = line.allocations.find((allocation) => allocation.orderId === orderId)?.amountCents;
  return share === line.amountCents ? undefined : share;
}

/** An entry's amount with the sign of its effect on cash. A transfer has no sign. */
export function shownCents(line: LedgerLine, orderId: string | undefined): number {
  return line.type === "transfer" ? line.amountCents : (shareOf(line, orderId) ?? cashEffectCents(line));
}
