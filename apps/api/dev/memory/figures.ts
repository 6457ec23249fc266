// What PostgreSQL keeps in sums or works out in SQL, worked out here from the rows with the domain's own rules.
import {
  cashEffectCents,
  costFigures,
  earnedCents,
  groupBy,
  monthOf,
  signedCents,
  sumOf,
  type DayRange,
} from "@waytally/shared";
import type * as Rows from "../../src/repositories/rows";
import type { FleetTables, VehicleSums } from "../../src/repositories/store";

/** Gives all of a fleet's rows in one table. */
export type Books = <Name extends keyof FleetTables>(
  name: Name,
) => Extract<Parameters<FleetTables[Name]["insert"]>[0], { id: string }>[];

const byId = <Row extends { id: string }>(rows: Row[], id: string | null): Row | undefined =>
  rows.find((row) => row.id === id);

export function moves(books: Books): Rows.Move[] {
  return [
    ...books("entries").map((entry) => ({ ...entry, cents: cashEffectCents(entry) })),
    ...books("transfers").flatMap((transfer) => [
      { ...transfer, accountId: transfer.fromAccountId, cents: -transfer.amountCents },
      { ...transfer, accountId: transfer.toAccountId, cents: transfer.amountCents },
    ]),
  ];
}

export function charges(books: Books): Rows.Charge[] {
  const standing = books("orders").filter((order) => !order.cancelled);
  const charge = (
    kind: Rows.Charge["kind"],
    { id, day }: { id: string; day: string },
    customerId: string | undefined,
    cents: number,
  ): Rows.Charge[] => (customerId ? [{ kind, id, day, customerId, cents }] : []);
  const payments = books("entries").filter((entry) => entry.type === "income");
  return [
    ...standing.flatMap((order) => charge("order", order, order.customerId, order.freightCents ?? 0)),
    ...books("adjustments").flatMap((row) =>
      charge("adjustment", row, byId(standing, row.orderId)?.customerId, row.amountCents),
    ),
    ...payments.flatMap((entry) =>
      charge(
        "payment",
        entry,
        entry.customerId ?? byId(books("orders"), entry.orderId)?.customerId,
        -signedCents(entry),
      ),
    ),
  ];
}

const orderNoOf = (books: Books, id: string | null): string | null =>
  (id && byId(books("orders"), id)?.orderNo) ?? null;

export const readers = {
  reminders: (_: Books, row: Rows.ReminderRow): Rows.StoredReminder => ({
    ...row,
    sortDay: row.dueDate ?? "9999-12-31",
  }),

  maintenance: (books: Books, row: Rows.MaintenanceRow): Rows.StoredMaintenance => ({
    ...row,
    expenseAccountId: byId(books("entries"), row.entryId)?.accountId ?? null,
  }),

  accounts: (books: Books, row: Rows.AccountRow): Rows.StoredAccount => ({
    ...row,
    balanceCents: row.openingBalanceCents + sumOf(moves(books), (move) => (move.accountId === row.id ? move.cents : 0)),
  }),

  transfers: (books: Books, row: Rows.TransferRow): Rows.StoredTransfer => ({
    ...row,
    orderNo: orderNoOf(books, row.orderId),
  }),

  entries: (books: Books, row: Rows.EntryRow): Rows.StoredEntry => ({
    ...row,
    orderNo: orderNoOf(books, row.orderId),
    allocations: books("allocations")
      .filter((share) => share.entryId === row.id)
      .map(({ orderId, amountCents }) => ({ orderId, orderNo: orderNoOf(books, orderId) ?? "", amountCents })),
  }),

  orders(books: Books, row: Rows.OrderRow): Rows.StoredOrder {
    const own = <Part extends { orderId: string | null }>(parts: Part[]): Part[] =>
      parts.filter((part) => part.orderId === row.id);
    const entries = own(books("entries"));
    const booked = (type: string): number => sumOf(entries, (entry) => (entry.type === type ? signedCents(entry) : 0));
    const receivedCents = booked("income") + sumOf(own(books("allocations")), (share) => share.amountCents);
    const adjustmentCents = sumOf(own(books("adjustments")), (adjustment) => adjustment.amountCents);
    const owedCents = earnedCents({ ...row, adjustmentCents }) - receivedCents;
    return {
      ...row,
      receivedCents,
      adjustmentCents,
      expenseCents: booked("expense"),
      owedCents,
      owedSign: Math.sign(owedCents),
      customer: byId(books("customers"), row.customerId)?.name ?? "",
      plate: byId(books("vehicles"), row.vehicleId)?.plate ?? "",
      driverName: byId(books("members"), row.driverMemberId)?.displayName ?? "",
    };
  },
};

export const entryFact = (row: Rows.EntryRow): Rows.EntryFact => ({
  ...row,
  month: monthOf(row.day),
  cents: signedCents(row),
});

export function orderFact(order: Rows.StoredOrder): Rows.OrderFact {
  return {
    ...order,
    orderCount: order.cancelled ? 0 : 1,
    orderTotalCents: earnedCents({ ...order, adjustmentCents: 0 }),
    earnedCents: earnedCents(order),
    unpaidCount: order.owedCents > 0 ? 1 : 0,
    unreceivedCents: Math.max(order.owedCents, 0),
    overpaidCents: Math.max(-order.owedCents, 0),
  };
}

export function vehicleSums(books: Books, { from, to }: DayRange): VehicleSums[] {
  const inRange = ({ day }: { day: string }): boolean => from <= day && day <= to;
  return books("vehicles").flatMap(({ id: vehicleId }) => {
    const orders = books("orders").filter((order) => order.vehicleId === vehicleId && !order.cancelled);
    const adjustments = books("adjustments").filter((row) => inRange(row) && byId(orders, row.orderId));
    const costs = books("entries").flatMap((entry) => {
      const category = entry.vehicleId === vehicleId && inRange(entry) && byId(books("categories"), entry.categoryId);
      const counts = category && category.type === "expense" && !category.outsideTrading;
      return counts ? [{ [`${category.costColumn}Cents`]: signedCents(entry) }] : [];
    });
    const parts = [
      ...orders.filter(inRange).map((order) => ({ orderCount: 1, freightCents: order.freightCents ?? 0 })),
      ...adjustments.map((row) => ({ freightCents: row.amountCents })),
      ...costs,
    ];
    const adjustmentCents = sumOf(adjustments, (row) => row.amountCents);
    return parts.length > 0 ? [{ ...costFigures(parts), vehicleId, adjustmentCents }] : [];
  });
}

export function vehicleMonths(books: Books, vehicleId: string, range: DayRange): (VehicleSums & { month: string })[] {
  const days = [...books("orders"), ...books("adjustments"), ...books("entries")].map((row) => row.day).sort();
  const daysOf = groupBy(
    days.filter((day) => range.from <= day && day <= range.to),
    monthOf,
  );
  return [...daysOf].flatMap(([month, own]) =>
    vehicleSums(books, { from: own[0] ?? "", to: own.at(-1) ?? "" })
      .filter((sums) => sums.vehicleId === vehicleId)
      .map((sums) => ({ ...sums, month })),
  );
}

export function pettyCash(books: Books, orderId: string): number | null {
  const shares = books("allocations").map((share) => {
    return { ...share, accountId: byId(books("entries"), share.entryId)?.accountId ?? "", cents: share.amountCents };
  });
  const petty = [...moves(books), ...shares].filter(
    (move) => move.orderId === orderId && byId(books("accounts"), move.accountId)?.kind === "petty_cash",
  );
  return petty.length > 0 ? sumOf(petty, (move) => move.cents) : null;
}
