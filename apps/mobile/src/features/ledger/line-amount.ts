import { cashEffectCents, type LedgerLine } from "@waytally/shared";

export type Viewpoint = {
  /** In one order's list, a joint payment shows that order's share. */
  orderId?: string;
  /** In one account's list, a transfer shows whether it came in or went out. */
  accountId?: string;
};

/** The part of a joint payment that went to one order, where that is not all of it. */
export function shareOf(line: LedgerLine, orderId: string | undefined): number | undefined {
  if (line.type === "transfer") return undefined;
  const share = line.allocations.find((allocation) => allocation.orderId === orderId)?.amountCents;
  return share === line.amountCents ? undefined : share;
}

/** A line's amount with the sign of its effect on cash. A transfer has a sign only for one of its accounts. */
export function shownCents(line: LedgerLine, { orderId, accountId }: Viewpoint): number {
  if (line.type !== "transfer") return shareOf(line, orderId) ?? cashEffectCents(line);
  return accountId && line.fromAccountId === accountId ? -line.amountCents : line.amountCents;
}
