import { ageBandDays, ageing, groupBy, sumOf, type Day, type OpenAmount, type Routes } from "@waytally/shared";
import type { Sums } from "../../repositories/store";
import { todayOf, type Service } from "../core/context";

/** Orders of one age band are summed together, and one of its days stands for them all. */
async function openAmounts(sums: Sums, today: Day): Promise<(OpenAmount & { customerId: string })[]> {
  const of = ["unpaidCount", "unreceivedCents", "overpaidCents"] as const;
  const bands = Object.values(ageBandDays(today)).map(async (days) => {
    const amounts = await sums.orders({ where: { owedSign: { in: [-1, 1] }, day: days }, by: ["customerId"], of });
    return amounts.map((amount) => ({ day: days.to ?? today, ...amount }));
  });
  return (await Promise.all(bands)).flat();
}

export const receivables: Service<Routes["reports"]["receivables"]> = async (ctx) => {
  const { sums, customers } = ctx.repos;
  const [open, credits] = await Promise.all([
    openAmounts(sums, todayOf(ctx)),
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
