import {
  MAX_STATEMENT_LINES,
  routeLabel,
  signedCents,
  sumOf,
  type CustomerStatement,
  type Day,
  type Routes,
} from "@waytally/shared";
import type { Charge } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import type { Service } from "../core/context";
import { oldestFirst } from "../core/paging";
import { existing } from "../core/records";
import { oldestLinesFirst } from "../ledger/lines";
import { oldestOrdersFirst } from "../orders/order-filters";

type Line = Omit<CustomerStatement["lines"][number], "balanceCents">;

/** Worked back from today's debt, so that a recent statement costs the same however old the customer is. */
async function debtAfter({ sums }: FleetRepos, customerId: string, day: Day): Promise<number> {
  const [orders, credit, later] = await Promise.all([
    sums.orders({ where: { customerId }, by: [], of: ["earnedCents", "receivedCents"] }),
    sums.entries({ where: { customerId, creditCents: { not: 0 } }, by: [], of: ["creditCents"] }),
    sums.charges({
      where: { customerId, all: [{ day: { from: day } }, { day: { not: day } }] },
      by: [],
      of: ["cents"],
    }),
  ]);
  const today = sumOf(orders, (sum) => sum.earnedCents - sum.receivedCents) - sumOf(credit, (sum) => sum.creditCents);
  return today - sumOf(later, (sum) => sum.cents);
}

export const customerStatement: Service<Routes["statements"]["customer"]> = async (
  { repos },
  { id: customerId, from, to },
) => {
  const period = { customerId, day: { from, to } };
  const [customer, orders, charges, closingCents] = await Promise.all([
    existing(repos.customers, customerId),
    repos.orders.pick(
      ["id", "day", "orderNo", "stops", "freightCents"],
      { ...period, cancelled: false },
      { sort: oldestOrdersFirst, limit: MAX_STATEMENT_LINES + 1 },
    ),
    repos.sums.charges({ where: { ...period, kind: { not: "order" } }, by: ["kind", "id"], of: [] }),
    debtAfter(repos, customerId, to),
  ]);
  if (orders.length + charges.length > MAX_STATEMENT_LINES) throw new Refusal("statement_too_long", "from");
  const charged = (kind: Charge["kind"]): { id: { in: string[] } } => ({
    id: { in: charges.flatMap((charge) => (charge.kind === kind ? charge.id : [])) },
  });
  const [payments, adjustments] = await Promise.all([
    repos.entries.pick(
      ["id", "day", "amountCents", "refund", "orderId", "orderNo", "allocations"],
      charged("payment"),
      { sort: oldestLinesFirst },
    ),
    repos.adjustments.find(charged("adjustment"), { sort: oldestFirst }),
  ]);
  const adjusted = await repos.orders.pick(["id", "orderNo"], {
    id: { in: adjustments.map(({ orderId }) => orderId) },
  });
  const numberOf = new Map(adjusted.map((order) => [order.id, order.orderNo]));

  const lines = [
    ...orders.map(({ id, day, orderNo, stops, freightCents }): Line => {
      const source = { orderId: id, entryId: null, reference: orderNo };
      return { day, kind: "order", ...source, detail: routeLabel(stops), amountCents: freightCents ?? 0 };
    }),
    ...adjustments.map(({ day, reason, orderId, amountCents }): Line => {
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

  const openingCents = closingCents - sumOf(lines, (line) => line.amountCents);
  let balanceCents = openingCents;
  const stated = lines.map((line) => ({ balanceCents: (balanceCents += line.amountCents), ...line }));
  return { customer: customer.name, openingCents, lines: stated, closingCents };
};
