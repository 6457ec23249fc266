// Every change to a single order goes through this file, whichever route asks for it.
import { sumOf } from "@waytally/shared";
import type { OrderRow, StoredOrder } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import { demandOpen } from "../core/closed-months";
import type { WriteContext } from "../core/context";
import { recordChange } from "../core/history";
import { changedIn, existing, newlyLinked, save } from "../core/records";
import { dropIfUnused } from "./customers.service";

async function checkLinks({ repos }: WriteContext, before: OrderRow | null, after: OrderRow): Promise<void> {
  const [vehicle, driver, numberTaken] = await Promise.all([
    newlyLinked(repos.vehicles, "vehicleId", after, before),
    newlyLinked(repos.members, "driverMemberId", after, before),
    changedIn(["orderNoKey"], before, after) && repos.orders.has({ orderNoKey: after.orderNoKey }),
  ]);
  if (vehicle?.archived) throw new Refusal("vehicle_archived", "vehicleId");
  if (driver && !driver.active) throw new Refusal("member_inactive", "driverMemberId");
  if (numberTaken) throw new Refusal("order_no_taken", "orderNo");
  if (before && after.customerId !== before.customerId && (await repos.allocations.has({ orderId: after.id }))) {
    throw new Refusal("order_paid_jointly", "customer");
  }
}

/** A closed month fixes what its reports count: an order's freight, its day, its truck and whether it counts at all. */
async function checkFreight(ctx: WriteContext, before: OrderRow | null, after: OrderRow): Promise<void> {
  if (!changedIn(["freightCents", "day", "vehicleId", "cancelled"], before, after)) return;
  const adjustments = before ? await ctx.repos.adjustments.find({ orderId: after.id }) : [];
  const movedAdjustments = changedIn(["vehicleId", "cancelled"], before, after) ? adjustments : [];
  await demandOpen(ctx, [before?.day, after.day, ...movedAdjustments.map(({ day }) => day)], "day");
  if ((after.freightCents ?? 0) + sumOf(adjustments, ({ amountCents }) => amountCents) < 0) {
    throw new Refusal("freight_below_deductions", "freightCents");
  }
}

export async function saveOrder(ctx: WriteContext, before: StoredOrder | null, row: OrderRow): Promise<StoredOrder> {
  await Promise.all([checkLinks(ctx, before, row), checkFreight(ctx, before, row)]);
  await save(ctx.repos.orders, row);
  const after = await existing(ctx.repos.orders, row.id);
  await recordChange(ctx, "order", { before, after });
  if (before && before.customerId !== row.customerId) await dropIfUnused(ctx, before.customerId);
  return after;
}
