import {
  MAX_STATEMENT_LINES,
  routeLabel,
  signedCents,
  sumOf,
  type CustomerStatement,
  type Routes,
} from "@waytally/shared";
import { Refusal } from "../../utils/refusal";
import type { Service } from "../core/context";
import { oldestFirst } from "../core/paging";
import { existing } from "../core/records";
import { oldestLinesFirst } from "../ledger/lines";
import { oldestOrdersFirst } from "../orders/order-filters";

type Line = Omit<CustomerStatement["lines"][number], "balanceCents">;

export const customerStatement: Service<Routes["statements"]["customer"]> = (
  { store, scope },
  { id: customerId, from, to },
) =>
  store.snapshot(scope, async (repos) => {
    const [customer, orderIds] = await Promise.all([
      existing(repos.customers, customerId),
      repos.orders.ids({ customerId }),
    ]);
    const paid = { type: "income", any: [{ customerId }, { orderId: { in: orderIds } }] } as const;
    const day = { from, to };
    const limit = MAX_STATEMENT_LINES + 1;
    const [orders, payments, everAdjusted, billed, received] = await Promise.all([
      repos.orders.find({ customerId, day, cancelled: false }, { sort: oldestOrdersFirst, limit }),
      repos.entries.find({ ...paid, day }, { sort: oldestLinesFirst, limit }),
      repos.adjustments.find({ orderId: { in: orderIds }, day: { to } }, { sort: oldestFirst }),
      repos.sums.orders({ where: { customerId, day: { to } }, by: [], of: ["orderTotalCents"] }),
      repos.sums.entries({ where: { ...paid, day: { to } }, by: [], of: ["cents"] }),
    ]);
    const standing = await repos.orders.find({
      id: { in: everAdjusted.map(({ orderId }) => orderId) },
      cancelled: false,
    });
    const numberOf = new Map(standing.map((order) => [order.id, order.orderNo]));
    const adjustments = everAdjusted.filter(({ orderId }) => numberOf.has(orderId));

    const lines = [
      ...orders.map(({ id, day, orderNo, stops, freightCents }): Line => {
        const source = { orderId: id, entryId: null, reference: orderNo };
        return { day, kind: "order", ...source, detail: routeLabel(stops), amountCents: freightCents ?? 0 };
      }),
      ...adjustments
        .filter((adjustment) => adjustment.day >= from)
        .map(({ day, reason, orderId, amountCents }): Line => {
          const source = { orderId, entryId: null, reference: numberOf.get(orderId) ?? "" };
          return { day, kind: reason, ...source, detail: "", amountCents };
        }),
      // The office's own notes stay off a paper that goes to the customer.
      ...payments.map((payment): Line => {
        const reference = payment.orderNo ?? payment.allocations.map((share) => share.orderNo).join(", ");
        const kind = payment.refund ? "refund" : "payment";
        const source = { orderId: payment.orderId, entryId: payment.id, reference };
        return { day: payment.day, kind, ...source, detail: "", amountCents: -signedCents(payment) };
      }),
    ].sort((a, b) => a.day.localeCompare(b.day));
    if (lines.length > MAX_STATEMENT_LINES) throw new Refusal("statement_too_long", "from");

    const closingCents =
      sumOf(billed, (sum) => sum.orderTotalCents) +
      sumOf(adjustments, (adjustment) => adjustment.amountCents) -
      sumOf(received, (sum) => sum.cents);
    const openingCents = closingCents - sumOf(lines, (line) => line.amountCents);
    let balanceCents = openingCents;
    const stated = lines.map((line) => ({ ...line, balanceCents: (balanceCents += line.amountCents) }));
    return { customer: customer.name, openingCents, lines: stated, closingCents };
  });
