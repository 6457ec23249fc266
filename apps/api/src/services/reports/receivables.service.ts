import { ageing, groupBy, sumOf, type Routes } from "@waytally/shared";
import { todayOf, type Service } from "../core/context";

export const receivables: Service<Routes["reports"]["receivables"]> = async (ctx) => {
  const { sums, customers } = ctx.repos;
  const [open, credits] = await Promise.all([
    sums.orders({
      where: { owedSign: { in: [-1, 1] } },
      by: ["customerId", "day"],
      of: ["unpaidCount", "unreceivedCents", "overpaidCents"],
    }),
    sums.entries({
      where: { customerId: { not: null }, creditCents: { not: 0 } },
      by: ["customerId"],
      of: ["creditCents"],
    }),
  ]);
  const openOf = groupBy(open, (amount) => amount.customerId);
  const creditOf = new Map(
    credits.flatMap(({ customerId, creditCents }) => (customerId && creditCents ? [[customerId, creditCents]] : [])),
  );
  const named = await customers.find(
    { id: { in: [...openOf.keys(), ...creditOf.keys()] } },
    { sort: { by: ["nameKey"] } },
  );
  const owed = ageing(todayOf(ctx));
  return {
    rows: named
      .map(({ id, name }) => ({ customerId: id, customer: name, ...owed(openOf.get(id) ?? [], creditOf.get(id) ?? 0) }))
      .sort((a, b) => b.unreceivedCents - a.unreceivedCents),
    totals: owed(
      open,
      sumOf(credits, (credit) => credit.creditCents),
    ),
  };
};
