import { routes, type OutputOf, type Owed } from "@waytally/shared";
import type { QueryLike } from "@/components/ui";
import { useApiPages, useApiQuery } from "@/hooks/api";

export type CustomerRow = OutputOf<typeof routes.reports.receivables>["rows"][number];

type Paging = Pick<ReturnType<typeof useApiPages>, "hasNextPage" | "isFetchingNextPage" | "loadMore">;
type CustomerRows = { query: QueryLike<unknown> & Partial<Paging>; rows: readonly CustomerRow[]; totals?: Owed };

const settled: Owed = {
  orderCount: 0,
  upTo30Cents: 0,
  upTo60Cents: 0,
  upTo90Cents: 0,
  over90Cents: 0,
  unreceivedCents: 0,
  creditCents: 0,
  overpaidCents: 0,
};

/** The customers with something open, the largest debt first. A search, or `all`, also finds those who are square. */
export function useCustomerRows({ q, all }: { q?: string; all?: boolean }): CustomerRows {
  const everyone = all || Boolean(q);
  const report = useApiQuery(routes.reports.receivables, {});
  const customers = useApiPages(routes.customers.list, everyone ? { q } : null);
  if (!everyone || !report.data) return { query: report, rows: report.data?.rows ?? [], totals: report.data?.totals };

  const open = new Map(report.data.rows.map((row) => [row.customerId, row]));
  return {
    query: { ...customers, refetch: () => Promise.all([customers.refetch(), report.refetch()]) },
    rows: customers.items.map(({ id, name }) => open.get(id) ?? { ...settled, customerId: id, customer: name }),
    totals: q ? undefined : report.data.totals,
  };
}
