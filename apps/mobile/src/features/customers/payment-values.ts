import {
  MAX_AMOUNT_CENTS,
  type Account,
  type Category,
  type Entry,
  type Instant,
  type PayableOrder,
  type Share,
} from "@waytally/shared";
import type { ApiForm } from "@/components/form";
import { bankAccount } from "@/features/accounts";

/** Each order's share, by the order's id. */
export type Shares = Record<string, number | null | undefined>;

export type PaymentValues = {
  version: number | undefined;
  amountCents: number | null;
  accountId: string | null;
  categoryId: string | null;
  occurredAt: Instant | null;
  note: string;
  shares: Shares;
};

export type PaymentForm = ApiForm<PaymentValues>;

export const toShares = (shares: readonly Share[]): Shares =>
  Object.fromEntries(shares.map(({ orderId, amountCents }) => [orderId, amountCents]));

/** The shares of the listed orders. An empty or zero one is none. */
export function fromShares(shares: Shares, orders: readonly PayableOrder[]): Share[] {
  return orders.flatMap(({ id }) => {
    const amountCents = shares[id];
    return amountCents ? [{ orderId: id, amountCents }] : [];
  });
}

/** What a customer's money can be booked as. */
export const paymentCategories = (categories: readonly Category[]): Category[] =>
  categories.filter(({ type, hidden, outsideTrading }) => type === "income" && !hidden && !outsideTrading);

export function valuesOf({
  version,
  amountCents,
  accountId,
  categoryId,
  occurredAt,
  note,
  allocations,
}: Entry): PaymentValues {
  return { version, amountCents, accountId, categoryId, occurredAt, note: note ?? "", shares: toShares(allocations) };
}

export function newValues(
  fleet: { accounts: readonly Account[]; categories: readonly Category[] },
  occurredAt: Instant,
  refundCents: number,
): PaymentValues {
  const categories = paymentCategories(fleet.categories);
  return {
    version: undefined,
    amountCents: refundCents > 0 ? Math.min(refundCents, MAX_AMOUNT_CENTS) : null,
    accountId: bankAccount(fleet.accounts)?.id ?? null,
    categoryId: (categories.find(({ key }) => key === "freight") ?? categories[0])?.id ?? null,
    occurredAt,
    note: "",
    shares: {},
  };
}
