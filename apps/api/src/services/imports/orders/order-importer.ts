import { groupBy, monthOf, nameKey, plateKey } from "@waytally/shared";
import type { OrderRow } from "../../../repositories/rows";
import { Refusal } from "../../../utils/refusal";
import { demandOpen } from "../../core/closed-months";
import type { FleetContext, WriteContext } from "../../core/context";
import { recordChange } from "../../core/history";
import { anyOf, newRecord } from "../../core/records";
import { nextOrderNos, orderWording } from "../../orders/order-rows";
import { textKey } from "../duplicates";
import { inWholeDays, markEarlier } from "../earlier-rows";
import { RowFault } from "../findings";
import { loadNames } from "../fleet-names";
import type { Draft, Importer, Job } from "../job";
import { idOf, type Name } from "../name-book";
import { inSlices } from "../paced";
import { readOrder, type OrderCells } from "./read-order";

type OrderDraft = Draft & { order: OrderCells; customer: Name; vehicle: Name; driver: Name };

/** The day and freight of the orders in the books that have one of the file's numbers. */
async function numbersInUse({ repos }: FleetContext, orders: OrderCells[]): Promise<Map<string, string>> {
  const used = new Map<string, string>();
  await inSlices(orders, async (some) => {
    const keys = some.flatMap(({ orderNo }) => (orderNo ? nameKey(orderNo) : []));
    for (const order of await repos.orders.find({ orderNoKey: { in: keys } })) {
      used.set(order.orderNoKey, `${order.day} ${order.freightCents}`);
    }
  });
  return used;
}

function orderRow(
  ctx: WriteContext,
  job: Job,
  { id, order, customer, vehicle, driver }: OrderDraft,
  orderNo: string,
): OrderRow {
  const { day, stops, freightCents, stage, note } = order;
  const instant = job.instantOf(order);
  return {
    ...newRecord(ctx, id),
    ...orderWording(orderNo, stops),
    customerId: idOf(customer),
    vehicleId: idOf(vehicle),
    driverMemberId: idOf(driver),
    day,
    freightCents,
    note,
    photoIds: [],
    settlementId: null,
    status: stage && stage !== "cancelled" ? stage : "accepted",
    cancelled: stage === "cancelled",
    completedAt: stage === "completed" ? (instant < ctx.now ? instant : ctx.now) : null,
  };
}

export const orderImporter: Importer<OrderCells, OrderDraft> = {
  optionalLists: [],
  read: readOrder,
  namesOf: ({ customer, vehicle, driver }) => [customer, vehicle, driver],

  async plan(ctx, job, orders) {
    await loadNames(ctx.repos, job.names, ["customer", "vehicle", "driver"]);
    const used = await numbersInUse(ctx, orders);
    const seen = new Set<string>();
    const drafts = await job.each(orders, (order): OrderDraft => {
      const { row, day, freightCents, stops } = order;
      const key = nameKey(order.orderNo ?? "");
      if (seen.has(key)) throw new RowFault("repeated", "orderNo");
      if (key) seen.add(key);
      if (used.has(key) && used.get(key) !== `${day} ${freightCents}`) throw new RowFault("taken", "orderNo");
      const customer = job.nameOf(row, "customer", "customer");
      const vehicle = job.nameOf(row, "vehicle", "vehicle");
      return {
        id: "",
        row,
        order,
        customer,
        vehicle,
        driver: job.nameOf(row, "driver", "driver"),
        status: used.has(key) ? "duplicate" : "new",
        mark: {
          day,
          amountCents: freightCents ?? 0,
          incoming: true,
          ownerId: customer.id,
          reference: textKey(stops.map(({ place }) => place).join()),
          plateKey: plateKey(vehicle.label ?? ""),
          time: null,
          noteKey: null,
          categoryKey: null,
        },
      };
    });
    const unnumbered = drafts.filter(({ order }) => !order.orderNo);
    await inWholeDays(unnumbered, (some) => markEarlier(ctx, some));
    return drafts;
  },

  show: ({ row, status, order: { day, orderNo, stops, freightCents, note }, customer, vehicle }) => ({
    type: "order",
    line: row.line,
    status,
    day,
    orderNo,
    note,
    customer: customer.label,
    plate: vehicle.label,
    route: stops.map(({ place }) => place).join(" → "),
    amountCents: freightCents,
  }),

  async book(ctx, drafts, job) {
    // The file's own numbers go in first, so that the server's step over them.
    const groups = groupBy(drafts, ({ order }) => (order.orderNo ? "" : monthOf(order.day)));
    for (const month of [...groups.keys()].sort()) {
      await inSlices(groups.get(month) ?? [], async (some) => {
        const numbers = month ? await nextOrderNos(ctx, month, some.length) : [];
        await ctx.repos.orders.insert(
          some.map((draft, at) => orderRow(ctx, job, draft, draft.order.orderNo ?? numbers[at] ?? "")),
        );
      });
    }
  },

  async undo(ctx, batches) {
    const { orders, entries, transfers, allocations, adjustments } = ctx.repos;
    for await (const ids of batches) {
      const found = await orders.find({ id: { in: ids } });
      await demandOpen(
        ctx,
        found.map(({ day }) => day),
      );
      const linked = await anyOf(
        ...[entries, transfers, allocations, adjustments].map((table) => table.has({ orderId: { in: ids } })),
      );
      if (linked || found.some((order) => order.settlementId ?? order.photoIds.length > 0))
        throw new Refusal("import_in_use");
      // An order that someone has edited has a history of its own, which must say where it went.
      for (const before of found) if (before.version > 1) await recordChange(ctx, "order", { before, after: null });
      await orders.remove({ id: { in: ids } });
    }
  },
};
