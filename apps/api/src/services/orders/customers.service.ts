import { MAX_ALLOCATIONS, groupBy, nameKey, spreadPayment, sumOf, type Instant, type Routes } from "@waytally/shared";
import type { CustomerRow } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import type { Services, WriteContext } from "../core/context";
import { recordChange } from "../core/history";
import { asStored, pageOfTable } from "../core/paging";
import { anyOf, existing, newRecord, revised, save } from "../core/records";
import { changeEntry } from "../ledger/entry-writes";
import { oldestLinesFirst } from "../ledger/lines";
import { oldestOrdersFirst } from "./order-filters";

export function newCustomer(ctx: { now: Instant }, name: string, id?: string): CustomerRow {
  return { ...newRecord(ctx, id), name, nameKey: nameKey(name) };
}

/** Customers grow from the names typed on orders. */
export async function customerNamed(ctx: WriteContext, name: string): Promise<CustomerRow> {
  const [known] = await ctx.repos.customers.find({ nameKey: nameKey(name) });
  return known ?? save(ctx.repos.customers, newCustomer(ctx, name));
}

/** Removes a customer whom nothing names any more, so that a corrected typo leaves the suggestions. */
export async function dropIfUnused({ repos }: WriteContext, customerId: string): Promise<boolean> {
  const inUse = await anyOf(
    ...[repos.orders, repos.entries, repos.deletedEntries].map((table) => table.has({ customerId })),
  );
  if (!inUse) await repos.customers.remove({ id: customerId });
  return !inUse;
}

async function saveCustomer(ctx: WriteContext, before: CustomerRow | null, after: CustomerRow): Promise<CustomerRow> {
  if (await ctx.repos.customers.has({ nameKey: after.nameKey, id: { not: after.id } }))
    throw new Refusal("name_taken", "name");
  await recordChange(ctx, "customer", { before, after });
  return save(ctx.repos.customers, after);
}

export const customerService: Services<Routes["customers"]> = {
  list({ repos }, { q, ...page }) {
    const where = q ? { nameKey: { contains: nameKey(q) } } : {};
    return pageOfTable(repos.customers, { where, sort: { by: ["nameKey", "id"] }, page }, asStored);
  },

  async get({ repos }, { id: customerId }) {
    const [customer, open, [owed], [credit]] = await Promise.all([
      existing(repos.customers, customerId),
      repos.orders.find({ customerId, owedSign: 1 }, { sort: oldestOrdersFirst, limit: MAX_ALLOCATIONS }),
      repos.sums.orders({
        where: { customerId },
        by: [],
        of: ["unreceivedCents", "overpaidCents"],
      }),
      repos.sums.entries({ where: { customerId, creditCents: { not: 0 } }, by: [], of: ["creditCents"] }),
    ]);
    const openOrders = open.map(({ id, orderNo, day, owedCents }) => ({
      id,
      orderNo,
      day,
      unreceivedCents: owedCents,
    }));
    return { ...customer, unreceivedCents: 0, overpaidCents: 0, creditCents: 0, ...owed, ...credit, openOrders };
  },

  create: (ctx, { id, name }) => saveCustomer(ctx, null, newCustomer(ctx, name, id)),

  async update(ctx, input) {
    const before = await existing(ctx.repos.customers, input.id);
    await saveCustomer(ctx, before, revised(before, { ...input, nameKey: nameKey(input.name ?? before.name) }));
    return customerService.get(ctx, before);
  },

  async remove(ctx, { id }) {
    const before = await existing(ctx.repos.customers, id);
    if (!(await dropIfUnused(ctx, id))) throw new Refusal("in_use");
    await recordChange(ctx, "customer", { before, after: null });
  },

  async merge(ctx, { id, intoId }) {
    const { customers, orders, entries, deletedEntries } = ctx.repos;
    const [before, after] = await Promise.all([existing(customers, id), existing(customers, intoId, "intoId")]);
    if (id === intoId) return after;
    for (const table of [orders, entries, deletedEntries])
      await table.update({ customerId: id }, { customerId: intoId });
    await customers.remove({ id });
    await recordChange(ctx, "customer", { before, after });
    return after;
  },

  async applyCredit(ctx, { id }) {
    for (const payment of await ctx.repos.entries.find(
      { customerId: id, creditCents: { from: 1 } },
      { sort: oldestLinesFirst },
    )) {
      // The customer's credit is net of refunds, so it may be less than this payment has left.
      const { creditCents, openOrders } = await customerService.get(ctx, { id });
      const shares = spreadPayment(Math.min(payment.creditCents, creditCents), openOrders);
      if (shares.length === 0) break;
      const allocations = [...groupBy([...payment.allocations, ...shares], (share) => share.orderId)].map(
        ([orderId, parts]) => ({ orderId, amountCents: sumOf(parts, (part) => part.amountCents) }),
      );
      await changeEntry(ctx, payment, { allocations });
    }
    return customerService.get(ctx, { id });
  },
};
