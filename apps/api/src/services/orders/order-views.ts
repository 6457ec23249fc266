import {
  can,
  cashAccountsOf,
  figuresOf,
  orderFigures,
  sumOf,
  type Order,
  type OrderDetail,
  type OrderTotals,
} from "@waytally/shared";
import type { StoredOrder, SummedOrder } from "../../repositories/rows";
import type { Where } from "../../repositories/table";
import type { FleetContext } from "../core/context";
import { photoPaths } from "../core/photo-keys";

/** An order's figures sum other people's entries, so a driver gets none. */
const seesFigures = (ctx: FleetContext): boolean => can(ctx.member.role, "books.read");

export function presentOrder(ctx: FleetContext, order: StoredOrder): Order {
  const figures = seesFigures(ctx) ? orderFigures(order) : null;
  return {
    photoPaths: photoPaths("orders", order),
    figures,
    ...order,
    adjustmentCents: figures && order.adjustmentCents,
  };
}

export async function orderTotals(ctx: FleetContext, where: Where<SummedOrder>): Promise<OrderTotals | null> {
  const of = [
    "orderCount",
    "orderTotalCents",
    "earnedCents",
    "receivedCents",
    "unreceivedCents",
    "expenseCents",
  ] as const;
  const [sums] = seesFigures(ctx) ? await ctx.repos.sums.orders({ where, by: [], of }) : [];
  return sums ? { ...figuresOf(sums), count: sums.orderCount, freightCents: sums.orderTotalCents } : null;
}

export async function orderDetail(ctx: FleetContext, order: StoredOrder): Promise<OrderDetail> {
  const { accounts, sums } = ctx.repos;
  const { id } = order;
  const [pettyCents, authorized, ownSpending] = await Promise.all([
    sums.pettyCash(id),
    accounts.find({ authorizedDriverId: order.driverMemberId }),
    seesFigures(ctx) ? null : sums.entries({ where: { orderId: id, type: "expense" }, by: [], of: ["cents"] }),
  ]);
  const held = cashAccountsOf(order.driverMemberId, authorized);
  const driverBalanceCents = held.length > 0 ? sumOf(held, (account) => account.balanceCents) : null;
  const balanceCents = pettyCents ?? driverBalanceCents;
  return {
    ...presentOrder(ctx, order),
    pettyCash: balanceCents === null ? null : { balanceCents, current: pettyCents === null },
    driverBalanceCents,
    spentCents: ownSpending ? sumOf(ownSpending, (sum) => sum.cents) : order.expenseCents,
  };
}
