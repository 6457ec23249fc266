import { nextStatus, previousStatus, type Routes } from "@waytally/shared";
import { Refusal } from "../../utils/refusal";
import { demand, todayOf, type Services } from "../core/context";
import { pageOfTable } from "../core/paging";
import { existing, newRecord, revised } from "../core/records";
import { changeEntry } from "../ledger/entry-writes";
import { customerNamed } from "./customers.service";
import { newestOrdersFirst, ordersWhere } from "./order-filters";
import { orderRemovalService } from "./order-removal.service";
import { nextOrderNo, orderWording } from "./order-rows";
import { orderDetail, orderTotals, presentOrder } from "./order-views";
import { saveOrder } from "./order-writes";

export const orderService: Services<Routes["orders"]> = {
  ...orderRemovalService,

  async list(ctx, input) {
    const where = await ordersWhere(ctx, input);
    const [page, totals] = await Promise.all([
      pageOfTable(ctx.repos.orders, { where, sort: newestOrdersFirst, page: input }, (order) =>
        presentOrder(ctx, order),
      ),
      orderTotals(ctx, where),
    ]);
    return { ...page, totals };
  },

  get: async (ctx, { id }) => orderDetail(ctx, await existing(ctx.repos.orders, id)),

  async create(ctx, { vehicleId, driverMemberId, day = todayOf(ctx), freightCents = null, note = null, ...input }) {
    const [orderNo, customer] = await Promise.all([
      input.orderNo || nextOrderNo(ctx, day),
      customerNamed(ctx, input.customer),
    ]);
    const order = await saveOrder(ctx, null, {
      ...newRecord(ctx, input.id),
      ...orderWording(orderNo, input.stops),
      ...{ customerId: customer.id, vehicleId, driverMemberId, day, freightCents, note },
      ...{ status: "accepted", completedAt: null, cancelled: false, photoIds: [], settlementId: null },
    });
    return orderDetail(ctx, order);
  },

  async update(ctx, { customer, orderNo, stops, moveEntries, ...input }) {
    const before = await existing(ctx.repos.orders, input.id);
    const after = revised(before, {
      ...input,
      ...orderWording(orderNo || before.orderNo, stops ?? before.stops),
      customerId: customer && (await customerNamed(ctx, customer)).id,
    });
    const saved = await saveOrder(ctx, before, after);
    if (moveEntries && after.vehicleId !== before.vehicleId) {
      for (const entry of await ctx.repos.entries.find({ orderId: before.id, vehicleId: before.vehicleId })) {
        await changeEntry(ctx, entry, { vehicleId: after.vehicleId });
      }
    }
    return orderDetail(ctx, saved);
  },

  async setStatus(ctx, { id, from, to, at = ctx.now }) {
    const order = await existing(ctx.repos.orders, id);
    if (order.status === to) return orderDetail(ctx, order);
    if (to === previousStatus(from)) demand(ctx, "orders.stepBack");
    else if (to !== nextStatus(from)) throw new Refusal("status_skipped", "to");
    if (order.cancelled) throw new Refusal("order_cancelled");
    if (order.status !== from) throw new Refusal("status_moved", "from");
    const completedAt = to === "completed" ? (at < ctx.now ? at : ctx.now) : null;
    return orderDetail(ctx, await saveOrder(ctx, order, revised(order, { status: to, completedAt })));
  },
};
